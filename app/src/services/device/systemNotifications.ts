import type { SystemNotifications } from './types';

/**
 * With no push vendor, a phone shows notifications inside the app, which needs
 * no permission and leaves nothing in the system's tray.
 */
export const systemNotifications: SystemNotifications = {
  permission: async () => 'granted',
  ask: async () => 'granted',
  show() {},
  onTap: () => () => {},
  dismissAll() {},
};
