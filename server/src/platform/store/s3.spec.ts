import { readdir } from 'node:fs/promises';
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
});
