import type { ServerFrame, ServerFrameOf } from '@doorstep/contract';
import type { QueryClient } from '@tanstack/react-query';
import type { Api } from './api/Api';
import type { ServerClock } from './api/ServerClock';
import type { AccountStorage, Device } from './device/types';
import type { Drafts } from './drafts/Drafts';
import type { Outbox } from './outbox/Outbox';
import type { Kind, OutboxItem } from './outbox/types';
import type { LocalPushGateway } from './push/LocalPushGateway';
import type { Session } from './session/Session';
import type { LiveSocket } from './socket/LiveSocket';

/** The services that outlive any one account. */
export interface SharedServices {
  device: Device;
  api: Api;
  clock: ServerClock;
  queryClient: QueryClient;
  session: Session;
}

/** The services of one sign-in. Those of a signed-out app hold nothing and never run. */
export interface Services extends SharedServices {
  /** Empty while signed out. */
  userId: string;
  storage: AccountStorage;
  socket: LiveSocket;
  outbox: Outbox<Services>;
  drafts: Drafts;
  push: LocalPushGateway;
  /** Catches up on everything over HTTP, retrying until it has. */
  resync: () => void;
  summarise: (item: OutboxItem) => ItemSummary;
}

/** An outbox item as it is shown away from the screen where it was written. */
export interface ItemSummary {
  communityId?: string;
  /** What its author typed. Empty parts are skipped. */
  typed?: (string | null | undefined)[];
  /** The screen that shows it in its setting. */
  path?: string;
}

export type OutboxKind<Payload, Result = unknown> = Kind<
  Services,
  Payload,
  Result
> & { summary?(payload: Payload, clientId: string): ItemSummary };

export function defineOutboxKind<Payload, Result = unknown>(
  kind: OutboxKind<Payload, Result>,
): OutboxKind<Payload, Result> {
  return kind;
}

export type FrameHandlers = {
  [Type in ServerFrame['type']]?: (
    frame: ServerFrameOf<Type>,
    services: Services,
  ) => unknown;
};

/** What a feature hands to the services, which know no feature themselves. */
export interface SyncModule {
  outbox?: OutboxKind<unknown>[];
  frames?: FrameHandlers;
  /** Runs after each reconnect and return to the foreground, beside the refresh of all queries. */
  resync?(services: Services): Promise<unknown>;
  /** Reads what the feature keeps on the device, before the first screen shows. */
  load?(services: Services): Promise<void>;
  /** The app is leaving the screen, and may be killed: write what is unsaved. */
  flush?(services: Services): void;
  stop?(services: Services): void;
}
