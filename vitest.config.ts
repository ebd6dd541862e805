import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'contract', root: 'contract' } },
      { extends: true, test: { name: 'server', root: 'server' } },
      { extends: true, test: { name: 'checks', root: 'scripts/checks' } },
      'simulation',
    ],
  },
});
