import { openAsBlob } from 'node:fs';
import { rm } from 'node:fs/promises';
import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { AwsV4Signer } from 'aws4fetch';
import type { S3Settings } from '../settings';
import type { FileStore } from './store';

class StoreError extends Error {
  readonly code = 'ESTORE';
}

export function s3Store({ url, ...credentials }: S3Settings): FileStore {
  async function call(
    method: string,
    key: string,
    body?: Blob,
  ): Promise<Response> {
    const signed = await new AwsV4Signer({
      ...credentials,
      service: 's3',
      method,
      url: `${url}/${key}`,
    }).sign();
    const response = await fetch(signed.url, {
      method,
      headers: signed.headers,
      body,
      // To be able to follow a redirect, fetch would keep the body in memory.
      redirect: 'error',
    }).catch((cause: unknown) => {
      throw new StoreError('the S3 store does not answer', { cause });
    });
    if (response.ok || (response.status === 404 && method !== 'PUT')) {
      return response;
    }
    await response.body?.cancel();
    throw new StoreError(`the S3 store answers ${response.status}`);
  }

  return {
    async put(key, path) {
      await (await call('PUT', key, await openAsBlob(path))).body?.cancel();
      await rm(path);
    },
    async open(key) {
      const { ok, body } = await call('GET', key);
      if (ok && body) return Readable.fromWeb(body as ReadableStream);
      await body?.cancel();
      return null;
    },
    async remove(key) {
      await (await call('DELETE', key)).body?.cancel();
    },
  };
}
