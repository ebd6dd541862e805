import { createWorld } from '~/testing/fakeWorld';
import { pass, startServices } from '~/testing/startServices';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function connected(random = Math.random) {
  const world = await createWorld({ device: { random } });
  const open = jest.spyOn(world.device, 'openSocket');
  const resync = jest.fn(async () => {});
  const app = await startServices(world, [{ resync }], 'fr');
  return { world, open, resync, socket: app.current.get().socket };
}

test('says hello first, with no token in the address, and then catches up', async () => {
  const { world, open, resync } = await connected();
  expect(open.mock.calls[0]![0]).toBe('wss://doorstep.test/api/v1/socket');
  expect(world.socket.received).toEqual([
    { type: 'hello', token: 'fixed-token', language: 'fr' },
  ]);
  expect(resync).toHaveBeenCalledTimes(1);
});

test('keeps a socket that answers pings, and replaces one that does not', async () => {
  const { world, open } = await connected();
  await pass(120_000);
  expect(open).toHaveBeenCalledTimes(1);
  world.socket.isSilent = true;
  await pass(30_000);
  expect(open).toHaveBeenCalledTimes(2);
});

test('is quick to doubt the socket on returning to the foreground', async () => {
  const { world, open, resync } = await connected();
  world.device.isInForeground.set(false);
  world.socket.isSilent = true;
  world.device.isInForeground.set(true);
  expect(resync).toHaveBeenCalledTimes(2);
  await pass(1500);
  expect(open).toHaveBeenCalledTimes(2);
});

test.each([
  [0, [250, 500, 1000, 2000, 4000, 7500, 7500]],
  [1, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
])('backs off, with a jitter of %i', async (jitter, delays) => {
  const { world, open, socket } = await connected(() => jitter);
  world.socket.isReachable = false;
  world.socket.drop();
  expect(socket.isOffline.get()).toBe(false);
  for (const delay of delays) {
    open.mockClear();
    await pass(delay - 1);
    expect(open).not.toHaveBeenCalled();
    await pass(1);
    expect(open).toHaveBeenCalledTimes(1);
  }
  expect(socket.isOffline.get()).toBe(true);
});

test('reconnects as soon as the network is back', async () => {
  const { world, socket } = await connected();
  world.setOnline(false);
  await pass(60_000);
  expect(socket.send({ type: 'ping' })).toBe(false);
  world.setOnline(true);
  await pass(0);
  expect([socket.isReady.get(), socket.isOffline.get()]).toEqual([true, false]);
});

test('connects although the device wrongly says that it has no network', async () => {
  const { world, socket } = await connected();
  world.device.hasNetwork.set(false);
  await pass(0);
  expect(socket.isReady.get()).toBe(true);
});

test('repeats a catch-up until it succeeds', async () => {
  const { world, resync } = await connected();
  resync
    .mockClear()
    .mockRejectedValueOnce(new Error())
    .mockRejectedValueOnce(new Error());
  world.socket.drop();
  await pass(60_000);
  expect(resync).toHaveBeenCalledTimes(3);
});

test("one feature's faulty handler is reported, and keeps no frame from the others", async () => {
  const [reportError, changed, fault] = [jest.fn(), jest.fn(), new TypeError()];
  const world = await createWorld({ device: { reportError } });
  await startServices(world, [
    {
      frames: {
        changed() {
          throw fault;
        },
      },
    },
    { frames: { changed } },
  ]);
  world.socket.emit({ type: 'changed', topic: 'feed' });
  expect(changed).toHaveBeenCalled();
  expect(reportError).toHaveBeenCalledWith(fault);
});
