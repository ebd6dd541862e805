import {
  QueryObserver,
  type QueryObserverOptions,
} from '@tanstack/react-query';
import { createWorld } from '~/testing/fakeWorld';
import { pass, startServices } from '~/testing/startServices';
import { refreshQueries, unsaved } from '../core';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function start() {
  const world = await createWorld();
  const app = await startServices(world);
  const show = (options: QueryObserverOptions) =>
    new QueryObserver(app.queryClient, options).subscribe(() => {});
  async function restart() {
    await pass(1000);
    app.quit();
    return (await startServices(world)).queryClient;
  }
  return {
    ...app,
    world,
    show,
    restart,
    cache: app.current.get().storage.cache,
  };
}

/** Each fetch reads the server's value at once, and takes a second to bring it. */
function slowServer(value: string) {
  const server = {
    value,
    queryFn: () =>
      new Promise(resolve => setTimeout(resolve, 1000, server.value)),
  };
  return server;
}

test('a burst of changes writes its own query once, and no other', async () => {
  const { queryClient, cache } = await start();
  queryClient.setQueryData(['other'], 'still');
  await pass(1000);
  const set = jest.spyOn(cache, 'set');
  for (const value of [1, 2, 3]) queryClient.setQueryData(['busy'], value);
  await pass(1000);
  expect(set.mock.calls).toEqual([
    ['query/["busy"]', expect.stringContaining('"data":3')],
  ]);
});

test('a write that fails is made again with the next', async () => {
  const { queryClient, cache, restart } = await start();
  jest.spyOn(cache, 'set').mockRejectedValueOnce(new Error('Quota'));
  queryClient.setQueryData(['first'], 1);
  await pass(1000);
  queryClient.setQueryData(['second'], 2);
  expect((await restart()).getQueryData(['first'])).toBe(1);
});

test('stores no search, the first pages of a list, and the latest 300 queries', async () => {
  const { queryClient, show, restart } = await start();
  queryClient.setQueryData(['oldest'], 0);
  await pass(1);
  for (let id = 1; id < 300; id++) queryClient.setQueryData(['detail', id], id);
  const pages = [1, 2, 3, 4, 5, 6, 7];
  queryClient.setQueryData(['list'], { pages, pageParams: pages });
  show({ queryKey: ['search'], queryFn: async () => 'found', ...unsaved });

  const restored = await restart();
  expect(restored.getQueryCache().getAll()).toHaveLength(300);
  expect(restored.getQueryData(['search'])).toBeUndefined();
  expect(restored.getQueryData(['oldest'])).toBeUndefined();
  expect(restored.getQueryData(['list'])).toMatchObject({
    pages: [1, 2, 3, 4, 5],
  });
});

test.each(['frame', 'refresh'])(
  'a %s that overtakes a fetch is not undone by it',
  async cause => {
    const { queryClient, show } = await start();
    const server = slowServer('old');
    show({ queryKey: ['list'], queryFn: server.queryFn });
    await pass(500);
    server.value = 'new';
    if (cause === 'frame') queryClient.setQueryData(['list'], 'new');
    else void refreshQueries(queryClient, ['list']);
    await pass(5000);
    expect(queryClient.getQueryData(['list'])).toBe('new');
  },
);

test('a reconnect asks for each query once', async () => {
  const { world, show } = await start();
  const asked: string[] = [];
  for (const name of ['feed', 'alerts']) {
    show({ queryKey: [name], queryFn: async () => asked.push(name) });
  }
  await pass(1000);
  asked.length = 0;
  world.socket.drop();
  await pass(5000);
  expect(asked).toEqual(['feed', 'alerts']);
});

test('a frame does not make an outdated list current', async () => {
  const { queryClient, world, show } = await start();
  queryClient.setQueryData(['list'], 'before the outage');
  world.socket.drop();
  await pass(1000);
  queryClient.setQueryData(['list'], 'with one new row');
  show({ queryKey: ['list'], queryFn: async () => 'with all that was missed' });
  await pass(0);
  expect(queryClient.getQueryData(['list'])).toBe('with all that was missed');
});

test('a query on screen that fails during a resync is tried until it succeeds', async () => {
  const { queryClient, world, api, show } = await start();
  const queryFn = jest.fn().mockResolvedValue('old');
  show({ queryKey: ['list'], queryFn });
  await pass(0);
  const timeout = api.failure('timeout');
  queryFn
    .mockRejectedValueOnce(timeout)
    .mockRejectedValueOnce(timeout)
    .mockResolvedValue('new');
  world.socket.drop();
  await pass(5000);
  expect(queryClient.getQueryData(['list'])).toBe('new');
});
