import { build } from 'esbuild';
import { chmod, readFile, readdir, rm } from 'node:fs/promises';
import { basename } from 'node:path';

import { filesUnder } from './sources';

// Bundled CommonJS libraries expect these.
const banner = `#!/usr/bin/env node
import { createRequire as bundleRequire } from 'node:module';
const require = bundleRequire(import.meta.url);
const __dirname = import.meta.dirname;`;

/** Bundles all but the native libraries, which the root manifest lists. */
export async function buildServer(): Promise<void> {
  const manifest = JSON.parse(await readFile('package.json', 'utf8'));
  const workers = filesUnder('server/src').filter(file =>
    file.endsWith('.worker.ts'),
  );
  for (const name of await readdir('dist')) {
    if (/\.js(\.LEGAL\.txt|\.map)?$/.test(name)) await rm(`dist/${name}`);
  }
  await build({
    entryPoints: [
      { in: 'server/src/cli/main.ts', out: 'doorstep' },
      ...workers.map(file => ({ in: file, out: basename(file, '.ts') })),
    ],
    outdir: 'dist',
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // Node keeps the source in memory, so its size counts.
    minifyWhitespace: true,
    legalComments: 'linked',
    // For measuring coverage. The package leaves them out.
    sourcemap: 'external',
    external: [...Object.keys(manifest.dependencies), 'pg-native'],
    banner: { js: banner },
    logLevel: 'warning',
  });
  await chmod('dist/doorstep.js', 0o755);
}
