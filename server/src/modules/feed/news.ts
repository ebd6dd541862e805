import type {
  FeedDetail,
  FeedItem,
  NewsInput,
  RouteBody,
} from '@doorstep/contract';
import type { Context } from '../../platform/context';
import type { Db, Tx } from '../../platform/database/database';
import { newId } from '../../platform/ids';
import { Refusal } from '../../platform/refusal';
import { claimClientId } from '../accounts';
import {
  accessAsReferent,
  announceChange,
  type CommunityRow,
} from '../communities';
import { attachFile } from '../files';
import { notify } from '../notifications';
import { accessNewsToChange } from './access';
import { readEventStart } from './event-time';
import { announceItems, setHidden, toDetail } from './items';
import { type ItemRow, toFeedItem } from './records';

type Written = Pick<
  ItemRow,
  'kind' | 'title' | 'body' | 'imageUrl' | 'eventStart' | 'place' | 'updatedBy'
>;

function writtenColumns(
  userId: string,
  community: CommunityRow,
  input: NewsInput,
): Written {
  const eventStart = readEventStart(input.eventStart, [community.timeZone]);
  return {
    kind: eventStart === null ? 'news' : 'event',
    title: input.title,
    body: input.body ?? '',
    imageUrl: input.imageUrl ?? null,
    eventStart,
    place: input.place ?? null,
    updatedBy: userId,
  };
}

export function findByClientId(
  db: Db,
  userId: string,
  clientId: string,
): Promise<ItemRow | undefined> {
  return db
    .selectFrom('feedItems')
    .selectAll()
    .where('authorId', '=', userId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
}

export function postNews(
  ctx: Context,
  userId: string,
  communityId: string,
  input: RouteBody<'createNews'>,
): Promise<FeedDetail> {
  return ctx.transaction(async tx => {
    const { community } = await accessAsReferent(tx, userId, communityId);
    const stored = await findByClientId(tx, userId, input.clientId);
    if (stored) {
      if (stored.scopeKey !== communityId)
        throw new Refusal('client_id_reused');
      return toDetail(tx, { item: stored, community });
    }
    await claimClientId(tx, userId, input.clientId);
    const id = newId();
    await attachFile(
      ctx,
      tx,
      { type: 'feed', id },
      input.imageUrl ?? undefined,
      { ownerId: userId },
    );
    const item = await tx
      .insertInto('feedItems')
      .values({
        ...writtenColumns(userId, community, input),
        id,
        scope: 'community',
        scopeKey: communityId,
        authorId: userId,
        clientId: input.clientId,
        imageBy: userId,
        createdAt: ctx.clock.now(),
        hidden: 0,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    announceChange(ctx, tx, communityId, 'feed');
    await notify(ctx, tx, {
      id,
      communityId,
      targetId: id,
      to: 'members',
      except: [userId],
      kind: 'news',
      text: item.title,
    });
    return toDetail(tx, { item, community });
  });
}

export function replaceNews(
  ctx: Context,
  userId: string,
  id: string,
  input: NewsInput,
): Promise<FeedDetail> {
  return ctx.transaction(async tx => {
    const { item, community } = await accessNewsToChange(tx, userId, id);
    if (item.hidden) throw new Refusal('not_found');
    const written = writtenColumns(userId, community, input);
    const changes = {
      ...written,
      editedAt: ctx.clock.now(),
      imageBy: written.imageUrl === item.imageUrl ? item.imageBy : userId,
    };
    await attachFile(ctx, tx, { type: 'feed', id }, written.imageUrl, {
      ownerId: userId,
    });
    await tx
      .updateTable('feedItems')
      .set(changes)
      .where('id', '=', id)
      .execute();
    announceChange(ctx, tx, community.id, 'feed');
    return toDetail(tx, { item: { ...item, ...changes }, community });
  });
}

export function hideNews(
  ctx: Context,
  userId: string,
  id: string,
): Promise<void> {
  return ctx.transaction(async tx => {
    await accessNewsToChange(tx, userId, id);
    await setHidden(ctx, tx, id, true);
  });
}

/** The text that this person wrote last: not another's later edit, which they may no longer read. */
export async function lastWrittenBy(
  db: Db,
  userId: string,
): Promise<FeedItem[]> {
  const rows = await db
    .selectFrom('feedItems')
    .selectAll()
    .where('updatedBy', '=', userId)
    .orderBy('id')
    .execute();
  return rows.map(row => toFeedItem(row, null));
}

export async function erasePhotosBy(
  ctx: Context,
  tx: Tx,
  userId: string,
): Promise<void> {
  const changed = await tx
    .updateTable('feedItems')
    .set({ imageUrl: null, imageBy: null })
    .where('imageBy', '=', userId)
    .returning('scopeKey')
    .execute();
  await announceItems(
    ctx,
    tx,
    changed.map(row => row.scopeKey),
  );
}
