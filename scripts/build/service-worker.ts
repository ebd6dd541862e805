import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

import { filesUnder } from './sources';

/** Not needed to start: the bundler's notes, and a chunk that only a DSN loads. */
const leftOut = /(metadata\.json|\.map|sentrySdk-\w+\.js)$/;

/** Writes the worker that keeps this build of the web app for offline starts. */
export async function buildServiceWorker(folder: string): Promise<void> {
  const files = filesUnder(folder, /^$/).filter(file => !leftOut.test(file));
  const release = createHash('sha256');
  for (const file of files) release.update(readFileSync(file));
  const paths = files.map(
    file => `/${relative(folder, file).replaceAll(sep, '/')}`,
  );
  await build({
    entryPoints: ['app/web/service-worker.ts'],
    outfile: join(folder, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: {
      RELEASE: JSON.stringify(release.digest('hex').slice(0, 16)),
      RELEASE_FILES: JSON.stringify(paths),
    },
  });
}
