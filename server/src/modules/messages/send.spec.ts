import { randomUUID } from 'node:crypto';
import { closeCodes } from '@doorstep/contract';
import { sql } from 'kysely';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  vi,
} from 'vitest';
import {
  DAY,
  makePhoto,
  MINUTE,
  postgresUrl,
  SECOND,
  startTestServer,
  TestChat,
  type TestCommunity,
  type TestServer,
} from '../../testing';
import { BUILD } from '../../testing/process';
import { endMembership } from '../communities/memberships';
import { storeMessages } from './send';
import { sendThreadOf } from './send-thread';

let server: TestServer;
let home: TestCommunity;
let ana: TestChat;
let ben: TestChat;

async function twoChats(): Promise<[TestChat, TestChat]> {
  const one = await home.addMember('Ana');
  const other = await home.addMember('Ben', { language: 'fr' });
  return [
    await TestChat.open(home.id, one, other),
    await TestChat.open(home.id, other, one),
  ];
}

const numbered = (count: number) =>
  Array.from({ length: count }, (_, at) => `${at}`);
const texts = async (chat: TestChat) =>
  (await chat.history()).map(each => each.text);

describe.each([
  ['on the event loop', undefined],
  ['on a thread', BUILD],
])('%s', (_place, workersDir) => {
  async function startThread({ ctx }: TestServer) {
    if (!workersDir) return;
    sendThreadOf(ctx).start();
    await vi.waitUntil(() => sendThreadOf(ctx).isReady, 30_000);
  }

  beforeAll(async () => {
    server = await startTestServer({ workersDir });
    server.clock.freeze();
  });
  beforeEach(async () => {
    await startThread(server);
    home = await server.createCommunity();
    [ana, ben] = await twoChats();
  });
  afterAll(() => server.close());

  describe('sending', () => {
    it('reaches every device of both people, with the count and a push for the recipient', async () => {
      const anasTablet = await ana.person.connect();
      const bystander = await home.referent.connect();
      const message = await ana.say('  Secret plans  ');
      expect(message).toMatchObject({
        text: 'Secret plans',
        senderId: ana.person.id,
        changedAt: message.sentAt,
        removed: null,
      });
      const frame = { type: 'message', message, lastText: 'Secret plans' };
      expect(await anasTablet.next('message')).toEqual(frame);
      expect(await ben.socket.next('message')).toEqual(frame);
      expect(await ben.socket.next('unread')).toMatchObject({
        conversationId: ana.id,
        count: 1,
      });
      expect((await ben.socket.next('push')).notification).toEqual({
        id: `message:${message.id}`,
        kind: 'message',
        communityId: home.id,
        targetId: ana.id,
        path: `/messages/${home.id}/${ana.person.id}?community=${home.id}`,
        title: 'Ana',
        body: 'Vous a envoyé un message',
        priority: 'normal',
      });
      await Promise.all([bystander.settle(), anasTablet.settle()]);
      expect(bystander.framesOf('message')).toEqual([]);
      expect([
        ...anasTablet.framesOf('push'),
        ...anasTablet.framesOf('unread'),
      ]).toEqual([]);
    });

    it('answers a resend with the stored message, and tells the recipient once', async () => {
      const first = await ana.say('hi');
      expect(
        await ana.say({ clientId: first.clientId, text: 'other' }),
      ).toEqual(first);
      const clientId = ana.post('twice at once');
      ana.post({ clientId, text: 'twice at once' });
      await ana.socket.settle();
      await ben.socket.settle();
      expect(ana.socket.framesOf('message')).toHaveLength(4);
      expect(ben.socket.framesOf('message')).toHaveLength(2);
      expect(ben.socket.framesOf('push')).toHaveLength(2);
      expect(await texts(ben)).toEqual(['hi', 'twice at once']);
    });

    it('confirms a resend after a restart, and after a block', async () => {
      const first = await ana.say('hi');
      await ben.person.call('block', { params: { userId: ana.person.id } });
      await server.restart();
      await startThread(server);
      const again = new TestChat(
        ana.person,
        await ana.person.connect(),
        ana.id,
      );
      expect(await again.say({ clientId: first.clientId, text: 'hi' })).toEqual(
        first,
      );
    });

    it('keeps a clientId per sender, and refuses it in a second conversation', async () => {
      const { clientId } = await ana.say('mine');
      await ben.socket.next('message');
      expect((await ben.say({ clientId, text: 'his' })).text).toBe('his');
      const other = await TestChat.open(home.id, ana.person, home.referent);
      expect((await other.refusal({ clientId, text: 'x' })).code).toBe(
        'client_id_reused',
      );
    });

    it('stamps in strictly increasing order, even when the clock goes back', async () => {
      for (const text of numbered(50)) {
        ana.post(text);
        ben.post(text);
      }
      await Promise.all([ana.socket.settle(), ben.socket.settle()]);
      server.clock.advance(-DAY);
      await ana.say('last');
      server.clock.advance(DAY);
      const history = await ana.history();
      expect(new Set(history.map(each => each.sentAt)).size).toBe(101);
      expect(
        history
          .filter(each => each.senderId === ana.person.id)
          .map(each => each.text),
      ).toEqual([...numbered(50), 'last']);
    });

    it('refuses bad frames one by one, in order, and stores their neighbours', async () => {
      const [stranger] = await twoChats();
      const ids = [
        ana.post('before'),
        ana.post('   '),
        ana.post('x'.repeat(2001)),
        ana.post('nul \0'),
        ana.post({ text: 'x', conversationId: stranger.id }),
        ana.post({ text: 'x', conversationId: 'nowhere' }),
        ana.post({ imageUrl: 'https://example.org/a.jpg' }),
        ana.post({ text: 'x', clientId: 'short' }),
        ana.post('🏳️‍🌈'.repeat(2000)),
      ];
      await ana.socket.settle();
      const answers = ana.socket.frames.flatMap(frame => {
        if (frame.type === 'message') return [[frame.message.clientId, 'sent']];
        return frame.type === 'refused' ? [[frame.clientId, frame.code]] : [];
      });
      expect(answers.map(([clientId]) => clientId)).toEqual(ids);
      expect(answers.map(([, answer]) => answer)).toEqual([
        'sent',
        'invalid',
        'invalid',
        'invalid',
        'not_found',
        'not_found',
        'file_not_yours',
        'invalid',
        'sent',
      ]);
      expect(await stranger.history()).toEqual([]);
    });

    it('attaches a photo, and quotes a request', async () => {
      const { url: imageUrl } = await ana.person.upload(await makePhoto());
      const { id } = await ben.person.call('createHelp', {
        params: home.params,
        body: { clientId: randomUUID(), type: 'service', title: 'A drill?' },
      });
      const message = await ana.say({ imageUrl, about: { type: 'help', id } });
      expect(message.about).toEqual({ type: 'help', id, excerpt: 'A drill?' });
      expect((await ben.person.fetch(imageUrl)).status).toBe(200);
    });

    it("refuses in the socket's language, naming the limit", async () => {
      const { fields } = await ben.refusal('x'.repeat(2001));
      expect(fields?.text).toMatch(/2.?000 caractères/);
    });

    it('stores a batch of any size with three statements', async () => {
      const [cleo] = await twoChats();
      await ana.say('warms the caches');
      const sends = numbered(60).map((text, at) => {
        const { person, id } = at % 2 ? ana : cleo;
        const input = { clientId: randomUUID(), conversationId: id, text };
        return { senderId: person.id, input, allowance: 60 };
      });
      const queries = await server.queriesOf(() =>
        server.ctx.transaction(tx => storeMessages(server.ctx, tx, sends)),
      );
      expect(
        queries.filter(query => !/^(begin|commit)/.test(query)),
      ).toHaveLength(3);
      expect(await cleo.history()).toHaveLength(30);
    });

    it.runIf(postgresUrl)(
      "holds up none of its two people's other writes",
      async () => {
        const input = {
          clientId: randomUUID(),
          conversationId: ana.id,
          text: 'x',
        };
        await server.ctx.transaction(async tx => {
          await storeMessages(server.ctx, tx, [
            { senderId: ana.person.id, input, allowance: 1 },
          ]);
          const asking = ben.person.call('createHelp', {
            params: home.params,
            body: {
              clientId: randomUUID(),
              type: 'service',
              title: 'A drill?',
            },
          });
          const settled = vi.fn();
          asking.then(settled, settled);
          await vi.waitUntil(() => settled.mock.calls.length > 0, 15_000);
          expect((await asking).title).toBe('A drill?');
        });
      },
    );

    it('lets a fault in one message fail no other sender', async () => {
      const [cleo, dan] = await twoChats();
      const { db } = server.ctx;
      await db.schema
        .createIndex('breaksOnRepeat')
        .unique()
        .on('messages')
        .column('text')
        .where(sql.ref('text'), '=', 'boom')
        .execute();
      await ana.say('boom');
      const failing = ana.refusal('boom');
      ana.post('must not overtake');
      const others = [cleo.say('fine'), dan.say('fine too')];
      expect((await failing).code).toBe('internal');
      await Promise.all(others);
      expect(await ana.socket.closed).toBe(closeCodes.restart);
      expect(await texts(ana)).toEqual(['boom']);
      await db.schema.dropIndex('breaksOnRepeat').execute();
    });

    it('waits for a removal that is under way, and is then refused', async () => {
      const { ctx } = server;
      const [answer] = await ctx.transaction(async tx => {
        await endMembership(ctx, tx, ana.person.id, home.id, home.referent.id);
        const refusal = ana.refusal('Too late');
        // SQLite has one writer, so there the send cannot but wait.
        if (postgresUrl) {
          const waiting = sql`select 1 from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
          await expect
            .poll(async () => (await waiting.execute(tx)).rows, {
              timeout: 15_000,
            })
            .toHaveLength(1);
        }
        return [refusal];
      });
      expect((await answer)?.code).toBe('not_a_member');
      expect(await ben.history()).toEqual([]);
    });

    it('stores nothing after a removal has been answered', async () => {
      for (let round = 0; round < 3; round++) {
        const [sender, reader] = await twoChats();
        const params = { ...home.params, userId: sender.person.id };
        const removal = home.referent
          .call('removeMember', { params })
          .then(() => reader.history());
        let sent = 0;
        while (sender.socket.framesOf('refused').length === 0) {
          sender.post(`${sent++}`);
          await sender.socket.settle();
        }
        expect(await reader.history()).toEqual(await removal);
        expect(await removal).toHaveLength(sent - 1);
      }
    });
  });

  describe('the limit of messages a minute', () => {
    it('refuses the rest in order, says when to retry, and loses nothing', async () => {
      const all = numbered(400);
      let waiting = all.map(text => ({ text, clientId: randomUUID() }));
      const accepted: number[] = [];
      while (waiting.length > 0) {
        const chat = new TestChat(
          ana.person,
          await ana.person.connect(),
          ana.id,
        );
        waiting.forEach(input => chat.post(input));
        await chat.socket.settle();
        const refused = chat.socket.framesOf('refused');
        for (const frame of refused) {
          expect(frame).toMatchObject({ code: 'message_rate', retryAfter: 60 });
        }
        accepted.push(waiting.length - refused.length);
        waiting = waiting.slice(waiting.length - refused.length);
        server.clock.advance(MINUTE);
      }
      expect(accepted).toEqual([120, 120, 120, 40]);
      expect(await texts(ben)).toEqual(all);
    });

    it('lets nothing overtake a message refused as the minute ends', async () => {
      const first = await ana.say('first');
      numbered(119).forEach(text => ana.post(text));
      await ana.socket.settle();
      server.clock.advance(MINUTE - 5);
      const refused = await ana.refusal('one');
      server.clock.advance(10);
      expect((await ana.refusal('two')).code).toBe('message_rate');
      expect(
        await ana.say({ clientId: first.clientId, text: 'first' }),
      ).toEqual(first);
      await ben.say('others are not held up');
      server.clock.advance(refused.retryAfter! * SECOND);
      await ana.say({ clientId: refused.clientId, text: 'one' });
    });
  });

  describe.runIf(postgresUrl)('with two servers', () => {
    let peer: TestServer;
    beforeAll(async () => {
      peer = await server.startPeer();
      await startThread(peer);
    });

    async function onPeer({ person, id }: TestChat) {
      return new TestChat(
        person,
        await peer.client(person.token).connect(),
        id,
      );
    }

    it('delivers across them, the longest message too', async () => {
      const far = await onPeer(ben);
      const message = await ana.say('😀'.repeat(2000));
      expect((await far.socket.next('message')).message).toEqual(message);
    });

    it('stores once what is sent through both, and counts what both people send', async () => {
      const [farAna, farBen] = [await onPeer(ana), await onPeer(ben)];
      for (const text of numbered(30)) {
        farAna.post({ text, clientId: ana.post(text) });
        farBen.post(text);
      }
      await Promise.all(
        [ana, farAna, farBen].map(chat => chat.socket.settle()),
      );
      expect(
        [ana, farAna].flatMap(chat => chat.socket.framesOf('refused')),
      ).toEqual([]);
      expect(await ana.history()).toHaveLength(60);
      for (const { person } of [ana, ben]) {
        expect((await person.call('listUnread')).items).toMatchObject([
          { count: 30 },
        ]);
      }
    });

    it('holds one limit for both', async () => {
      const far = await onPeer(ana);
      numbered(120).forEach(text => ana.post(text));
      await far.socket.next('message', ({ message }) => message.text === '119');
      expect((await far.refusal('too many')).code).toBe('message_rate');
    });
  });
});
