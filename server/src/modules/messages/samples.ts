import { randomUUID } from 'node:crypto';
import type { Context } from '../../platform/context';
import type { Sample } from '../../platform/module';
import { markRead } from './marks';
import { openConversation } from './open';
import { storeMessages } from './send';

type Line = [senderId: string, text: string];

/** The last line is left unread where `unread` is true. */
async function addChat(
  ctx: Context,
  communityId: string,
  lines: [Line, Line, ...Line[]],
  { unread = false } = {},
): Promise<void> {
  const [[first], [second]] = lines;
  const conversationId = await openConversation(ctx, first, communityId, {
    userId: second,
  });
  for (const [at, [senderId, text]] of lines.entries()) {
    const input = { clientId: randomUUID(), conversationId, text };
    const readerId = senderId === first ? second : first;
    await ctx.transaction(async tx => {
      await storeMessages(ctx, tx, [{ senderId, input, allowance: 1 }]);
      if (unread && at === lines.length - 1) return;
      await markRead(ctx, tx, readerId, conversationId, Infinity);
    });
  }
}

export async function addSamples(
  ctx: Context,
  { communityId, referentId, memberIds: [me, second, third] }: Sample,
): Promise<void> {
  await addChat(ctx, communityId, [
    [
      referentId,
      'Welcome to the building! Your name goes on the letterbox on Friday.',
    ],
    [me, 'Thank you. Is there a space left in the bike room?'],
    [referentId, 'Two, at the back. The key is the same as for the bins.'],
  ]);
  await addChat(ctx, communityId, [
    [me, 'Could you water my plants next week? I am away from Tuesday.'],
    [third, 'Of course. Drop the key off any evening.'],
    [me, 'You are a star. Monday, then.'],
  ]);
  await addChat(
    ctx,
    communityId,
    [
      [second, 'Hello! The courier left a parcel for you with me.'],
      [me, 'Oh, thank you! When can I come and get it?'],
      [second, 'I am home after six. Just knock.'],
    ],
    { unread: true },
  );
  await ctx.db.updateTable('threads').set({ mailAt: null }).execute();
}
