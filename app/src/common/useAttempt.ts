import { useState } from 'react';
import { errorText, useToast } from './ui';

/** Runs an action that needs the server, once at a time, and says why if it fails. */
export function useAttempt(action: () => Promise<unknown>): {
  run: () => void;
  busy: boolean;
} {
  const toast = useToast();
  const [busy, setBusy] = useState(false);
  function run(): void {
    if (busy) return;
    setBusy(true);
    action()
      .catch((error: unknown) => toast(errorText(error), { tone: 'danger' }))
      .finally(() => setBusy(false));
  }
  return { run, busy };
}
