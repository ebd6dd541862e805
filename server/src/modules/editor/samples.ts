import type { EditorItemInput } from '@doorstep/contract';
import { DateTime } from 'luxon';
import type { Context } from '../../platform/context';
import type { Sample } from '../../platform/module';
import { findCommunity } from '../communities';
import { saveItem } from './items';

type SampleItem = Omit<EditorItemInput, 'city'>;

export async function addSamples(
  ctx: Context,
  { communityId }: Sample,
): Promise<void> {
  const community = await findCommunity(ctx.db, communityId);
  if (!community) return;
  const { country, city, neighbourhood } = community;
  const today = DateTime.fromMillis(ctx.clock.now());
  const inDays = (days: number, time: string): string =>
    `${today.plus({ days }).toISODate()}T${time}`;
  const items: Record<string, SampleItem> = {
    'sample-market': {
      scope: 'neighbourhood',
      kind: 'event',
      title: 'Evening market',
      body: 'Twenty growers from the hills around, and a long table for anyone who brings a plate.',
      eventStart: inDays(6, '18:00'),
      place: 'The square by the school',
    },
    'sample-bakery': {
      scope: 'neighbourhood',
      kind: 'shop',
      category: 'Bakery',
      title: 'The corner bakery opens on Sundays',
      body: 'Bread from 7:00, and unsold loaves at half price in the last hour.',
    },
    'sample-repair': {
      scope: 'neighbourhood',
      kind: 'association',
      category: 'Repair and reuse',
      title: 'The repair café needs volunteers',
      body: 'Can you sew, solder or make tea? Come on the first Saturday of the month.',
    },
    'sample-library': {
      scope: 'city',
      kind: 'news',
      title: 'Libraries stay open later',
      body: 'Every branch now closes at 20:00 on Tuesdays and Thursdays.',
    },
    'sample-concert': {
      scope: 'city',
      kind: 'event',
      title: 'Free concert in the park',
      body: 'The youth orchestra plays film music. Bring something to sit on.',
      eventStart: inDays(-3, '19:30'),
      place: 'The bandstand',
    },
  };
  let hoursAgo = 2;
  for (const [id, item] of Object.entries(items)) {
    const createdAt = today.minus({ hours: hoursAgo }).toMillis();
    await saveItem({ ...ctx, clock: { now: () => createdAt } }, id, {
      ...item,
      country,
      city,
      neighbourhood,
    });
    hoursAgo *= 3;
  }
}
