import type { Message } from '@doorstep/contract';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/database/database';
import { Refusal } from '../../platform/refusal';
import { findMembership } from '../communities';
import { detachFiles } from '../files';
import { accessCodeMask } from '../notifications';
import { findReadableMessage, lockConversation } from './access';
import { announceConversations } from './conversations';
import { saveThread } from './marks';
import { type MessageRow, toMessage } from './records';

type Change = Partial<Pick<MessageRow, 'text' | 'about' | 'removed'>>;

const emptied = (removed: MessageRow['removed']): Change => ({
  removed,
  text: null,
  about: null,
});

/**
 * Takes away a message's photo and applies `change`, under a new stamp, so that
 * every device learns of it. A message already removed stays as it is.
 */
async function alterMessage(
  ctx: Context,
  tx: Tx,
  { id, conversationId }: Pick<MessageRow, 'id' | 'conversationId'>,
  change: Change,
): Promise<void> {
  const threads = await lockConversation(tx, conversationId);
  const [thread] = threads;
  if (!thread) return;
  const stamp = Math.max(ctx.clock.now(), thread.stamp + 1);
  const row = await tx
    .updateTable('messages')
    .set({ ...change, imageUrl: null, changedAt: stamp })
    .where('id', '=', id)
    .where('removed', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!row) return;
  await detachFiles(ctx, tx, 'message', [id]);
  const mask = await accessCodeMask(ctx, tx, thread.communityId);
  tx.afterCommit(() =>
    ctx.bus.publish([thread.userId, thread.otherId], {
      type: 'message',
      message: toMessage(row, mask),
    }),
  );
  for (const each of threads) await saveThread(ctx, tx, { ...each, stamp });
  tx.afterCommit(() => announceConversations(ctx, [conversationId]));
}

export async function deleteMessage(
  ctx: Context,
  tx: Tx,
  userId: string,
  messageId: string,
): Promise<Message> {
  const message = await findReadableMessage(tx, userId, messageId);
  if (!message) throw new Refusal('not_found');
  if (message.senderId !== userId) throw new Refusal('author_only');
  const membership = await findMembership(tx, userId, message.communityId);
  if (membership?.status !== 'active') throw new Refusal('not_a_member');
  await alterMessage(ctx, tx, message, emptied('deleted'));
  return toMessage(
    (await findReadableMessage(tx, userId, messageId)) ?? message,
    await accessCodeMask(ctx, tx, message.communityId),
  );
}

export async function hideMessage(
  ctx: Context,
  tx: Tx,
  messageId: string,
): Promise<void> {
  const message = await tx
    .selectFrom('messages')
    .select(['id', 'conversationId'])
    .where('id', '=', messageId)
    .executeTakeFirst();
  if (message) await alterMessage(ctx, tx, message, emptied('hidden'));
}

/** Their text stays. A message that was only a photo is deleted. */
export async function erasePhotos(
  ctx: Context,
  tx: Tx,
  userId: string,
): Promise<void> {
  const messages = await tx
    .selectFrom('threads')
    .innerJoin('messages', 'messages.conversationId', 'threads.id')
    .select(['messages.id', 'conversationId', 'text'])
    .where('userId', '=', userId)
    .where('senderId', '=', userId)
    .where('imageUrl', 'is not', null)
    .orderBy('conversationId')
    .execute();
  for (const message of messages) {
    const change = message.text === null ? emptied('deleted') : {};
    await alterMessage(ctx, tx, message, change);
  }
}
