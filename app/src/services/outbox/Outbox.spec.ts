import type { ErrorBody, ErrorCode } from '@doorstep/contract';
import { createWorld } from '~/testing/fakeWorld';
import { pass, startServices } from '~/testing/startServices';
import { ApiError, defineOutboxKind, type Delivery } from '../core';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const send = jest.fn<Promise<string>, [Delivery<string>]>();
beforeEach(() => send.mockReset().mockResolvedValue('stored'));

// A payload's first letter is its lane.
const note = defineOutboxKind<string>({
  name: 'note',
  lane: text => text[0]!,
  send,
});
const mark = defineOutboxKind<string>({
  ...note,
  name: 'mark',
  repeatable: true,
  latestOnly: true,
  quiet: true,
});
const alarmPhoto = defineOutboxKind<string>({
  name: 'alarmPhoto',
  repeatable: true,
  send,
});
const alarm = defineOutboxKind<string, string>({
  name: 'alarm',
  urgent: true,
  attachmentFollowsAs: alarmPhoto,
  send,
});
const modules = [{ outbox: [note, mark, alarm] }];

const photo = { uri: 'file:///a.jpg', name: 'a.jpg', mimeType: 'image/jpeg' };
const timeout = ApiError.local('timeout', 'en');
const refusal = (code: ErrorCode, details: Partial<ErrorBody> = {}) =>
  ApiError.fromServer({ code, message: 'The reason', ...details });
const sent = () => send.mock.calls.map(([delivery]) => delivery.payload);

async function start({ isOnline = true } = {}) {
  const world = await createWorld({ device: { reportError: jest.fn() } });
  const app = await startServices(world, modules);
  const { outbox, storage } = app.current.get();
  if (!isOnline) world.setOnline(false);
  const states = () =>
    outbox.items.get().map(item => `${item.payload} ${item.state}`);
  return { world, app, outbox, storage, states };
}

