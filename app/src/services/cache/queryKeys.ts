import type { QueryKey } from '@tanstack/react-query';

const COMMUNITY = 'community';

/** The key of a query or draft that belongs to one community. */
export function communityKey(
  communityId: string,
  ...parts: unknown[]
): QueryKey {
  return [COMMUNITY, communityId, ...parts];
}

/** The community that a key belongs to, or null for an account-wide key. */
export function communityOfKey(key: QueryKey): string | null {
  return key[0] === COMMUNITY ? String(key[1]) : null;
}

/** Spread into the options of a query that is not worth storing, such as a search. */
export const unsaved = { meta: { isUnsaved: true }, gcTime: 60_000 } as const;
