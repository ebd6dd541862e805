import { useSyncExternalStore } from 'react';
import { crampedBelowEms } from './tokens';

// In a media query, an em is the browser's own text size setting.
const query = matchMedia(`(max-width: ${crampedBelowEms}em)`);

function subscribe(listener: () => void): () => void {
  query.addEventListener('change', listener);
  return () => query.removeEventListener('change', listener);
}

export function useIsCramped(): boolean {
  return useSyncExternalStore(subscribe, () => query.matches);
}
