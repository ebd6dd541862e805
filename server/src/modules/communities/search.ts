import { foldWords, searchUnits, searchWordsOf } from '@doorstep/contract/fold';
import { type RawBuilder, sql } from 'kysely';
import type { MembershipRow } from './queries';

/** Short enough for an index entry and for a cursor. */
const SORT_NAME_LENGTH = 100;

export function searchColumns(
  displayName: string,
  { unitLabel, skills }: Pick<MembershipRow, 'unitLabel' | 'skills'>,
): Pick<MembershipRow, 'sortName' | 'searchWords'> {
  const texts = [displayName, unitLabel, ...JSON.parse(skills)];
  return {
    sortName: foldWords(displayName).join(' ').slice(0, SORT_NAME_LENGTH),
    searchWords: searchWordsOf(texts),
  };
}

/** For a query on `memberships`: each typed word starts one of the member's. */
export function matchesMemberSearch(typed: string): RawBuilder<boolean> {
  const tests = [...new Set(searchUnits(typed))].map(
    word => sql`${sql.ref('memberships.searchWords')} like ${`% ${word}%`}`,
  );
  if (tests.length === 0) return sql`1 = 0`;
  return sql`(${sql.join(tests, sql` and `)})`;
}
