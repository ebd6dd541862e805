import type {
  EditorService,
  EditorServiceInput,
  Page,
  Service,
} from '@doorstep/contract';
import type { Context } from '../../platform/context';
import { flag } from '../../platform/database/columns';
import type { Db } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { mapPage, type PageQuery, readPage } from '../../platform/paging';
import { Refusal } from '../../platform/refusal';
import { saveServices, toService } from '../services';
import { type Gazetteer, loadGazetteer } from './places';

export type PlacedService = Service & { country: string };

export function placeService(
  id: string,
  input: EditorServiceInput,
  gazetteer: Gazetteer,
): PlacedService {
  const [{ city, country }] = gazetteer.city(input.city, input.country);
  return {
    ...input,
    id,
    city,
    country,
    description: input.description ?? '',
    isDeal: input.isDeal ?? false,
  };
}

function toEditorService(row: Tables['services'] | undefined): EditorService {
  if (!row) throw new Refusal('not_found');
  return { ...toService(row), country: row.country, hidden: row.hidden === 1 };
}

export async function listServices(
  db: Db,
  paging: PageQuery,
): Promise<Page<EditorService>> {
  const query = db.selectFrom('services').selectAll();
  return mapPage(
    await readPage(query, paging, 'asc', { id: 'string' }),
    toEditorService,
  );
}

export function saveService(
  ctx: Context,
  id: string,
  input: EditorServiceInput,
): Promise<EditorService> {
  return ctx.transaction(async tx => {
    await saveServices(tx, [placeService(id, input, await loadGazetteer(tx))]);
    return toEditorService(
      await tx
        .selectFrom('services')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst(),
    );
  });
}

export async function hideService(
  db: Db,
  id: string,
  hidden: boolean,
): Promise<EditorService> {
  const row = await db
    .updateTable('services')
    .set({ hidden: flag(hidden) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  return toEditorService(row);
}

export async function deleteService(db: Db, id: string): Promise<void> {
  const row = await db
    .deleteFrom('services')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
  if (!row) throw new Refusal('not_found');
}
