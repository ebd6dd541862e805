import { readFile, rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { runTool } from '../run';
import { filesUnder } from './sources';

const folder = resolve('dist/web');
const compressible = /\.(m?js|css|html|json|webmanifest|svg|ttf|wasm)$/;

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(
    `${file}.br`,
    await promisify(brotliCompress)(bytes, { params }),
  );
}

export async function buildWeb(): Promise<void> {
  await rm(folder, { recursive: true, force: true });
  const args = ['export', '--platform', 'web', '--output-dir', folder];
  if (!(await runTool('expo', args, { cwd: 'app' }))) {
    throw new Error('The web app did not build.');
  }
  const files = filesUnder(folder, /^$/);
  await Promise.all(files.filter(f => compressible.test(f)).map(precompress));
}
