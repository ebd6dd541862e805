import { useSyncExternalStore } from 'react';
import type { Watchable } from '../util/Observable';

export function useWatched<T>({ subscribe, get }: Watchable<T>): T {
  return useSyncExternalStore(subscribe, get);
}
