import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test } from 'vitest';
import {
  DAY,
  makePdf,
  makePhoto,
  startTestServer,
  uploadForm,
} from '../../testing';
import { freePort } from '../../testing/process';
import { s3Settings } from '../../testing/s3';

async function start(overrides = {}) {
  const server = await startTestServer({
    env: { ...s3Settings(), ...overrides },
  });
  onTestFinished(() => server.close());
  return { server, ana: await server.createPerson() };
}

describe.runIf(s3Settings())('an S3-compatible store', () => {
  test('keeps uploads whole and private, and lets them be swept', async () => {
    const { server, ana } = await start();
    const pdf = Buffer.concat([makePdf()], 40 << 20);
    const document = await ana.upload(pdf);
    const photo = await ana.upload(await makePhoto());
    await server.restart();
    expect(
      pdf.equals(
        Buffer.from(await (await ana.fetch(document.url)).arrayBuffer()),
      ),
    ).toBe(true);
    expect((await ana.fetch(`${photo.url}?size=thumbnail`)).status).toBe(200);
    expect(
      (await readdir(server.dataDir, { recursive: true })).join(),
    ).not.toMatch(/[0-9a-f]{12}/);

    const key = photo.url.split('/').pop()!;
    expect((await fetch(`${server.env.S3_URL}/${key}`)).status).toBe(403);
    server.clock.advance(8 * DAY);
    await server.runJobs();
    expect(await server.ctx.store.open(key)).toBeNull();
  });

  test('that refuses the key, or is down, makes an upload wait', async () => {
    for (const fault of [
      { S3_SECRET_ACCESS_KEY: 'wrong' },
      { S3_URL: `http://127.0.0.1:${await freePort()}/bucket` },
    ]) {
      const { ana } = await start(fault);
      expect(
        await ana.refusal('upload', { body: uploadForm(makePdf(), 'a.pdf') }),
      ).toMatchObject({ status: 503, retryAfter: 5 });
    }
  });

  test('whose bucket is gone is down, which is not the same as a missing file', async () => {
    const { server, ana } = await start();
    const { url } = await ana.upload(makePdf());
    const { S3_URL } = server.env;
    server.env.S3_URL = `${new URL(S3_URL!).origin}/no-such-bucket`;
    await server.restart();
    expect((await ana.fetch(url)).status).toBe(503);
  });
});

test("a store's passing failure is tried again, with the whole file", async () => {
  const statuses = [500, 503, 200];
  const bodies: Buffer[] = [];
  const port = await freePort();
  const store = createServer(async (request, response) => {
    bodies.push(await buffer(request));
    response.writeHead(statuses.shift()!).end();
  }).listen(port, '127.0.0.1');
  onTestFinished(() => void store.close());
  await once(store, 'listening');
  const { ana } = await start({
    S3_URL: `http://127.0.0.1:${port}/bucket`,
    S3_ACCESS_KEY_ID: 'key',
    S3_SECRET_ACCESS_KEY: 'secret',
  });
  await ana.upload(makePdf());
  expect(bodies).toEqual(Array(3).fill(makePdf()));
});
