import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { addSampleBuilding } from '../cli/sample';
import { modules } from '../module-list';
import { thumbnailKey } from '../modules/files';
import type { Context } from '../platform/context';
import { closeContext, openContext } from '../platform/open';
import { readSettings } from '../platform/settings';
import {
  dumpDatabase,
  makePhoto,
  postgresUrl,
  startTestServer,
  TestChat,
  TestClient,
} from '../testing';
import { Installation } from '../testing/process';
import { s3Settings } from '../testing/s3';
import { entryOf, MANIFEST, writeArchive } from './archive';

const server = await startTestServer({
  env: { MESSAGES_PER_MINUTE: '1000000', REQUESTS_PER_DAY: '1000000' },
});
const work = await Installation.create(null, server.env);
afterAll(async () => {
  await work.close();
  await server.close();
});

const targets = [
  { name: 'SQLite', database: null, env: () => ({}) },
  ...(postgresUrl
    ? [{ name: 'PostgreSQL', database: postgresUrl, env: () => ({}) }]
    : []),
  ...(s3Settings()
    ? [{ name: 'S3', database: postgresUrl, env: () => s3Settings()! }]
    : []),
];

await addSampleBuilding(server.ctx);
const home = await server.createCommunity();
const [ana, bob] = [await home.addMember('Ana'), await home.addMember('Bob')];
const chat = await TestChat.open(home.id, ana, bob);
for (let count = 0; count < 1100; count++)
  chat.post(`Earlier ${count} "é\\\n👩‍👩‍👧‍👦`);
await chat.say('The last before any backup');

async function backUp(dataDir = server.dataDir) {
  const path = join(work.folder, `${randomUUID()}.tar`);
  return { path, ...(await work.run(['backup', path, '--data', dataDir])) };
}

async function install(database: string | null, env = {}) {
  const site = await Installation.create(database, env);
  onTestFinished(() => site.close());
  return site;
}

/** Every record, and the hash of every file that a record holds. */
async function contentsOf(ctx: Context) {
  const records = await dumpDatabase(ctx);
  const files: Record<string, string> = {};
  for (const { id, thumbnailBytes, sweepAt } of await ctx.db
    .selectFrom('files')
    .selectAll()
    .execute()) {
    if (sweepAt !== null) continue;
    for (const key of thumbnailBytes ? [id, thumbnailKey(id)] : [id]) {
      files[key] = createHash('sha256')
        .update(await buffer((await ctx.store.open(key))!))
        .digest('hex');
    }
  }
  return { records, files };
}

async function restoredIn(site: Installation) {
  const ctx = await openContext(modules, {
    settings: readSettings(site.env, site.dataDir),
  });
  return contentsOf(ctx).finally(() => closeContext(ctx));
}

describe('a backup taken while people write', async () => {
  const photo = await makePhoto();
  let writing = true;
  const writers = Promise.all([
    (async () => {
      while (writing) await chat.say('Meanwhile');
    })(),
    (async () => {
      while (writing) {
        const { url: photoUrl } = await bob.upload(photo);
        await bob.call('createHelp', {
          params: home.params,
          body: {
            clientId: randomUUID(),
            type: 'service',
            title: 'Meanwhile',
            photoUrl,
          },
        });
      }
    })(),
  ]);
  const busy = await backUp();
  await chat.say('The first after it');
  writing = false;
  await writers;
  const quiet = await backUp();
  const source = await contentsOf(server.ctx);

  test.each(targets)(
    'restores on $name as one instant, with its records and files equal',
    async ({ database, env }) => {
      expect(busy).toMatchObject({
        code: 0,
        stderr: expect.stringContaining('Backing up'),
      });
      const site = await install(database, env());
      expect((await site.run(['restore', busy.path])).code).toBe(0);
      const { records, files } = await restoredIn(site);

      const messages = records.messages!.filter(
        row => row.conversationId === chat.id,
      );
      const all = source.records.messages!.filter(
        row => row.conversationId === chat.id,
      );
      const inOrder = (rows: typeof all) =>
        rows.toSorted((a, b) => Number(a.sentAt) - Number(b.sentAt));
      expect(messages.length).toBeGreaterThan(1101);
      expect(messages.length).toBeLessThan(all.length);
      expect(inOrder(messages)).toEqual(inOrder(all).slice(0, messages.length));
      expect(source.files).toMatchObject(files);

      // Counts are kept in other tables than what they count, so they would show a torn copy.
      const restored = new TestClient(
        await site.start(['serve', '--port', '0']).url(),
        bob.token,
      );
      expect(
        await restored.call('getConversation', { params: chat.params }),
      ).toMatchObject({
        unread: { [bob.id]: messages.length },
        lastMessageAt: new Date(
          Number(inOrder(messages).at(-1)!.sentAt),
        ).toISOString(),
      });
      for (const { photoUrl } of (
        await restored.call('listHelp', { params: home.params })
      ).items) {
        expect((await restored.fetch(photoUrl!)).status).toBe(200);
      }
    },
  );

  test.each(targets)(
    'and one taken afterwards equals the source on $name, and goes round again',
    async ({ database, env }) => {
      const site = await install(database, env());
      await site.run(['restore', quiet.path]);
      expect(await restoredIn(site)).toEqual(source);
      const again = join(site.folder, 'again.tar');
      expect((await site.run(['backup', again])).code).toBe(0);
      const home = await install(null);
      await home.run(['restore', again]);
      expect(await restoredIn(home)).toEqual(source);
    },
  );
});

