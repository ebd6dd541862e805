import { DAY, secondsUntil } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/database/database';
import { Refusal } from '../../platform/refusal';

const allowances = {
  helpRequests: { code: 'daily_requests', setting: 'requestsPerDay' },
  helpReplies: { code: 'daily_replies', setting: 'repliesPerDay' },
} as const;

/** Refuses one more than a person may write in a rolling day. Deleted ones count too. */
export async function checkAllowance(
  ctx: Context,
  tx: Tx,
  table: keyof typeof allowances,
  authorId: string,
): Promise<void> {
  const { code, setting } = allowances[table];
  const max = ctx.settings[setting];
  const now = ctx.clock.now();
  const oldestCounted = await tx
    .selectFrom(table)
    .select('createdAt')
    .where('authorId', '=', authorId)
    .where('createdAt', '>', now - DAY)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .offset(max - 1)
    .executeTakeFirst();
  if (!oldestCounted) return;
  throw new Refusal(code, {
    values: { max },
    retryAfter: secondsUntil(oldestCounted.createdAt + DAY, now),
  });
}
