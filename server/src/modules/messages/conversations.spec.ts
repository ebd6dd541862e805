import { randomUUID } from 'node:crypto';
import type { About } from '@doorstep/contract';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  DAY,
  MINUTE,
  startTestServer,
  TestChat,
  type TestCommunity,
  type TestPerson,
  type TestServer,
} from '../../testing';
import { periodOf } from './records';

let server: TestServer;
let home: TestCommunity;
let ana: TestPerson;
let ben: TestPerson;

beforeAll(async () => {
  server = await startTestServer({
    env: { THREADS_PER_DAY: '3', REFERENT_THREADS_PER_DAY: '30' },
  });
});
beforeEach(async () => {
  home = await server.createCommunity();
  ana = await home.addMember('Ana');
  ben = await home.addMember('Ben');
});
afterAll(() => server.close());

const opening = (userId: string, about?: About) => ({
  params: home.params,
  body: { userId, about },
});

async function ask(author: TestPerson, title: string, { params } = home) {
  const body = { clientId: randomUUID(), type: 'service', title } as const;
  const { id } = await author.call('createHelp', { params, body });
  return { type: 'help', id } as const;
}

describe('opening a conversation', () => {
  it('gives a pair one conversation, even when both open it at once', async () => {
    const opened = await Promise.all(
      [1, 2, 3].flatMap(() => [
        ana.call('openConversation', opening(ben.id)),
        ben.call('openConversation', opening(ana.id)),
      ]),
    );
    expect(new Set(opened.map(each => each.id)).size).toBe(1);
    expect(opened[0]).toMatchObject({
      other: { id: ben.id, displayName: 'Ben' },
      memberIds: [ana.id, ben.id].sort(),
      lastMessageAt: null,
      lastKind: null,
      unread: { [ana.id]: 0 },
      readOnly: null,
    });
  });

  it('keeps two first messages sent at once in that conversation', async () => {
    const write = async (from: TestPerson, to: TestPerson) =>
      (await TestChat.open(home.id, from, to)).say('Hello');
    await Promise.all([write(ana, ben), write(ben, ana)]);
    expect((await ana.call('listConversations')).items).toMatchObject([
      { unread: { [ana.id]: 1 } },
    ]);
  });

  it('shows the other person nothing until there is a message', async () => {
    const socket = await ben.connect();
    const { params, id } = await TestChat.open(home.id, ana, ben);
    await ana.call('block', { params: { userId: ben.id } });
    await ana.call('unblock', { params: { userId: ben.id } });
    expect((await ben.call('listConversations')).items).toEqual([]);
    for (const name of ['getConversation', 'listMessages'] as const)
      expect((await ben.refusal(name, { params })).status).toBe(404);
    const refused = await new TestChat(ben, socket, id).refusal('hi');
    expect(socket.frames).toEqual([{ type: 'ready' }, refused]);
  });

  it('refuses yourself, outsiders, and another community', async () => {
    const outsider = (await server.createCommunity()).referent;
    expect(
      (await ana.refusal('openConversation', opening(ana.id))).status,
    ).toBe(422);
    expect(
      (await ana.refusal('openConversation', opening(outsider.id))).status,
    ).toBe(404);
    expect(
      (await outsider.refusal('openConversation', opening(ana.id))).status,
    ).toBe(404);
  });

  it('limits new conversations a day, and lets the old ones go on', async () => {
    const others = await Promise.all(
      [1, 2, 3, 4, 5].map(() => home.addMember()),
    );
    const answers = await Promise.all(
      others.map(other => ana.send('openConversation', opening(other.id))),
    );
    const statuses = answers.map(answer => answer.status);
    expect(statuses.toSorted()).toEqual([200, 200, 200, 429, 429]);
    const refused = await ana.refusal('openConversation', opening(ben.id));
    expect(refused.code).toBe('daily_threads');
    await ana.call(
      'openConversation',
      opening(others[statuses.indexOf(200)]!.id),
    );
    for (const other of others) {
      await home.referent.call('openConversation', opening(other.id));
    }
    server.clock.advance(DAY);
    await ana.call('openConversation', opening(ben.id));
  });
});

