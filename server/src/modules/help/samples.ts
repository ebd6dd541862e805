import { randomUUID } from 'node:crypto';
import type { HelpType } from '@doorstep/contract';
import { DAY, HOUR, MINUTE } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Sample } from '../../platform/module';
import { activeMemberIds } from '../communities';
import { markRead } from './marks';
import { createReply } from './replies';
import { createRequest, resolveRequest } from './requests';

type Member = 0 | 1 | 2 | 3 | 4 | 5;

interface Story {
  age: number;
  by: Member;
  type: HelpType;
  title: string;
  body?: string;
  replies?: [by: Member, body: string, helped?: true][];
}

// Oldest first. The phone numbers are in the range kept for fiction in France.
const STORIES: Story[] = [
  {
    age: 290 * DAY,
    by: 3,
    type: 'recommendation',
    title: 'Plumber?',
    body: 'The kitchen tap has dripped for a week and my repair made it worse.',
    replies: [
      [
        4,
        'Try a new washer first. The hardware shop on the corner sells them singly.',
      ],
      [
        1,
        'Mrs Benali did our bathroom. On time, fair price, and she knows the old pipes here: 06 39 98 12 34.',
        true,
      ],
      [
        3,
        'She came this morning and it took her twenty minutes. Thank you both!',
      ],
    ],
  },
  {
    age: 40 * DAY,
    by: 2,
    type: 'recommendation',
    title: 'A crèche with places for September',
    body: 'Our daughter will be ten months old. Within walking distance, if possible.',
    replies: [
      [
        5,
        'Ours went to Les Lucioles and loved it. Apply before March: https://example.org/lucioles',
        true,
      ],
      [
        0,
        'The town hall also keeps a list of childminders, in case the wait is long.',
      ],
    ],
  },
  {
    age: 12 * DAY,
    by: 1,
    type: 'service',
    title: 'Could someone water my plants next week?',
    body: 'Twice would do. There will be a jar of apricot jam in it for you.',
    replies: [[2, 'Gladly. Drop the key by any evening.', true]],
  },
  {
    age: 3 * DAY,
    by: 0,
    type: 'service',
    title: 'Help moving a piano down two floors',
    body: 'It is a small upright, and it does not fit in the lift. Any Saturday this month.',
    replies: [
      [
        4,
        'I have straps and a trolley to lend, but my back rules out the carrying.',
      ],
    ],
  },
  {
    age: 20 * HOUR,
    by: 5,
    type: 'recommendation',
    title: 'A dentist who is good with children',
    body: 'My six-year-old is terrified of the chair.',
    replies: [
      [
        2,
        'Dr Morel, by the market. The first visit is only for looking at the instruments.',
      ],
      [3, 'Seconded. Book early, as Wednesdays fill up.'],
    ],
  },
  {
    age: 2 * HOUR,
    by: 4,
    type: 'service',
    title: 'Can I borrow a drill this evening?',
    body: 'Four holes in a concrete wall, so it needs a hammer setting. Back with you in an hour.',
  },
];

export async function addSamples(
  ctx: Context,
  { communityId, memberIds }: Sample,
): Promise<void> {
  const now = ctx.clock.now();
  for (const { age, by, replies = [], ...text } of STORIES) {
    let time = now - age;
    const past: Context = { ...ctx, clock: { now: () => time } };
    const authorId = memberIds[by];
    await ctx.transaction(async tx => {
      const { id } = await createRequest(past, tx, authorId, communityId, {
        ...text,
        clientId: randomUUID(),
      });
      let helpfulId: string | undefined;
      for (const [replier, body, helped] of replies) {
        time += 37 * MINUTE;
        const reply = await createReply(past, tx, memberIds[replier], id, {
          body,
          clientId: randomUUID(),
        });
        if (helped) helpfulId = reply.id;
      }
      if (helpfulId) await resolveRequest(past, tx, authorId, id, helpfulId);
      await markRead(tx, authorId, id, now);
      if (age > 2 * DAY)
        await tx
          .updateTable('helpRequests')
          .set({ remindAt: null })
          .where('id', '=', id)
          .execute();
    });
  }
  // The sample's history is not news: nobody is mailed about it.
  await ctx.db
    .insertInto('helpVisits')
    .values(
      (await activeMemberIds(ctx.db, communityId)).map(userId => ({
        userId,
        communityId,
        seenUpTo: now - DAY,
        mailedUpTo: now,
        mailedAt: 0,
      })),
    )
    .execute();
}
