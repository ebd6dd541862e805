import { sql } from 'kysely';
import { HOUR } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Db, Tx } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import type { RecordRef } from '../../platform/records';
import { Refusal } from '../../platform/refusal';
import { fileIdOf } from './urls';

export interface AttachmentRules {
  /** Who is attaching it, and so must have uploaded it. Null for the editor. */
  ownerId: string | null;
  /** A PDF is refused unless this is true. */
  allowPdf?: boolean;
}

/** Long enough for a backup that began before the file was let go. */
const DETACHED_LIFE_MS = 6 * HOUR;

/** A condition on `files`: no record holds it. */
export const isUnheld = sql<boolean>`not exists (select 1 from "attachments" where "fileId" = "files"."id")`;

async function heldBy(tx: Tx, record: RecordRef): Promise<string | undefined> {
  const row = await tx
    .selectFrom('attachments')
    .select('fileId')
    .where('recordType', '=', record.type)
    .where('recordId', '=', record.id)
    .executeTakeFirst();
  return row?.fileId;
}

async function hold(tx: Tx, record: RecordRef, fileId: string): Promise<void> {
  await tx
    .insertInto('attachments')
    .values({ recordType: record.type, recordId: record.id, fileId })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/**
 * Makes `url` the record's one file, in place of any other. Null removes it,
 * and undefined leaves it. It refuses before it writes anything.
 */
export async function attachFile(
  ctx: Pick<Context, 'clock'>,
  tx: Tx,
  record: RecordRef,
  url: string | null | undefined,
  { ownerId, allowPdf = false }: AttachmentRules,
): Promise<void> {
  if (url === undefined) return;
  if (url === null) return detachFiles(ctx, tx, record.type, [record.id]);
  const fileId = fileIdOf(url);
  const current = await heldBy(tx, record);
  if (current === fileId) return;

  const file = await tx
    .selectFrom('files')
    .select(['ownerId', 'thumbnailBytes', 'sweepAt'])
    .where('id', '=', fileId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const swept = (file?.sweepAt ?? Infinity) <= ctx.clock.now();
  if (!file || file.ownerId !== ownerId || swept) {
    throw new Refusal('file_not_yours');
  }
  if (file.thumbnailBytes === null && !allowPdf) throw new Refusal('file_type');

  if (current) await detachFiles(ctx, tx, record.type, [record.id]);
  await tx
    .updateTable('files')
    .set({ everAttached: 1, sweepAt: null })
    .where('id', '=', fileId)
    .execute();
  await hold(tx, record, fileId);
}

/** Lets a second record hold another's file, as a report keeps its photo. */
export async function shareFile(
  tx: Tx,
  record: RecordRef,
  url: string,
): Promise<void> {
  const file = await tx
    .selectFrom('files')
    .select('id')
    .where('id', '=', fileIdOf(url))
    .where('sweepAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (file) await hold(tx, record, file.id);
}

/** A file that no record holds is unreadable at once, and swept later. */
export async function detachFiles(
  ctx: Pick<Context, 'clock'>,
  tx: Tx,
  type: RecordRef['type'],
  recordIds: string[],
): Promise<void> {
  const detached = await tx
    .deleteFrom('attachments')
    .where('recordType', '=', type)
    .where('recordId', 'in', recordIds)
    .returning('fileId')
    .execute();
  if (detached.length === 0) return;
  const fileIds = detached.map(row => row.fileId);
  // The lock comes first, so that the update sees any holder added meanwhile.
  await tx
    .selectFrom('files')
    .select('id')
    .where('id', 'in', fileIds)
    .forNoKeyUpdate()
    .execute();
  await tx
    .updateTable('files')
    .set({ sweepAt: ctx.clock.now() + DETACHED_LIFE_MS })
    .where('id', 'in', fileIds)
    .where(isUnheld)
    .execute();
}

/** Checks nobody's access. */
export function findFile(
  db: Db,
  url: string,
): Promise<Tables['files'] | undefined> {
  return db
    .selectFrom('files')
    .selectAll()
    .where('id', '=', fileIdOf(url))
    .executeTakeFirst();
}
