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

// Chrome on Android shows only a service worker's notifications, so the worker
// shows them all, and passes taps back here.
const worker = async (): Promise<ServiceWorkerRegistration | undefined> =>
  navigator.serviceWorker?.ready;

export const systemNotifications: SystemNotifications = {
  permission,
  async ask() {
    if (isSupported) await Notification.requestPermission();
    return permission();
  },
  async show(notification) {
    if ((await permission()) !== 'granted') return;
    await (
      await worker()
    )?.showNotification(notification.title, {
      body: notification.body,
      // The tag makes several open tabs show one notification between them.
      tag: notification.id,
      requireInteraction: notification.priority === 'high',
      data: notification,
    });
  },
  onTap(listener) {
    const tapped = ({ data }: MessageEvent): void => listener(data);
    navigator.serviceWorker?.addEventListener('message', tapped);
    return () =>
      navigator.serviceWorker?.removeEventListener('message', tapped);
  },
  async dismissAll() {
    const shown = isSupported ? await (await worker())?.getNotifications() : [];
    shown?.forEach(notification => notification.close());
  },
};
