import { randomUUID } from 'node:crypto';
import type { Message } from '@doorstep/contract';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { hideRecord } from '../../platform/records';
import {
  HOUR,
  makePdf,
  makePhoto,
  MINUTE,
  startTestServer,
  TestChat,
  type TestCommunity,
  type TestServer,
} from '../../testing';

let server: TestServer;
let home: TestCommunity;
let ana: TestChat;
let ben: TestChat;

beforeAll(async () => {
  server = await startTestServer({
    mail: true,
    env: { MESSAGES_PER_MINUTE: '1000' },
  });
  server.clock.freeze();
});
beforeEach(async () => {
  home = await server.createCommunity();
  const [one, other] = [
    await home.addMember('Ana'),
    await home.addMember('Ben'),
  ];
  ana = await TestChat.open(home.id, one, other);
  ben = await TestChat.open(home.id, other, one);
});
afterAll(() => server.close());

const list = (query = {}) =>
  ben.person.call('listMessages', { params: ben.params, query });
const read = (upTo: string) =>
  ben.person.call('markConversationRead', {
    params: ben.params,
    body: { upTo },
  });
const remove = ({ id }: Message) =>
  ana.person.call('deleteMessage', { params: { messageId: id } });
const bensView = () =>
  ben.person.call('getConversation', { params: ben.params });
const mute = (muted: boolean) =>
  ben.person.call('muteConversation', { params: ben.params, body: { muted } });

function sayMany(count: number) {
  return Promise.all(
    Array.from({ length: count }, (_, at) => ana.say(`${at}`)),
  );
}

describe('history', () => {
  it('pages back from the newest, each page oldest first', async () => {
    const sent = await sayMany(45);
    const newest = await list();
    await ana.say('arrives meanwhile');
    const older = await list({ cursor: newest.nextCursor });
    const oldest = await list({ before: older.items[0]?.sentAt });
    expect([...oldest.items, ...older.items, ...newest.items]).toEqual(sent);
    expect(oldest.nextCursor).toBeNull();
    expect([newest.since, older.since]).toEqual([
      sent[44]?.sentAt,
      sent[44]?.sentAt,
    ]);
    expect(await server.queriesOf(list)).toHaveLength(2);
  });

  it('catches up with no gap while messages arrive and are deleted', async () => {
    let { since } = await list();
    const sent = await sayMany(120);
    const device = new Map<string, Message>();
    for (let round = 0, more = true; more; round++) {
      const disturbances =
        round < 8 ? [ana.say('live'), remove(sent[round * 13]!)] : [];
      const page = await list({ since, limit: 7 });
      await Promise.all(disturbances);
      const stamps = page.items.map(each => each.changedAt);
      expect(stamps).toEqual(stamps.toSorted());
      for (const message of page.items) device.set(message.id, message);
      [since, more] = [page.since, page.nextCursor !== null];
    }
    const held = [...device.values()].sort((a, b) =>
      a.sentAt.localeCompare(b.sentAt),
    );
    expect(held).toEqual(await ben.history());
    expect(held).toHaveLength(128);
    expect((await bensView()).changedAt).toBe(since);
    expect(await list({ since })).toEqual({
      items: [],
      nextCursor: null,
      since,
    });
  });

  it('also follows a cursor after `since`', async () => {
    const [first, ...rest] = await sayMany(5);
    const query = { since: first?.sentAt, limit: 2 };
    const page = await list(query);
    const next = await list({ ...query, cursor: page.nextCursor });
    expect([...page.items, ...next.items]).toEqual(rest);
    expect(next.nextCursor).toBeNull();
  });

  it.each([
    { cursor: 'nonsense' },
    { cursor: btoa('[1,9000000000000000]') },
    { since: 'today' },
  ])('refuses %j', async query => {
    const refused = await ben.person.refusal('listMessages', {
      params: ben.params,
      query,
    });
    expect(refused.status).toBe(422);
  });
});