describe('a hidden member', () => {
  let hidden: TestPerson;
  beforeEach(async () => {
    hidden = await home.addMember('Hugo', { directoryVisible: false });
  });

  it('answers as someone who does not exist', async () => {
    expect(await ana.refusal('openConversation', opening(hidden.id))).toEqual(
      await ana.refusal('openConversation', opening('nobody')),
    );
  });

  it('can be written to about a post of theirs, which the message quotes', async () => {
    const about = await ask(hidden, 'A ladder?');
    const { id } = await ana.call(
      'openConversation',
      opening(hidden.id, about),
    );
    const chat = new TestChat(ana, await ana.connect(), id);
    const message = await chat.say({ text: 'I have one', about });
    expect(message.about).toEqual({ ...about, excerpt: 'A ladder?' });
  });

  it("cannot be reached by another's post, an unreadable one, or one elsewhere", async () => {
    const elsewhere = await server.createCommunity();
    await elsewhere.addMember(hidden);
    await elsewhere.addMember(ana);
    const alert = await hidden.call('raiseAlert', {
      params: home.params,
      body: { clientId: randomUUID(), category: 'lift', audience: 'referent' },
    });
    for (const about of [
      await ask(ben, 'Not theirs'),
      await ask(ana, 'My own'),
      await ask(hidden, 'Elsewhere', elsewhere),
      { type: 'alert', id: alert.id } as const,
      { type: 'reply', id: 'nothing' } as const,
    ]) {
      const refused = await ana.refusal(
        'openConversation',
        opening(hidden.id, about),
      );
      expect(refused.status).toBe(404);
    }
  });

  it('can be written to by a referent, and by whoever they wrote to', async () => {
    await home.referent.call('openConversation', opening(hidden.id));
    const chat = await TestChat.open(home.id, hidden, ana);
    expect(
      (await ana.refusal('openConversation', opening(hidden.id))).status,
    ).toBe(404);
    await chat.say('Hello');
    await (await TestChat.open(home.id, ana, hidden)).say('Hello to you');
  });
});

describe('the list', () => {
  it('is latest first, pages, filters, and takes one query', async () => {
    const others = await Promise.all(
      [1, 2, 3, 4, 5].map(() => home.addMember()),
    );
    for (const other of [...others, others[1]!]) {
      // Some share a period of the index, and some do not.
      server.clock.advance(4 * MINUTE);
      await (await TestChat.open(home.id, home.referent, other)).say('Hello');
    }
    const list = (query = {}) =>
      home.referent.call('listConversations', { query });
    const first = await list({ limit: 3 });
    const second = await list({ limit: 3, cursor: first.nextCursor });
    expect(
      [...first.items, ...second.items].map(each => each.other.id),
    ).toEqual([1, 4, 3, 2, 0].map(at => others[at]!.id));
    expect(second.nextCursor).toBeNull();
    expect((await list({ userId: others[0]!.id })).items).toHaveLength(1);
    expect((await list({ communityId: 'another' })).items).toEqual([]);
    expect(await server.queriesOf(list)).toHaveLength(1);
  });

  it('gives its longest first page to several at once, as shorter pages would', async () => {
    const { referent, params } = home;
    const others = [];
    const sent: string[] = [];
    // The page ends inside a period, and the last thread has no message.
    for (let at = 0; at <= 510; at++) {
      others.push(await home.addMember());
      const body = { userId: referent.id };
      const { id } = await others[at].call('openConversation', {
        params,
        body,
      });
      const lastMessageAt = (510 - at) * 3 * MINUTE;
      await server.ctx.db
        .updateTable('threads')
        .set({ lastMessageAt, period: periodOf(lastMessageAt) })
        .where('id', '=', id)
        .execute();
      if (lastMessageAt > 0) sent.push(id);
    }
    const list = (person, query) => person.call('listConversations', { query });
    const idsIn = ({ items }) => items.map(each => each.id);
    const [first, second, last] = await Promise.all(
      [referent, others[1], others[510]].map(each =>
        list(each, { limit: 500 }),
      ),
    );
    const rest = await list(referent, { limit: 500, cursor: first.nextCursor });
    expect([...idsIn(first), ...idsIn(rest)]).toEqual(sent);
    expect(first.items.slice(0, 499)).toEqual(
      (await list(referent, { limit: 499 })).items,
    );
    expect(second).toEqual(await list(others[1], {}));
    expect(second.items).toHaveLength(1);
    expect(last.items).toEqual([]);
  });

  it('masks access codes in previews, those added later too, and not in the thread', async () => {
    const chat = await TestChat.open(home.id, ana, ben);
    await chat.say({
      text: 'The gate is 4521b',
      about: await ask(ben, 'Is it 4521B?'),
    });
    await home.referent.call('createInfo', {
      params: home.params,
      body: {
        clientId: randomUUID(),
        section: 'codes',
        title: 'Gate',
        body: 'Gate 4521B after 8',
      },
    });
    expect((await ben.call('listConversations')).items[0]?.lastText).toBe(
      'The gate is ••••',
    );
    expect(await chat.history()).toMatchObject([
      { text: 'The gate is 4521b', about: { excerpt: 'Is it ••••?' } },
    ]);
    await chat.say('4521B!');
    expect(chat.socket.framesOf('message').at(-1)?.lastText).toBe('••••!');
  });
});

