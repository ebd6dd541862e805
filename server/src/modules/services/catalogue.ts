import type { Service } from '@doorstep/contract';
import { foldWords } from '@doorstep/contract/fold';
import type { Context } from '../../platform/context';
import { inChunks } from '../../platform/database/chunks';
import { flag } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { announceChange, cityKey } from '../communities';

export type ServiceRow = Tables['services'];
export type ServiceEntry = Service & { country: string };

// PostgreSQL refuses an index entry past a few kilobytes.
const SORT_KEY_LENGTH = 200;

export function toService(row: ServiceRow): Service {
  const { id, city, category, name, description, url } = row;
  return {
    id,
    city,
    category,
    name,
    description,
    isPaid: row.isPaid === 1,
    isDeal: row.isDeal === 1,
    url,
  };
}

function toRow(entry: ServiceEntry): ServiceRow {
  const { id, country, city, category, name, description, url } = entry;
  const words = new Set(foldWords(`${category} ${name} ${description}`));
  return {
    id,
    country,
    city,
    category,
    name,
    description,
    url,
    cityKey: cityKey(country, city),
    isPaid: flag(entry.isPaid),
    isDeal: flag(entry.isDeal),
    hidden: 0,
    sortKey: [category, name]
      .map(text => foldWords(text).join('-'))
      .join(' ')
      .slice(0, SORT_KEY_LENGTH),
    words: ['', ...words].join(' '),
  };
}

/** Tells every community of these cities. */
export async function announceServices(
  ctx: Context,
  tx: Tx,
  services: Pick<ServiceRow, 'cityKey'>[],
): Promise<void> {
  const communities = await tx
    .selectFrom('communities')
    .select('id')
    .where('cityKey', 'in', [...new Set(services.map(each => each.cityKey))])
    .execute();
  for (const { id } of communities) announceChange(ctx, tx, id, 'services');
}

/** Adds services, or replaces those with the same id. A hidden one stays hidden. */
export async function saveServices(
  ctx: Context,
  tx: Tx,
  entries: ServiceEntry[],
): Promise<void> {
  const saved = entries.map(toRow);
  const before = await tx
    .selectFrom('services')
    .select('cityKey')
    .distinct()
    .where(
      'id',
      'in',
      saved.map(row => row.id),
    )
    .execute();
  await announceServices(ctx, tx, [...before, ...saved]);
  for (const rows of inChunks(saved)) {
    await tx
      .insertInto('services')
      .values(rows)
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(({ ref }) => ({
          country: ref('excluded.country'),
          city: ref('excluded.city'),
          cityKey: ref('excluded.cityKey'),
          category: ref('excluded.category'),
          name: ref('excluded.name'),
          description: ref('excluded.description'),
          isPaid: ref('excluded.isPaid'),
          isDeal: ref('excluded.isDeal'),
          url: ref('excluded.url'),
          sortKey: ref('excluded.sortKey'),
          words: ref('excluded.words'),
        })),
      )
      .execute();
  }
}
