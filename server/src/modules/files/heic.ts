import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

export interface Pixels {
  width: number;
  height: number;
  /** Null if the picture has more than the pixels allowed. */
  data: Uint8ClampedArray | null;
}

// As text, so that the same code runs from the source and from the bundle.
const DECODE = `
  const { parentPort, workerData } = require('node:worker_threads');
  const buffer = require('node:fs').readFileSync(workerData.path);
  require(workerData.decoder).all({ buffer }).then(async ([image]) => {
    const { width, height } = image;
    const fits = width * height <= workerData.mostPixels;
    const data = fits ? (await image.decode()).data : null;
    parentPort.postMessage({ width, height, data }, data ? [data.buffer] : []);
  });
`;

/**
 * sharp cannot decode HEIC, and this decoder takes about a second. Each photo
 * gets a thread of its own, as WebAssembly gives no memory back.
 */
export async function decodeHeic(
  path: string,
  mostPixels: number,
): Promise<Pixels> {
  const decoder = createRequire(import.meta.url).resolve('heic-decode');
  const worker = new Worker(DECODE, {
    eval: true,
    execArgv: [],
    workerData: { path, decoder, mostPixels },
    // The decoder prints its complaints.
    stdout: true,
    stderr: true,
  });
  try {
    const signal = AbortSignal.timeout(60_000);
    const [pixels] = await once(worker, 'message', { signal });
    return pixels as Pixels;
  } finally {
    await worker.terminate();
  }
}
