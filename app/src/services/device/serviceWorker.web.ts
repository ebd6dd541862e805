import { whenTrue, type Watchable } from '../util/Observable';

/** Registering again checks for a new release, which the next start then uses. */
export function keepAppForOffline(isInForeground: Watchable<boolean>): void {
  // Browsers run workers only over HTTPS and on localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const register = (): void =>
    void navigator.serviceWorker
      .register('/service-worker.js')
      .then(registration => registration.update())
      .catch(() => {});
  register();
  whenTrue(isInForeground, register);
}
