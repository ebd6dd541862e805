import { randomUUID } from 'node:crypto';
import { cp, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import {
  type CallFailure,
  makePdf,
  makePhoto,
  postgresUrl,
  startTestServer,
  TestChat,
  uploadForm,
} from './testing';
import { canStartPostgres, startPostgres } from './testing/cluster';
import { Installation } from './testing/process';
import { canMountDisk, mountSmallDisk } from './testing/small-disk';

const MB = 1 << 20;
const FULL = {
  code: 'storage_full',
  message: 'The server has no room left. Please try again later.',
  retryAfter: 5,
};
const NO_DISK = 'It needs Linux, with `unshare -rm` allowed';
const roomy = '1000000';

/** Writes until it is refused, and keeps that write's clientId for its next try. */
class Writer {
  readonly confirmed: string[] = [];
  #clientId = randomUUID();

  /** `write` resolves with the refusal, if any. */
  constructor(private readonly write: (clientId: string) => Promise<unknown>) {}

  async once() {
    const refusal = await this.write(this.#clientId);
    if (refusal) return refusal;
    this.confirmed.push(this.#clientId);
    this.#clientId = randomUUID();
  }

  async untilRefused() {
    for (let tries = 0; tries < 400; tries++) {
      const refusal = await this.once();
      if (refusal) return refusal;
    }
  }
}

test('a full disk gives a clear error, loses nothing confirmed, and needs no restart', async ({
  skip,
}) => {
  skip(!canMountDisk, NO_DISK);
  skip(!!postgresUrl && !canStartPostgres, "It needs Debian's PostgreSQL");

  // The database and the uploads share the disk, as they do on a small host.
  const disk = await mountSmallDisk(postgresUrl ? 96 : 32);
  onTestFinished(() => disk.close());
  const cluster = postgresUrl ? await startPostgres(disk) : null;
  onTestFinished(() => cluster?.close());
  const env = {
    DATABASE_URL: cluster?.url,
    MESSAGES_PER_MINUTE: roomy,
    REPLIES_PER_DAY: roomy,
  };
  const setUp = await startTestServer({ env });
  const site = await Installation.create(null, env);
  onTestFinished(async () => {
    await site.close();
    await setUp.close();
  });
  const home = await setUp.createCommunity();
  const ana = await home.addMember('Ana');
  await setUp.stop();
  await cp(setUp.dataDir, join(disk.fromOutside, 'site'), { recursive: true });
  const { port } = new URL(setUp.url);
  const serve = ['serve', '--port', port, '--data', join(disk.folder, 'site')];
  const server = site.start(serve, {}, disk.enter);
  await server.url();

  const chat = await TestChat.open(home.id, ana, home.referent);
  const request = await ana.call('createHelp', {
    params: home.params,
    body: { clientId: randomUUID(), type: 'service', title: 'A drill?' },
  });
  const params = { requestId: request.id };
  const long = (clientId: string) => clientId.repeat(25);
  const messages = new Writer(async clientId => {
    // A failure to store also closes the socket, so that nothing overtakes it.
    const socket = await ana.connect();
    const text = long(clientId);
    socket.send({ type: 'send', clientId, conversationId: chat.id, text });
    const refusal = await Promise.any([
      socket.next('message').then(() => undefined),
      socket.next('refused'),
    ]);
    await socket.close();
    return refusal;
  });
  const replies = new Writer(clientId =>
    ana
      .call('createReply', { params, body: { clientId, body: long(clientId) } })
      .then(
        () => undefined,
        (failure: CallFailure) => failure.refused,
      ),
  );
  const pdf = Buffer.concat([makePdf()], 4 * MB);
  const before = await ana.upload(pdf);
  const download = async (url: string) =>
    Buffer.from(await (await ana.fetch(url)).arrayBuffer());
  for (const writer of [messages, replies])
    expect(await writer.once()).toBeUndefined();

  await disk.fill(MB);
  expect(
    await ana.refusal('upload', { body: uploadForm(pdf, 'half.pdf') }),
  ).toEqual({ status: 507, ...FULL });
  expect(await readdir(join(disk.fromOutside, 'site/incoming'))).toEqual([]);

  await disk.fill();
  expect(await messages.untilRefused()).toMatchObject(FULL);
  expect(await replies.untilRefused()).toEqual({ status: 507, ...FULL });
  expect(
    await ana.refusal('upload', { body: uploadForm(await makePhoto(), 'a') }),
  ).toEqual({ status: 507, ...FULL });
  expect(await chat.history()).toHaveLength(messages.confirmed.length);
  expect(pdf.equals(await download(before.url))).toBe(true);

  await disk.makeRoom();
  for (const writer of [messages, replies])
    expect(await writer.once()).toBeUndefined();
  const after = await ana.upload(pdf);

  const { stderr } = await server.kill('SIGKILL');
  expect(stderr).toContain('The disk is full');
  expect(stderr).not.toContain('Unexpected failure');
  await cluster?.crash();
  await cluster?.start();
  await site.start(serve, {}, disk.enter).url();

  const stored = await ana.call('listReplies', {
    params,
    query: { limit: 500 },
  });
  expect(stored.items.map(reply => reply.body)).toEqual(
    replies.confirmed.map(long),
  );
  expect((await chat.history()).map(message => message.text)).toEqual(
    messages.confirmed.map(long),
  );
  for (const { url } of [before, after])
    expect(pdf.equals(await download(url))).toBe(true);
});

test("a full FILES_DIR on another disk keeps no half file, and spends none of the day's allowance", async ({
  skip,
}) => {
  skip(!canMountDisk, NO_DISK);
  const disk = await mountSmallDisk(8);
  onTestFinished(() => disk.close());
  const FILES_DIR = join(disk.fromOutside, 'files');
  const server = await startTestServer({
    env: { FILES_DIR, UPLOAD_MEGABYTES_PER_DAY: '5' },
  });
  onTestFinished(() => server.close());
  const ana = await server.createPerson();
  const pdf = Buffer.concat([makePdf()], 4 * MB);

  await disk.fill(MB);
  expect(
    await ana.refusal('upload', { body: uploadForm(pdf, 'a.pdf') }),
  ).toEqual({ status: 507, ...FULL });
  expect((await readdir(FILES_DIR, { recursive: true })).join()).not.toContain(
    '/',
  );

  await disk.makeRoom();
  const answer = await ana.fetch((await ana.upload(pdf)).url);
  expect(pdf.equals(Buffer.from(await answer.arrayBuffer()))).toBe(true);
});
