import { MINUTE } from '../../../platform/clock';
import type { Context } from '../../../platform/context';
import type { Tx } from '../../../platform/database/database';
import type { Job } from '../../../platform/jobs';
import { loadPeople } from '../../accounts';
import { blockedWith } from '../../directory';
import { accessCodeMask, mailMembers } from '../../notifications';
import { findRequest } from '../access';
import { withoutMuters } from '../marks';
import { t } from './texts';

const MOST_QUOTED = 10;

async function mailAuthor(
  ctx: Context,
  tx: Tx,
  requestId: string,
): Promise<void> {
  const request = await findRequest(tx, requestId);
  // Replies that came after the one that is due go in the same mail.
  const unread = await tx
    .updateTable('helpReplies')
    .set({ mailAt: null })
    .where('requestId', '=', requestId)
    .where('mailAt', 'is not', null)
    .returning(['authorId', 'body', 'createdAt'])
    .execute();
  if (!request || !ctx.mail.enabled) return;
  const { communityId, authorId } = request;
  const [userId] = await withoutMuters(tx, requestId, [authorId]);
  const blocked = await blockedWith(tx, authorId);
  const replies = unread
    .filter(reply => !blocked.includes(reply.authorId))
    .sort((a, b) => a.createdAt - b.createdAt);
  if (!userId || replies.length === 0) return;

  const mask = await accessCodeMask(ctx, tx, communityId);
  const quoted = replies.slice(0, MOST_QUOTED);
  const personOf = await loadPeople(
    tx,
    quoted.map(reply => reply.authorId),
  );
  const values = { count: replies.length, title: mask.preview(request.title) };
  await mailMembers(ctx, tx, {
    communityId,
    toggle: 'notifyHelp',
    letters: [
      {
        userId,
        path: `/help/${requestId}`,
        compose: (language, community) => ({
          subject: t(language, 'replies.subject', values),
          text: [
            t(language, 'replies.text', { ...values, community }),
            ...quoted.map(reply => {
              const { deleted, displayName } = personOf(reply.authorId);
              return t(language, 'quote', {
                name: deleted
                  ? t(language, 'formerResident')
                  : mask.preview(displayName),
                text: mask.preview(reply.body),
              });
            }),
          ].join('\n\n'),
        }),
      },
    ],
  });
}

/** Mails an author, once, the replies that they have not read in the app. */
export const unreadRepliesJob: Job = {
  name: 'unread help replies',
  everyMs: MINUTE,
  async run(ctx) {
    const due = await ctx.db
      .selectFrom('helpReplies')
      .select('requestId')
      .where('mailAt', '<=', ctx.clock.now())
      .execute();
    for (const requestId of new Set(due.map(reply => reply.requestId))) {
      await ctx.transaction(tx => mailAuthor(ctx, tx, requestId));
    }
  },
};
