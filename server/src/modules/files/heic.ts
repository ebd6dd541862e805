import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { GIVE_WAY } from '../../platform/priority';

export interface Pixels {
  width: number;
  height: number;
  /** Null if the picture has more than the pixels allowed. */
  data: Uint8ClampedArray | null;
}

// As text, so that the same code runs from the source and from the bundle.
const DECODE = `
  const { parentPort, workerData } = require('node:worker_threads');
  ${GIVE_WAY}
  const buffer = workerData.buffer;
  require(workerData.decoder).all({ buffer }).then(async ([image]) => {
    const { width, height } = image;
    const fits = width * height <= workerData.mostPixels;
    const data = fits ? (await image.decode()).data : null;
    parentPort.postMessage({ width, height, data }, data ? [data.buffer] : []);
  });
`;

/** The decoder would fill in what is missing from a file cut short. */
function isWhole(file: Buffer): boolean {
  let at = 0;
  // The file is a row of boxes, each of which starts with its size and name.
  while (at + 16 <= file.length) {
    const short = file.readUInt32BE(at);
    if (short === 0) return true;
    const size = short === 1 ? Number(file.readBigUInt64BE(at + 8)) : short;
    if (file.toString('latin1', at + 4, at + 8) === 'mdat') {
      return at + size <= file.length;
    }
    at += Math.max(size, 8);
  }
  return at <= file.length;
}

/**
 * sharp cannot decode HEIC, and this decoder takes about a second. Each photo
 * gets a thread of its own, as WebAssembly gives no memory back.
 */
export async function decodeHeic(
  path: string,
  mostPixels: number,
): Promise<Pixels> {
  const buffer = await readFile(path);
  if (!isWhole(buffer)) throw new Error('The photo is cut short');
  const decoder = createRequire(import.meta.url).resolve('heic-decode');
  const worker = new Worker(DECODE, {
    eval: true,
    execArgv: [],
    workerData: { buffer, decoder, mostPixels },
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
