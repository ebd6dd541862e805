import en from '../../../locales/en/messages.json' with { type: 'json' };
import fr from '../../../locales/fr/messages.json' with { type: 'json' };
import { MINUTE } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/database/database';
import { defineTexts } from '../../platform/texts';
import { accessCodeMask, type Letter, mailMembers } from '../notifications';

const t = defineTexts({ en, fr });

export const MAIL_DELAY_MS = 10 * MINUTE;
const THREADS_AT_ONCE = 200;

/** Returns how many threads it dealt with. */
async function mailSome(ctx: Context, tx: Tx): Promise<number> {
  const due = await tx
    .selectFrom('threads')
    .innerJoin('users', 'users.id', 'threads.otherId')
    .leftJoin('blocks', join =>
      join
        .onRef('blocks.userId', '=', 'threads.userId')
        .onRef('blocks.blockedId', '=', 'threads.otherId'),
    )
    .selectAll('threads')
    .select(['displayName', 'deletedAt', 'blockedId'])
    .where('mailAt', '<=', ctx.clock.now())
    .limit(THREADS_AT_ONCE)
    .forNoKeyUpdate('threads')
    .skipLocked()
    .execute();

  const byCommunity = new Map<string, Letter[]>();
  for (const thread of due) {
    const { id, userId, otherId, communityId } = thread;
    await tx
      .updateTable('threads')
      .set({ mailAt: null })
      .where('id', '=', id)
      .where('userId', '=', userId)
      .execute();
    if (thread.muted || thread.blockedId || thread.deletedAt) continue;
    const mask = await accessCodeMask(ctx, tx, communityId);
    const from = {
      name: mask.preview(thread.displayName),
      count: thread.unread,
    };
    const letters = byCommunity.get(communityId) ?? [];
    byCommunity.set(communityId, letters);
    letters.push({
      userId,
      path: `/messages/${communityId}/${otherId}`,
      compose: (language, community) => ({
        subject: t(language, 'unreadSubject', from),
        text: t(language, 'unreadText', { ...from, community }),
      }),
    });
  }
  for (const [communityId, letters] of byCommunity) {
    await mailMembers(ctx, tx, {
      communityId,
      toggle: 'notifyMessages',
      letters,
    });
  }
  return due.length;
}

/** One mail for a thread, and no other until it has been read. */
export async function mailUnread(ctx: Context): Promise<void> {
  while ((await ctx.transaction(tx => mailSome(ctx, tx))) === THREADS_AT_ONCE) {
    // On SQLite nothing above waits, so other work needs its turn.
    await new Promise(setImmediate);
  }
}