describe('read marks', () => {
  it('clear only what was seen, on all your devices, and tell the sender nothing', async () => {
    const [, second, third] = await sayMany(3);
    await ben.say('Answering reads nothing');
    const before = await bensView();
    expect(before.unread).toEqual({ [ben.person.id]: 3 });
    await ana.socket.settle();
    const anasFrames = ana.socket.frames.length;

    const after = await read(second!.sentAt);
    expect(after).toMatchObject({
      unread: { [ben.person.id]: 1 },
      readUpTo: second?.sentAt,
    });
    await ben.socket.next(
      'unread',
      frame => frame.revision > before.revision && frame.count === 1,
    );
    expect((await ben.socket.next('conversation')).conversation).toEqual(after);
    await read(third!.sentAt);
    expect((await ben.person.call('listUnread')).items).toEqual([]);
    await ana.socket.settle();
    expect(ana.socket.frames.slice(anasFrames)).toEqual([{ type: 'pong' }]);
  });

  it('never move back, nor ahead over messages to come', async () => {
    const [first, last] = await sayMany(2);
    expect((await read('2999-01-01T00:00:00Z')).readUpTo).toBe(last?.sentAt);
    expect((await read(first!.sentAt)).readUpTo).toBe(last?.sentAt);
    await ana.say('new');
    expect((await read(last!.sentAt)).unread).toEqual({ [ben.person.id]: 1 });
  });

  it('keep the count right while messages arrive', async () => {
    const seen = await sayMany(20);
    await Promise.all([sayMany(30), ...seen.map(each => read(each.sentAt))]);
    expect((await bensView()).unread).toEqual({ [ben.person.id]: 30 });
  });
});

describe('deleting', () => {
  it('empties the message for both, lowers the count, and is safe to repeat', async () => {
    const message = await ana.say('Oops');
    const deleted = await remove(message);
    expect(deleted).toMatchObject({
      text: null,
      removed: 'deleted',
      sentAt: message.sentAt,
    });
    expect(deleted.changedAt > message.changedAt).toBe(true);
    expect(await remove(message)).toEqual(deleted);
    expect(
      (await ben.socket.next('message', frame => !!frame.message.removed))
        .message,
    ).toEqual(deleted);
    await ben.socket.next('unread', frame => frame.count === 0);
    expect(await bensView()).toMatchObject({
      lastKind: 'removed',
      lastText: '',
    });
    expect((await ana.say('Next')).sentAt > deleted.changedAt).toBe(true);
  });

  it('is for the author, while a member', async () => {
    const params = { messageId: (await ana.say('Mine')).id };
    expect((await ben.person.refusal('deleteMessage', { params })).code).toBe(
      'author_only',
    );
    await ana.person.call('removeMember', {
      params: { ...home.params, userId: ana.person.id },
    });
    expect((await ana.person.refusal('deleteMessage', { params })).code).toBe(
      'not_a_member',
    );
  });

  it('can be done by moderation', async () => {
    const { id, sentAt } = await ana.say('Rude');
    await server.ctx.transaction(tx =>
      hideRecord(server.ctx, tx, { type: 'message', id }),
    );
    expect((await list({ since: sentAt })).items).toMatchObject([
      { id, removed: 'hidden', text: null },
    ]);
  });
});

