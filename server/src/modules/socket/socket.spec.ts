import { once } from 'node:events';
import { closeCodes } from '@doorstep/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer, TestSocket } from '../../testing';
import { startSession } from '../accounts';
import { hubOf, MOST_SOCKETS_EACH } from './hub';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const changed = { type: 'changed', topic: 'me' } as const;

function sweep(times: number) {
  for (let done = 0; done < times; done++) hubOf(server.ctx).sweep();
}

describe('the socket', () => {
  it('answers frames sent behind the hello, in order', async () => {
    const ana = await server.createPerson();
    const socket = await TestSocket.open(server.url);
    socket.send({ type: 'hello', token: ana.token });
    await socket.settle();
    expect(socket.frames).toEqual([{ type: 'ready' }, { type: 'pong' }]);
  });

  it('delivers to every socket of the people named, and to no other', async () => {
    const [ana, ben] = [
      await server.createPerson(),
      await server.createPerson(),
    ];
    const sockets = [
      await ana.connect(),
      await ana.connect(),
      await ben.connect(),
    ];
    server.ctx.bus.publish([ana.id], changed);
    await Promise.all(sockets.map(socket => socket.settle()));
    expect(sockets.map(socket => socket.framesOf('changed').length)).toEqual([
      1, 1, 0,
    ]);
  });

  it.each(['wrong', 7, null])('refuses the token %j', async token => {
    const socket = await TestSocket.open(server.url);
    socket.raw.send(JSON.stringify({ type: 'hello', token }));
    expect(await socket.closed).toBe(closeCodes.unauthenticated);
    expect(socket.frames).toEqual([]);
  });

  it.each(['{"type":"ping"}', '{"type":"send"}', 'null', '7', '{', ''])(
    'closes on %j before the hello',
    async text => {
      const socket = await TestSocket.open(server.url);
      socket.raw.send(text);
      expect(await socket.closed).toBe(closeCodes.misbehaving);
    },
  );

  it("closes at sign-out, and leaves the person's other session alone", async () => {
    const ana = await server.createPerson();
    const { ctx } = server;
    const token = await ctx.transaction(tx => startSession(ctx, tx, ana.id));
    const [phone, tablet] = [
      await ana.connect(),
      await server.client(token).connect(),
    ];
    await ana.call('signOut');
    expect(await phone.closed).toBe(closeCodes.unauthenticated);
    await tablet.settle();
  });

  it('closes on a frame of an unknown type', async () => {
    const socket = await (await server.createPerson()).connect();
    socket.raw.send('{"type":"constructor"}');
    expect(await socket.closed).toBe(closeCodes.misbehaving);
  });

  it('closes on an oversized frame', async () => {
    const socket = await (await server.createPerson()).connect();
    socket.raw.send('x'.repeat(300_000));
    expect(await socket.closed).toBe(1009);
  });

  it('closes a socket that never says hello, though it pings', async () => {
    const socket = await TestSocket.open(server.url);
    sweep(1);
    socket.raw.ping();
    await once(socket.raw, 'pong');
    sweep(1);
    expect(await socket.closed).toBe(closeCodes.misbehaving);
  });

  it('keeps a silent socket that answers pings, and ends one that does not', async () => {
    const ana = await server.createPerson();
    const [alive, dead] = [await ana.connect(), await ana.connect()];
    dead.raw.pause();
    const served = [...hubOf(server.ctx).all].at(-2)!.socket;
    sweep(6);
    await once(served, 'pong');
    sweep(6);
    dead.raw.resume();
    expect(await dead.closed).toBe(1006);
    await alive.settle();
  });

  it('closes a flood, and serves the others', async () => {
    const flooder = await (await server.createPerson()).connect();
    const other = await (await server.createPerson()).connect();
    for (let sent = 0; sent < 3000; sent++) flooder.send({ type: 'ping' });
    expect(await flooder.closed).toBe(closeCodes.misbehaving);
    await other.settle();
  });

  it('drops a client that has stopped reading, before it has sent it all', async () => {
    const ana = await server.createPerson();
    const [stuck, reading] = [await ana.connect(), await ana.connect()];
    stuck.raw.pause();
    for (let sent = 0; sent < 40; sent++) {
      server.ctx.bus.publish([ana.id], { ...changed, id: 'x'.repeat(1 << 20) });
      await reading.next('changed');
    }
    stuck.raw.resume();
    expect(await stuck.closed).toBe(1006);
    expect(stuck.framesOf('changed').length).toBeLessThan(40);
  });

  it("closes a person's oldest socket when they open too many", async () => {
    const ana = await server.createPerson();
    const oldest = await ana.connect();
    for (let more = 0; more < MOST_SOCKETS_EACH; more++) await ana.connect();
    expect(await oldest.closed).toBe(closeCodes.misbehaving);
  });

  it('makes every app catch up when events may have been missed', async () => {
    const socket = await (await server.createPerson()).connect();
    server.ctx.bus.deliver(['gap', null]);
    expect(await socket.closed).toBe(closeCodes.restart);
  });

  it('tells apps to reconnect when the server stops', async () => {
    const socket = await (await server.createPerson()).connect();
    await server.restart();
    expect(await socket.closed).toBe(closeCodes.restart);
  });
});
