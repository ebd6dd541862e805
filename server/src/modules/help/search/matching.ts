import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Db } from '../../../platform/database/database';
import type { Tables } from '../../../platform/database/tables';
import { lookUp } from './wordIndex';
import { searchTerms } from './words';

type Condition = (
  eb: ExpressionBuilder<Tables, 'helpRequests'>,
) => Expression<SqlBool>;

const MOST_CANDIDATES = 1500;
const MOST_LOOK_UPS = 4;

/** The requests that hold one of the terms, if some term is rare enough to list them. */
async function findCandidates(
  db: Db,
  communityId: string,
  terms: string[],
): Promise<number[] | null> {
  for (const term of terms.slice(0, MOST_LOOK_UPS)) {
    const found = await lookUp(db, communityId, term, MOST_CANDIDATES);
    if (found.length < MOST_CANDIDATES) return found;
  }
  return null;
}

/**
 * The condition that each typed word begins some word of a request or of its
 * replies. Where all are common, reading from the newest soon fills a page.
 */
export async function matchingWords(
  db: Db,
  communityId: string,
  typed: string,
): Promise<Condition> {
  const terms = searchTerms(typed);
  const candidates =
    terms.length > 0 ? await findCandidates(db, communityId, terms) : [];
  return eb =>
    eb.and([
      ...(candidates ? [eb('createdAt', 'in', candidates)] : []),
      ...terms.map(term => eb('words', 'like', `% ${term}%`)),
    ]);
}
