import type { HelpRequest, Page } from '@doorstep/contract';

/**
 * The loaded pages of a list with one request put in its place, or taken out.
 * A request older than the last row is left for a later page to bring.
 */
export function placeRequest(
  pages: Page<HelpRequest>[],
  request: HelpRequest,
  belongs: boolean,
): Page<HelpRequest>[] {
  const home = pages.findIndex(
    page =>
      page.nextCursor === null ||
      page.items.some(item => item.createdAt <= request.createdAt),
  );
  return pages.map((page, index) => {
    const items = page.items.filter(item => item.id !== request.id);
    if (belongs && index === home) {
      items.push(request);
      items.sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
    }
    return { ...page, items };
  });
}
