import type { Context } from './context';
import type { Db, Tx } from './database/database';

export type RecordKind =
  'user' | 'help' | 'reply' | 'feed' | 'alert' | 'info' | 'message' | 'report';

export interface RecordRef {
  type: RecordKind;
  id: string;
}

export interface RecordSummary {
  /** Both are null for the editor's items. */
  authorId: string | null;
  communityId: string | null;
  title: string | null;
  /** As typed: access codes are not masked. */
  text: string;
  photoUrl: string | null;
}

export interface RecordHandlers {
  /** Null unless the record exists and this person may read it. */
  describe?(
    db: Db,
    readerId: string,
    id: string,
  ): Promise<RecordSummary | null>;
  /** By default, a file is for whoever `describe` answers. */
  canReadFile?(db: Db, readerId: string, id: string): Promise<boolean>;
  /** For moderation, which has checked who asks. Safe to repeat. */
  hide?(ctx: Context, tx: Tx, id: string): Promise<void>;
  /** The file is the community's, and stays when its uploader's account goes. */
  keepsFile?: true;
}

export function recordHandlers(
  ctx: Pick<Context, 'modules'>,
  type: RecordKind,
): RecordHandlers {
  const owner = ctx.modules.find(module => module.records?.[type]);
  return owner?.records?.[type] ?? {};
}

export async function describeRecord(
  ctx: Pick<Context, 'modules'>,
  db: Db,
  readerId: string,
  { type, id }: RecordRef,
): Promise<RecordSummary | null> {
  return (await recordHandlers(ctx, type).describe?.(db, readerId, id)) ?? null;
}

export async function hideRecord(
  ctx: Context,
  tx: Tx,
  { type, id }: RecordRef,
): Promise<void> {
  const { hide } = recordHandlers(ctx, type);
  if (!hide) throw new Error(`No module hides a record of type ${type}`);
  await hide(ctx, tx, id);
}
