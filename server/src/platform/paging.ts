import { limits, type Page } from '@doorstep/contract';
import { type SelectQueryBuilder, sql, type StringReference } from 'kysely';
import { invalidField } from './refusal';

export interface PageQuery {
  cursor?: string | null;
  limit?: number;
}

type KeyType = 'number' | 'string';

function fits(value: unknown, type: KeyType): boolean {
  return type === 'number'
    ? Number.isSafeInteger(value)
    : typeof value === 'string' && !value.includes('\0');
}

export function encodeCursor(key: unknown[]): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

/** Refuses a cursor that does not hold values of these types. */
export function decodeCursor<const Types extends readonly KeyType[]>(
  cursor: string,
  types: Types,
): { [At in keyof Types]: Types[At] extends 'number' ? number : string } {
  let key: unknown;
  try {
    key = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    throw invalidField('cursor', 'cursor');
  }
  if (
    !Array.isArray(key) ||
    key.length !== types.length ||
    !types.every((type, at) => fits(key[at], type))
  ) {
    throw invalidField('cursor', 'cursor');
  }
  return key as never;
}

/**
 * Orders, limits and runs a query. The columns of `by`, in order, must be
 * selected, never null, unique together, and the end of an index.
 *
 * `readPage(query, paging, 'desc', { createdAt: 'number', id: 'string' })`
 */
export async function readPage<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  { cursor, limit = limits.pageSize }: PageQuery,
  direction: 'asc' | 'desc',
  by: Partial<Record<StringReference<Tables, From>, KeyType>>,
): Promise<Page<Row>> {
  const columns = Object.keys(by);
  const references = columns.map(column => sql.ref(column));
  if (cursor) {
    const key = decodeCursor(cursor, Object.values(by) as KeyType[]);
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    query = query.where(
      sql<boolean>`(${sql.join(references)}) ${beyond} (${sql.join(key)})`,
    );
  }
  for (const reference of references) {
    query = query.orderBy(reference, direction);
  }
  const rows: Row[] = await query.limit(limit + 1).execute();
  if (rows.length <= limit) return { items: rows, nextCursor: null };
  const last = rows[limit - 1] as Record<string, unknown>;
  return {
    items: rows.slice(0, limit),
    nextCursor: encodeCursor(
      columns.map(column => last[column.slice(column.indexOf('.') + 1)]),
    ),
  };
}

export function mapPage<Row, Item>(
  { items, nextCursor }: Page<Row>,
  present: (row: Row) => Item,
): Page<Item> {
  return { items: items.map(row => present(row)), nextCursor };
}
