import type { Device } from '~/services';

type Preferences = Device['preferences'];

const key = 'waitingLink';
const lifeMs = 60 * 60_000;

/** On the device, not in memory: signing in by e-mail carries on in a new tab. */
export function keepWaitingLink(preferences: Preferences, path: string): void {
  preferences.set(key, `${Date.now() + lifeMs} ${path}`);
}

export function readWaitingLink(preferences: Preferences): string | null {
  const [, expiry, path] =
    /^(\d+) (.+)$/.exec(preferences.get(key) ?? '') ?? [];
  return path && Date.now() < Number(expiry) ? path : null;
}

export function forgetWaitingLink(preferences: Preferences): void {
  preferences.set(key, '');
}
