import { useState } from 'react';
import { useFailureToast } from './ui';

/** Runs an action that needs the server, once at a time, and says why if it fails. */
export function useAttempt(action: () => Promise<unknown>): {
  run: () => void;
  busy: boolean;
} {
  const showFailure = useFailureToast();
  const [busy, setBusy] = useState(false);
  function run(): void {
    if (busy) return;
    setBusy(true);
    action()
      .catch(showFailure)
      .finally(() => setBusy(false));
  }
  return { run, busy };
}
