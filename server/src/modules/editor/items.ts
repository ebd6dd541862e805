import type { EditorItem, EditorItemInput, Page } from '@doorstep/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { inChunks } from '../../platform/database/chunks';
import type { Db, Tx } from '../../platform/database/database';
import { mapPage, type PageQuery, readPage } from '../../platform/paging';
import { invalidField, Refusal } from '../../platform/refusal';
import {
  announceItems,
  findItem,
  type ItemRow,
  readEventStart,
  setHidden,
  toFeedItem,
} from '../feed';
import { attachFile, detachFiles } from '../files';
import { type Gazetteer, loadGazetteer } from './places';

/** Saving again changes these, and leaves an item's photo, age and hiding alone. */
const rewritten = [
  'scope',
  'scopeKey',
  'kind',
  'title',
  'body',
  'category',
  'eventStart',
  'place',
  'country',
  'city',
  'neighbourhood',
] as const;

export type PlacedItem = Pick<ItemRow, 'id' | (typeof rewritten)[number]>;

export function placeItem(
  id: string,
  input: EditorItemInput,
  gazetteer: Gazetteer,
): PlacedItem {
  const city = gazetteer.city(input.city, input.country);
  const isLocal = input.scope === 'neighbourhood';
  const area = isLocal
    ? gazetteer.neighbourhood(city, input.neighbourhood ?? '')
    : city;
  const [location] = area;
  return {
    id,
    scope: input.scope,
    scopeKey: isLocal ? location.neighbourhoodKey : location.cityKey,
    kind: input.kind,
    title: input.title,
    body: input.body ?? '',
    category: input.category ?? null,
    eventStart: readEventStart(input.eventStart, [
      ...new Set(area.map(each => each.timeZone)),
    ]),
    place: input.place ?? null,
    country: location.country,
    city: location.city,
    neighbourhood: isLocal ? location.neighbourhood : null,
  };
}

/** Those of these ids that belong to communities' own news, which the editor never overwrites. */
export async function newsIdsAmong(db: Db, ids: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('feedItems')
    .select('id')
    .where('id', 'in', ids)
    .where('scope', '=', 'community')
    .execute();
  return rows.map(row => row.id);
}

export async function writeItems(
  ctx: Context,
  tx: Tx,
  items: PlacedItem[],
): Promise<void> {
  const before = await tx
    .selectFrom('feedItems')
    .select('scopeKey')
    .where(
      'id',
      'in',
      items.map(item => item.id),
    )
    .execute();
  const now = ctx.clock.now();
  // A millisecond apart, so that the feed lists a file's rows in their order.
  const rows = items.map((item, at) => ({
    ...item,
    createdAt: now - at,
    hidden: 0 as const,
  }));
  for (const chunk of inChunks(rows)) {
    await tx
      .insertInto('feedItems')
      .values(chunk)
      .onConflict(conflict =>
        conflict
          .column('id')
          .doUpdateSet(eb =>
            Object.fromEntries(
              rewritten.map(name => [name, eb.ref(`excluded.${name}`)]),
            ),
          ),
      )
      .execute();
  }
  await announceItems(
    ctx,
    tx,
    [...before, ...items].map(item => item.scopeKey),
  );
}

function toEditorItem(row: ItemRow): EditorItem {
  return {
    ...toFeedItem(row, null),
    country: row.country ?? '',
    city: row.city ?? '',
    neighbourhood: row.neighbourhood,
  };
}

async function accessEditorItem(db: Db, id: string): Promise<EditorItem> {
  const row = await findItem(db, id);
  if (!row || row.scope === 'community') throw new Refusal('not_found');
  return toEditorItem(row);
}

export async function listItems(
  db: Db,
  paging: PageQuery,
): Promise<Page<EditorItem>> {
  const query = db
    .selectFrom('feedItems')
    .selectAll()
    // A literal, or the planner could not pick the partial index.
    .where('scope', '<>', sql.lit('community'));
  return mapPage(
    await readPage(query, paging, 'asc', { id: 'string' }),
    toEditorItem,
  );
}

export function saveItem(
  ctx: Context,
  id: string,
  input: EditorItemInput,
): Promise<EditorItem> {
  return ctx.transaction(async tx => {
    if ((await newsIdsAmong(tx, [id])).length > 0)
      throw invalidField('id', 'idTaken');
    await writeItems(ctx, tx, [placeItem(id, input, await loadGazetteer(tx))]);
    const { imageUrl } = input;
    if (imageUrl !== undefined) {
      await attachFile(ctx, tx, { type: 'feed', id }, imageUrl, {
        ownerId: null,
      });
      await tx
        .updateTable('feedItems')
        .set({ imageUrl })
        .where('id', '=', id)
        .execute();
    }
    return accessEditorItem(tx, id);
  });
}

export function hideItem(
  ctx: Context,
  id: string,
  hidden: boolean,
): Promise<EditorItem> {
  return ctx.transaction(async tx => {
    const item = await accessEditorItem(tx, id);
    await setHidden(ctx, tx, id, hidden);
    return { ...item, hidden };
  });
}

export function deleteItem(ctx: Context, id: string): Promise<void> {
  return ctx.transaction(async tx => {
    const { scopeKey } = await accessEditorItem(tx, id);
    await detachFiles(ctx, tx, 'feed', [id]);
    await tx.deleteFrom('feedItems').where('id', '=', id).execute();
    await announceItems(ctx, tx, [scopeKey]);
  });
}
