import { MINUTE } from '../../platform/clock';
import type { Module } from '../../platform/module';
import { findReadableMessage } from './access';
import { announceProfile, announceStanding, exportMessages } from './people';
import { messageRateOf } from './rate';
import { findReceipt, withdraw } from './receipts';
import { erasePhotos, hideMessage } from './removal';
import { routes } from './routes';
import { addSamples } from './samples';
import { sendThreadOf } from './send-thread';
import { mailUnread } from './unread-mail';

export { queueSend } from './send-queue';

export const messagesModule: Module = {
  routes,
  jobs: [{ name: 'unread messages', everyMs: MINUTE / 2, run: mailUnread }],

  mount(ctx, app) {
    // From the start, so that it counts what is sent through other servers.
    messageRateOf(ctx);
    app.addHook('onClose', () => sendThreadOf(ctx).stop());
  },

  records: {
    message: {
      async describe(db, readerId, id) {
        const message = await findReadableMessage(db, readerId, id);
        if (!message || message.removed) return null;
        return {
          authorId: message.senderId,
          communityId: message.communityId,
          title: null,
          text: message.text ?? '',
          photoUrl: message.imageUrl,
        };
      },
      hide: hideMessage,
    },
  },

  findReceipt,
  withdraw,

  async exportUser(ctx, userId) {
    return { messages: await exportMessages(ctx.db, userId) };
  },

  async eraseUser(ctx, tx, userId) {
    await erasePhotos(ctx, tx, userId);
    announceStanding(ctx, tx, { userId });
  },

  profileChanged: async (ctx, tx, userId) => announceProfile(ctx, tx, userId),

  async membershipChanged(ctx, tx, { userId, communityId, kind }) {
    if (kind === 'details' || kind === 'role') return;
    announceStanding(ctx, tx, { userId, communityId });
  },

  blockChanged: async (ctx, tx, userId, otherId) =>
    announceStanding(ctx, tx, { userId, otherId }),

  addSamples,
};
