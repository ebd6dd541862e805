import type { Db, Tx } from '../../platform/database/database';
import { Refusal } from '../../platform/refusal';
import { type CommunityRow, findAccess } from '../communities';
import type { ItemRow } from './records';

/** The column of `communities` that an item's `scopeKey` must match. */
export const scopeColumns = {
  community: 'id',
  neighbourhood: 'neighbourhoodKey',
  city: 'cityKey',
} as const;

export interface ReadableItem {
  item: ItemRow;
  /** One of the reader's communities whose feed has it. */
  community: CommunityRow;
}

export function findItem(db: Db, id: string): Promise<ItemRow | undefined> {
  return db
    .selectFrom('feedItems')
    .selectAll()
    .where('id', '=', id)
    .$if(db.isTransaction, query => query.forUpdate())
    .executeTakeFirst();
}

export async function findReadable(
  db: Db,
  readerId: string,
  id: string,
): Promise<ReadableItem | null> {
  const item = await findItem(db, id);
  if (!item || item.hidden) return null;
  const community = await db
    .selectFrom('memberships')
    .innerJoin('communities', 'communities.id', 'memberships.communityId')
    .selectAll('communities')
    .where('memberships.userId', '=', readerId)
    .where('memberships.status', '=', 'active')
    .where(`communities.${scopeColumns[item.scope]}`, '=', item.scopeKey)
    .limit(1)
    .executeTakeFirst();
  return community ? { item, community } : null;
}

export async function accessItem(
  db: Db,
  readerId: string,
  id: string,
): Promise<ReadableItem> {
  const readable = await findReadable(db, readerId, id);
  if (!readable) throw new Refusal('not_found');
  return readable;
}

/** Community news, for one of its referents. They reach hidden news too, so that hiding can be repeated. */
export async function accessNewsToChange(
  tx: Tx,
  userId: string,
  id: string,
): Promise<ReadableItem> {
  const item = await findItem(tx, id);
  const isNews = item?.scope === 'community';
  const access = isNews ? await findAccess(tx, userId, item.scopeKey) : null;
  if (item && access?.isReferent) return { item, community: access.community };
  await accessItem(tx, userId, id);
  throw new Refusal(isNews ? 'referents_only' : 'forbidden');
}
