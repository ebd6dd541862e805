import { limits, type RouteBody } from '@doorstep/contract';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/database/database';
import { newId } from '../../platform/ids';
import { invalidField, Refusal } from '../../platform/refusal';
import { claimClientId } from '../accounts';
import { accessCommunity, lockCommunity } from '../communities';
import { attachFile, detachFiles } from '../files';
import { accessOwnRequest, accessRequest, findReply } from './access';
import { checkAllowance } from './allowance';
import { announceRequest, saveChange, stampAfter } from './changes';
import { notifyOfRequest, thankReplier } from './notices';
import { requestColumns, type RequestRow } from './records';
import { reindex } from './search/word-index';

export async function createRequest(
  ctx: Context,
  tx: Tx,
  authorId: string,
  communityId: string,
  input: RouteBody<'createHelp'>,
): Promise<RequestRow> {
  // Requests commit one at a time in a community, so `createdAt` has no ties and no latecomers.
  await lockCommunity(tx, communityId);
  await accessCommunity(tx, authorId, communityId);
  const requests = tx.selectFrom('helpRequests');
  const stored = await requests
    .select(requestColumns)
    .where('authorId', '=', authorId)
    .where('clientId', '=', input.clientId)
    .executeTakeFirst();
  if (stored && stored.communityId !== communityId)
    throw new Refusal('client_id_reused');
  if (stored) return stored;
  await claimClientId(tx, authorId, input.clientId);
  await checkAllowance(ctx, tx, 'helpRequests', authorId);

  const latest = await requests
    .select('createdAt')
    .where('communityId', '=', communityId)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const createdAt = stampAfter(ctx, latest?.createdAt ?? 0);
  const request: RequestRow = {
    id: newId(),
    clientId: input.clientId,
    communityId,
    authorId,
    type: input.type,
    title: input.title,
    body: input.body ?? null,
    photoUrl: input.photoUrl ?? null,
    status: 'open',
    replyCount: 0,
    helpfulReplyId: null,
    createdAt,
    editedAt: null,
    resolvedAt: null,
    changedAt: createdAt,
  };
  await attachFile(
    ctx,
    tx,
    { type: 'help', id: request.id },
    request.photoUrl ?? undefined,
    { ownerId: authorId },
  );
  await tx
    .insertInto('helpRequests')
    .values({
      ...request,
      remindAt: createdAt + limits.servicesFallbackMs,
      words: '',
    })
    .execute();
  await reindex(tx, request);
  announceRequest(ctx, tx, request);
  await notifyOfRequest(ctx, tx, request);
  return request;
}

export async function editRequest(
  ctx: Context,
  tx: Tx,
  userId: string,
  requestId: string,
  input: RouteBody<'editHelp'>,
): Promise<RequestRow> {
  const request = await accessOwnRequest(tx, userId, requestId);
  const {
    type = request.type,
    title = request.title,
    body = request.body,
    photoUrl = request.photoUrl,
  } = input;
  if (
    type === request.type &&
    title === request.title &&
    body === request.body &&
    photoUrl === request.photoUrl
  )
    return request;
  await attachFile(ctx, tx, { type: 'help', id: requestId }, photoUrl, {
    ownerId: userId,
  });
  const edited = await saveChange(ctx, tx, request, {
    type,
    title,
    body,
    photoUrl,
    editedAt: ctx.clock.now(),
  });
  await reindex(tx, edited);
  return edited;
}

/** On a resolved request, it changes which reply helped. Leaving `replyId` out keeps that. */
export async function resolveRequest(
  ctx: Context,
  tx: Tx,
  userId: string,
  requestId: string,
  replyId: string | null | undefined,
): Promise<RequestRow> {
  const request = await accessOwnRequest(tx, userId, requestId);
  const reply = replyId ? await findReply(tx, replyId) : undefined;
  if (replyId && reply?.requestId !== requestId)
    throw invalidField('replyId', 'invalid');
  // A pick made offline may arrive after its reply was deleted: the request is settled all the same.
  const helpful = reply?.deleted ? undefined : reply;
  const helpfulReplyId =
    replyId === undefined ? request.helpfulReplyId : (helpful?.id ?? null);
  if (
    request.status === 'resolved' &&
    request.helpfulReplyId === helpfulReplyId
  )
    return request;
  const resolved = await saveChange(ctx, tx, request, {
    status: 'resolved',
    helpfulReplyId,
    resolvedAt: request.resolvedAt ?? ctx.clock.now(),
  });
  if (helpful) await thankReplier(ctx, tx, resolved, helpful);
  return resolved;
}

export async function reopenRequest(
  ctx: Context,
  tx: Tx,
  userId: string,
  requestId: string,
): Promise<RequestRow> {
  const request = await accessOwnRequest(tx, userId, requestId);
  if (request.status === 'open') return request;
  return saveChange(ctx, tx, request, {
    status: 'open',
    helpfulReplyId: null,
    resolvedAt: null,
  });
}

/** Erases the text and photo of a locked request, and of its replies. The rows stay, so that a resend is recognised. */
export async function eraseRequest(
  ctx: Context,
  tx: Tx,
  request: RequestRow,
): Promise<RequestRow> {
  if (request.status === 'deleted') return request;
  await tx
    .updateTable('helpReplies')
    .set({ body: '', deleted: 1, unreadBy: null, mailAt: null })
    .where('requestId', '=', request.id)
    .execute();
  await detachFiles(ctx, tx, 'help', [request.id]);
  const erased = await saveChange(ctx, tx, request, {
    status: 'deleted',
    title: '',
    body: null,
    photoUrl: null,
    replyCount: 0,
    helpfulReplyId: null,
    remindAt: null,
  });
  await reindex(tx, erased);
  return erased;
}

export async function deleteRequest(
  ctx: Context,
  tx: Tx,
  userId: string,
  requestId: string,
): Promise<RequestRow> {
  const { request, isReferent } = await accessRequest(tx, userId, requestId, {
    evenDeleted: true,
  });
  if (request.authorId !== userId && !isReferent)
    throw new Refusal('author_only');
  return eraseRequest(ctx, tx, request);
}
