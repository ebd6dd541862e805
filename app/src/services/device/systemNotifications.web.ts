import type { NotificationPermission, SystemNotifications } from './types';

const permissions = {
  default: 'unknown',
  granted: 'granted',
  denied: 'refused',
} as const;

// Safari on iOS has no notifications outside an installed web app.
const isSupported = 'Notification' in window;

const permission = async (): Promise<NotificationPermission> =>
  isSupported ? permissions[Notification.permission] : 'refused';

const tapHandlers = new Map<string, () => void>();

// Chrome on Android shows only a service worker's notifications, so the worker
// shows them all, and passes taps back here.
const worker = async (): Promise<ServiceWorkerRegistration | undefined> =>
  navigator.serviceWorker?.getRegistration();

navigator.serviceWorker?.addEventListener('message', ({ data }) =>
  tapHandlers.get(data?.tappedNotification)?.(),
);

export const systemNotifications: SystemNotifications = {
  permission,
  async ask() {
    if (isSupported) await Notification.requestPermission();
    return permission();
  },
  async show({ id, title, body, isUrgent }, onTap) {
    if ((await permission()) !== 'granted') return;
    tapHandlers.set(id, onTap);
    // The tag makes several open tabs show one notification between them.
    const options = { body, tag: id, requireInteraction: isUrgent };
    await (await worker())?.showNotification(title, options);
  },
  async dismissAll() {
    tapHandlers.clear();
    const shown = isSupported ? await (await worker())?.getNotifications() : [];
    shown?.forEach(notification => notification.close());
  },
};
