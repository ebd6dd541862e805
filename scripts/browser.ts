import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const names = ['chromium', 'chromium-browser', 'google-chrome'];

/** `CHROMIUM_PATH`, or one on PATH. Without either, Playwright uses its own. */
export function findBrowser(): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const candidates = names.flatMap(name => folders.map(f => join(f, name)));
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

/** Chromium's own background traffic has no place in a test. */
export const launchOptions = {
  executablePath: findBrowser(),
  args: ['--disable-quic', '--disable-sync', '--disable-background-networking'],
};
