import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/database/database';
import { newId } from '../../platform/ids';

/** No real message has this stamp. */
const NEVER_SENT = 0;

export async function findReceipt(
  { db }: Context,
  senderId: string,
  clientId: string,
): Promise<string | undefined> {
  const message = await db
    .selectFrom('messages')
    .select(['id', 'sentAt'])
    .where('clientId', '=', clientId)
    .where('senderId', '=', senderId)
    .executeTakeFirst();
  return message?.sentAt === NEVER_SENT ? undefined : message?.id;
}

/**
 * Takes the clientId with an empty row that is in no thread. The unique index
 * then refuses a late copy, so that sending needs no statement to check.
 */
export async function withdraw(
  tx: Tx,
  senderId: string,
  clientId: string,
): Promise<void> {
  const id = newId();
  await tx
    .insertInto('messages')
    .values({ id, conversationId: id, senderId, clientId, sentAt: NEVER_SENT })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
