import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { shorten, type Upload } from '@doorstep/contract';
import { DAY, secondsUntil } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import type { IncomingFile } from '../../platform/http/handlers';
import { newId } from '../../platform/ids';
import { Refusal } from '../../platform/refusal';
import { scratchFolder } from '../../platform/store/scratch';
import { receiveFile } from './receive';
import { fileUrl, thumbnailKey } from './urls';

type FileRow = Tables['files'];

/** A phone may upload, lose its connection, and attach only days later. */
const UNATTACHED_LIFE_MS = 7 * DAY;
const NAME_LENGTH = 150;

/** Ends in what the file now is, with nothing that could disguise that. */
function safeName(given: string, extension: 'pdf' | 'jpg'): string {
  const stem = given
    .replace(/[\p{Cc}\p{Cs}\p{Bidi_Control}/\\]/gu, '')
    .replace(/\.(pdf|jpe?g|png|webp|gif|hei[cf])$/i, '')
    .normalize('NFC')
    .trim();
  return `${shorten(stem, NAME_LENGTH) || 'file'}.${extension}`;
}

async function checkDailyLimit(
  ctx: Context,
  db: Db,
  ownerId: string,
  bytes: number,
): Promise<void> {
  const now = ctx.clock.now();
  const max = ctx.settings.uploadMegabytesPerDay;
  const { used, oldest } = await db
    .selectFrom('files')
    .select(({ fn }) => [
      fn.sum<number | null>('uploadedBytes').as('used'),
      fn.min<number | null>('createdAt').as('oldest'),
    ])
    .where('ownerId', '=', ownerId)
    .where('createdAt', '>', now - DAY)
    .executeTakeFirstOrThrow();
  if ((used ?? 0) + bytes <= max * 2 ** 20) return;
  throw new Refusal('daily_uploads', {
    values: { max },
    // With nothing uploaded today, waiting would not help.
    retryAfter: oldest === null ? undefined : secondsUntil(oldest + DAY, now),
  });
}

function register(ctx: Context, file: FileRow): Promise<void> {
  return ctx.transaction(async tx => {
    if (file.ownerId !== null) {
      // The lock on the account makes parallel uploads count one by one.
      await tx
        .selectFrom('users')
        .select('id')
        .where('id', '=', file.ownerId)
        .forNoKeyUpdate()
        .execute();
      await checkDailyLimit(ctx, tx, file.ownerId, file.uploadedBytes);
    }
    await tx.insertInto('files').values(file).execute();
  });
}

/** Stores a photo or a PDF. The editor's have no owner and no daily limit. */
export async function storeUpload(
  ctx: Context,
  ownerId: string | null,
  incoming: IncomingFile,
): Promise<Upload> {
  if (ownerId !== null) await checkDailyLimit(ctx, ctx.db, ownerId, 1);
  const id = newId();
  const path = join(scratchFolder(ctx.settings), id);
  const thumbnailPath = thumbnailKey(path);
  try {
    const { kind, bytes } = await receiveFile(incoming, path);
    const photo =
      kind === 'pdf'
        ? null
        : await (await import('./photos')).preparePhoto(path, kind === 'heic');
    if (photo) {
      await writeFile(path, photo.full);
      await writeFile(thumbnailPath, photo.thumbnail, { mode: 0o600 });
    }
    const name = safeName(incoming.name, photo ? 'jpg' : 'pdf');
    const now = ctx.clock.now();
    // The row comes first: after a crash, it is what leads the sweep here.
    await register(ctx, {
      id,
      ownerId,
      name,
      mimeType: photo ? 'image/jpeg' : 'application/pdf',
      bytes: photo?.full.length ?? bytes,
      thumbnailBytes: photo?.thumbnail.length ?? null,
      uploadedBytes: bytes,
      everAttached: 0,
      sweepAt: now + UNATTACHED_LIFE_MS,
      createdAt: now,
    });
    try {
      await ctx.store.put(id, path);
      if (photo) await ctx.store.put(thumbnailKey(id), thumbnailPath);
    } catch (error) {
      // Retries during an outage must not use up the day's allowance.
      await ctx.db
        .updateTable('files')
        .set({ uploadedBytes: 0, sweepAt: 0 })
        .where('id', '=', id)
        .execute();
      throw error;
    }
    return { url: fileUrl(id), name };
  } finally {
    await rm(path, { force: true });
    await rm(thumbnailPath, { force: true });
  }
}
