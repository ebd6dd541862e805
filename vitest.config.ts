import { defineConfig } from 'vitest/config';

const database = process.env.TEST_DATABASE_URL ? 'postgres' : 'sqlite';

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
    coverage: {
      enabled: Boolean(process.env.COVERAGE),
      include: [
        'server/src/**/*.ts',
        'app/src/{services,modules/messages/service}/**/*.{ts,tsx}',
      ],
      exclude: ['**/testing/**'],
      reporter: ['json'],
      reportsDirectory: `coverage/${database}`,
      reportOnFailure: true,
    },
  },
});
