import { defineConfig } from '@playwright/test';

import type { Mode } from './e2e/support/fixtures';
import { launchOptions } from './scripts/browser';

const everyJourney = process.env.KEYBOARD === 'all';

export default defineConfig<object, Mode>({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A journey that passes only when tried again is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions, actionTimeout: 20_000 },
  projects: [
    { name: 'pointer', grepInvert: /@keyboard/ },
    {
      name: 'keyboard',
      grep: everyJourney ? undefined : /acceptance \d+:|@keyboard/,
      // These set the screen and the text size themselves.
      grepInvert: /accessibility\.spec|@wide/,
      use: {
        byKeyboard: true,
        launchOptions: {
          ...launchOptions,
          args: [
            ...launchOptions.args,
            '--blink-settings=defaultFontSize=32',
            '--disable-smooth-scrolling',
          ],
        },
      },
    },
  ],
});