describe('photos', () => {
  it('are for the two people alone, until deleted', async () => {
    const { url } = await ana.person.upload(await makePhoto());
    const status = async ({ person } = ben) => (await person.fetch(url)).status;
    expect(await status()).toBe(404);
    expect((await ben.refusal({ imageUrl: url })).code).toBe('file_not_yours');
    const message = await ana.say({ imageUrl: url });
    expect((await bensView()).lastKind).toBe('photo');
    expect(await status()).toBe(200);
    expect((await home.referent.fetch(url)).status).toBe(404);
    await remove(message);
    expect(await status()).toBe(404);
  });

  it('cannot be documents', async () => {
    const { url } = await ana.person.upload(makePdf(), 'a.pdf');
    expect((await ana.refusal({ imageUrl: url })).code).toBe('file_type');
  });

  it('go with a deleted account, whose text stays', async () => {
    const { url } = await ana.person.upload(await makePhoto());
    await ana.say({ imageUrl: url });
    const { sentAt } = await ana.say({ imageUrl: url, text: 'Look' });
    await ana.person.call('deleteMe');
    expect((await list({ since: sentAt })).items).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ removed: 'deleted', imageUrl: null }),
        expect.objectContaining({
          removed: null,
          imageUrl: null,
          text: 'Look',
        }),
      ]),
    );
  });
});

describe('notifications', () => {
  async function mailsAfter(milliseconds: number) {
    server.clock.advance(milliseconds);
    await server.runJobs();
    return server.mailbox.to(ben.person.email);
  }

  it('mail once after 10 minutes, without the text, and again only once read', async () => {
    await ana.say('Secret');
    const last = await ana.say('Secret too');
    expect(await mailsAfter(10 * MINUTE - 1)).toEqual([]);
    const [mail] = await mailsAfter(10);
    expect(mail?.subject).toBe('Ana sent you 2 messages');
    expect(mail?.link).toBe(
      `${server.url}/messages/${home.id}/${ana.person.id}?community=${home.id}`,
    );
    expect(mail?.text).not.toContain('Secret');
    const later = await ana.say('More');
    await read(last.sentAt);
    expect(await mailsAfter(HOUR)).toHaveLength(1);
    await read(later.sentAt);
    await ana.say('Again');
    expect(await mailsAfter(HOUR)).toHaveLength(2);
  });

  it('count the 10 minutes from the first message still unread', async () => {
    const first = await ana.say('One');
    server.clock.advance(9 * MINUTE);
    await ana.say('Two');
    await read(first.sentAt);
    expect(await mailsAfter(9 * MINUTE)).toEqual([]);
    expect(await mailsAfter(MINUTE)).toHaveLength(1);
  });

  it('mail nothing about what was read or deleted, or after a block', async () => {
    await read((await ana.say('Read')).sentAt);
    await remove(await ana.say('Deleted'));
    expect(await mailsAfter(HOUR)).toEqual([]);
    await ana.say('Unwelcome');
    await ben.person.call('block', { params: { userId: ana.person.id } });
    expect(await mailsAfter(HOUR)).toEqual([]);
  });

  it.each([
    ['muting', () => mute(true)],
    [
      'the toggle',
      () =>
        ben.person.call('updateMembership', {
          params: home.params,
          body: { notifyMessages: false },
        }),
    ],
  ])('stop with %s, which leaves the count alone', async (_name, silence) => {
    await silence();
    await ana.say('Hello');
    expect((await ben.socket.next('unread')).count).toBe(1);
    await ben.socket.settle();
    expect(ben.socket.framesOf('push')).toEqual([]);
    expect(await mailsAfter(HOUR)).toEqual([]);
  });

  it('come back on unmuting', async () => {
    expect((await mute(true)).muted).toBe(true);
    await mute(false);
    await ana.say('Hello');
    await ben.socket.next('push');
  });
});

it('gives receipts and an export of your own messages alone', async () => {
  const { id, clientId } = await ana.say('Mine');
  await ben.say('His');
  const receipt = ({ person }: TestChat, clientId: string) =>
    person.call('getReceipt', { params: { clientId } });
  expect(await receipt(ana, clientId)).toEqual({ id });
  expect(await receipt(ben, clientId)).toEqual({ id: null });
  expect(await receipt(ana, randomUUID())).toEqual({ id: null });
  expect((await ana.person.call('exportMe')).messages).toMatchObject([
    { id, text: 'Mine', recipientId: ben.person.id },
  ]);
});
