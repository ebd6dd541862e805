import { DAY } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/database/database';
import { insertRows } from '../../platform/database/rows';
import type { Toggle } from '../../platform/database/tables/notifications';
import { hashSecret, newSecret } from '../../platform/ids';
import { Refusal } from '../../platform/refusal';
import { updateMemberDetails } from '../communities';

const LINK_LIFE_MS = 90 * DAY;

/** Returns each person's link. It can do nothing but turn this toggle off. */
export async function issueUnsubscribeLinks(
  ctx: Context,
  tx: Tx,
  communityId: string,
  toggle: Toggle,
  userIds: string[],
): Promise<Map<string, string>> {
  const links = new Map<string, string>();
  const expiresAt = ctx.clock.now() + LINK_LIFE_MS;
  const rows = userIds.map(userId => {
    const token = newSecret();
    links.set(userId, `${ctx.publicUrl}/unsubscribe#token=${token}`);
    return { id: hashSecret(token), userId, communityId, toggle, expiresAt };
  });
  await insertRows(tx, 'unsubscribeLinks', rows).execute();
  return links;
}

export async function unsubscribe(ctx: Context, token: string): Promise<void> {
  const link = await ctx.db
    .selectFrom('unsubscribeLinks')
    .selectAll()
    .where('id', '=', hashSecret(token))
    .where('expiresAt', '>', ctx.clock.now())
    .executeTakeFirst();
  if (!link) throw new Refusal('link_invalid');
  await ctx.transaction(tx =>
    updateMemberDetails(ctx, tx, link.userId, link.communityId, {
      [link.toggle]: false,
    }),
  );
}

export async function sweepUnsubscribeLinks(ctx: Context): Promise<void> {
  await ctx.db
    .deleteFrom('unsubscribeLinks')
    .where('expiresAt', '<=', ctx.clock.now())
    .execute();
}

export async function eraseUnsubscribeLinks(
  tx: Tx,
  userId: string,
): Promise<void> {
  await tx
    .deleteFrom('unsubscribeLinks')
    .where('userId', '=', userId)
    .execute();
}
