import { catchUpRoutes, limits, routePath } from '@doorstep/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '..';
import { type Building, furnishBuilding } from './building';
import { accounts } from './roles';

let server: TestServer;
let building: Building;

beforeAll(async () => {
  server = await startTestServer();
  building = await furnishBuilding(server);
});
afterAll(() => server.close());

const together = async (role: string, paths: string[]) =>
  (await building.people[role].call('readTogether', { body: { paths } }))
    .answers;

async function alone(role: string, path: string) {
  const response = await building.people[role].fetch(path);
  return { status: response.status, body: await response.json() };
}

it('answers everyone, all at once, exactly as the calls would alone', async () => {
  const at = name => routePath(name, building.params);
  const paths = [
    ...catchUpRoutes.map(at),
    `${at('listAlerts')}?status=unresolved`,
    `${at('listHelp')}?q=a+b%26c%3F?&limit=1`,
    `${at('listFeed')}?limit=1`,
    `${at('listFeed')}?limit=0`,
    `${at('listFeed')}?filter=all&filter=city`,
    `${at('listInfo')}?cursor=%00`,
  ];
  const answers = await Promise.all(
    accounts.map(role => together(role, paths)),
  );
  for (const [index, role] of accounts.entries()) {
    for (const [place, path] of paths.entries()) {
      expect(answers[index]![place], `${path} as ${role}`).toEqual(
        await alone(role, path),
      );
    }
  }
  const statuses = new Set(answers.flat().map(answer => answer.status));
  expect([...statuses].sort()).toEqual([200, 404, 422]);
});

it('reaches no other route', async () => {
  const answers = await together('referent', [
    routePath('exportMe'),
    routePath('listEditorReports'),
    routePath('readTogether'),
    routePath('listInvites', building.params),
    routePath('listInfo', { communityId: '\0' }),
    `${routePath('getMe')}/../me`,
    '/me',
  ]);
  expect(answers.map(answer => answer.status)).toEqual(Array(7).fill(404));
});

it('names its limit', async () => {
  const paths = Array(limits.readsTogether + 1).fill(routePath('getMe'));
  const { fields } = await building.people.member.refusal('readTogether', {
    body: { paths },
  });
  expect(fields).toEqual({ paths: 'Give at most 20.' });
});
