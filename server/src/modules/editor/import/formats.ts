import {
  editorItemInput,
  editorRecordId,
  editorServiceInput,
  parseInput,
} from '@doorstep/contract';
import type { Context } from '../../../platform/context';
import type { Db, Tx } from '../../../platform/database/database';
import { accepted } from '../../../platform/refusal';
import { saveServices } from '../../services';
import { newsIdsAmong, placeItem, type PlacedItem, writeItems } from '../items';
import type { Gazetteer } from '../places';
import { type PlacedService, placeService } from '../services';
import type { Columns } from './table';
import {
  type CellReader,
  readFlag,
  readKind,
  readPaid,
  readScope,
} from './values';

/** One kind of file. Its rows follow the rules of the editor's routes. */
export interface Format<Placed> {
  table: 'feedItems' | 'services';
  columns: Columns;
  readers(readDate: CellReader): Record<string, CellReader>;
  forbiddenIds?(db: Db, ids: string[]): Promise<string[]>;
  /** Throws a Refusal that names the columns at fault. */
  place(values: Record<string, unknown>, gazetteer: Gazetteer): Placed;
  write(ctx: Context, tx: Tx, records: Placed[]): Promise<void>;
}

const sharedColumns: Columns = {
  id: { required: true, aliases: ['identifiant'] },
  city: { required: true, aliases: ['ville'] },
  country: { aliases: ['pays'] },
};

const itemRow = editorItemInput.shape({ id: editorRecordId });
const serviceRow = editorServiceInput.shape({ id: editorRecordId });

export const feedFormat: Format<PlacedItem> = {
  table: 'feedItems',
  columns: {
    ...sharedColumns,
    scope: { required: true, aliases: ['portée'] },
    neighbourhood: { aliases: ['neighborhood', 'quartier'] },
    kind: { required: true, aliases: ['type'] },
    title: { required: true, aliases: ['titre'] },
    body: { aliases: ['text', 'texte', 'description'] },
    category: { aliases: ['catégorie'] },
    eventStart: { aliases: ['start', 'début'] },
    place: { aliases: ['lieu'] },
  },
  readers: eventStart => ({ scope: readScope, kind: readKind, eventStart }),
  place(values, gazetteer) {
    const { id, ...input } = accepted(parseInput(itemRow, values));
    return placeItem(id, input, gazetteer);
  },
  forbiddenIds: newsIdsAmong,
  write: writeItems,
};

export const servicesFormat: Format<PlacedService> = {
  table: 'services',
  columns: {
    ...sharedColumns,
    category: { required: true, aliases: ['catégorie'] },
    name: { required: true, aliases: ['nom'] },
    description: {},
    isPaid: { required: true, aliases: ['paid', 'payant'] },
    isDeal: { aliases: ['deal', 'bon plan'] },
    url: { required: true, aliases: ['link', 'website', 'lien'] },
  },
  readers: () => ({ isPaid: readPaid, isDeal: readFlag }),
  place(values, gazetteer) {
    const { id, ...input } = accepted(parseInput(serviceRow, values));
    return placeService(id, input, gazetteer);
  },
  write: saveServices,
};
