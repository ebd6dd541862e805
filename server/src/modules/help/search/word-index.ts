// A request's entries are stored twice. `helpWords` finds the few requests that
// hold a rare word; `helpRequests.words` tells whether a given one holds a word.
import { sql } from 'kysely';
import { compiledOnce } from '../../../platform/database/compiled';
import type { Db, Tx } from '../../../platform/database/database';
import { insertRows } from '../../../platform/database/rows';
import type { RequestRow } from '../records';
import { entriesOfText, entriesOfTitle } from './words';

const readWords = compiledOnce((db, id: string) =>
  db.selectFrom('helpRequests').select('words').where('id', '=', id),
);
const writeWords = compiledOnce((db, id: string, words: string) =>
  db.updateTable('helpRequests').set({ words }).where('id', '=', id),
);

async function readEntries(tx: Tx, requestId: string): Promise<Set<string>> {
  const [request] = await readWords(tx, requestId);
  return new Set(request?.words.split(' ').slice(1));
}

async function writeEntries(
  tx: Tx,
  { id, communityId, createdAt: askedAt }: RequestRow,
  before: Set<string>,
  after: Set<string>,
): Promise<void> {
  const gone = [...before].filter(word => !after.has(word));
  const added = [...after].filter(word => !before.has(word));
  if (gone.length + added.length === 0) return;
  if (gone.length > 0) {
    await tx
      .deleteFrom('helpWords')
      .where('communityId', '=', communityId)
      .where('word', 'in', gone)
      .where('askedAt', '=', askedAt)
      .execute();
  }
  if (added.length > 0) {
    await insertRows(
      tx,
      'helpWords',
      added.map(word => ({ communityId, word, askedAt })),
    ).execute();
  }
  await writeWords(tx, id, ['', ...after].join(' '));
}

/** Makes the index match a locked request and its stored replies. */
export async function reindex(tx: Tx, request: RequestRow): Promise<void> {
  const replies = await tx
    .selectFrom('helpReplies')
    .select('body')
    .where('requestId', '=', request.id)
    .execute();
  const entries = [
    ...entriesOfTitle(request.title),
    ...[request, ...replies].flatMap(({ body }) => entriesOfText(body ?? '')),
  ];
  await writeEntries(
    tx,
    request,
    await readEntries(tx, request.id),
    new Set(entries),
  );
}

/** A new reply only adds words, so the others need not be read. */
export async function indexReply(
  tx: Tx,
  request: RequestRow,
  body: string,
): Promise<void> {
  const before = await readEntries(tx, request.id);
  await writeEntries(
    tx,
    request,
    before,
    new Set([...before, ...entriesOfText(body)]),
  );
}

/** The `createdAt` of the requests that have an entry beginning with `start`, once for each such entry. */
export async function lookUp(
  db: Db,
  communityId: string,
  start: string,
  most: number,
): Promise<number[]> {
  const entries = db
    .selectFrom('helpWords')
    .select('askedAt')
    .where('communityId', '=', communityId)
    .where('word', '>=', start)
    .where('word', '<', `${start}\x7f`)
    .orderBy('word', 'desc')
    .orderBy('askedAt', 'desc')
    .limit(most);
  // As one text: a driver takes far longer over thousands of rows.
  const { times } = await db
    .selectFrom(entries.as('entries'))
    .select(
      sql<string | null>`string_agg(cast("askedAt" as text), ',')`.as('times'),
    )
    .executeTakeFirstOrThrow();
  return times?.split(',').map(Number) ?? [];
}
