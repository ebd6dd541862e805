import { foldWords } from '@doorstep/contract/fold';
import { type RawBuilder, sql } from 'kysely';
import type { MembershipRow } from './queries';

/** Short enough for an index entry and for a cursor. */
const SORT_NAME_LENGTH = 100;

export function searchColumns(
  displayName: string,
  { unitLabel, skills }: Pick<MembershipRow, 'unitLabel' | 'skills'>,
): Pick<MembershipRow, 'sortName' | 'searchWords'> {
  const texts = [displayName, unitLabel ?? '', ...JSON.parse(skills)];
  // "O'Brien" and "4-B" are also found when typed as one word.
  const words = texts.flatMap((text: string) =>
    text.split(/\s+/).flatMap(part => {
      const pieces = foldWords(part);
      return [...pieces, pieces.join('')];
    }),
  );
  return {
    sortName: foldWords(displayName).join(' ').slice(0, SORT_NAME_LENGTH),
    searchWords: ` ${[...new Set(words)].join(' ')}`,
  };
}

/** For a query on `memberships`: each typed word starts one of the member's. */
export function matchesMemberSearch(typed: string): RawBuilder<boolean> {
  const tests = [...new Set(foldWords(typed))].map(
    word => sql`${sql.ref('memberships.searchWords')} like ${`% ${word}%`}`,
  );
  if (tests.length === 0) return sql`1 = 0`;
  return sql`(${sql.join(tests, sql` and `)})`;
}
