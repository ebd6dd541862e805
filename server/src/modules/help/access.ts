import { compiledOnce } from '../../platform/database/compiled';
import type { Db } from '../../platform/database/database';
import { Refusal } from '../../platform/refusal';
import { findAccess } from '../communities';
import { type ReplyRow, requestColumns, type RequestRow } from './records';

export interface RequestAccess {
  request: RequestRow;
  isReferent: boolean;
}

export interface ReplyAccess extends RequestAccess {
  reply: ReplyRow;
}

const selectRequest = (db: Db, id: string) =>
  db.selectFrom('helpRequests').select(requestColumns).where('id', '=', id);
const readRequest = compiledOnce(selectRequest);
const readAndLockRequest = compiledOnce((db, id: string) =>
  selectRequest(db, id).forNoKeyUpdate(),
);

/** Given a transaction, it locks the request: every write to one, or to its replies, holds that lock. */
export async function findRequest(
  db: Db,
  requestId: string,
): Promise<RequestRow | undefined> {
  const read = db.isTransaction ? readAndLockRequest : readRequest;
  return (await read(db, requestId))[0];
}

export function findReply(
  db: Db,
  replyId: string,
): Promise<ReplyRow | undefined> {
  return db
    .selectFrom('helpReplies')
    .selectAll()
    .where('id', '=', replyId)
    .executeTakeFirst();
}

/** Null unless the person is an active member of its community. It may be deleted. */
export async function findRequestAccess(
  db: Db,
  userId: string,
  requestId: string,
): Promise<RequestAccess | null> {
  const [seen] = await readRequest(db, requestId);
  const access = seen && (await findAccess(db, userId, seen.communityId));
  if (!access) return null;
  // The membership is locked before the request, as it is when someone leaves.
  const locked = db.isTransaction && (await findRequest(db, requestId));
  return { request: locked || seen, isReferent: access.isReferent };
}

export async function findReplyAccess(
  db: Db,
  userId: string,
  replyId: string,
): Promise<ReplyAccess | null> {
  const seen = await findReply(db, replyId);
  const access = seen && (await findRequestAccess(db, userId, seen.requestId));
  if (!access) return null;
  const locked = db.isTransaction && (await findReply(db, replyId));
  return { ...access, reply: locked || seen };
}

/** Members are told that a request was deleted. To anyone else it never existed. */
export async function accessRequest(
  db: Db,
  userId: string,
  requestId: string,
  { evenDeleted = false } = {},
): Promise<RequestAccess> {
  const access = await findRequestAccess(db, userId, requestId);
  if (!access) throw new Refusal('not_found');
  if (access.request.status === 'deleted' && !evenDeleted)
    throw new Refusal('request_deleted');
  return access;
}

export async function accessOwnRequest(
  db: Db,
  userId: string,
  requestId: string,
): Promise<RequestRow> {
  const { request } = await accessRequest(db, userId, requestId);
  if (request.authorId !== userId) throw new Refusal('author_only');
  return request;
}

export async function accessReply(
  db: Db,
  userId: string,
  replyId: string,
  { evenDeleted = false } = {},
): Promise<ReplyAccess> {
  const access = await findReplyAccess(db, userId, replyId);
  if (!access) throw new Refusal('not_found');
  if (evenDeleted) return access;
  if (access.request.status === 'deleted') throw new Refusal('request_deleted');
  if (access.reply.deleted) throw new Refusal('not_found');
  return access;
}