describe('a thread turns read-only at once, and says why', () => {
  let anas: TestChat;
  let bens: TestChat;
  beforeEach(async () => {
    anas = await TestChat.open(home.id, ana, ben);
    bens = await TestChat.open(home.id, ben, ana);
    await anas.say('Hello');
  });

  async function expectStanding(chat: TestChat, reason: string | null) {
    await chat.socket.next(
      'conversation',
      frame => frame.conversation.readOnly === reason,
    );
    if (reason) expect((await chat.refusal('More')).code).toBe(reason);
    else await chat.say('More');
    expect((await chat.history())[0]?.text).toBe('Hello');
  }

  it('at a removal, until readmission', async () => {
    const params = { ...home.params, userId: ben.id };
    await home.referent.call('removeMember', { params });
    await expectStanding(anas, 'person_left');
    await expectStanding(bens, 'not_a_member');
    expect(await ben.call('openConversation', opening(ana.id))).toMatchObject({
      id: anas.id,
      communityName: home.name,
    });
    await home.referent.call('readmitMember', { params });
    await expectStanding(anas, null);
    await expectStanding(bens, null);
  });

  it('at a block, until it is lifted', async () => {
    await ana.call('block', { params: { userId: ben.id } });
    await expectStanding(anas, 'person_blocked');
    await expectStanding(bens, 'person_unavailable');
    await ana.call('unblock', { params: { userId: ben.id } });
    await expectStanding(bens, null);
  });

  it('when an account is deleted', async () => {
    await ben.call('deleteMe');
    await expectStanding(anas, 'person_left');
    const { other } = await ana.call('getConversation', {
      params: anas.params,
    });
    expect(other).toMatchObject({
      displayName: 'Former resident',
      deleted: true,
    });
  });
});

it('tells those you wrote with that you changed your name', async () => {
  await (await TestChat.open(home.id, ana, ben)).say('Hello');
  const socket = await ben.connect();
  await ana.call('updateMe', { body: { displayName: 'Anaïs' } });
  await socket.next('changed', frame => frame.topic === 'conversations');
  expect(
    (await ben.call('listConversations')).items[0]?.other.displayName,
  ).toBe('Anaïs');
});

it('lets nobody else, not even a referent, near a conversation', async () => {
  const chat = await TestChat.open(home.id, ana, ben);
  const { id, sentAt } = await chat.say('Private');
  const params = { ...chat.params, messageId: id };
  for (const [name, body] of [
    ['getConversation', undefined],
    ['listMessages', undefined],
    ['deleteMessage', undefined],
    ['muteConversation', { muted: true }],
    ['markConversationRead', { upTo: sentAt }],
  ] as const) {
    expect((await home.referent.refusal(name, { params, body })).status).toBe(
      404,
    );
  }
});
