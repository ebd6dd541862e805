import { limits, type HelpRequest } from '@doorstep/contract';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '~/services';

// Not one long timer: a sleeping phone stops timers, and the server's time may be corrected.
const CHECK_EVERY_MS = 1000;

/** Whether the request has been open for 48 hours, by the server's clock. */
export function useHasWaitedLong({ status, createdAt }: HelpRequest): boolean {
  const { clock } = useServices();
  const subscribe = useCallback((check: () => void) => {
    const timer = setInterval(check, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, []);
  return useSyncExternalStore(
    subscribe,
    () =>
      status === 'open' &&
      clock.now() >= Date.parse(createdAt) + limits.servicesFallbackMs,
  );
}
