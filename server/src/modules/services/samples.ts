import type { Context } from '../../platform/context';
import type { Sample } from '../../platform/module';
import { findCommunity } from '../communities';
import { saveServices } from './catalogue';

const SERVICES = [
  {
    id: 'piano-movers',
    category: 'Moving',
    name: 'Upstairs Removals',
    description:
      'Two movers and a van by the hour. Pianos and other heavy furniture, with or without a lift.',
    isPaid: true,
    isDeal: false,
  },
  {
    id: 'plumbing',
    category: 'Repairs',
    name: 'Quayside Plumbing',
    description:
      'Leaks, boilers and blocked drains. A fixed call-out fee, and a written quote before any work.',
    isPaid: true,
    isDeal: false,
  },
  {
    id: 'repair-cafe',
    category: 'Repairs',
    name: 'Repair café',
    description:
      'Volunteers help you mend toasters, lamps, bikes and clothes, on the first Saturday of the month.',
    isPaid: false,
    isDeal: false,
  },
  {
    id: 'tool-library',
    category: 'Borrowing',
    name: 'The tool library',
    description:
      'Drills, ladders, sanders and trolleys, lent for a week against a deposit.',
    isPaid: false,
    isDeal: false,
  },
  {
    id: 'babysitting',
    category: 'Childcare',
    name: 'Evening sitters',
    description:
      'Vetted babysitters, bookable the same day. The first two hours are half price for residents.',
    isPaid: true,
    isDeal: true,
  },
  {
    id: 'vegetables',
    category: 'Food',
    name: 'Hillside vegetable boxes',
    description:
      'A weekly box from nearby farms. Delivery is free when five flats in a building order together.',
    isPaid: true,
    isDeal: true,
  },
];

export async function addSamples(
  ctx: Context,
  { communityId }: Sample,
): Promise<void> {
  const community = await findCommunity(ctx.db, communityId);
  if (!community) return;
  const { country, city } = community;
  const entries = SERVICES.map(service => ({
    ...service,
    id: `sample-${service.id}`,
    country,
    city,
    url: `https://example.org/${service.id}`,
  }));
  await ctx.transaction(tx => saveServices(ctx, tx, entries));
}
