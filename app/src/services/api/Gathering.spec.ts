import { limits } from '@doorstep/contract';
import { Refusal } from '~/testing/FakeApi';
import { createWorld } from '~/testing/fakeWorld';
import { pass, startServices } from '~/testing/startServices';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function start(routes = {}) {
  const world = await createWorld({ routes });
  const services = await startServices(world);
  await pass(1000);
  const before = world.api.callsTo('readTogether').length;
  const sent = () =>
    world.api
      .callsTo('readTogether')
      .slice(before)
      .map(call => call.body.paths);
  return { ...services, world, sent };
}

const params = { communityId: 'c1' };
const page = { items: [], nextCursor: null };

test('a reconnect asks for the account and its communities in one call', async () => {
  const { world, sent } = await start();
  world.socket.drop();
  await pass(5000);
  expect(sent()).toEqual([['/api/v1/me', '/api/v1/communities']]);
});

test('each read gets its own answer or refusal, and other calls go alone', async () => {
  const { api, world, sent } = await start({ listHelp: () => page });
  const query = { q: 'drill & bits?', cursor: undefined, limit: 5 };
  const outcomes = await api.together(() =>
    Promise.allSettled([
      api.call('listHelp', { params, query }),
      api.call('listInfo', { params }),
      api.call('listUnread'),
    ]),
  );
  expect(outcomes).toMatchObject([
    { value: page },
    { reason: { code: 'not_found', status: 404, passing: false } },
    { value: page },
  ]);
  expect(sent().flat()).toHaveLength(2);
  expect(world.api.callsTo('listHelp')[0]!.query).toEqual(query);
});

test('reads past the limit go alone', async () => {
  const { api, sent } = await start();
  const answers = await api.together(() =>
    Promise.all(Array.from({ length: 25 }, () => api.call('listBlocks'))),
  );
  expect(answers).toEqual(Array(25).fill(page));
  expect(sent().flat()).toHaveLength(limits.readsTogether);
});

test('without a connection, each read fails as one that may be tried again', async () => {
  const { api, world } = await start();
  world.api.isReachable = false;
  await expect(
    api.together(() => api.call('listBlocks')),
  ).rejects.toMatchObject({ code: 'offline', passing: true });
});

test('a server that does not know the call is asked for each read', async () => {
  const readTogether = () => Promise.reject(new Refusal('not_found'));
  const { api } = await start({ readTogether });
  expect(await api.together(() => api.call('listBlocks'))).toEqual(page);
});
