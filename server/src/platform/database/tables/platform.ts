export interface PlatformTables {
  migrations: { name: string };
  jobs: { name: string; dueAt: number };
  mailQueue: {
    id: string;
    recipient: string;
    /** The rest of the mail, as JSON. */
    content: string;
    lane: string;
    attempts: number;
    dueAt: number;
    expiresAt: number;
  };
  /** One row: the secret name under which servers pass events. */
  eventChannel: { name: string };
  relayedEvents: { id: string; event: string };
}
