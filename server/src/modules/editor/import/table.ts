import { foldKey } from '@doorstep/contract/fold';
import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { CsvError, parse } from 'csv-parse/sync';
import { HostError, reasonOf } from '../../../platform/host-error';

/** Each column, with the other headings that people give it. */
export type Columns = Record<string, { required?: true; aliases?: string[] }>;

export interface Row {
  /** "Row 4" as a spreadsheet numbers it, or "Item 3" in JSON. */
  label: string;
  /** Empty cells are absent. */
  cells: Record<string, string | undefined>;
}

export interface Table {
  rows: Row[];
  ignoredColumns: string[];
}

const separators = [',', ';', '\t', '|'];
const mostRowsAboveHeader = 30;

function decode(bytes: Buffer, encoding: string): string {
  const known = normalizeEncoding(encoding);
  if (!known) throw new HostError(`${encoding} is not a known encoding.`);
  const text = legacyHookDecode(bytes, known);
  const fault = text.search(/[\0\uFFFD]/);
  if (fault < 0) return text;
  const line = text.slice(0, fault).split(/\r\n?|\n/).length;
  throw new HostError(
    `Line ${line} is not ${encoding} text. Save the file as "CSV UTF-8", or name its encoding, such as --encoding windows-1252.`,
  );
}

function columnFinder(
  columns: Columns,
): (heading: string) => string | undefined {
  const byHeading = new Map(
    Object.entries(columns).flatMap(([name, { aliases = [] }]) =>
      [name, ...aliases].map(heading => [foldKey(heading), name]),
    ),
  );
  return heading => byHeading.get(foldKey(heading));
}

function tidy(cell: string): string | undefined {
  return cell.replace(/\r\n?/g, '\n').normalize('NFC').trim() || undefined;
}

function parseRecords(
  text: string,
  delimiter: string,
  to?: number,
): string[][] {
  return parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_error: to !== undefined,
    to,
  });
}

/** The header is the row, under any separator, that names the most columns. */
function findHeader(
  text: string,
  columns: Columns,
): { separator: string; index: number } {
  const columnOf = columnFinder(columns);
  let best = { separator: ',', index: 0, score: 0 };
  for (const separator of separators) {
    parseRecords(text, separator, mostRowsAboveHeader).forEach(
      (record, index) => {
        const score = new Set(record.flatMap(cell => columnOf(cell) ?? []))
          .size;
        if (score > best.score) best = { separator, index, score };
      },
    );
  }
  if (best.score > 1) return best;
  throw new HostError(
    `No row names the columns. They are: ${Object.keys(columns).join(', ')}.`,
  );
}

function checkHeader(
  label: string,
  names: (string | undefined)[],
  columns: Columns,
): void {
  const twice = names.find((name, at) => name && names.indexOf(name) < at);
  if (twice) throw new HostError(`${label} names the column ${twice} twice.`);
  const missing = Object.keys(columns).filter(
    name => columns[name]?.required && !names.includes(name),
  );
  if (missing.length > 0) {
    throw new HostError(`${label} lacks these columns: ${missing.join(', ')}.`);
  }
}

function readCsv(text: string, columns: Columns): Table {
  const { separator, index } = findHeader(text, columns);
  let records: string[][];
  try {
    records = parseRecords(text, separator);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new HostError(
      `Row ${Number(error.records) + 1}: a quotation mark opens a cell and none closes it.`,
    );
  }
  const header = (records[index] ?? []).map(heading => heading.trim());
  const names = header.map(columnFinder(columns));
  checkHeader(`Row ${index + 1}, the header,`, names, columns);

  const filled = records
    .map((record, at) => ({ label: `Row ${at + 1}`, values: record.map(tidy) }))
    .filter(({ values }, at) => at > index && values.some(Boolean));
  const width = header.findLastIndex(Boolean) + 1;
  // A separator left at the end of every row is harmless. One more in a single
  // row is a stray that has shifted its cells, even if the last is empty.
  const shortest = filled.reduce(
    (least, { values }) => Math.min(least, values.length),
    Infinity,
  );
  const mostCells = Math.max(header.length, filled.length > 1 ? shortest : 0);

  const rows = filled.map(({ label, values }): Row => {
    if (values.length > mostCells || values.slice(width).some(Boolean)) {
      throw new HostError(
        `${label} has more cells than the header. Put quotation marks around a cell that holds the separator.`,
      );
    }
    const cells = names.flatMap((name, at) =>
      name ? [[name, values[at]]] : [],
    );
    return { label, cells: Object.fromEntries(cells) };
  });
  return {
    rows,
    ignoredColumns: header.filter((heading, at) => heading && !names[at]),
  };
}

function parseItems(text: string): unknown[] {
  let parsed: unknown;
  try {
    parsed = JSON.parse(text);
  } catch (error) {
    throw new HostError(`The file is not valid JSON: ${reasonOf(error)}`);
  }
  const items: unknown = Object(parsed).items ?? parsed;
  if (Array.isArray(items)) return items;
  throw new HostError('The JSON must be a list of objects, or {"items": […]}.');
}

function readJson(text: string, columns: Columns): Table {
  const columnOf = columnFinder(columns);
  const ignored = new Set<string>();
  const rows = parseItems(text).map((item, at): Row => {
    const label = `Item ${at + 1}`;
    if (typeof item !== 'object' || item === null || Array.isArray(item)) {
      throw new HostError(`${label} is not an object.`);
    }
    const cells: Row['cells'] = {};
    for (const [key, value] of Object.entries(item)) {
      const name = columnOf(key);
      if (!name) ignored.add(key);
      else if (name in cells)
        throw new HostError(`${label} gives ${name} twice.`);
      else if (value === null) continue;
      else if (typeof value !== 'object') cells[name] = tidy(String(value));
      else
        throw new HostError(
          `${label}, ${name}: give one value, not a list or an object.`,
        );
    }
    return { label, cells };
  });
  return { rows, ignoredColumns: [...ignored] };
}

export interface SourceFile {
  name: string;
  bytes: Buffer;
  encoding: string;
}

export function readTable(file: SourceFile, columns: Columns): Table {
  const text = decode(file.bytes, file.encoding);
  if (!text.trim()) throw new HostError('The file is empty.');
  return (/\.json$/i.test(file.name) ? readJson : readCsv)(text, columns);
}
