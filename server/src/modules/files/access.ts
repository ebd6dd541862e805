import type { Context } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { recordHandlers, type RecordKind } from '../../platform/records';
import { Refusal } from '../../platform/refusal';

async function readsRecord(
  ctx: Context,
  readerId: string,
  type: RecordKind,
  id: string,
): Promise<boolean> {
  const { canReadFile, describe } = recordHandlers(ctx, type);
  return Boolean(await (canReadFile ?? describe)?.(ctx.db, readerId, id));
}

/** For whoever may read a record that holds it; until then, for its uploader. */
export async function accessFile(
  ctx: Context,
  readerId: string,
  fileId: string,
): Promise<Tables['files']> {
  const rows = await ctx.db
    .selectFrom('files')
    .leftJoin('attachments', 'attachments.fileId', 'files.id')
    .selectAll('files')
    .select(['recordType', 'recordId'])
    .where('files.id', '=', fileId)
    .execute();
  for (const { recordType, recordId, ...file } of rows) {
    const readable =
      recordId === null
        ? !file.everAttached && file.ownerId === readerId
        : await readsRecord(ctx, readerId, recordType as RecordKind, recordId);
    if (readable) return file;
  }
  throw new Refusal('not_found');
}
