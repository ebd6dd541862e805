import type { Db } from '../../../platform/database/database';
import { subjectStems } from '../../services';
import { requestColumns, type RequestRow } from '../records';
import { lookUp } from './word-index';
import { TITLE_MARK } from './words';

const MOST_SHOWN = 3;
const MOST_PER_STEM = 300;
const MOST_READ = 60;
/** A title counts as the same subject when it scores more than this share of the best one. */
const CLOSE_ENOUGH = 0.55;

function isAnswered({ replyCount }: RequestRow): number {
  return Number(replyCount > 0);
}

/** Requests whose titles share the subject of this one, answered ones first. */
export async function findSimilar(
  db: Db,
  communityId: string,
  title: string,
): Promise<RequestRow[]> {
  const scores = new Map<number, number>();
  for (const stem of subjectStems(title)) {
    const holders = new Set(
      await lookUp(db, communityId, TITLE_MARK + stem, MOST_PER_STEM),
    );
    // The rarer a word, the more it says of the subject.
    const weight = 1 / Math.log(holders.size + 10);
    for (const askedAt of holders)
      scores.set(askedAt, (scores.get(askedAt) ?? 0) + weight);
  }
  const scoreOf = (askedAt: number): number => scores.get(askedAt) ?? 0;
  const least = Math.max(...scores.values()) * CLOSE_ENOUGH;
  const closest = [...scores.keys()]
    .filter(askedAt => scoreOf(askedAt) > least)
    .sort((a, b) => scoreOf(b) - scoreOf(a) || b - a)
    .slice(0, MOST_READ);
  const rows = await db
    .selectFrom('helpRequests')
    .select(requestColumns)
    .where('communityId', '=', communityId)
    .where('createdAt', 'in', closest)
    .execute();
  return rows
    .sort(
      (a, b) =>
        isAnswered(b) - isAnswered(a) ||
        scoreOf(b.createdAt) - scoreOf(a.createdAt) ||
        Number(b.helpfulReplyId !== null) - Number(a.helpfulReplyId !== null) ||
        b.createdAt - a.createdAt,
    )
    .slice(0, MOST_SHOWN);
}
