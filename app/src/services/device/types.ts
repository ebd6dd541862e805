import type { PushNotification } from '@doorstep/contract';
import type { AxiosAdapter } from 'axios';
import type { Cancel, Watchable } from '../util/Observable';

/** A photo or document on this device. Browsers hold its bytes in `blob`. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  /** In bytes, where the picker knows it. */
  size?: number;
  blob?: Blob;
}

export interface Shelf {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  /** Every key that starts with the prefix, with its value. */
  entries(prefix: string): Promise<[key: string, value: string][]>;
  clear(prefix: string): Promise<void>;
}

export interface AttachmentShelf {
  put(key: string, file: LocalFile): Promise<void>;
  get(key: string): Promise<Pick<LocalFile, 'uri' | 'blob'> | null>;
  remove(key: string): Promise<void>;
}

export interface AccountStorage {
  /** What exists nowhere else, or is needed to start: outbox, drafts, profile. */
  kept: Shelf;
  /** Copies of the server's data. May be emptied at any moment. */
  cache: Shelf;
  attachments: AttachmentShelf;
  /** Erases everything, and refuses later writes. */
  wipe(): Promise<void>;
}

export type SecretStore = Pick<Shelf, 'get' | 'set' | 'remove'>;

export interface SocketListener {
  onOpen(): void;
  onText(text: string): void;
  onClose(code: number): void;
}

export interface SocketLink {
  send(text: string): void;
  close(): void;
}

export interface Timers {
  /** The device's own clock, which may be wrong. */
  now(): number;
  after(ms: number, run: () => void): Cancel;
}

export type TabTopic = 'session' | 'outbox';

/** Other copies of the app that share this storage: a browser's tabs. */
export interface Tabs {
  withLock<T>(name: string, task: () => Promise<T>): Promise<T>;
  announce(topic: TabTopic): void;
  listen(topic: TabTopic, listener: () => void): Cancel;
}

export type NotificationPermission = 'unknown' | 'granted' | 'refused';

export interface SystemNotifications {
  permission(): Promise<NotificationPermission>;
  ask(): Promise<NotificationPermission>;
  show(notification: PushNotification): void;
  onTap(listener: (notification: PushNotification) => void): Cancel;
  dismissAll(): void;
}

/** All that the services need from a phone, a browser or a simulation. */
export interface Device {
  serverUrl: string;
  preferences: {
    get(key: string): string | null;
    set(key: string, value: string): void;
  };
  secrets: SecretStore;
  openStorage(userId: string): Promise<AccountStorage>;
  /** Empties the cache of downloaded pictures. */
  forgetDownloads(): Promise<void>;
  openSocket(url: string, listener: SocketListener): SocketLink;
  /** Left out, axios picks the platform's own transport. */
  httpAdapter?: AxiosAdapter;
  hasNetwork: Watchable<boolean>;
  isInForeground: Watchable<boolean>;
  timers: Timers;
  random: () => number;
  uuid(): string;
  tabs: Tabs;
  notifications: SystemNotifications;
  reportError(error: unknown): void;
}
