import type { Context } from '../../platform/context';
import { flag } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import { accessThread } from './access';
import { type ThreadRow, toUnreadCount } from './records';
import { MAIL_DELAY_MS } from './unread-mail';

/** Saves a locked thread, with its unread messages counted again. */
export async function saveThread(
  ctx: Context,
  tx: Tx,
  thread: ThreadRow,
): Promise<void> {
  const { id, userId, stamp, readUpTo, muted } = thread;
  const { unread, first } = await tx
    .selectFrom('messages')
    .select(({ fn }) => [
      fn.countAll<number>().as('unread'),
      fn.min<number | null>('sentAt').as('first'),
    ])
    .where('conversationId', '=', id)
    .where('sentAt', '>', readUpTo ?? 0)
    .where('senderId', '=', thread.otherId)
    .where('removed', 'is', null)
    .executeTakeFirstOrThrow();
  const mailAt = thread.mailAt && first && first + MAIL_DELAY_MS;
  const revision = thread.revision + 1;
  await tx
    .updateTable('threads')
    .set({ stamp, readUpTo, muted, unread, mailAt, revision })
    .where('id', '=', id)
    .where('userId', '=', userId)
    .execute();
  if (unread === thread.unread) return;
  const count = toUnreadCount({ ...thread, unread, revision });
  tx.afterCommit(() => ctx.bus.publish([userId], { type: 'unread', ...count }));
}

/** The mark never moves back, nor past the last message into those to come. */
export async function markRead(
  ctx: Context,
  tx: Tx,
  userId: string,
  conversationId: string,
  upTo: number,
): Promise<void> {
  const thread = await accessThread(tx, userId, conversationId);
  const readUpTo = Math.min(upTo, thread.lastMessageAt);
  if (readUpTo <= (thread.readUpTo ?? 0)) return;
  await saveThread(ctx, tx, { ...thread, readUpTo });
}

export async function mute(
  ctx: Context,
  tx: Tx,
  userId: string,
  conversationId: string,
  muted: boolean,
): Promise<void> {
  const thread = await accessThread(tx, userId, conversationId);
  await saveThread(ctx, tx, { ...thread, muted: flag(muted) });
}
