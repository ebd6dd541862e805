import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  postgresUrl,
  startTestServer,
  type TestClient,
  type TestCommunity,
  type TestServer,
} from '../../testing';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function names(
  { params, referent }: TestCommunity,
  query = {},
  reader: TestClient = referent,
) {
  const { items } = await reader.call('listDirectory', { params, query });
  return items.map(entry => entry.displayName);
}

describe('search', () => {
  let home: TestCommunity;
  beforeAll(async () => {
    home = await server.createCommunity();
    await home.addMember('Hélène Dubois', {
      unitLabel: '4 B',
      skills: ['Crèche runs'],
    });
    await home.addMember('Zoe\u0308 O’Brien', { unitLabel: 'C12' });
    await home.addMember('Łukasz Groß');
    await home.addMember('Ольга Иванова');
    await home.addMember('王小明');
    await home.addMember('محمد علي');
    await home.addMember('Hugo Hidden', {
      unitLabel: '4B',
      directoryVisible: false,
    });
  });

  it.each([
    ['helene', 'Hélène Dubois'],
    ['  DUB hél ', 'Hélène Dubois'],
    ['4b', 'Hélène Dubois'],
    ['4-B', 'Hélène Dubois'],
    ['creche', 'Hélène Dubois'],
    ['zoë', 'Zoe\u0308 O’Brien'],
    ['obrien', 'Zoe\u0308 O’Brien'],
    ["o'b", 'Zoe\u0308 O’Brien'],
    ['12', 'Zoe\u0308 O’Brien'],
    ['lukasz gross', 'Łukasz Groß'],
    ['olga', 'Ольга Иванова'],
    ['иван', 'Ольга Иванова'],
    ['小明', '王小明'],
    ['xiaoming', '王小明'],
    ['علي', 'محمد علي'],
  ])('finds %j', async (q, name) => {
    expect(await names(home, { q })).toEqual([name]);
  });

  it.each(['hugo', '%', '_', 'helene ivanova'])(
    'finds nobody by %j',
    async q => {
      expect(await names(home, { q })).toEqual([]);
    },
  );

  it('filters referents', async () => {
    expect(await names(home, { role: 'referent' })).toEqual(['Rita Referent']);
  });

  it('takes two queries', async () => {
    await names(home);
    expect(await server.queriesOf(() => names(home, { q: 'o' }))).toHaveLength(
      2,
    );
  });
});

it('sorts as a person would, and pages through long and equal names', async () => {
  const home = await server.createCommunity();
  const long = '😀'.repeat(99);
  const sorted = [
    `${long}a`,
    `${long}b`,
    'adam',
    'Émile',
    'Eve',
    'Eve',
    'Flat 2',
    'Flat 10',
    'Zoé',
  ];
  for (const name of sorted.toReversed()) await home.addMember(name);
  const seen = [];
  let cursor: string | null = null;
  do {
    const query: object = { limit: 1, cursor };
    const page = await home.referent.call('listDirectory', {
      params: home.params,
      query,
    });
    seen.push(...page.items.map(entry => entry.displayName));
    cursor = page.nextCursor;
  } while (cursor);
  expect(seen).toEqual(sorted.toSpliced(8, 0, 'Rita Referent'));
});

it('follows every change to a member', async () => {
  const home = await server.createCommunity();
  const { params, referent } = home;
  expect(await names(home)).toEqual(['Rita Referent']);
  const ana = await home.addMember('Ana');
  const hers = { params: { ...params, userId: ana.id } };
  expect(await names(home)).toEqual(['Ana', 'Rita Referent']);
  await ana.call('updateMe', { body: { displayName: 'Zana' } });
  expect(await names(home)).toEqual(['Rita Referent', 'Zana']);
  await referent.call('setMemberRole', { ...hers, body: { role: 'referent' } });
  expect(await names(home, { role: 'referent', q: 'zan' })).toEqual(['Zana']);

  await ana.call('updateMembership', {
    params,
    body: { directoryVisible: false },
  });
  expect(await names(home, {}, ana)).toEqual(['Rita Referent']);
  expect((await referent.refusal('getDirectoryEntry', hers)).status).toBe(404);
  await ana.call('updateMembership', {
    params,
    body: { directoryVisible: true, skills: ['Bikes'] },
  });
  expect(await referent.call('getDirectoryEntry', hers)).toMatchObject({
    skills: ['Bikes'],
  });

  await ana.call('removeMember', hers);
  expect(await names(home)).toEqual(['Rita Referent']);
  expect((await ana.refusal('listDirectory', { params })).status).toBe(404);
  const ritas = { params: { ...params, userId: referent.id } };
  expect((await ana.refusal('getDirectoryEntry', ritas)).status).toBe(404);
});

it.runIf(postgresUrl)(
  'follows changes made through another server',
  async () => {
    const home = await server.createCommunity();
    const far = (await server.startPeer()).client(home.referent.token);
    await names(home, {}, far);
    await home.addMember('Ana');
    await expect
      .poll(() => names(home, {}, far))
      .toEqual(['Ana', 'Rita Referent']);
  },
);

describe('blocks', () => {
  it('are listed for the blocker alone, and safe to repeat', async () => {
    const home = await server.createCommunity();
    const [ana, ben] = [
      await home.addMember('Ana'),
      await home.addMember('Ben'),
    ];
    const socket = await ana.connect();
    const params = { userId: ben.id };
    await ana.call('block', { params });
    await ana.call('block', { params });
    await socket.next('changed', frame => frame.topic === 'blocks');
    expect((await ana.call('listBlocks')).items).toMatchObject([
      { displayName: 'Ben' },
    ]);
    expect((await ben.call('listBlocks')).items).toEqual([]);

    const open = (userId: string) => ({
      params: home.params,
      body: { userId },
    });
    expect((await ana.refusal('openConversation', open(ben.id))).code).toBe(
      'person_blocked',
    );
    expect((await ben.refusal('openConversation', open(ana.id))).code).toBe(
      'person_unavailable',
    );
    await ben.call('unblock', { params: { userId: ana.id } });
    expect((await ana.call('exportMe')).blocks).toHaveLength(1);
    await ana.call('unblock', { params });
    await ana.call('unblock', { params });
    await ben.call('openConversation', open(ana.id));
  });

  it('cannot be used to learn the name of a stranger', async () => {
    const { referent } = await server.createCommunity();
    const stranger = (await server.createCommunity()).referent;
    for (const userId of [stranger.id, 'nobody']) {
      expect(
        (await referent.refusal('block', { params: { userId } })).status,
      ).toBe(404);
    }
    const self = { params: { userId: referent.id } };
    expect((await referent.refusal('block', self)).status).toBe(403);
  });
});
