export type Toggle = 'notifyHelp' | 'notifyNews' | 'notifyMessages';

export interface NotificationTables {
  /** One row for all its recipients. A message is its own record. */
  notifications: { id: string; communityId: string; createdAt: number };
  unsubscribeLinks: {
    /** The hash of its token. */
    id: string;
    userId: string;
    communityId: string;
    toggle: Toggle;
    expiresAt: number;
  };
}
