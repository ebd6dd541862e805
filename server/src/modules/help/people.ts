import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/database/database';
import type { MembershipChange } from '../../platform/module';
import { loadPerson } from '../accounts';
import { saveChange } from './changes';
import { requestColumns, toReply, toRequest } from './records';

export async function findReceipt(
  { db }: Context,
  userId: string,
  clientId: string,
): Promise<string | undefined> {
  for (const table of ['helpRequests', 'helpReplies'] as const) {
    const row = await db
      .selectFrom(table)
      .select('id')
      .where('authorId', '=', userId)
      .where('clientId', '=', clientId)
      .executeTakeFirst();
    if (row) return row.id;
  }
  return undefined;
}

/** Someone who goes can no longer resolve their requests, so these are closed for them. */
export async function membershipChanged(
  ctx: Context,
  tx: Tx,
  { kind, userId, communityId }: MembershipChange,
): Promise<void> {
  if (kind !== 'left' && kind !== 'removed') return;
  const open = await tx
    .selectFrom('helpRequests')
    .select(requestColumns)
    .where('authorId', '=', userId)
    .where('communityId', '=', communityId)
    .where('status', '=', 'open')
    .forNoKeyUpdate()
    .execute();
  for (const request of open) {
    await saveChange(ctx, tx, request, {
      status: 'resolved',
      resolvedAt: ctx.clock.now(),
      remindAt: null,
    });
  }
}

export async function eraseUser(
  ctx: Context,
  tx: Tx,
  userId: string,
): Promise<void> {
  const withPhotos = await tx
    .selectFrom('helpRequests')
    .select(requestColumns)
    .where('authorId', '=', userId)
    .where('photoUrl', 'is not', null)
    .forNoKeyUpdate()
    .execute();
  for (const request of withPhotos)
    await saveChange(ctx, tx, request, { photoUrl: null });
  await tx
    .updateTable('helpReplies')
    .set({ unreadBy: null, mailAt: null })
    .where('unreadBy', '=', userId)
    .execute();
  await tx.deleteFrom('helpMarks').where('userId', '=', userId).execute();
  await tx.deleteFrom('helpVisits').where('userId', '=', userId).execute();
}

export async function exportUser(
  { db }: Context,
  userId: string,
): Promise<Record<string, unknown>> {
  const [author, requests, replies] = await Promise.all([
    loadPerson(db, userId),
    db
      .selectFrom('helpRequests')
      .select(requestColumns)
      .where('authorId', '=', userId)
      .where('status', '<>', 'deleted')
      .orderBy('createdAt')
      .execute(),
    db
      .selectFrom('helpReplies')
      .selectAll()
      .where('authorId', '=', userId)
      .where('deleted', '=', 0)
      .orderBy('createdAt')
      .execute(),
  ]);
  return {
    helpRequests: requests.map(row => toRequest(row, author)),
    helpReplies: replies.map(row => toReply(row, author)),
  };
}
