import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, expect, test } from 'vitest';
import { postgresUrl, TestClient } from '../testing';
import { Installation } from '../testing/process';

const site = await Installation.create(postgresUrl);
afterAll(() => site.close());

const example = (name: string) =>
  fileURLToPath(new URL(`../../../examples/${name}`, import.meta.url));

test('an editor gets a token and imports files while the server runs', async () => {
  const url = await site.start(['serve', '--port', '0']).url();
  const editor = new TestClient(
    url,
    (await site.run(['editor-token'])).stdout.trim(),
  );
  const importFeed = (...options: string[]) =>
    site.run(['import', 'feed', example('feed.csv'), ...options]);

  const refused = await importFeed();
  expect(refused.code).toBe(1);
  expect(refused.stderr).toContain(
    'Row 2, column city: No community is in a city named “Lyon”.\n',
  );

  const { founderCode } = await editor.call('createEditorCommunity', {
    body: {
      name: 'Lilas',
      type: 'student',
      city: 'Lyon',
      neighbourhood: 'Croix-Rousse',
      country: 'FR',
      timeZone: 'Europe/Paris',
    },
  });
  const { token } = await new TestClient(url).call('signUp', {
    body: { email: 'ana@example.org', password: 'lime trees in June' },
  });
  const ana = new TestClient(url, token);
  await ana.call('redeemInvite', {
    body: { code: founderCode, displayName: 'Ana' },
  });
  const openApp = await ana.connect();
  expect(await importFeed('--dry-run')).toMatchObject({
    code: 0,
    stdout: 'Would add 5 and update 0. Nothing was written.\n',
  });
  expect((await importFeed()).stdout).toBe('Added 5, updated 0.\n');
  expect((await importFeed()).stdout).toBe('Added 0, updated 5.\n');
  await site.run(['import', 'services', example('services.csv')]);
  for (const topic of ['feed', 'services'])
    await openApp.next('changed', frame => frame.topic === topic);
  expect((await editor.call('listEditorItems')).items).toHaveLength(5);
  expect((await editor.call('listEditorServices')).items).toHaveLength(4);

  const file = join(site.folder, 'fête.csv');
  await writeFile(
    file,
    'id;scope;city;kind;title;start\n1;city;Lyon;event;Fête;04/06/2027 18h',
    'latin1',
  );
  const options = '--json --encoding windows-1252 --date-order dmy'.split(' ');
  const { stdout } = await site.run(['import', 'feed', file, ...options]);
  expect(JSON.parse(stdout).records).toMatchObject([
    { title: 'Fête', eventStart: '2027-06-04T16:00:00.000Z' },
  ]);
});

test('a missing file gets one line', async () => {
  expect(await site.run(['import', 'feed', 'absent.csv'])).toMatchObject({
    code: 1,
    stderr: 'error: Cannot read absent.csv: there is no such file or folder.\n',
  });
});
