import type { FeedDetail } from '@doorstep/contract';
import { iso } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { flag } from '../../platform/database/columns';
import type { Db, Tx } from '../../platform/database/database';
import type { RecordSummary } from '../../platform/records';
import { loadPerson } from '../accounts';
import { announceChange } from '../communities';
import { findReadable, type ReadableItem } from './access';
import { toWallClock } from './event-time';
import { toFeedItem } from './records';

export async function toDetail(
  db: Db,
  { item, community }: ReadableItem,
): Promise<FeedDetail> {
  const author = item.authorId ? await loadPerson(db, item.authorId) : null;
  return {
    ...toFeedItem(item, author),
    editedAt: iso(item.editedAt),
    eventLocalStart:
      item.eventStart === null
        ? null
        : toWallClock(item.eventStart, community.timeZone),
  };
}

export async function describeItem(
  db: Db,
  readerId: string,
  id: string,
): Promise<RecordSummary | null> {
  const { item } = (await findReadable(db, readerId, id)) ?? {};
  if (!item) return null;
  const { authorId, title, body: text, imageUrl: photoUrl } = item;
  const communityId = item.scope === 'community' ? item.scopeKey : null;
  return { authorId, communityId, title, text, photoUrl };
}

/** Tells every community whose feed draws on these scope keys. */
export async function announceItems(
  ctx: Context,
  tx: Tx,
  scopeKeys: string[],
): Promise<void> {
  const keys = [...new Set(scopeKeys)];
  const communities = await tx
    .selectFrom('communities')
    .select('id')
    .where(eb =>
      eb.or([
        eb('id', 'in', keys),
        eb('cityKey', 'in', keys),
        eb('neighbourhoodKey', 'in', keys),
      ]),
    )
    .execute();
  for (const { id } of communities) announceChange(ctx, tx, id, 'feed');
}

export async function setHidden(
  ctx: Context,
  tx: Tx,
  id: string,
  hidden: boolean,
): Promise<void> {
  const changed = await tx
    .updateTable('feedItems')
    .set({ hidden: flag(hidden) })
    .where('id', '=', id)
    .where('hidden', '=', flag(!hidden))
    .returning('scopeKey')
    .executeTakeFirst();
  if (changed) await announceItems(ctx, tx, [changed.scopeKey]);
}
