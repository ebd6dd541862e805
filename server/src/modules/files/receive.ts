import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { limits } from '@doorstep/contract';
import { isOutage } from '../../platform/database/outage';
import { codeOf } from '../../platform/host-error';
import type { IncomingFile } from '../../platform/http/handlers';
import { Refusal } from '../../platform/refusal';

export type FileKind = 'pdf' | 'photo' | 'heic';

const KINDS: Record<string, FileKind> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'photo',
  'image/png': 'photo',
  'image/apng': 'photo',
  'image/webp': 'photo',
  'image/gif': 'photo',
  'image/heic': 'heic',
  'image/heic-sequence': 'heic',
  'image/heif': 'heic',
  'image/heif-sequence': 'heic',
};

const BYTES_TO_JUDGE = 4100;

async function judge(start: Buffer): Promise<FileKind> {
  const { fileTypeFromBuffer } = await import('file-type');
  const type = await fileTypeFromBuffer(
    start.subarray(0, BYTES_TO_JUDGE),
  ).catch(() => undefined);
  const kind = type && KINDS[type.mime];
  if (!kind) throw new Refusal('file_type');
  return kind;
}

/** Writes an upload to `path`. One that cannot be kept is refused mid-stream. */
export async function receiveFile(
  { content }: IncomingFile,
  path: string,
): Promise<{ kind: FileKind; bytes: number }> {
  let start = Buffer.alloc(0);
  let kind: FileKind | undefined;
  let bytes = 0;

  function checkSize(): void {
    const most = kind === 'pdf' ? limits.documentBytes : limits.photoBytes;
    if (bytes > most || content.truncated) {
      throw new Refusal('file_too_large', { values: { max: most >> 20 } });
    }
  }

  async function* checked(): AsyncGenerator<Buffer> {
    for await (const chunk of content) {
      bytes += chunk.length;
      if (!kind) {
        start = Buffer.concat([start, chunk]);
        if (bytes >= BYTES_TO_JUDGE) kind = await judge(start);
      }
      checkSize();
      yield chunk;
    }
  }

  try {
    await pipeline(checked, createWriteStream(path, { mode: 0o600 }));
  } catch (error) {
    const ours = isOutage(error) && codeOf(error) !== 'ECONNRESET';
    // The rest is an upload that was cut short, or badly wrapped.
    throw ours || error instanceof Refusal ? error : new Refusal('malformed');
  }
  checkSize();
  return { kind: kind ?? (await judge(start)), bytes };
}