describe('restore changes nothing', async () => {
  const { path } = await backUp();
  const whole = await readFile(path);
  const flipped = (at: number) =>
    Buffer.from(whole.map((byte, index) => (index === at ? byte ^ 1 : byte)));

  test.each([
    [
      'a flipped bit in a file',
      () => flipped(whole.lastIndexOf(Buffer.from([0xff, 0xd8, 0xff])) + 50),
    ],
    [
      'a flipped bit in a name',
      () => flipped(whole.indexOf('tables/users') + 8),
    ],
    ['half of it', () => whole.subarray(0, whole.length / 2)],
    ['all but its checksum', () => whole.subarray(0, whole.length - 2048)],
    ['an empty file', () => ''],
    ['a text', () => 'Dear diary\n'.repeat(200)],
  ])('given %s', async (_what, damage) => {
    const site = await install(null);
    const damaged = join(site.folder, 'damaged.tar');
    await writeFile(damaged, damage());
    expect(await site.run(['restore', damaged])).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('is damaged'),
    });
    expect(existsSync(site.dataDir)).toBe(false);
  });

  test.each([
    [
      'a newer format',
      { format: 2, migrations: [] },
      'files/a',
      'newer release',
    ],
    [
      'a newer schema',
      { format: 1, migrations: ['teleports'] },
      'files/a',
      'newer release',
    ],
    [
      'a path that climbs',
      { format: 1, migrations: [] },
      'files/../../a',
      'unexpected',
    ],
  ])('given %s', async (_what, manifest, name, cause) => {
    const site = await install(null);
    const odd = join(site.folder, 'odd.tar');
    await writeArchive(
      odd,
      (async function* () {
        yield entryOf(MANIFEST, Buffer.from(JSON.stringify(manifest)));
        yield entryOf(name, Buffer.from('a'));
      })(),
    );
    expect(await site.run(['restore', odd])).toMatchObject({
      code: 1,
      stderr: expect.stringContaining(cause),
    });
    expect(await readdir(site.folder)).toEqual(['odd.tar']);
  });

  test('given a target that holds data, though one only started is fine', async () => {
    const site = await install(postgresUrl);
    const started = site.start(['serve', '--port', '0']);
    await started.url();
    await started.kill('SIGTERM');
    expect((await site.run(['restore', path])).code).toBe(0);
    const before = await restoredIn(site);
    expect(await site.run(['restore', path])).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('already holds data'),
    });
    expect(await restoredIn(site)).toEqual(before);
  });
});

test('backup overwrites nothing, and fails when files are missing', async () => {
  const { path } = await backUp();
  const command = ['backup', '--data', server.dataDir];
  expect((await work.run([...command, path])).stderr).toContain(
    'already exists',
  );
  expect(
    (await work.run([...command, join(path, 'below.tar')])).stderr,
  ).toMatch(/^error: Cannot back up[^\n]+\n$/);
  const wrongStore = await work.run([...command, `${path}.2`], {
    FILES_DIR: join(work.folder, 'elsewhere'),
  });
  expect(wrongStore).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('not in the store'),
  });
});
