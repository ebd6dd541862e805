import type {
  HelpDetail,
  HelpReply,
  HelpRequest,
  Person,
} from '@doorstep/contract';
import { iso } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { loadPeople, loadPerson } from '../accounts';
import { hasBlocked } from '../directory';
import { accessCodeMask, type CodeMask } from '../notifications';

/** All but `words`, which is long and serves search alone. */
export const requestColumns = [
  'id',
  'clientId',
  'communityId',
  'authorId',
  'type',
  'title',
  'body',
  'photoUrl',
  'status',
  'replyCount',
  'helpfulReplyId',
  'createdAt',
  'editedAt',
  'resolvedAt',
  'changedAt',
] as const;

export type RequestRow = Pick<
  Tables['helpRequests'],
  (typeof requestColumns)[number]
>;
export type ReplyRow = Tables['helpReplies'];

export function toRequest(row: RequestRow, author: Person): HelpRequest {
  return {
    id: row.id,
    clientId: row.clientId,
    communityId: row.communityId,
    authorId: row.authorId,
    author,
    type: row.type,
    title: row.title,
    body: row.body,
    photoUrl: row.photoUrl,
    status: row.status,
    replyCount: row.replyCount,
    helpfulReplyId: row.helpfulReplyId,
    createdAt: iso(row.createdAt),
    editedAt: iso(row.editedAt),
    resolvedAt: iso(row.resolvedAt),
    changedAt: iso(row.changedAt),
  };
}

export function toReply(row: ReplyRow, author: Person): HelpReply {
  return {
    id: row.id,
    clientId: row.clientId,
    requestId: row.requestId,
    authorId: row.authorId,
    author,
    body: row.body,
    createdAt: iso(row.createdAt),
    editedAt: iso(row.editedAt),
  };
}

/** A request as lists and frames show it, with its community's access codes masked. */
export function toPreview(
  row: RequestRow,
  author: Person,
  mask: CodeMask,
): HelpRequest {
  const request = toRequest(row, author);
  request.title = mask.hide(row.title);
  request.body = row.body && mask.hide(row.body);
  return request;
}

export async function presentPreviews(
  ctx: Context,
  communityId: string,
  rows: RequestRow[],
): Promise<HelpRequest[]> {
  if (rows.length === 0) return [];
  const [personOf, mask] = await Promise.all([
    loadPeople(
      ctx.db,
      rows.map(row => row.authorId),
    ),
    accessCodeMask(ctx, ctx.db, communityId),
  ]);
  return rows.map(row => toPreview(row, personOf(row.authorId), mask));
}

export async function presentDetail(
  db: Db,
  readerId: string,
  row: RequestRow,
): Promise<HelpDetail> {
  const [author, mark, authorUnavailable] = await Promise.all([
    loadPerson(db, row.authorId),
    db
      .selectFrom('helpMarks')
      .select('muted')
      .where('userId', '=', readerId)
      .where('requestId', '=', row.id)
      .executeTakeFirst(),
    row.authorId !== readerId && hasBlocked(db, row.authorId, readerId),
  ]);
  return {
    ...toRequest(row, author),
    muted: mark?.muted === 1,
    authorUnavailable,
  };
}

export async function presentReply(db: Db, row: ReplyRow): Promise<HelpReply> {
  return toReply(row, await loadPerson(db, row.authorId));
}
