import { Readable } from 'node:stream';
import type { Context } from '../../platform/context';
import { storeUpload } from './uploads';

/** Stores one of the demo's files as if this person had uploaded it, and gives its URL. */
export async function storeSample(
  ctx: Context,
  ownerId: string,
  name: string,
  bytes: Buffer,
): Promise<string> {
  const content = Object.assign(Readable.from(bytes), { truncated: false });
  return (await storeUpload(ctx, ownerId, { name, content })).url;
}
