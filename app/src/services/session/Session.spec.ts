import { closeCodes } from '@doorstep/contract';
import { FAKE_TOKEN, Refusal } from '~/testing/FakeApi';
import { createWorld, type FakeWorld } from '~/testing/fakeWorld';
import { aResidence, aUser } from '~/testing/records';
import { pass, startServices, type RunningApp } from '~/testing/startServices';
import { communityKey, defineOutboxKind } from '../core';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const send = jest.fn(async () => {});
const note = defineOutboxKind<string>({ name: 'note', send });
const modules = [{ outbox: [note] }];
beforeEach(() => send.mockClear());

const statusOf = (app: RunningApp) => app.session.state.get().status;
const twoHomes = [aResidence(), aResidence({ community: { id: 'roses' } })];

async function storedText({ device }: FakeWorld) {
  const shelves = [...device.storages.values()].flatMap(({ kept, cache }) => [
    kept,
    cache,
  ]);
  return JSON.stringify(
    await Promise.all(shelves.map(shelf => shelf.entries(''))),
  );
}

test('opens offline, signed in, in the community last chosen and with its data', async () => {
  const world = await createWorld({ memberships: twoHomes });
  const first = await startServices(world);
  first.session.selectCommunity('roses');
  first.queryClient.setQueryData(communityKey('roses', 'info'), ['Gate 4521']);
  world.device.isInForeground.set(false);
  first.quit();

  world.setOnline(false);
  const second = await startServices(world);
  expect(second.session.state.get().active?.community.id).toBe('roses');
  expect(
    second.queryClient.getQueryData(communityKey('roses', 'info')),
  ).toEqual(['Gate 4521']);
});

test('a secure store that throws once signs nobody out', async () => {
  const world = await createWorld();
  jest
    .spyOn(world.device.secrets, 'get')
    .mockRejectedValueOnce(new Error('Keychain busy'));
  expect(statusOf(await startServices(world))).toBe('signedIn');
});

test('a secure store that keeps throwing shows Welcome, and keeps the token for later', async () => {
  const world = await createWorld();
  const get = jest
    .spyOn(world.device.secrets, 'get')
    .mockRejectedValue(new Error('Locked'));
  const app = await startServices(world);
  expect(statusOf(app)).toBe('starting');
  await pass(2000);
  expect(statusOf(app)).toBe('signedOut');
  get.mockRestore();
  await pass(15_000);
  expect(statusOf(app)).toBe('signedIn');
});

test('a stored token that the server no longer knows is dropped', async () => {
  const world = await createWorld({
    routes: { getMe: () => Promise.reject(new Refusal('unauthenticated')) },
  });
  expect(statusOf(await startServices(world))).toBe('signedOut');
  expect(await world.device.secrets.get('doorstep.session')).toBeNull();
});

test('signing out offline wipes the device, and ends the session once it can', async () => {
  const forgetDownloads = jest.fn(async () => {});
  const world = await createWorld({ device: { forgetDownloads } });
  const app = await startServices(world, modules);
  world.setOnline(false);
  app.queryClient.setQueryData(['codes'], 'Gate 4521');
  app.current.get().drafts.set(['draft'], 'Dear neighbour');
  await app.current.get().outbox.add(note, 'Unsent');
  await pass(1000);
  expect(await storedText(world)).toMatch(/Unsent.*Gate 4521/);

  await app.session.signOut();
  await pass(1000);
  expect(await storedText(world)).toBe('[[],[]]');
  expect(app.queryClient.getQueryCache().getAll()).toEqual([]);
  expect(forgetDownloads).toHaveBeenCalled();
  app.quit();

  world.setOnline(true);
  expect(statusOf(await startServices(world, modules))).toBe('signedOut');
  expect(world.api.callsTo('signOut')).toMatchObject([{ token: FAKE_TOKEN }]);
  expect(await world.device.secrets.get('doorstep.retiredTokens')).toBeNull();
  expect(send).not.toHaveBeenCalled();
});

test.each([
  [
    'a 401',
    (world: FakeWorld, app: RunningApp) => {
      world.api.answer({
        listBlocks: () => Promise.reject(new Refusal('unauthenticated')),
      });
      app.api.call('listBlocks').catch(() => {});
    },
  ],
  [
    'the socket',
    (world: FakeWorld) => world.socket.drop(closeCodes.unauthenticated),
  ],
])(
  'a session ended by %s keeps the outbox for its own account alone',
  async (_way, end) => {
    const world = await createWorld();
    const app = await startServices(world, modules);
    app.queryClient.setQueryData(['codes'], 'Gate 4521');
    await pass(1000);
    send.mockRejectedValueOnce(app.api.failure('timeout'));
    await app.current.get().outbox.add(note, 'Unsent');
    await pass(0);
    end(world, app);
    await pass(0);
    expect(statusOf(app)).toBe('signedOut');
    expect(await storedText(world)).not.toMatch(/4521|Alex/);
    send.mockClear();

    world.api.user = aUser({ id: 'someone-else' });
    await app.session.signIn({ token: 'theirs', user: world.api.user });
    await pass(60_000);
    expect(send).not.toHaveBeenCalled();

    world.api.user = aUser();
    await app.session.signIn({ token: 'mine', user: world.api.user });
    await pass(0);
    expect(send).toHaveBeenCalledTimes(1);
    expect(world.api.callsTo('signOut')).toMatchObject([{ token: 'theirs' }]);
  },
);

test("leaving purges that community's data and drafts, and no other's", async () => {
  const world = await createWorld({ memberships: twoHomes });
  const app = await startServices(world);
  for (const id of ['lilas', 'roses']) {
    app.queryClient.setQueryData(communityKey(id, 'info'), `code of ${id}`);
    app.current.get().drafts.set(communityKey(id, 'ask'), `draft for ${id}`);
  }
  app.queryClient.setQueryData(['alert', 1], 'alert in lilas');
  await pass(1000);

  world.api.memberships = twoHomes.slice(1);
  world.socket.emit({ type: 'changed', topic: 'communities' });
  await pass(1000);
  expect(app.session.state.get().active?.community.id).toBe('roses');
  expect(await storedText(world)).not.toContain('lilas');
  expect(await storedText(world)).toMatch(/draft for roses.*code of roses/);
});

test('follows a sign-out in another tab', async () => {
  const world = await createWorld();
  const listen = jest.spyOn(world.device.tabs, 'listen');
  const app = await startServices(world);
  await world.device.secrets.remove('doorstep.session');
  listen.mock.calls.find(([topic]) => topic === 'session')![1]();
  await pass(0);
  expect(statusOf(app)).toBe('signedOut');
});
