// What a change to a person means for their conversations.
import { iso } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Db, Tx } from '../../platform/database/database';
import type { ThreadRow } from './records';
import { announceConversations } from './conversations';

type ThreadFilter = Pick<ThreadRow, 'userId'> &
  Partial<Pick<ThreadRow, 'otherId' | 'communityId'>>;

function threadsOf(
  db: Db,
  filter: ThreadFilter,
): Promise<Pick<ThreadRow, 'id' | 'otherId' | 'lastMessageAt'>[]> {
  return db
    .selectFrom('threads')
    .select(['id', 'otherId', 'lastMessageAt'])
    .where(eb => eb.and(filter))
    .execute();
}

/** These threads may have turned read-only, or back. */
export function announceStanding(
  ctx: Context,
  tx: Tx,
  filter: ThreadFilter,
): void {
  tx.afterCommit(async () => {
    const threads = await threadsOf(ctx.db, filter);
    await announceConversations(
      ctx,
      threads.map(thread => thread.id),
    );
  });
}

export function announceProfile(ctx: Context, tx: Tx, userId: string): void {
  tx.afterCommit(async () => {
    const threads = await threadsOf(ctx.db, { userId });
    const others = threads
      .filter(thread => thread.lastMessageAt > 0)
      .map(thread => thread.otherId);
    ctx.bus.publish([...new Set(others)], {
      type: 'changed',
      topic: 'conversations',
    });
  });
}

/** What they wrote. What they received is the other person's. */
export async function exportMessages(
  db: Db,
  userId: string,
): Promise<object[]> {
  const rows = await db
    .selectFrom('threads')
    .innerJoin('messages', 'messages.conversationId', 'threads.id')
    .select([
      'messages.id',
      'conversationId',
      'communityId',
      'otherId as recipientId',
      'text',
      'imageUrl',
      'sentAt',
    ])
    .where('userId', '=', userId)
    .where('senderId', '=', userId)
    .where('removed', 'is', null)
    .orderBy('sentAt')
    .execute();
  return rows.map(row => ({ ...row, sentAt: iso(row.sentAt) }));
}