describe('sending', () => {
  test('tells a form how the first attempt went', async () => {
    const { outbox, world } = await start();
    const outcomeOf = async (text: string) =>
      outbox.outcome(await outbox.add(note, text));
    expect(await outcomeOf('a')).toEqual({ state: 'sent', result: 'stored' });
    send.mockRejectedValueOnce(
      refusal('invalid', { fields: { title: 'Too long' } }),
    );
    expect(await outcomeOf('b')).toEqual({
      state: 'refused',
      refusal: { code: 'invalid', message: 'Too long' },
    });
    send.mockRejectedValueOnce(timeout);
    expect(await outcomeOf('c')).toEqual({ state: 'waiting' });
    world.setOnline(false);
    expect(await outcomeOf('d')).toEqual({ state: 'waiting' });
  });

  test('a stuck lane keeps its order and its clientId, and holds up no other', async () => {
    const { outbox, states } = await start();
    send.mockRejectedValueOnce(timeout);
    for (const text of ['a1', 'a2', 'b1']) await outbox.add(note, text);
    await pass(0);
    expect(states()).toEqual(['a1 waiting', 'a2 waiting']);
    await pass(500);
    expect(sent()).toEqual(['a1', 'b1', 'a1', 'a2']);
    expect(send.mock.calls[2]![0].clientId).toBe(
      send.mock.calls[0]![0].clientId,
    );
  });

  test('waits as long as the server asks, even across a reconnect', async () => {
    const { outbox, world } = await start();
    send.mockRejectedValueOnce(refusal('daily_requests', { retryAfter: 100 }));
    await outbox.add(note, 'a');
    await pass(1000);
    world.socket.drop();
    await pass(98_000);
    expect(outbox.items.get()[0]!.postponement?.code).toBe('daily_requests');
    await pass(1000);
    expect(sent()).toEqual(['a', 'a']);
  });

  test('a refused item leaves its lane, and Retry puts it last', async () => {
    const { outbox, states } = await start();
    send.mockRejectedValueOnce(refusal('forbidden'));
    const refused = await outbox.add(note, 'a1');
    await outbox.add(note, 'a2');
    await pass(60_000);
    expect(states()).toEqual(['a1 refused']);
    await outbox.retry(refused);
    await pass(0);
    expect(sent()).toEqual(['a1', 'a2', 'a1']);
  });

  test('a refusal after a lost answer does not hide that the first attempt arrived', async () => {
    const { outbox, world, states } = await start();
    send
      .mockRejectedValueOnce(timeout)
      .mockRejectedValueOnce(refusal('not_found'));
    world.api.answer({ withdraw: () => ({ id: 'record' }) });
    await outbox.add(note, 'a');
    await pass(500);
    expect(states()).toEqual([]);
  });

  test('a fault in the app is reported, and keeps the text', async () => {
    const { outbox, world, states } = await start();
    send.mockRejectedValueOnce(new TypeError());
    await outbox.add(note, 'a');
    await pass(0);
    expect(states()).toEqual(['a refused']);
    expect(world.device.reportError).toHaveBeenCalled();
  });

  test('of several marks only the last goes, and its refusal bothers nobody', async () => {
    const { outbox, world, states } = await start({ isOnline: false });
    for (const text of ['m1', 'm2', 'm3']) await outbox.add(mark, text);
    expect(outbox.items.get().map(item => outbox.isQuiet(item))).toEqual([
      true,
    ]);
    send.mockRejectedValueOnce(refusal('not_found'));
    world.setOnline(true);
    await pass(0);
    expect([sent(), states()]).toEqual([['m3'], []]);
  });

  test('an alert goes first, and its photo afterwards', async () => {
    const { outbox, world } = await start({ isOnline: false });
    await outbox.add(note, 'a');
    await outbox.add(alarm, 'fire', { attachment: photo });
    world.setOnline(true);
    await pass(0);
    expect(
      send.mock.calls.map(([{ payload, uploaded }]) => [
        payload,
        uploaded?.name,
      ]),
    ).toEqual([
      ['fire', undefined],
      ['a', undefined],
      ['stored', 'photo.jpg'],
    ]);
  });

  test('uploads once across retries and a restart, then frees the file', async () => {
    const { outbox, world, app, storage } = await start();
    const put = jest.spyOn(storage.attachments, 'put');
    send.mockRejectedValueOnce(timeout);
    await outbox.add(note, 'a', { attachment: photo });
    await pass(0);
    app.quit();
    await startServices(world, modules);
    expect(send.mock.calls.map(([{ uploaded }]) => uploaded?.name)).toEqual([
      'photo.jpg',
      'photo.jpg',
    ]);
    expect(world.api.callsTo('upload')).toHaveLength(1);
    expect(await storage.attachments.get(put.mock.calls[0]![0])).toBeNull();
  });

  test('says so when an attachment has vanished, rather than send without it', async () => {
    const { outbox, storage } = await start();
    jest.spyOn(storage.attachments, 'get').mockResolvedValue(null);
    const outcome = await outbox.outcome(
      await outbox.add(note, 'a', { attachment: photo }),
    );
    expect(outcome).toMatchObject({ refusal: { code: 'attachment_lost' } });
    expect(sent()).toEqual([]);
  });
});

describe('a full device', () => {
  test('gives up its cache for the outbox', async () => {
    const { outbox, storage, states } = await start({ isOnline: false });
    await storage.cache.set('query/big', '…');
    jest.spyOn(storage.kept, 'set').mockRejectedValueOnce(new Error('Quota'));
    await outbox.add(note, 'a', { attachment: photo });
    expect(await storage.cache.entries('')).toEqual([]);
    expect(states()).toEqual(['a waiting']);
  });

  test('says so, and neither shows nor sends what it could not store', async () => {
    const { outbox, storage, states } = await start();
    jest.spyOn(storage.kept, 'set').mockRejectedValue(new Error('Quota'));
    await expect(outbox.add(note, 'a')).rejects.toMatchObject({
      code: 'storage_full',
    });
    await pass(0);
    expect([sent(), states()]).toEqual([[], []]);
  });
});

