import type { ListedService, Page, RouteQuery } from '@doorstep/contract';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/database';
import { mapPage, readPage } from '../../platform/paging';
import { toService } from './catalogue';
import { subjectStems } from './subject';

/** A city's services by category and name, after those that share most with `q`. */
export async function listServices(
  db: Db,
  cityKey: string,
  query: RouteQuery<'listServices'>,
): Promise<Page<ListedService>> {
  const stems = subjectStems(query.q ?? '');
  const misses = stems.map(
    stem => sql`case when words like ${`% ${stem}%`} then 0 else 1 end`,
  );
  const ranked = db
    .selectFrom('services')
    .selectAll()
    .select(
      sql<number>`${sql.join([sql`0`, ...misses], sql` + `)}`.as('misses'),
    )
    .where('cityKey', '=', cityKey)
    .where('hidden', '=', 0)
    .$if(query.only === 'deals', deals => deals.where('isDeal', '=', 1));
  const page = await readPage(
    db.selectFrom(ranked.as('ranked')).selectAll(),
    query,
    'asc',
    {
      ...(stems.length > 0 && { misses: 'number' }),
      sortKey: 'string',
      id: 'string',
    },
  );
  return mapPage(page, row => ({
    ...toService(row),
    matches: row.misses < stems.length,
  }));
}
