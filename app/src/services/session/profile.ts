import type { Residence, User } from '@doorstep/contract';
import type { Api } from '../api/Api';
import type { Shelf } from '../device/types';

const KEY = 'profile';

/** What the app must know of an account to open without a connection. */
export interface Profile {
  user: User;
  /** The active ones alone. */
  memberships: Residence[];
  activeCommunityId: string | null;
}

export async function fetchProfile(api: Api): Promise<Profile> {
  const [user, { items }] = await Promise.all([
    api.call('getMe'),
    api.call('listCommunities'),
  ]);
  const memberships = items.filter(
    ({ membership }) => membership.status === 'active',
  );
  return { user, memberships, activeCommunityId: null };
}

export async function loadProfile(shelf: Shelf): Promise<Profile | null> {
  return JSON.parse((await shelf.get(KEY)) ?? 'null');
}

/** On a full device the profile stays in memory, and is saved at its next change. */
export function saveProfile(shelf: Shelf, profile: Profile): Promise<void> {
  return shelf.set(KEY, JSON.stringify(profile)).catch(() => {});
}

export const removeProfile = (shelf: Shelf): Promise<void> => shelf.remove(KEY);
