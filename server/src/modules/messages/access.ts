import type { ReadOnlyReason } from '@doorstep/contract';
import type { Db, Tx } from '../../platform/database/database';
import { Refusal } from '../../platform/refusal';
import type { MessageRow, ThreadRow } from './records';

/** A thread that only the other has opened, and not written in, is not yours. */
export function isShown(
  thread: Pick<ThreadRow, 'openedAt' | 'lastMessageAt'>,
): boolean {
  return thread.openedAt !== null || thread.lastMessageAt > 0;
}

export interface Standing {
  status: 'active' | 'removed';
  /** Their own id where they have blocked the other person. */
  blocker: string | null;
}

export function readOnlyReason(
  mine: Standing,
  theirs: Standing,
): ReadOnlyReason | null {
  if (mine.status !== 'active') return 'not_a_member';
  if (theirs.status !== 'active') return 'person_left';
  if (mine.blocker) return 'person_blocked';
  return theirs.blocker ? 'person_unavailable' : null;
}

/** Your threads stay readable after you leave their community. */
export async function accessThread(
  db: Db,
  userId: string,
  conversationId: string,
): Promise<ThreadRow> {
  const thread = await db
    .selectFrom('threads')
    .selectAll()
    .where('id', '=', conversationId)
    .where('userId', '=', userId)
    .$if(db.isTransaction, query => query.forNoKeyUpdate())
    .executeTakeFirst();
  if (!thread || !isShown(thread)) throw new Refusal('not_found');
  return thread;
}

/** Both rows, locked in the order that the send rule takes them. */
export function lockConversation(
  tx: Tx,
  conversationId: string,
): Promise<ThreadRow[]> {
  return tx
    .selectFrom('threads')
    .selectAll()
    .where('id', '=', conversationId)
    .orderBy('userId')
    .forNoKeyUpdate()
    .execute();
}

/** A message of one of this person's conversations. */
export function findReadableMessage(
  db: Db,
  userId: string,
  messageId: string,
): Promise<(MessageRow & { communityId: string }) | undefined> {
  return db
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.conversationId')
    .selectAll('messages')
    .select('threads.communityId')
    .where('messages.id', '=', messageId)
    .where('threads.userId', '=', userId)
    .executeTakeFirst();
}
