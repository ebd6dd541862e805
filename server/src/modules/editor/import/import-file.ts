import { limits } from '@doorstep/contract';
import type { Context } from '../../../platform/context';
import { HostError } from '../../../platform/host-error';
import { invalidField, Refusal } from '../../../platform/refusal';
import { type Gazetteer, loadGazetteer } from '../places';
import { type DateOrder, provenOrder, readDate } from './dates';
import { feedFormat, type Format, servicesFormat } from './formats';
import { readTable, type Row, type SourceFile } from './table';
import { CellError, type CellReader } from './values';

export interface ImportOptions {
  dryRun?: boolean;
  dateOrder?: DateOrder;
}

export interface ImportReport<Placed = object> {
  /** Each names its row and column. With any, nothing was written. */
  problems: string[];
  ignoredColumns: string[];
  /** The rows as they were understood. */
  records: Placed[];
  /** How many of them were there already. */
  updated: number;
}

function messagesOf(refusal: Refusal): Record<string, string> {
  return refusal.toBody('en').fields ?? {};
}

/** The row's record, or null after adding a message for each column at fault. */
function readRow<Placed>(
  { cells }: Row,
  format: Format<Placed>,
  readers: Record<string, CellReader>,
  gazetteer: Gazetteer,
  faults: Record<string, string>,
): Placed | null {
  const values: Record<string, unknown> = { ...cells };
  for (const [column, read] of Object.entries(readers)) {
    try {
      values[column] = cells[column] && read(cells[column]);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      faults[column] = error.message;
    }
  }
  try {
    return format.place(values, gazetteer);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    for (const [column, message] of Object.entries(messagesOf(error))) {
      faults[column] ??= message;
    }
    return null;
  }
}

async function importAs<Placed>(
  ctx: Context,
  format: Format<Placed>,
  file: SourceFile,
  options: ImportOptions,
): Promise<ImportReport<Placed>> {
  const { rows, ignoredColumns } = readTable(file, format.columns);
  if (rows.length > limits.importRows) {
    throw new HostError(
      `The file has more than ${limits.importRows} rows. Split it.`,
    );
  }
  const dateOrder =
    options.dateOrder ??
    provenOrder(rows.flatMap(row => row.cells.eventStart ?? []));
  const readers = format.readers(cell => readDate(cell, dateOrder));
  const gazetteer = await loadGazetteer(ctx.db);
  const ids = rows.flatMap(row => row.cells.id ?? []);
  const forbidden = new Set(await format.forbiddenIds?.(ctx.db, ids));
  const firstUse = new Map<string, string>();
  const problems: string[] = [];
  const records: Placed[] = [];

  for (const row of rows) {
    const faults: Record<string, string> = {};
    const { id } = row.cells;
    if (id && firstUse.has(id))
      faults.id = `${firstUse.get(id)} has this id too.`;
    else if (id) firstUse.set(id, row.label);
    if (id && forbidden.has(id))
      Object.assign(faults, messagesOf(invalidField('id', 'idTaken')));
    const record = readRow(row, format, readers, gazetteer, faults);
    if (record) records.push(record);
    for (const [column, message] of Object.entries(faults)) {
      problems.push(`${row.label}, column ${column}: ${message}`);
    }
  }
  if (problems.length > 0)
    return { problems, ignoredColumns, records: [], updated: 0 };

  const known = await ctx.db
    .selectFrom(format.table)
    .select('id')
    .where('id', 'in', ids)
    .execute();
  if (!options.dryRun)
    await ctx.transaction(tx => format.write(ctx, tx, records));
  return { problems, ignoredColumns, records, updated: known.length };
}

/** All or nothing. A row whose id is known replaces that record. */
export function importFile(
  ctx: Context,
  kind: 'feed' | 'services',
  file: SourceFile,
  options: ImportOptions = {},
): Promise<ImportReport> {
  return kind === 'feed'
    ? importAs(ctx, feedFormat, file, options)
    : importAs(ctx, servicesFormat, file, options);
}
