import type {
  Community,
  CommunityInput,
  Page,
  Removal,
  Residence,
} from '@doorstep/contract';
import { foldKey } from '@doorstep/contract/fold';
import { type NotNull, sql } from 'kysely';
import { iso } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { compiledOnce } from '../../platform/database/compiled';
import type { Db } from '../../platform/database/database';
import { mergedRead } from '../../platform/database/together';
import { newId } from '../../platform/ids';
import { mapPage, type PageQuery, readPage } from '../../platform/paging';
import type { CommunityRow } from './access';
import { issueFounderCode } from './invites';
import { lockCommunity } from './memberships';
import { cityKey, neighbourhoodKey } from './places';
import { announceChange } from './queries';
import { toCommunity, toMembership } from './records';

type Described = Omit<
  CommunityRow,
  'id' | 'memberCount' | 'referentCount' | 'createdAt'
>;

function columnsFor(input: CommunityInput): Described {
  const { name, type, city, neighbourhood, country, timeZone } = input;
  return {
    name,
    type,
    city,
    neighbourhood,
    country: country.toUpperCase(),
    cityKey: cityKey(country, city),
    neighbourhoodKey: neighbourhoodKey(country, city, neighbourhood),
    timeZone: new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions()
      .timeZone,
    emergencyNumber: input.emergencyNumber ?? '112',
  };
}

export function createCommunity(
  ctx: Context,
  input: CommunityInput,
): Promise<{ community: Community; founderCode: string }> {
  return ctx.transaction(async tx => {
    const row = {
      id: newId(),
      ...columnsFor(input),
      memberCount: 0,
      referentCount: 0,
      createdAt: ctx.clock.now(),
    };
    await tx.insertInto('communities').values(row).execute();
    const founderCode = await issueFounderCode(ctx, tx, row.id);
    return { community: toCommunity(row), founderCode };
  });
}

export function updateCommunity(
  ctx: Context,
  communityId: string,
  changes: Partial<CommunityInput>,
): Promise<Community> {
  return ctx.transaction(async tx => {
    const before = await lockCommunity(tx, communityId);
    const columns = columnsFor({ ...before, ...changes });
    await tx
      .updateTable('communities')
      .set(columns)
      .where('id', '=', communityId)
      .execute();
    announceChange(ctx, tx, communityId, 'communities');
    announceChange(ctx, tx, communityId, 'feed');
    return toCommunity({ ...before, ...columns });
  });
}

/** Every community on the server, oldest first: for the host and the editor. */
export async function listAllCommunities(
  db: Db,
  paging: PageQuery,
): Promise<Page<Community>> {
  const query = db.selectFrom('communities').selectAll();
  const page = await readPage(query, paging, 'asc', { id: 'string' });
  return mapPage(page, toCommunity);
}

const readResidences = mergedRead(
  compiledOnce((db, userIds: string[]) =>
    db
      .selectFrom('memberships')
      .innerJoin('communities', 'communities.id', 'memberships.communityId')
      .selectAll(['memberships', 'communities'])
      .where('userId', 'in', userIds)
      .where('status', '=', 'active')
      .orderBy('joinedAt')
      .orderBy('communityId'),
  ),
  row => row.userId,
);

export async function listResidences(
  db: Db,
  userId: string,
): Promise<Residence[]> {
  const rows = await readResidences(db, userId);
  return rows.map(row => ({
    community: toCommunity(row),
    membership: toMembership(row),
  }));
}

const readRemovals = mergedRead(
  compiledOnce((db, userIds: string[]) =>
    db
      .selectFrom('memberships')
      .innerJoin('communities', 'communities.id', 'memberships.communityId')
      .select(['userId', 'communityId', 'name', 'removedAt'])
      .where('userId', 'in', userIds)
      .where('status', '=', sql.lit('removed'))
      .whereRef('removedBy', '!=', 'userId')
      .orderBy('removedAt', 'desc')
      .$narrowType<{ removedAt: NotNull }>(),
  ),
  row => row.userId,
);

/** Not the communities that they chose to leave. */
export async function listRemovals(db: Db, userId: string): Promise<Removal[]> {
  const rows = await readRemovals(db, userId);
  return rows.map(({ communityId, name, removedAt }) => ({
    communityId,
    name,
    removedAt: iso(removedAt),
  }));
}

/** Those of the same name in the same neighbourhood, whatever the case, accents or spacing. */
export async function findNamesakes(
  db: Db,
  { name, country, city, neighbourhood }: CommunityInput,
): Promise<Community[]> {
  const rows = await db
    .selectFrom('communities')
    .selectAll()
    .where(
      'neighbourhoodKey',
      '=',
      neighbourhoodKey(country, city, neighbourhood),
    )
    .orderBy('id')
    .execute();
  return rows
    .filter(row => foldKey(row.name) === foldKey(name))
    .map(toCommunity);
}
