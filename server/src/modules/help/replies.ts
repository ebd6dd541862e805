import type { RouteBody } from '@doorstep/contract';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/database/database';
import { newId } from '../../platform/ids';
import { Refusal } from '../../platform/refusal';
import { claimClientId } from '../accounts';
import { refuseIfBlocked } from '../directory';
import { accessReply, accessRequest } from './access';
import { checkAllowance } from './allowance';
import { saveChange, stampAfter } from './changes';
import { MAIL_DELAY_MS } from './marks';
import { notifyOfReply } from './notices';
import type { ReplyRow, RequestRow } from './records';
import { indexReply, reindex } from './search/word-index';

export async function createReply(
  ctx: Context,
  tx: Tx,
  authorId: string,
  requestId: string,
  { clientId, body }: RouteBody<'createReply'>,
): Promise<ReplyRow> {
  const { request } = await accessRequest(tx, authorId, requestId, {
    evenDeleted: true,
  });
  const stored = await tx
    .selectFrom('helpReplies')
    .selectAll()
    .where('authorId', '=', authorId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
  if (stored && stored.requestId !== requestId)
    throw new Refusal('client_id_reused');
  if (stored) return stored;
  if (request.status === 'deleted') throw new Refusal('request_deleted');
  if (request.status === 'resolved') throw new Refusal('request_resolved');
  await refuseIfBlocked(tx, authorId, request.authorId);
  await checkAllowance(ctx, tx, 'helpReplies', authorId);
  await claimClientId(tx, authorId, clientId);

  const createdAt = stampAfter(ctx, request.changedAt);
  const toOwnRequest = authorId === request.authorId;
  const reply: ReplyRow = {
    id: newId(),
    clientId,
    requestId,
    authorId,
    body,
    deleted: 0,
    createdAt,
    editedAt: null,
    unreadBy: toOwnRequest ? null : request.authorId,
    mailAt: toOwnRequest ? null : ctx.clock.now() + MAIL_DELAY_MS,
  };
  await tx.insertInto('helpReplies').values(reply).execute();
  await indexReply(tx, request, body);
  await saveChange(ctx, tx, request, {
    replyCount: request.replyCount + 1,
    changedAt: createdAt,
  });
  await notifyOfReply(ctx, tx, request, reply);
  return reply;
}

export async function editReply(
  ctx: Context,
  tx: Tx,
  userId: string,
  replyId: string,
  body: string,
): Promise<ReplyRow> {
  const { request, reply } = await accessReply(tx, userId, replyId);
  if (reply.authorId !== userId) throw new Refusal('author_only');
  if (reply.body === body) return reply;
  // Or an old reply could carry new words past a block.
  await refuseIfBlocked(tx, userId, request.authorId);
  const edit = { body, editedAt: ctx.clock.now() };
  await tx
    .updateTable('helpReplies')
    .set(edit)
    .where('id', '=', replyId)
    .execute();
  await reindex(tx, request);
  await saveChange(ctx, tx, request, {});
  return { ...reply, ...edit };
}

/** The caller has locked the request. Safe to repeat. */
export async function eraseReply(
  ctx: Context,
  tx: Tx,
  request: RequestRow,
  replyId: string,
): Promise<void> {
  const erased = await tx
    .updateTable('helpReplies')
    .set({ body: '', deleted: 1, unreadBy: null, mailAt: null })
    .where('id', '=', replyId)
    .where('deleted', '=', 0)
    .returning('id')
    .executeTakeFirst();
  if (!erased) return;
  await reindex(tx, request);
  await saveChange(ctx, tx, request, {
    replyCount: request.replyCount - 1,
    helpfulReplyId:
      request.helpfulReplyId === replyId ? null : request.helpfulReplyId,
  });
}

export async function deleteReply(
  ctx: Context,
  tx: Tx,
  userId: string,
  replyId: string,
): Promise<void> {
  const { request, reply, isReferent } = await accessReply(
    tx,
    userId,
    replyId,
    { evenDeleted: true },
  );
  if (reply.authorId !== userId && !isReferent)
    throw new Refusal('author_only');
  await eraseReply(ctx, tx, request, replyId);
}
