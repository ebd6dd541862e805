// No database here sorts as a language does, so each server keeps the names of
// the directories in use, sorted, and mends them as members change.
import type { Language, Role } from '@doorstep/contract';
import { LRUCache } from 'lru-cache';
import { type Context, perServer } from '../../platform/context';
import type { Db } from '../../platform/database/database';
import { visibleMembers } from './queries';

export interface NameKey {
  displayName: string;
  userId: string;
}

export interface Listing extends NameKey {
  role: Role;
  searchWords: string;
}

/** About 60 MB. The directories used least lately are dropped first. */
const MOST_LISTINGS = 200_000;

const collators: Partial<Record<Language, Intl.Collator>> = {};

function orderFor(language: Language): (a: NameKey, b: NameKey) => number {
  const { compare } = (collators[language] ??= new Intl.Collator(language, {
    numeric: true,
  }));
  return (a, b) =>
    compare(a.displayName, b.displayName) ||
    Number(a.userId > b.userId) - Number(a.userId < b.userId);
}

/** The index of the first listing that sorts after `key`. */
export function indexAfter(
  listings: Listing[],
  key: NameKey,
  language: Language,
): number {
  const order = orderFor(language);
  let [low, high] = [0, listings.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (order(listings[middle] as Listing, key) <= 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

function readListings(
  db: Db,
  communityId: string,
  userIds?: string[],
): Promise<Listing[]> {
  const query = visibleMembers(db, communityId, userIds).select([
    'userId',
    'displayName',
    'role',
    'searchWords',
  ]);
  // Nearly in order already, which spares the collator most of its work.
  return (userIds ? query : query.orderBy('sortName')).execute();
}

class Roster {
  readonly changed = new Set<string>();
  #listings: Promise<Listing[]> | null = null;

  constructor(
    private readonly db: Db,
    private readonly communityId: string,
    private readonly language: Language,
  ) {}

  read(): Promise<Listing[]> {
    if (this.#listings && this.changed.size === 0) return this.#listings;
    const userIds = [...this.changed];
    this.changed.clear();
    const listings =
      this.#listings?.then(known => this.#mend(known, userIds)) ?? this.#load();
    listings.catch(() => (this.#listings = null));
    return (this.#listings = listings);
  }

  async #load(): Promise<Listing[]> {
    const listings = await readListings(this.db, this.communityId);
    return listings.sort(orderFor(this.language));
  }

  async #mend(known: Listing[], userIds: string[]): Promise<Listing[]> {
    const stale = new Set(userIds);
    const listings = known.filter(listing => !stale.has(listing.userId));
    for (const fresh of await readListings(
      this.db,
      this.communityId,
      userIds,
    )) {
      listings.splice(indexAfter(listings, fresh, this.language), 0, fresh);
    }
    return listings;
  }
}

const rostersOf = perServer(({ bus }) => {
  const rosters = new LRUCache<string, Map<Language, Roster>>({
    maxSize: MOST_LISTINGS,
  });
  bus.on('membershipChanged', ({ communityId, userId }) =>
    rosters.peek(communityId)?.forEach(roster => roster.changed.add(userId)),
  );
  bus.on('gap', () => rosters.clear());
  return rosters;
});

/** A community's visible members, in the order of a language. */
export function readRoster(
  ctx: Context,
  { id, memberCount }: { id: string; memberCount: number },
  language: Language,
): Promise<Listing[]> {
  const rosters = rostersOf(ctx);
  if (!ctx.bus.listening) rosters.delete(id);
  const byLanguage = rosters.get(id) ?? new Map<Language, Roster>();
  let roster = byLanguage.get(language);
  if (!roster) {
    roster = new Roster(ctx.db, id, language);
    rosters.set(id, new Map(byLanguage).set(language, roster), {
      size: (memberCount + 1) * (byLanguage.size + 1),
    });
  }
  return roster.read();
}
