import type { Conversation } from '@doorstep/contract';
import type { Context } from '../../platform/context';
import type { RouteHandlers } from '../../platform/http/handlers';
import { accessThread } from './access';
import { listUnread, readConversation } from './conversations';
import { listMessages } from './history';
import { listConversations } from './list';
import { markRead, mute } from './marks';
import { openConversation } from './open';
import { deleteMessage } from './removal';

/** Only your own devices hear of it: the other's would be a read receipt. */
async function shareOwnChange(
  ctx: Context,
  userId: string,
  conversationId: string,
): Promise<Conversation> {
  const conversation = await readConversation(ctx, userId, conversationId);
  ctx.bus.publish([userId], { type: 'conversation', conversation });
  return conversation;
}

export const routes: RouteHandlers = {
  async openConversation(ctx, { userId, params, body }) {
    const id = await openConversation(ctx, userId, params.communityId, body);
    return readConversation(ctx, userId, id);
  },

  listConversations: (ctx, { userId, query }) =>
    listConversations(ctx, userId, query),

  async listUnread(ctx, { userId }) {
    return { items: await listUnread(ctx.db, userId), nextCursor: null };
  },

  getConversation: (ctx, { userId, params }) =>
    readConversation(ctx, userId, params.conversationId),

  async muteConversation(ctx, { userId, params: { conversationId }, body }) {
    await ctx.transaction(tx =>
      mute(ctx, tx, userId, conversationId, body.muted),
    );
    return shareOwnChange(ctx, userId, conversationId);
  },

  async markConversationRead(
    ctx,
    { userId, params: { conversationId }, body },
  ) {
    await ctx.transaction(tx =>
      markRead(ctx, tx, userId, conversationId, Date.parse(body.upTo)),
    );
    return shareOwnChange(ctx, userId, conversationId);
  },

  async listMessages(ctx, { userId, params, query }) {
    const thread = await accessThread(ctx.db, userId, params.conversationId);
    return listMessages(ctx, thread, query);
  },

  deleteMessage: (ctx, { userId, params }) =>
    ctx.transaction(tx => deleteMessage(ctx, tx, userId, params.messageId)),
};
