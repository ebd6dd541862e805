import type { Residence, User } from '@doorstep/contract';
import { useState } from 'react';
import { useServices } from '../ServicesProvider';
import type { SessionState } from '../session/Session';
import { useWatched } from './useWatched';

export function useSession(): SessionState {
  return useWatched(useServices().session.state);
}

/** A screen on its way out may render once more, after its subject has gone. */
function useLastKnown<T>(value: T | null, subject: string): T {
  const [last, setLast] = useState(value);
  if (value !== null && value !== last) setLast(value);
  const known = value ?? last;
  if (known === null) throw new Error(`This screen needs ${subject}`);
  return known;
}

export function useMe(): User {
  return useLastKnown(useSession().user, 'a signed-in user');
}

export function useActiveCommunity(): Residence {
  return useLastKnown(useSession().active, 'a community');
}

export function useMemberships(): Residence[] {
  return useSession().memberships;
}
