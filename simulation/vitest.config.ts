import { fileURLToPath } from 'node:url';
import { defineProject } from 'vitest/config';

const appSource = fileURLToPath(new URL('../app/src/', import.meta.url));

export default defineProject({
  resolve: {
    alias: [
      // The part of the services that needs no React Native.
      { find: /^~\/services$/, replacement: `${appSource}services/core` },
      { find: /^~\//, replacement: appSource },
    ],
  },
  test: { name: 'simulation', testTimeout: 120_000, hookTimeout: 60_000 },
});
