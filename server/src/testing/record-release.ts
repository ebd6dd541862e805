// Writes server/releases/<version>. Run it last before a release, and never
// again for a version that is out: npx tsx server/src/testing/record-release.ts
import { cp, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import type { RouteName } from '@doorstep/contract';
import { backUp } from '../backup/backup';
import {
  addSampleBuilding,
  SAMPLE_PASSWORD,
  sampleMembers,
  sampleReferent,
} from '../cli/sample';
import { SQLITE_FILE } from '../platform/settings';
import { version } from '../platform/version';
import type { TestClient } from './client';
import { makePhoto } from './makers';
import { answerOf, type Reading, type Recording, RELEASES } from './releases';
import { startTestServer } from './server';

async function readEverything(
  client: TestClient,
  communityId: string,
  isReferent: boolean,
): Promise<Reading[]> {
  const readings: Reading[] = [];
  async function read(
    route: RouteName,
    params: Record<string, string> = { communityId },
  ): Promise<string[]> {
    const answer = await answerOf(client, route, params);
    readings.push({ route, params, answer });
    const { items = [] } = answer as { items?: { id: string }[] };
    return items.map(item => item.id);
  }

  const lists: RouteName[] = ['getMe', 'listCommunities', 'listDirectory'];
  lists.push(
    'listBlocks',
    'listFeed',
    'listInfo',
    'listAlerts',
    'listServices',
  );
  if (isReferent) lists.push('listInvites', 'listMembers', 'listReports');
  for (const route of lists) await read(route);
  for (const requestId of await read('listHelp')) {
    await read('listReplies', { requestId });
  }
  for (const conversationId of await read('listConversations')) {
    await read('listMessages', { conversationId });
  }
  const fileIds = JSON.stringify(readings).match(/(?<=\/files\/)[\w-]+/g);
  for (const fileId of new Set(fileIds)) await read('getFile', { fileId });
  return readings;
}

const server = await startTestServer({ env: { DATABASE_URL: undefined } });
const { settings } = server.ctx;
const { communityId } = await addSampleBuilding(server.ctx);
server.clock.freeze();

const login = { email: sampleReferent.email, password: SAMPLE_PASSWORD };
const clients = [];
for (const { email } of [sampleReferent, ...sampleMembers.slice(0, 1)]) {
  const body = { ...login, email };
  const { token } = await server.client().call('signIn', { body });
  const client = server.client(token);
  const { url: photoUrl } = await client.upload(await makePhoto());
  await client.call('updateMe', { body: { photoUrl } });
  clients.push({ token, client, isReferent: email === login.email });
}
await clients[0]?.client.call('createInvite', { params: { communityId } });

const recording: Recording = { time: server.clock.now(), login, readers: [] };
for (const { token, client, isReferent } of clients) {
  const readings = await readEverything(client, communityId, isReferent);
  recording.readers.push({ token, readings });
}
await server.stop();

const folder = join(RELEASES, version);
await rm(folder, { recursive: true, force: true });
await mkdir(folder, { recursive: true });
await writeFile(
  join(folder, `${SQLITE_FILE}.gz`),
  gzipSync(await readFile(join(server.dataDir, SQLITE_FILE))),
);
await writeFile(
  join(folder, 'answers.json.gz'),
  gzipSync(JSON.stringify(recording)),
);
await cp(settings.filesDir, join(folder, 'files'), { recursive: true });
await backUp(settings, join(folder, 'backup.tar'));
await server.close();
console.log(`Wrote ${folder}`);
