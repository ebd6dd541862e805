import type { FastifyInstance } from 'fastify';
import type { Context } from './context';
import type { Db, Tx } from './database/database';
import type { RouteHandlers, Session } from './http/handlers';
import type { Job } from './jobs';
import type { RecordHandlers, RecordKind } from './records';

export interface MembershipChange {
  communityId: string;
  userId: string;
  /** `details` is the name, unit, skills, visibility or toggles. */
  kind: 'joined' | 'left' | 'removed' | 'role' | 'details';
}

/** The demo's building. `members` has at least six people, all visible. */
export interface Sample {
  communityId: string;
  referentId: string;
  memberIds: [string, string, string, string, string, string, ...string[]];
}

/**
 * What a feature adds to the server. A low module reaches the higher ones only
 * through these handlers. Those given a `tx` run in the caller's transaction.
 */
export interface Module {
  routes?: RouteHandlers;
  jobs?: Job[];
  /** The kinds of record that it owns, for files, citations and reports. */
  records?: Partial<Record<RecordKind, RecordHandlers>>;
  /** Adds what the route table cannot describe, such as the socket. */
  mount?(ctx: Context, app: FastifyInstance): void | Promise<void>;

  authenticate?(ctx: Context, token: string): Promise<Session | null>;
  authenticateEditor?(ctx: Context, token: string): Promise<boolean>;

  /** The id of what this person stored under this `clientId`. */
  findReceipt?(
    ctx: Context,
    userId: string,
    clientId: string,
  ): Promise<string | undefined>;
  /** Bars a `clientId` from records that are stored without `claimClientId`. */
  withdraw?(tx: Tx, userId: string, clientId: string): Promise<void>;
  /** Sections of the person's download, such as `{ helpRequests: […] }`. */
  exportUser?(ctx: Context, userId: string): Promise<Record<string, unknown>>;
  /** Their `users` row stays, emptied. Their uploads go: clear those URLs. */
  eraseUser?(ctx: Context, tx: Tx, userId: string): Promise<void>;
  profileChanged?(ctx: Context, tx: Tx, userId: string): Promise<void>;
  membershipChanged?(
    ctx: Context,
    tx: Tx,
    change: MembershipChange,
  ): Promise<void>;
  blockChanged?(
    ctx: Context,
    tx: Tx,
    userId: string,
    otherId: string,
  ): Promise<void>;
  /** The texts of a community's Access codes section, which previews mask. */
  accessCodes?(db: Db, communityId: string): Promise<string[]>;

  /** Fills the demo once, in module order. It sends no mail. */
  addSamples?(ctx: Context, sample: Sample): Promise<void>;
}

// Declared here because a module's handlers take the context.
declare module './context' {
  interface Context {
    modules: readonly Module[];
  }
}
