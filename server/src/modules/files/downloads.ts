import contentDisposition from 'content-disposition';
import type { Context } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import type { Download } from '../../platform/http/handlers';
import { Refusal } from '../../platform/refusal';
import { thumbnailKey } from './urls';

/** The caller has checked who asks. */
export async function downloadFile(
  ctx: Context,
  file: Tables['files'],
  size: 'thumbnail' | undefined,
): Promise<Download> {
  const bytes = size ? file.thumbnailBytes : file.bytes;
  if (bytes === null) throw new Refusal('not_found');
  const content = await ctx.store.open(size ? thumbnailKey(file.id) : file.id);
  if (!content) {
    ctx.log.warn({ fileId: file.id }, 'A file is missing from the store');
    throw new Refusal('not_found');
  }
  return {
    content,
    headers: {
      'content-type': file.mimeType,
      'content-length': bytes,
      // Whatever it holds, an upload never runs as a page of this site.
      'content-disposition': contentDisposition(file.name),
      'content-security-policy': "default-src 'none'; sandbox",
    },
  };
}
