import type { Updateable } from 'kysely';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { activeMemberIds } from '../communities';
import { presentPreviews, type RequestRow } from './records';

/** The present, unless that would not come after `previous`. */
export function stampAfter(ctx: Context, previous: number): number {
  return Math.max(ctx.clock.now(), previous + 1);
}

/** After the commit, sends the request to whoever is then a member. */
export function announceRequest(ctx: Context, tx: Tx, row: RequestRow): void {
  tx.afterCommit(async () => {
    const [memberIds, [request]] = await Promise.all([
      activeMemberIds(ctx.db, row.communityId),
      presentPreviews(ctx, row.communityId, [row]),
    ]);
    if (request) ctx.bus.publish(memberIds, { type: 'help', request });
  });
}

/** Every change to a request or to its replies ends here. The caller has locked the request. */
export async function saveChange(
  ctx: Context,
  tx: Tx,
  request: RequestRow,
  change: Updateable<Tables['helpRequests']>,
): Promise<RequestRow> {
  const stamped = { changedAt: stampAfter(ctx, request.changedAt), ...change };
  await tx
    .updateTable('helpRequests')
    .set(stamped)
    .where('id', '=', request.id)
    .execute();
  const saved = { ...request, ...stamped };
  announceRequest(ctx, tx, saved);
  return saved;
}

/** Lets a person's other devices clear their badge. */
export function announceMark(
  ctx: Context,
  tx: Tx,
  userId: string,
  communityId: string,
): void {
  tx.afterCommit(() =>
    ctx.bus.publish([userId], {
      type: 'changed',
      topic: 'helpActivity',
      communityId,
    }),
  );
}
