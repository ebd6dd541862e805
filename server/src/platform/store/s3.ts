import { openAsBlob } from 'node:fs';
import { rm } from 'node:fs/promises';
import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { setTimeout as pause } from 'node:timers/promises';
import { AwsV4Signer } from 'aws4fetch';
import type { S3Settings } from '../settings';
import type { FileStore } from './store';

class StoreError extends Error {
  readonly code = 'ESTORE';
}

/** S3 fails now and then by design, and expects the call again. */
const RETRY_WAITS_MS = [100, 400, 1600];

export function s3Store({ url, ...credentials }: S3Settings): FileStore {
  async function send(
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
    return fetch(signed.url, {
      method,
      headers: signed.headers,
      body,
      // To be able to follow a redirect, fetch would keep the body in memory.
      redirect: 'error',
    }).catch((cause: unknown) => {
      throw new StoreError(
        'the S3 store does not answer, or redirects to another region',
        { cause },
      );
    });
  }

  /** Null if the key names nothing. */
  async function call(
    method: string,
    key: string,
    body?: Blob,
  ): Promise<Response | null> {
    let response = await send(method, key, body);
    for (const wait of RETRY_WAITS_MS) {
      if (response.status < 500) break;
      await response.body?.cancel();
      await pause(wait);
      response = await send(method, key, body);
    }
    if (response.ok) return response;
    const [, code = ''] = /<Code>(\w+)</.exec(await response.text()) ?? [];
    // A missing bucket is a 404 too, and says nothing about the file.
    const isMissing = response.status === 404 && code !== 'NoSuchBucket';
    if (isMissing && method !== 'PUT') return null;
    throw new StoreError(
      `the S3 store answers ${response.status} ${code}`.trim(),
    );
  }

  return {
    async put(key, path) {
      await (await call('PUT', key, await openAsBlob(path)))?.body?.cancel();
      await rm(path);
    },
    async open(key) {
      const body = (await call('GET', key))?.body;
      return body ? Readable.fromWeb(body as ReadableStream) : null;
    },
    async remove(key) {
      await (await call('DELETE', key))?.body?.cancel();
    },
  };
}
