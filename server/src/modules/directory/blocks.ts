import type { Person } from '@doorstep/contract';
import type { Context } from '../../platform/context';
import type { Db, Tx } from '../../platform/database/database';
import { Refusal } from '../../platform/refusal';
import { toPerson } from '../accounts';
import { isNeighbourOf } from '../communities';

/** Everyone whom this person blocked, or who blocked them. */
export async function blockedWith(db: Db, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('blocks')
    .select('blockedId as id')
    .where('userId', '=', userId)
    .union(
      db
        .selectFrom('blocks')
        .select('userId as id')
        .where('blockedId', '=', userId),
    )
    .execute();
  return rows.map(row => row.id);
}

export async function hasBlocked(
  db: Db,
  userId: string,
  otherId: string,
): Promise<boolean> {
  const row = await db
    .selectFrom('blocks')
    .select('userId')
    .where('userId', '=', userId)
    .where('blockedId', '=', otherId)
    .executeTakeFirst();
  return row !== undefined;
}

/** The one who is blocked learns only that the other is unavailable. */
export async function refuseIfBlocked(
  db: Db,
  userId: string,
  otherId: string,
): Promise<void> {
  const blocks = await db
    .selectFrom('blocks')
    .select('userId')
    .where('userId', 'in', [userId, otherId])
    .where('blockedId', 'in', [userId, otherId])
    .execute();
  if (blocks.length === 0) return;
  const isOwn = blocks.some(block => block.userId === userId);
  throw new Refusal(isOwn ? 'person_blocked' : 'person_unavailable');
}

export async function listBlocked(db: Db, userId: string): Promise<Person[]> {
  const rows = await db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['id', 'displayName', 'photoUrl', 'deletedAt'])
    .where('userId', '=', userId)
    .orderBy('blocks.createdAt', 'desc')
    .execute();
  return rows.map(toPerson);
}

async function announceBlock(
  ctx: Context,
  tx: Tx,
  userId: string,
  otherId: string,
): Promise<void> {
  tx.afterCommit(() =>
    ctx.bus.publish([userId], { type: 'changed', topic: 'blocks' }),
  );
  for (const module of ctx.modules) {
    await module.blockChanged?.(ctx, tx, userId, otherId);
  }
}

export async function block(
  ctx: Context,
  tx: Tx,
  userId: string,
  blockedId: string,
): Promise<void> {
  if (userId === blockedId) throw new Refusal('forbidden');
  if (!(await isNeighbourOf(tx, userId, blockedId, { evenFormerly: true }))) {
    throw new Refusal('not_found');
  }
  const added = await tx
    .insertInto('blocks')
    .values({ userId, blockedId, createdAt: ctx.clock.now() })
    .onConflict(conflict => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (added) await announceBlock(ctx, tx, userId, blockedId);
}

export async function unblock(
  ctx: Context,
  tx: Tx,
  userId: string,
  blockedId: string,
): Promise<void> {
  const removed = await tx
    .deleteFrom('blocks')
    .where('userId', '=', userId)
    .where('blockedId', '=', blockedId)
    .returning('userId')
    .executeTakeFirst();
  if (removed) await announceBlock(ctx, tx, userId, blockedId);
}

export async function eraseBlocks(tx: Tx, userId: string): Promise<void> {
  await tx
    .deleteFrom('blocks')
    .where(({ or, eb }) =>
      or([eb('userId', '=', userId), eb('blockedId', '=', userId)]),
    )
    .execute();
}
