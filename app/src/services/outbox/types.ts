import type { Upload } from '@doorstep/contract';
import type { Api } from '../api/Api';
import type { ServerClock } from '../api/ServerClock';
import type { ApiErrorCode } from '../api/ApiError';
import type { Device, LocalFile } from '../device/types';
import type { LiveSocket } from '../socket/LiveSocket';

/** What the outbox itself needs of the services that it passes on to each kind. */
export interface OutboxHost {
  userId: string;
  device: Device;
  api: Api;
  clock: ServerClock;
  socket: LiveSocket;
  resync: () => void;
}

export interface Delivery<Payload> {
  clientId: string;
  payload: Payload;
  /** When it was written, by the server's clock. */
  createdAt: string;
  uploaded: Upload | null;
}

/** One sort of write that can wait for a connection. Its payload must be JSON. */
export interface Kind<Services, Payload = unknown, Result = unknown> {
  /** Stored with each item, so it must never change. */
  name: string;
  /** Items with the same lane go one at a time, in order. By default each has its own. */
  lane?(payload: Payload): string;
  /** Goes ahead of everything else. */
  urgent?: boolean;
  /** A change that is safe to repeat, rather than a new record with a `clientId`. */
  repeatable?: boolean;
  /** A new item replaces those of this kind that wait in its lane. */
  latestOnly?: boolean;
  /** Not worth the user's attention: a refusal is dropped. */
  quiet?: boolean;
  needsSocket?: boolean;
  /**
   * Sends without the attachment. The item then turns into this other kind,
   * whose payload is what `send` returned.
   */
  attachmentFollowsAs?: Kind<Services, Result>;
  /** Runs before the upload, and must create nothing that others can see. */
  prepare?(payload: Payload, services: Services): Promise<unknown>;
  send(delivery: Delivery<Payload>, services: Services): Promise<Result>;
}

export interface Reason {
  code: ApiErrorCode;
  message: string;
}

export interface OutboxItem<Payload = unknown> {
  clientId: string;
  kind: string;
  payload: Payload;
  createdAt: string;
  /** `waiting` is held up by the network or the server, and is retried by itself. */
  state: 'sending' | 'waiting' | 'cancelling' | 'refused';
  refusal: Reason | null;
  /** What the server said when it asked for patience, as at a daily limit. */
  postponement: Reason | null;
  /** Whether the server may have it already, having been sent it without an answer. */
  mayHaveArrived: boolean;
  attachment: LocalFile | null;
  /** From 0 to 1, while the attachment uploads. */
  progress: number | null;
}

export type Outcome<Result = unknown> =
  | { state: 'sent'; result?: Result }
  | { state: 'waiting' }
  | { state: 'refused'; refusal: Reason };

/** An item as the device keeps it. */
export interface StoredItem {
  clientId: string;
  kind: string;
  lane: string;
  order: number;
  payload: unknown;
  createdAt: string;
  attachment: { key: string; name: string; mimeType: string } | null;
  uploaded: Upload | null;
  mayHaveArrived: boolean;
  /** The server refuses its `clientId`, so it needs a new one to be sent again. */
  isWithdrawn?: boolean;
  /** Once it has had a new `clientId`: the first, under which it stays stored. */
  firstId?: string;
  isCancelling: boolean;
  refusal: Reason | null;
}
