import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/database/database';
import { isUnheld } from './attachments';
import { thumbnailKey } from './urls';

const BATCH = 200;

export async function sweepFiles({ db, clock, store }: Context): Promise<void> {
  for (;;) {
    const now = clock.now();
    const due = db
      .selectFrom('files')
      .select('id')
      .where('sweepAt', '<=', now)
      .limit(BATCH);
    // An update, so that a file that is being attached right now is left out.
    const files = await db
      .updateTable('files')
      .set({ sweepAt: 0 })
      .where('id', 'in', due)
      .where('sweepAt', '<=', now)
      .returning('id')
      .execute();
    if (files.length === 0) return;
    for (const { id } of files) {
      await store.remove(id);
      await store.remove(thumbnailKey(id));
    }
    const ids = files.map(file => file.id);
    await db.deleteFrom('files').where('id', 'in', ids).execute();
  }
}

/** All that a person uploaded goes, except what has become the community's. */
export async function eraseUploads(
  ctx: Context,
  tx: Tx,
  userId: string,
): Promise<void> {
  const keepers = ctx.modules
    .flatMap(module => Object.entries(module.records ?? {}))
    .flatMap(([type, handlers]) => (handlers.keepsFile ? type : []));
  const owned = tx
    .selectFrom('files')
    .select('id')
    .where('ownerId', '=', userId);
  await tx
    .deleteFrom('attachments')
    .where('fileId', 'in', owned)
    .where('recordType', 'not in', keepers)
    .execute();
  await tx
    .updateTable('files')
    .set({ name: '', sweepAt: 0 })
    .where('ownerId', '=', userId)
    .where(isUnheld)
    .execute();
}
