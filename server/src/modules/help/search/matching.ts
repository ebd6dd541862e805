import {
  type Expression,
  type ExpressionBuilder,
  sql,
  type SqlBool,
} from 'kysely';
import type { Db } from '../../../platform/database/database';
import type { Tables } from '../../../platform/database/tables';
import { lookUp } from './word-index';
import { searchTerms } from './words';

type Condition = (
  eb: ExpressionBuilder<Tables, 'helpRequests'>,
) => Expression<SqlBool>;

const MOST_LOOK_UPS = 6;
/** A term with more entries than this is too common to narrow anything down. */
const MOST_ENTRIES = 6000;
const FEW_CANDIDATES = 200;
const MOST_CANDIDATES = 1000;

/** The requests that hold the rarer terms, or null where that leaves many. */
async function findCandidates(
  db: Db,
  communityId: string,
  terms: string[],
): Promise<number[] | null> {
  let candidates: Set<number> | undefined;
  for (const term of terms.slice(0, MOST_LOOK_UPS)) {
    const found = await lookUp(db, communityId, term, MOST_ENTRIES);
    if (found.length === MOST_ENTRIES) continue;
    const earlier = candidates;
    candidates = new Set(
      found.filter(askedAt => earlier?.has(askedAt) ?? true),
    );
    if (candidates.size <= FEW_CANDIDATES) break;
  }
  return candidates && candidates.size <= MOST_CANDIDATES
    ? [...candidates]
    : null;
}

/**
 * The condition that each typed word begins some word of a request or of its
 * replies. Where many match, reading from the newest soon fills a page.
 */
export async function matchingWords(
  db: Db,
  communityId: string,
  typed: string,
): Promise<Condition> {
  const terms = searchTerms(typed);
  const candidates =
    terms.length > 0 ? await findCandidates(db, communityId, terms) : [];
  return eb => {
    const holdsAll = eb.and(
      terms.map(term => eb('words', 'like', `% ${term}%`)),
    );
    // Behind a CASE, or PostgreSQL expects few matches, and reads and sorts every request.
    const matches = sql<SqlBool>`case when ${holdsAll} then true else false end`;
    return candidates
      ? eb('createdAt', 'in', candidates).and(matches)
      : matches;
  };
}
