import { readdirSync, readFileSync } from 'node:fs';
import { cp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { describe, expect, onTestFinished, test } from 'vitest';
import {
  type Environment,
  readSettings,
  SQLITE_FILE,
} from '../platform/settings';
import { version } from '../platform/version';
import { createTestDatabase, postgresUrl, startTestServer } from '../testing';
import { answerOf, type Recording, RELEASES } from '../testing/releases';
import { restoreBackup } from './restore';

const releases = readdirSync(RELEASES);

test('this release has left its data', () => {
  expect(releases).toContain(version);
});

describe.each(releases)('what release %s wrote', release => {
  const folder = join(RELEASES, release);
  const unzipped = (name: string) =>
    gunzipSync(readFileSync(join(folder, `${name}.gz`)));
  const { time, login, readers }: Recording = JSON.parse(
    String(unzipped('answers.json')),
  );

  async function expectToOpen(
    fill: (dataDir: string, env: Environment) => Promise<unknown>,
  ) {
    const server = await startTestServer({ env: { DATABASE_URL: undefined } });
    onTestFinished(() => server.close());
    await server.stop();
    await rm(server.dataDir, { recursive: true });
    await fill(server.dataDir, server.env);
    server.clock.freeze();
    server.clock.advance(time - server.clock.now());
    await server.start();

    for (const { token, readings } of readers) {
      for (const { route, params, answer } of readings) {
        expect(
          await answerOf(server.client(token), route, params),
          route,
        ).toMatchObject(answer as object);
      }
    }
    await server.client().call('signIn', { body: login });
    await server.runJobs();
  }

  test('opens from its folder', () =>
    expectToOpen(async dataDir => {
      await cp(join(folder, 'files'), join(dataDir, 'files'), {
        recursive: true,
      });
      await writeFile(join(dataDir, SQLITE_FILE), unzipped(SQLITE_FILE));
    }));

  test('restores from its backup', async () => {
    const database = postgresUrl ? await createTestDatabase(postgresUrl) : null;
    onTestFinished(() => database?.drop());
    await expectToOpen((dataDir, env) => {
      env.DATABASE_URL = database?.url;
      return restoreBackup(
        readSettings(env, dataDir),
        join(folder, 'backup.tar'),
      );
    });
  });
});
