import { once } from 'node:events';
import { sql } from 'kysely';
import pg from 'pg';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import {
  postgresUrl,
  startTestServer,
  TestChat,
  TestPerson,
  type TestServer,
} from '../../testing';

test.runIf(!postgresUrl)(
  'a second server on one SQLite folder is refused',
  async () => {
    const server = await startTestServer();
    await expect(server.startPeer()).rejects.toThrow(
      /Another Doorstep server is using/,
    );
    await server.restart();
    await server.close();
  },
);

describe.runIf(postgresUrl)('two servers on one PostgreSQL', () => {
  let one: TestServer;
  let two: TestServer;
  beforeAll(async () => {
    one = await startTestServer();
    two = await one.startPeer();
  });
  afterAll(() => one.close());

  const onTwo = ({ token, id, email, displayName }: TestPerson) =>
    new TestPerson(two.url, token, id, email, displayName);

  async function pair() {
    const home = await one.createCommunity();
    const [ana, bob] = [
      await home.addMember('Ana'),
      await home.addMember('Bob'),
    ];
    const here = await TestChat.open(home.id, ana, bob);
    const there = await TestChat.open(home.id, onTwo(bob), ana);
    await there.say('Hello');
    return { home, ana, bob, here, there };
  }

  test('messages cross in order, those larger than a NOTIFY too', async () => {
    const { ana, here, there } = await pair();
    const texts = [
      'short',
      '👩‍👩‍👧‍👦'.repeat(2000),
      'x'.repeat(2000),
      '😀'.repeat(2000),
      'last',
    ];
    for (const text of texts) here.post(text);
    for (const text of texts) {
      const { message } = await there.socket.next(
        'message',
        frame => frame.message.senderId === ana.id,
      );
      expect(message.text).toBe(text);
    }
  });

  test('their channel is one that no other role on the database can guess or look up', async () => {
    const channelOf = async ({ ctx }: TestServer) =>
      (await ctx.db.selectFrom('eventChannel').selectAll().execute())[0]!.name;
    const channel = await channelOf(one);
    const other = await startTestServer();
    expect(await channelOf(other)).not.toBe(channel);
    await other.close();

    const client = new pg.Client(one.env.DATABASE_URL);
    await client.connect();
    onTestFinished(() => client.end());
    await client.query(`listen ${channel}`);
    await once(client, 'notification');
    await client.query('begin');
    const stranger = `stranger_${process.pid}`;
    await client.query(`create role ${stranger}; set role ${stranger}`);
    const { rows } = await client.query('select query from pg_stat_activity');
    expect(JSON.stringify(rows)).not.toContain(channel);
    await expect(
      client.query('select name from "eventChannel"'),
    ).rejects.toThrow();
  });

  test('a sign-out holds on both', async () => {
    const { bob, there } = await pair();
    await bob.call('signOut');
    expect((await onTwo(bob).refusal('getMe')).status).toBe(401);
    expect(await there.socket.closed).toBe(4401);
  });

  test('a flush ends only once the other server has heard', async () => {
    await pair();
    let heard = 0;
    two.ctx.bus.on(
      'sessionsEnded',
      ({ userId }) => (heard += Number(userId === 'nobody')),
    );
    for (let sent = 1; sent <= 50; sent++) {
      one.ctx.bus.emit('sessionsEnded', { userId: 'nobody', sessionIds: [] });
      await one.ctx.bus.flush();
      expect(heard).toBe(sent);
    }
  });

  test('a removal holds on both', async () => {
    const { home, bob, there } = await pair();
    await home.referent.call('removeMember', {
      params: { ...home.params, userId: bob.id },
    });
    expect((await there.refusal('Still here?')).code).toBe('not_a_member');
    expect(
      (await there.person.refusal('getCommunity', { params: home.params }))
        .status,
    ).toBe(404);
  });

  test('a block holds on both', async () => {
    const { ana, bob, there } = await pair();
    await ana.call('block', { params: { userId: bob.id } });
    expect((await there.refusal('Hello?')).code).toBe('person_unavailable');
  });

  test('wrong codes add up across both', async () => {
    const ana = await one.createPerson();
    const codes = [];
    for (let tries = 0; tries < 6; tries++) {
      const refused = await (tries % 2 ? ana : onTwo(ana)).refusal(
        'previewInvite',
        { body: { code: 'ZZZZZZZZ' } },
      );
      codes.push(refused.code);
    }
    expect(codes).toEqual([...Array(5).fill('unknown'), 'locked']);
  });

  test('a server that could not pass on an event makes the apps of the others catch up', async () => {
    const { here, there } = await pair();
    const query = pg.Pool.prototype.query;
    let isLost = false;
    // Only the relay queries a pool itself.
    const spy = vi.spyOn(pg.Pool.prototype, 'query');
    onTestFinished(() => spy.mockRestore());
    spy.mockImplementation(function (this: pg.Pool, notify) {
      const batch = atob(notify.values[0][0].split(' ')[2]);
      if (isLost || !batch.includes('Unheard')) return query.call(this, notify);
      isLost = true;
      return Promise.reject(new Error('Connection terminated'));
    });
    await here.say('Unheard');
    expect(await there.socket.closed).toBe(1012);
    expect((await there.history()).at(-1)?.text).toBe('Unheard');
  });

  test('a server that loses its listening connection trusts no cache, then makes its apps catch up', async () => {
    const { ana, bob, here, there } = await pair();
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where query = 'listen ' || (select name from "eventChannel")`.execute(
      one.ctx.db,
    );
    await vi.waitFor(
      () => expect(two.logs.join('')).toContain('cut off'),
      10_000,
    );
    await bob.call('signOut');
    expect((await onTwo(bob).refusal('getMe')).status).toBe(401);
    expect(await here.socket.closed).toBe(1012);
    await there.socket.closed;

    await vi.waitFor(() => expect(two.ctx.bus.listening).toBe(true), 10_000);
    const socket = await onTwo(ana).connect();
    await ana.call('updateMe', { body: { displayName: 'Anna' } });
    await socket.next('changed', frame => frame.topic === 'me');
  });
});
