import type { HelpRequest, Page } from '@doorstep/contract';
import { LRUCache } from 'lru-cache';
import { SECOND } from '../../platform/clock';
import { type Context, perServer } from '../../platform/context';

interface Remembered {
  page: Promise<Page<HelpRequest>>;
  until: number;
}

/** Bounds the harm if the event that outdates a page is ever lost. */
const REMEMBER_MS = 2 * SECOND;

const pagesOf = perServer(({ bus }) => {
  const pages = new LRUCache<string, Remembered>({ max: 200 });
  bus.on('frame', ({ frame }) => {
    if (frame.type === 'help') pages.delete(frame.request.communityId);
  });
  // This also tells of a new name or photo.
  bus.on('membershipChanged', ({ communityId }) => pages.delete(communityId));
  bus.on('accessCodesChanged', ({ communityId }) => pages.delete(communityId));
  bus.on('gap', () => pages.clear());
  return pages;
});

/**
 * The first page of open requests is the same for every member, and a push
 * sends many to it at once, so they share one read. The caller checks access.
 */
export function shareFrontPage(
  ctx: Context,
  communityId: string,
  read: () => Promise<Page<HelpRequest>>,
): Promise<Page<HelpRequest>> {
  if (!ctx.bus.listening) return read();
  const pages = pagesOf(ctx);
  const now = ctx.clock.now();
  const known = pages.get(communityId);
  if (known && now < known.until) return known.page;
  // Stored before it is read, so that a change meanwhile drops it.
  const page = read();
  pages.set(communityId, { page, until: now + REMEMBER_MS });
  page.catch(() => pages.delete(communityId));
  return page;
}
