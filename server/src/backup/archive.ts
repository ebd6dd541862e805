// An archive is a plain tar file, in this order:
//   doorstep.json               the `Manifest`
//   tables/<name>/<n>.json.gz   a page of rows, as a list of objects
//   files/<key>                 a stored file
//   sha256                      of every name, size and content before it
import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { extract, pack } from 'tar-stream';
import { HostError } from '../platform/host-error';

export const FORMAT = 1;
export const MANIFEST = 'doorstep.json';
const CHECKSUM = 'sha256';

export interface Manifest {
  format: number;
  release: string;
  createdAt: string;
  migrations: string[];
}

export interface Entry {
  name: string;
  size: number;
  content: AsyncIterable<Buffer> | Buffer[];
}

export interface Totals {
  records: number;
  files: number;
  bytes: number;
}

export function entryOf(name: string, content: Buffer): Entry {
  return { name, size: content.length, content: [content] };
}

class Checksum {
  readonly #hash = createHash('sha256');

  async *through({ name, size, content }: Entry): AsyncGenerator<Buffer> {
    this.#hash.update(`${name}\n${size}\n`);
    for await (const chunk of content) {
      this.#hash.update(chunk);
      yield chunk;
    }
  }

  finish(): string {
    return this.#hash.digest('hex');
  }
}

export async function writeArchive(
  path: string,
  entries: AsyncIterable<Entry>,
): Promise<void> {
  const tar = pack();
  const checksum = new Checksum();

  async function addEntries(): Promise<void> {
    for await (const entry of entries) {
      const { name, size } = entry;
      const sink = tar.entry({ name, size, mode: 0o600 });
      await pipeline(checksum.through(entry), sink);
    }
    tar.entry({ name: CHECKSUM, mode: 0o600 }, checksum.finish());
    tar.finalize();
  }

  const adding = addEntries().catch(error => tar.destroy(error));
  const output = createWriteStream(path, { mode: 0o600, flush: true });
  await pipeline(tar, output).finally(() => adding);
}

export class DamagedArchive extends HostError {
  constructor(path: string, sign: string) {
    super(
      `${path} is damaged, or is not a Doorstep backup: ${sign}. Nothing was changed.`,
    );
  }
}

/** Each entry must be read to its end. Throws last if the checksum is wrong. */
export async function* readArchive(path: string): AsyncGenerator<Entry> {
  const tar = extract();
  // A failure of either stream reaches the loop below.
  pipeline(createReadStream(path, { highWaterMark: 1 << 20 }), tar).catch(
    () => {},
  );
  const checksum = new Checksum();
  for await (const source of tar) {
    const { name, size = 0 } = source.header;
    const content = source as AsyncIterable<Buffer>;
    if (name === CHECKSUM) {
      if (size === 64 && (await text(content)) === checksum.finish()) return;
      throw new DamagedArchive(path, 'its checksum is wrong');
    }
    yield { name, size, content: checksum.through({ name, size, content }) };
  }
  throw new DamagedArchive(path, 'it ends too soon');
}
