import { randomUUID } from 'node:crypto';

import { periodOf } from '../../server/src/modules/messages/records';
import { searchColumns } from '../../server/src/modules/communities/search';
import { inChunks } from '../../server/src/platform/database/chunks';
import { newId } from '../../server/src/platform/ids';
import {
  MINUTE,
  type TestCommunity,
  type TestPerson,
  type TestServer,
} from '../../server/src/testing';

/** Writes "Resident 00001" and onwards straight to the database. */
export async function seedMembers(
  { ctx }: TestServer,
  community: TestCommunity,
  count: number,
): Promise<void> {
  const joinedAt = ctx.clock.now();
  const people = Array.from({ length: count }, (_, index) => ({
    id: newId(),
    displayName: `Resident ${String(index + 1).padStart(5, '0')}`,
  }));
  const details = { unitLabel: 'Flat 1', skills: '[]' };
  await ctx.transaction(async tx => {
    for (const chunk of inChunks(people)) {
      await tx
        .insertInto('users')
        .values(
          chunk.map(person => ({
            ...person,
            email: `${person.id}@example.org`,
            emailConfirmed: 1,
            language: 'en',
            createdAt: joinedAt,
          })),
        )
        .execute();
      await tx
        .insertInto('memberships')
        .values(
          chunk.map(({ id, displayName }) => ({
            ...details,
            ...searchColumns(displayName, details),
            communityId: community.id,
            userId: id,
            role: 'member',
            status: 'active',
            directoryVisible: 1,
            notifyHelp: 1,
            notifyNews: 1,
            notifyMessages: 1,
            joinedAt,
          })),
        )
        .execute();
    }
  });
}

/** Writes "Message 1." and onwards straight to the database, all read by both. */
export async function seedThread(
  { ctx }: TestServer,
  { params }: TestCommunity,
  [first, second]: [TestPerson, TestPerson],
  count: number,
): Promise<void> {
  const { id } = await first.call('openConversation', {
    params,
    body: { userId: second.id },
  });
  const last = ctx.clock.now() - MINUTE;
  const rows = Array.from({ length: count }, (_, index) => ({
    id: newId(),
    conversationId: id,
    senderId: (index % 5 < 2 ? first : second).id,
    clientId: randomUUID(),
    text: `Message ${index + 1}.${' and so on'.repeat(index % 7 === 3 ? 9 : 0)}`,
    sentAt: last - (count - 1 - index) * 4 * MINUTE,
  }));
  await ctx.transaction(async tx => {
    for (const chunk of inChunks(rows)) {
      await tx.insertInto('messages').values(chunk).execute();
    }
    await tx
      .updateTable('threads')
      .set({
        stamp: last,
        lastMessageAt: last,
        period: periodOf(last),
        readUpTo: last,
      })
      .where('id', '=', id)
      .execute();
  });
}
