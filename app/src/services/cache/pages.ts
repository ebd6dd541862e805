import { limits, newestFirst, type Page } from '@doorstep/contract';

type Cursor = string | null;

/** Spread into the options of an infinite query over one of the API's lists. */
export const byCursor = {
  initialPageParam: null as Cursor,
  getNextPageParam: (page: Page<unknown>): Cursor => page.nextCursor,
};

export async function fetchEveryPage<Item>(
  fetchPage: (paging: { cursor: Cursor; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: Cursor = null;
  do {
    const page = await fetchPage({ cursor, limit: limits.pageSizeMax });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/**
 * The loaded pages of a newest-first list with one record put in its place, or
 * taken out. One older than the last row is left for a later page to bring.
 */
export function placeInPages<Item extends { id: string; createdAt: string }>(
  pages: Page<Item>[],
  record: Item,
  belongs: boolean,
): Page<Item>[] {
  const home = pages.findIndex(
    ({ items, nextCursor }) =>
      nextCursor === null ||
      items.some(
        item => item.id === record.id || newestFirst(record, item) < 0,
      ),
  );
  return pages.map((page, index) => {
    const others = page.items.filter(item => item.id !== record.id);
    const isHome = belongs && index === home;
    return {
      ...page,
      items: isHome ? [...others, record].sort(newestFirst) : others,
    };
  });
}
