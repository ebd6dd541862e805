// The three statements that store a batch of messages, however large it is.
import type { Language } from '@doorstep/contract';
import type { Compilable } from 'kysely';
import type { Flag } from '../../platform/database/columns';
import { compiledOnce } from '../../platform/database/compiled';
import type { Tx } from '../../platform/database/database';
import {
  insertRows,
  updateRows,
  writeAhead,
} from '../../platform/database/rows';
import type { Standing } from './access';
import type { MessageRow, ThreadRow } from './records';

/** One person's thread, with all that sending needs to know of them. */
export type Side = ThreadRow &
  Standing & {
    displayName: string;
    language: Language;
    notifyMessages: Flag;
    /** Not null where any of the batch's clientIds is already stored. */
    resent: string | null;
  };

/**
 * A removal waits for this lock, so it is wholly before or after. People's own
 * writes do not: a steady flow of messages would keep them waiting for ever.
 */
export const lockSides = compiledOnce(
  (db, conversationIds: string[], clientIds: string[]): Compilable<Side> =>
    db
      .selectFrom('threads')
      .innerJoin('memberships', join =>
        join
          .onRef('memberships.userId', '=', 'threads.userId')
          .onRef('memberships.communityId', '=', 'threads.communityId'),
      )
      .innerJoin('users', 'users.id', 'threads.userId')
      .leftJoin('blocks', join =>
        join
          .onRef('blocks.userId', '=', 'threads.userId')
          .onRef('blocks.blockedId', '=', 'threads.otherId'),
      )
      .selectAll('threads')
      .select(eb => [
        'status',
        'notifyMessages',
        'displayName',
        'language',
        'blocks.userId as blocker',
        eb
          .selectFrom('messages')
          .select(({ fn }) => fn.max<string | null>('senderId').as('resent'))
          .where('clientId', 'in', clientIds)
          .as('resent'),
      ])
      .where('threads.id', 'in', conversationIds)
      .orderBy('threads.id')
      .orderBy('threads.userId')
      .forNoKeyUpdate('threads')
      .forKeyShare('memberships'),
);

export function findByClientIds(
  tx: Tx,
  clientIds: string[],
): Promise<MessageRow[]> {
  return tx
    .selectFrom('messages')
    .selectAll()
    .where('clientId', 'in', clientIds)
    .execute();
}

export function insertMessages(tx: Tx, rows: MessageRow[]): Promise<void> {
  return writeAhead(tx, insertRows(tx, 'messages', rows).compile());
}

export function saveSides(tx: Tx, sides: Side[]): Promise<void> {
  const update = updateRows(
    tx,
    'threads',
    ['id', 'userId'],
    ['stamp', 'lastMessageAt', 'period', 'unread', 'mailAt', 'revision'],
    sides,
  );
  return writeAhead(tx, update);
}
