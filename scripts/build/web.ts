import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';

import { runTool } from '../run';
import { precompressAll } from './precompress';
import { buildServiceWorker } from './service-worker';

const folder = resolve('dist/web');

export async function buildWeb(): Promise<void> {
  await rm(folder, { recursive: true, force: true });
  const args = ['export', '--platform', 'web', '--output-dir', folder];
  if (!(await runTool('expo', args, { cwd: 'app' }))) {
    throw new Error('The web app did not build.');
  }
  await buildServiceWorker(folder);
  await precompressAll(folder);
}
