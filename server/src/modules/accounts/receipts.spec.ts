import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  startTestServer,
  TestChat,
  type TestCommunity,
  type TestPerson,
  type TestServer,
} from '../../testing';

let server: TestServer;
let home: TestCommunity;
let author: TestPerson;
let neighbour: TestPerson;
let requestId: string;
let chat: TestChat;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  home = await server.createCommunity();
  author = home.referent;
  neighbour = await home.addMember();
  ({ id: requestId } = await neighbour.call('createHelp', {
    params: home.params,
    body: { clientId: randomUUID(), type: 'service', title: 'A drill?' },
  }));
  chat = await TestChat.open(home.id, author, neighbour);
});
afterAll(() => server.close());

/** The record's id, or the code of the refusal. */
const answerTo = (call: Promise<{ id: string }>) =>
  call.then(
    record => record.id,
    failure => failure.refused.code,
  );

const posting =
  (name, body, params = () => home.params) =>
  (clientId: string) =>
    answerTo(
      author.call(name, { params: params(), body: { ...body(), clientId } }),
    );

const kinds: Record<string, (clientId: string) => Promise<string>> = {
  request: posting('createHelp', () => ({ type: 'service', title: 'Eggs?' })),
  reply: posting(
    'createReply',
    () => ({ body: 'Yes' }),
    () => ({ requestId }),
  ),
  alert: posting('raiseAlert', () => ({ category: 'lift', audience: 'all' })),
  news: posting('createNews', () => ({ kind: 'news', title: 'Party' })),
  entry: posting('createInfo', () => ({ section: 'rules', title: 'Quiet' })),
  report: posting('createReport', () => ({
    targetType: 'help',
    targetId: requestId,
    reason: 'Rude',
  })),
  async message(clientId) {
    const before = chat.socket.frames.length;
    chat.post({ clientId, text: 'Hello' });
    await chat.socket.settle();
    for (const frame of chat.socket.frames.slice(before)) {
      if (frame.type === 'message') return frame.message.id;
      if (frame.type === 'refused') return frame.code;
    }
    return 'unanswered';
  },
};

const withdraw = async (clientId: string, person = author) =>
  (await person.call('withdraw', { body: { clientId } })).id;
const receiptOf = async (clientId: string) =>
  (await author.call('getReceipt', { params: { clientId } })).id;

describe.each(Object.entries(kinds))('withdrawing: %s', (_kind, send) => {
  it('refuses a copy that arrives later', async () => {
    const clientId = randomUUID();
    expect(await withdraw(clientId)).toBeNull();
    expect(await send(clientId)).toBe('client_id_reused');
    expect(await withdraw(clientId)).toBeNull();
    expect(await receiptOf(clientId)).toBeNull();
  });

  it('names what arrived first, which a resend still gets', async () => {
    const clientId = randomUUID();
    expect(await withdraw(clientId, neighbour)).toBeNull();
    const id = await send(clientId);
    expect(await withdraw(clientId)).toBe(id);
    expect(await send(clientId)).toBe(id);
  });

  it('agrees with the send that it races', async () => {
    for (let round = 0; round < 12; round++) {
      // Or the fourth alert would be refused for another reason.
      server.clock.advance(30 * 60_000);
      chat = await TestChat.open(home.id, author, neighbour);
      const clientId = randomUUID();
      const early = round % 2 ? withdraw(clientId) : null;
      const [answer, id] = await Promise.all([
        send(clientId),
        early ?? withdraw(clientId),
      ]);
      expect(answer).toBe(id ?? 'client_id_reused');
      expect(await receiptOf(clientId)).toBe(id);
    }
  });
});

it('leaves no trace of a withdrawn message in a thread or an export', async () => {
  const clientId = randomUUID();
  await withdraw(clientId);
  await kinds.message!(clientId);
  expect(await chat.history()).toEqual([]);
  expect((await author.call('exportMe')).messages).toEqual([]);
  expect((await neighbour.call('listUnread')).items).toEqual([]);
});
