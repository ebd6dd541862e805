import { build } from 'esbuild';
import { cp, rm } from 'node:fs/promises';

import { precompressAll } from './precompress';

const folder = 'dist/viewer';
const pdfjs = 'node_modules/pdfjs-dist';

/** The document viewer's page, with all that pdf.js may fetch for a document. */
export async function buildViewer(): Promise<void> {
  await rm(folder, { recursive: true, force: true });
  await build({
    entryPoints: ['index.html', 'viewer.ts', 'viewer.css'].map(
      file => `server/viewer/${file}`,
    ),
    outdir: folder,
    bundle: true,
    splitting: true,
    format: 'esm',
    minify: true,
    target: ['chrome110', 'safari16.4'],
    loader: { '.html': 'copy', '.svg': 'dataurl', '.gif': 'dataurl' },
    legalComments: 'linked',
    logLevel: 'warning',
  });
  for (const part of ['LICENSE', 'cmaps', 'iccs', 'standard_fonts', 'wasm']) {
    await cp(`${pdfjs}/${part}`, `${folder}/${part}`, { recursive: true });
  }
  await cp(
    `${pdfjs}/legacy/build/pdf.worker.min.mjs`,
    `${folder}/pdf.worker.min.mjs`,
  );
  await precompressAll(folder);
}
