import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { filesUnder } from './sources';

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

export async function precompressAll(folder: string): Promise<void> {
  const files = filesUnder(folder, /^$/);
  await Promise.all(files.filter(f => compressible.test(f)).map(precompress));
}
