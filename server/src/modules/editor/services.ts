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
import { announceServices, saveServices, toService } from '../services';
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
    await saveServices(ctx, tx, [
      placeService(id, input, await loadGazetteer(tx)),
    ]);
    return toEditorService(
      await tx
        .selectFrom('services')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst(),
    );
  });
}

export function hideService(
  ctx: Context,
  id: string,
  hidden: boolean,
): Promise<EditorService> {
  return ctx.transaction(async tx => {
    const rows = await tx
      .updateTable('services')
      .set({ hidden: flag(hidden) })
      .where('id', '=', id)
      .returningAll()
      .execute();
    await announceServices(ctx, tx, rows);
    return toEditorService(rows[0]);
  });
}

export function deleteService(ctx: Context, id: string): Promise<void> {
  return ctx.transaction(async tx => {
    const rows = await tx
      .deleteFrom('services')
      .where('id', '=', id)
      .returning('cityKey')
      .execute();
    if (rows.length === 0) throw new Refusal('not_found');
    await announceServices(ctx, tx, rows);
  });
}
