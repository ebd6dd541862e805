import {
  type DirectoryEntry,
  type Language,
  limits,
  type Page,
  type RouteQuery,
} from '@doorstep/contract';
import { searchTest } from '@doorstep/contract/fold';
import type { Context } from '../../platform/context';
import { decodeCursor, encodeCursor } from '../../platform/paging';
import type { CommunityRow } from '../communities';
import { readEntries } from './queries';
import { indexAfter, type Listing, readRoster } from './roster';

/** A longer name is cut in the cursor, which has a size limit. */
const CURSOR_NAME_LENGTH = 80;

function resumeAt(
  listings: Listing[],
  cursor: string,
  language: Language,
): number {
  const [displayName, userId] = decodeCursor(cursor, ['string', 'string']);
  const last =
    displayName.length === CURSOR_NAME_LENGTH &&
    listings.find(
      each =>
        each.userId === userId && each.displayName.startsWith(displayName),
    );
  return indexAfter(listings, last || { displayName, userId }, language);
}

export async function searchDirectory(
  ctx: Context,
  community: CommunityRow,
  language: Language,
  { q, role, cursor, limit = limits.pageSize }: RouteQuery<'listDirectory'>,
): Promise<Page<DirectoryEntry>> {
  const listings = await readRoster(ctx, community, language);
  const matches = searchTest(q ?? '');
  const found: Listing[] = [];
  let at = cursor ? resumeAt(listings, cursor, language) : 0;
  for (; at < listings.length && found.length <= limit; at++) {
    const listing = listings[at] as Listing;
    if ((!role || listing.role === role) && matches(listing.searchWords)) {
      found.push(listing);
    }
  }
  const last = found.length > limit && found[limit - 1];
  const userIds = found.slice(0, limit).map(listing => listing.userId);
  return {
    // Read afresh: who is hidden never depends on an event having arrived.
    items: await readEntries(ctx.db, community.id, userIds),
    nextCursor: last
      ? encodeCursor([
          last.displayName.slice(0, CURSOR_NAME_LENGTH),
          last.userId,
        ])
      : null,
  };
}
