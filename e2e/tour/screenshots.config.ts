import { defineConfig } from '@playwright/test';

import journeys from '../../playwright.config';

export default defineConfig({
  ...journeys,
  projects: undefined,
  testDir: '.',
  testMatch: 'screenshots.ts',
});
