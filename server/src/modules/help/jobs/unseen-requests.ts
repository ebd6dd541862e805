import { sql } from 'kysely';
import { DAY, HOUR, MINUTE } from '../../../platform/clock';
import type { Context } from '../../../platform/context';
import { inChunks } from '../../../platform/database/chunks';
import type { Db, Tx } from '../../../platform/database/database';
import type { Job } from '../../../platform/jobs';
import { loadPeople } from '../../accounts';
import { blockedWith } from '../../directory';
import { accessCodeMask, type Letter, mailMembers } from '../../notifications';
import { MAIL_DELAY_MS } from '../marks';
import { t } from './texts';

const BETWEEN_MAILS_MS = 6 * HOUR;
const OLDEST_MAILED_MS = 3 * DAY;
const MOST_READ = 200;
const MOST_LISTED = 10;

interface News {
  id: string;
  createdAt: number;
  /** Masked. */
  name: string;
  title: string;
  /** Its author, and anyone across a block from them. */
  notFor: Set<string>;
}

interface Reader {
  userId: string;
  joinedAt: number;
  seenUpTo: number | null;
  mailedUpTo: number | null;
}

/** The recent open requests, newest first. */
async function readNews(ctx: Context, communityId: string): Promise<News[]> {
  const { db } = ctx;
  const requests = await db
    .selectFrom('helpRequests')
    .select(['id', 'authorId', 'title', 'createdAt'])
    .where('communityId', '=', communityId)
    .where('status', '=', 'open')
    .where('createdAt', '>', ctx.clock.now() - OLDEST_MAILED_MS)
    .orderBy('createdAt', 'desc')
    .limit(MOST_READ)
    .execute();
  const authorIds = [...new Set(requests.map(request => request.authorId))];
  const personOf = await loadPeople(db, authorIds);
  const mask = await accessCodeMask(ctx, db, communityId);
  const blocks = new Map<string, string[]>();
  for (const id of authorIds) blocks.set(id, await blockedWith(db, id));
  return requests.map(({ id, authorId, title, createdAt }) => ({
    id,
    createdAt,
    name: mask.preview(personOf(authorId).displayName),
    title: mask.preview(title),
    notFor: new Set([authorId, ...(blocks.get(authorId) ?? [])]),
  }));
}

/** Members who have not been told of the request asked at `askedAt`, and may be mailed again. */
function findReaders(
  db: Db,
  communityId: string,
  askedAt: number,
  now: number,
): Promise<Reader[]> {
  return db
    .selectFrom('memberships')
    .leftJoin('helpVisits', join =>
      join
        .onRef('helpVisits.userId', '=', 'memberships.userId')
        .onRef('helpVisits.communityId', '=', 'memberships.communityId'),
    )
    .select(['memberships.userId', 'joinedAt', 'seenUpTo', 'mailedUpTo'])
    .where('memberships.communityId', '=', communityId)
    .where('status', '=', 'active')
    .where('notifyHelp', '=', 1)
    .where('joinedAt', '<=', askedAt)
    .where(({ fn }) => fn.coalesce('seenUpTo', sql.lit(0)), '<', askedAt)
    .where(({ fn }) => fn.coalesce('mailedUpTo', sql.lit(0)), '<', askedAt)
    .where(
      ({ fn }) => fn.coalesce('mailedAt', sql.lit(0)),
      '<=',
      now - BETWEEN_MAILS_MS,
    )
    .execute();
}

function letterOf(userId: string, unseen: News[]): Letter {
  const count = unseen.length;
  return {
    userId,
    path: count === 1 ? `/help/${unseen[0]?.id}` : '/help',
    compose: (language, community) => ({
      subject: t(language, 'requests.subject', { count, community }),
      text: [
        t(language, 'requests.text', { count, community }),
        ...unseen
          .slice(0, MOST_LISTED)
          .map(({ name, title }) =>
            t(language, 'quote', { name, text: title }),
          ),
      ].join('\n\n'),
    }),
  };
}

async function mailReaders(
  ctx: Context,
  tx: Tx,
  communityId: string,
  news: News[],
  readers: Reader[],
): Promise<void> {
  const marks = await tx
    .selectFrom('helpMarks')
    .select(['userId', 'requestId'])
    .where(
      'userId',
      'in',
      readers.map(reader => reader.userId),
    )
    .where(
      'requestId',
      'in',
      news.map(request => request.id),
    )
    .execute();
  const opened = new Set(marks.map(mark => mark.userId + mark.requestId));
  const now = ctx.clock.now();
  const letters = readers.flatMap(
    ({ userId, joinedAt, seenUpTo, mailedUpTo }) => {
      const knownUpTo = Math.max(joinedAt - 1, seenUpTo ?? 0, mailedUpTo ?? 0);
      const unseen = news.filter(
        ({ id, createdAt, notFor }) =>
          createdAt > knownUpTo &&
          !notFor.has(userId) &&
          !opened.has(userId + id),
      );
      return unseen.some(({ createdAt }) => createdAt <= now - MAIL_DELAY_MS)
        ? letterOf(userId, unseen)
        : [];
    },
  );
  if (letters.length === 0) return;

  const mailed = { mailedUpTo: news[0]?.createdAt ?? 0, mailedAt: now };
  await tx
    .insertInto('helpVisits')
    .values(
      letters.map(({ userId }) => ({
        userId,
        communityId,
        seenUpTo: 0,
        ...mailed,
      })),
    )
    .onConflict(conflict =>
      conflict.columns(['userId', 'communityId']).doUpdateSet(mailed),
    )
    .execute();
  await mailMembers(ctx, tx, { communityId, toggle: 'notifyHelp', letters });
}

/** Mails those who stay away the open requests that they have not seen, several at a time. */
export const unseenRequestsJob: Job = {
  name: 'unseen help requests',
  everyMs: 5 * MINUTE,
  async run(ctx) {
    if (!ctx.mail.enabled) return;
    const now = ctx.clock.now();
    const communities = await ctx.db
      .selectFrom('communities')
      .select(({ selectFrom }) => [
        'id',
        selectFrom('helpRequests')
          .select('helpRequests.createdAt')
          .whereRef('communityId', '=', 'communities.id')
          .where('status', '=', 'open')
          .where('helpRequests.createdAt', '>', now - OLDEST_MAILED_MS)
          .where('helpRequests.createdAt', '<=', now - MAIL_DELAY_MS)
          .orderBy('helpRequests.createdAt', 'desc')
          .limit(1)
          .as('askedAt'),
      ])
      .execute();
    for (const { id, askedAt } of communities) {
      if (askedAt === null) continue;
      const readers = await findReaders(ctx.db, id, askedAt, now);
      const news = readers.length > 0 ? await readNews(ctx, id) : [];
      for (const some of inChunks(readers)) {
        await ctx.transaction(tx => mailReaders(ctx, tx, id, news, some));
      }
    }
  },
};
