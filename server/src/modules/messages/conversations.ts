import type { Conversation, UnreadCount } from '@doorstep/contract';
import { type InferResult, sql } from 'kysely';
import { iso } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { compiledOnce } from '../../platform/database/compiled';
import type { Db } from '../../platform/database/database';
import { Refusal } from '../../platform/refusal';
import { toPerson } from '../accounts';
import { accessCodeMask } from '../notifications';
import { isShown, readOnlyReason } from './access';
import { toUnreadCount } from './records';

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Kysely infers it
export function conversationsIn(db: Db, threads = db.selectFrom('threads')) {
  return threads
    .innerJoin('communities', 'communities.id', 'threads.communityId')
    .innerJoin('users', 'users.id', 'threads.otherId')
    .innerJoin('memberships as mine', join =>
      join
        .onRef('mine.userId', '=', 'threads.userId')
        .onRef('mine.communityId', '=', 'threads.communityId'),
    )
    .innerJoin('memberships as theirs', join =>
      join
        .onRef('theirs.userId', '=', 'threads.otherId')
        .onRef('theirs.communityId', '=', 'threads.communityId'),
    )
    .leftJoin('blocks as myBlock', join =>
      join
        .onRef('myBlock.userId', '=', 'threads.userId')
        .onRef('myBlock.blockedId', '=', 'threads.otherId'),
    )
    .leftJoin('blocks as theirBlock', join =>
      join
        .onRef('theirBlock.userId', '=', 'threads.otherId')
        .onRef('theirBlock.blockedId', '=', 'threads.userId'),
    )
    .leftJoin('messages', join =>
      join
        .onRef('messages.conversationId', '=', 'threads.id')
        .onRef('messages.sentAt', '=', 'threads.lastMessageAt'),
    )
    .selectAll('threads')
    .select([
      'communities.name as communityName',
      'users.displayName',
      'users.photoUrl',
      'users.deletedAt',
      'mine.status as myStatus',
      'theirs.status as theirStatus',
      'myBlock.userId as myBlock',
      'theirBlock.userId as theirBlock',
      'messages.senderId',
      'messages.text',
      'messages.removed',
    ]);
}

type ConversationQuery = ReturnType<typeof conversationsIn>;
type ConversationRow = InferResult<ConversationQuery>[number];

function lastKindOf(row: ConversationRow): Conversation['lastKind'] {
  if (row.senderId === null) return null;
  if (row.removed) return 'removed';
  return row.text === null ? 'photo' : 'text';
}

export async function toConversation(
  ctx: Context,
  row: ConversationRow,
): Promise<Conversation> {
  const mask = await accessCodeMask(ctx, ctx.db, row.communityId);
  return {
    id: row.id,
    communityId: row.communityId,
    communityName: row.communityName,
    memberIds: [row.userId, row.otherId].sort(),
    other: toPerson({ ...row, id: row.otherId }),
    lastMessageAt: iso(row.lastMessageAt || null),
    changedAt: iso(row.stamp || null),
    lastSenderId: row.senderId,
    lastKind: lastKindOf(row),
    lastText: mask.preview(row.text ?? ''),
    unread: { [row.userId]: row.unread },
    readUpTo: iso(row.readUpTo),
    muted: row.muted === 1,
    readOnly: readOnlyReason(
      { status: row.myStatus, blocker: row.myBlock },
      { status: row.theirStatus, blocker: row.theirBlock },
    ),
    revision: row.revision,
  };
}

const readRows = compiledOnce((db, conversationIds: string[]) =>
  conversationsIn(db).where('threads.id', 'in', conversationIds),
);

export async function readConversation(
  ctx: Context,
  userId: string,
  conversationId: string,
): Promise<Conversation> {
  const rows = await readRows(ctx.db, [conversationId]);
  const row = rows.find(each => each.userId === userId);
  if (!row || !isShown(row)) throw new Refusal('not_found');
  return toConversation(ctx, row);
}

export async function listUnread(
  db: Db,
  userId: string,
): Promise<UnreadCount[]> {
  const threads = await db
    .selectFrom('threads')
    .select(['id', 'communityId', 'unread', 'revision'])
    .where('userId', '=', userId)
    .where('unread', '>', sql.lit(0))
    .execute();
  return threads.map(toUnreadCount);
}

/** Sends both people of each conversation their own view of it, as committed. */
export async function announceConversations(
  ctx: Context,
  conversationIds: string[],
): Promise<void> {
  if (conversationIds.length === 0) return;
  const rows = await readRows(ctx.db, conversationIds);
  for (const row of rows.filter(isShown)) {
    const conversation = await toConversation(ctx, row);
    ctx.bus.publish([row.userId], { type: 'conversation', conversation });
  }
}