describe('changing your mind', () => {
  async function afterALostAnswer(receipt: string | null) {
    const started = await start();
    started.world.api.answer({ withdraw: () => ({ id: receipt }) });
    send.mockRejectedValueOnce(timeout);
    const clientId = await started.outbox.add(note, 'a');
    await pass(0);
    return { ...started, clientId };
  }

  test('what was never attempted is edited and discarded offline', async () => {
    const { outbox, world } = await start({ isOnline: false });
    const edited = await outbox.add(note, 'a', { attachment: photo });
    const discarded = await outbox.add(note, 'b');
    expect(
      await outbox.edit(note, edited, 'a better', { attachment: null }),
    ).toBe('edited');
    expect(await outbox.discard(discarded)).toBe('discarded');
    world.setOnline(true);
    await pass(0);
    expect(send.mock.calls.map(([delivery]) => delivery)).toMatchObject([
      { payload: 'a better', uploaded: null },
    ]);
    expect(world.api.callsTo('withdraw')).toEqual([]);
  });

  test.each([
    [null, 'discarded'],
    ['record', 'delivered'],
  ])(
    'with the receipt %s, discarding an attempted item is: %s',
    async (receipt, verdict) => {
      const { outbox, clientId, states } = await afterALostAnswer(receipt);
      expect(await outbox.discard(clientId)).toBe(verdict);
      await pass(60_000);
      expect([sent(), states()]).toEqual([['a'], []]);
    },
  );

  test('an edit of what has arrived is not sent', async () => {
    const { outbox, clientId } = await afterALostAnswer('record');
    expect(await outbox.edit(note, clientId, 'a better')).toBe('delivered');
    await pass(60_000);
    expect(sent()).toEqual(['a']);
  });

  test('an edit of what was withdrawn goes under a new clientId, with its photo', async () => {
    const { outbox, world, app, storage } = await start();
    send.mockRejectedValueOnce(timeout).mockRejectedValueOnce(timeout);
    const clientId = await outbox.add(note, 'a', { attachment: photo });
    await pass(0);
    expect(await outbox.edit(note, clientId, 'a better')).toBe('edited');
    await pass(0);
    const [item, ...others] = outbox.items.get();
    expect(item).toMatchObject({ payload: 'a better', attachment: photo });
    expect(item!.clientId).not.toBe(clientId);
    expect(others).toEqual([]);

    app.quit();
    await startServices(world, modules);
    expect(send.mock.lastCall![0].clientId).toBe(item!.clientId);
    expect(await storage.kept.entries('outbox/')).toEqual([]);
  });

  test.each([
    ['a refusal after a lost answer', timeout, refusal('forbidden')],
    ['a withdrawal that was not stored', refusal('client_id_reused')],
  ])('Retry takes a new clientId after %s', async (_cause, ...failures) => {
    const { outbox, states } = await start();
    failures.forEach(failure => send.mockRejectedValueOnce(failure));
    const clientId = await outbox.add(note, 'a');
    await pass(60_000);
    expect(outbox.items.get()[0]!.refusal!.message).not.toMatch(/clientId/);
    await Promise.all([outbox.retry(clientId), outbox.retry(clientId)]);
    await pass(0);
    expect(sent()).toHaveLength(failures.length + 1);
    expect(send.mock.lastCall![0].clientId).not.toBe(clientId);
    expect(states()).toEqual([]);
  });

  test('an app killed while it asks does not send what was being discarded', async () => {
    const { outbox, clientId, world, app } = await afterALostAnswer(null);
    world.api.answer({ withdraw: () => new Promise(() => {}) });
    void outbox.discard(clientId);
    await pass(0);
    app.quit();
    await startServices(world, modules);
    expect(sent()).toEqual(['a']);
  });

  test('with nobody to ask, an edit fails and a discard waits, also over a restart', async () => {
    const { outbox, clientId, world, app, states } =
      await afterALostAnswer(null);
    world.setOnline(false);
    await expect(outbox.edit(note, clientId, 'a better')).rejects.toMatchObject(
      { code: 'offline' },
    );
    expect(await outbox.discard(clientId)).toBe('asking');
    expect(states()).toEqual(['a cancelling']);

    app.quit();
    world.setOnline(true);
    const restarted = await startServices(world, modules);
    expect(restarted.current.get().outbox.items.get()).toEqual([]);
    expect(sent()).toEqual(['a']);
  });

  test('discarding stops an upload at once', async () => {
    const { outbox, world } = await start();
    world.api.answer({ upload: () => new Promise(() => {}) });
    const clientId = await outbox.add(note, 'a', { attachment: photo });
    await pass(0);
    expect(outbox.items.get()[0]!.progress).toBe(0);
    expect(await outbox.discard(clientId)).toBe('discarded');
    expect(sent()).toEqual([]);
  });

  test('an alert confirmed while it is being cancelled counts as delivered', async () => {
    const { outbox } = await start();
    let confirm = (_id: string) => {};
    send.mockReturnValueOnce(new Promise(resolve => (confirm = resolve)));
    const clientId = await outbox.add(alarm, 'fire', { attachment: photo });
    await pass(0);
    const verdict = outbox.discard(clientId);
    confirm('stored');
    expect(await verdict).toBe('delivered');
  });
});
