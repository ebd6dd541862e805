import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import type { Message, ServerFrame } from '@doorstep/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  postgresUrl,
  startTestServer,
  TestClient,
  type TestPerson,
  TestSocket,
} from './testing';
import { canStartPostgres, startPostgres } from './testing/cluster';
import { freePort, Installation } from './testing/process';

const PAIRS = 4;
const PATIENCE = { timeout: 60_000, interval: 50 };

/** Does what the app does: one message in flight, resent until confirmed, and a catch-up at each connection. */
class Chatter {
  readonly confirmed: string[] = [];
  readonly seen = new Map<string, Message>();
  writing = true;
  running = true;
  connections = 0;
  socket: TestSocket | null = null;
  unconfirmed: string | null = null;
  #since = new Date(0).toISOString();

  constructor(
    readonly person: TestPerson,
    readonly conversationId: string,
    readonly url: string,
  ) {}

  async run() {
    while (this.running) {
      await this.#stayConnected().catch(() => {});
      await this.socket?.close();
      this.socket = null;
      await pause(100);
    }
  }

  sendNext() {
    if (this.writing) this.unconfirmed ??= randomUUID();
    const { unconfirmed: clientId, conversationId } = this;
    if (clientId)
      this.socket?.send({
        type: 'send',
        clientId,
        conversationId,
        text: clientId,
      });
  }

  async catchUp() {
    const client = new TestClient(this.url, this.person.token);
    for (let more = true; more;) {
      const query = { since: this.#since, limit: 500 };
      const page = await client.call('listMessages', {
        params: { conversationId: this.conversationId },
        query,
      });
      for (const message of page.items) this.seen.set(message.id, message);
      this.#since = page.since;
      more = page.nextCursor !== null;
    }
  }

  async #stayConnected() {
    const socket = await TestSocket.open(this.url);
    this.socket = socket;
    const ready = new Promise(resolve => socket.raw.once('message', resolve));
    socket.raw.on('message', data => this.#hear(JSON.parse(String(data))));
    socket.send({ type: 'hello', token: this.person.token });
    await Promise.race([
      ready,
      socket.closed.then(Promise.reject.bind(Promise)),
    ]);
    await this.catchUp();
    this.connections++;
    this.sendNext();
    await socket.closed;
  }

  #hear(frame: ServerFrame) {
    if (frame.type === 'refused') setTimeout(() => this.sendNext(), 200);
    if (frame.type !== 'message') return;
    this.seen.set(frame.message.id, frame.message);
    if (frame.message.clientId !== this.unconfirmed) return;
    this.confirmed.push(this.unconfirmed);
    this.unconfirmed = null;
    setTimeout(() => this.sendNext(), 10);
  }
}

test.runIf(postgresUrl && canStartPostgres)(
  'killing either of two servers, then PostgreSQL, loses and doubles nothing',
  { timeout: 300_000 },
  async () => {
    const cluster = await startPostgres();
    const env = { DATABASE_URL: cluster.url, MESSAGES_PER_MINUTE: '1000000' };
    const site = await Installation.create(null, env);
    const chatters: Chatter[] = [];
    onTestFinished(async () => {
      for (const chatter of chatters) chatter.running = false;
      await site.close();
      await cluster.close();
    });

    const ports = [await freePort(), await freePort()];
    const start = (at: number) =>
      site.start(['serve', '--port', String(ports[at])]);
    const servers = [start(0), start(1)];
    const urls = await Promise.all(servers.map(server => server.url()));

    const setUp = await startTestServer({ env });
    const home = await setUp.createCommunity();
    for (let pair = 0; pair < PAIRS; pair++) {
      const people = [await home.addMember(), await home.addMember()];
      const { id } = await people[0]!.call('openConversation', {
        params: home.params,
        body: { userId: people[1]!.id },
      });
      await people[1]!.call('openConversation', {
        params: home.params,
        body: { userId: people[0]!.id },
      });
      chatters.push(
        ...people.map((person, at) => new Chatter(person, id, urls[at]!)),
      );
    }
    await setUp.close();
    for (const chatter of chatters) void chatter.run();

    async function everyoneChats() {
      const before = chatters.map(chatter => chatter.confirmed.length);
      await vi.waitUntil(
        () =>
          chatters.every(
            (chatter, at) => chatter.confirmed.length > before[at]! + 20,
          ),
        PATIENCE,
      );
    }

    await everyoneChats();
    for (const at of [0, 1]) {
      const survivor = chatters[1 - at]!;
      const { connections } = survivor;
      await servers[at]!.kill('SIGKILL');
      // The dead server may have stored a message that it never announced.
      await vi.waitUntil(() => survivor.connections > connections, PATIENCE);
      await (servers[at] = start(at)).url();
      await everyoneChats();
    }

    await cluster.crash();
    for (const url of urls) {
      expect(await new TestClient(url).refusal('getHealth')).toMatchObject({
        status: 503,
        code: 'unavailable',
      });
    }
    await cluster.start();
    await everyoneChats();

    for (const chatter of chatters) chatter.writing = false;
    await vi.waitUntil(
      () => chatters.every(chatter => !chatter.unconfirmed),
      PATIENCE,
    );
    for (const [at, chatter] of chatters.entries()) {
      const pair = [chatter, chatters[at ^ 1]!];
      const total = pair[0]!.confirmed.length + pair[1]!.confirmed.length;
      await vi.waitUntil(() => chatter.seen.size >= total, PATIENCE);
      const thread = [...chatter.seen.values()].sort((a, b) =>
        a.sentAt.localeCompare(b.sentAt),
      );
      for (const { person, confirmed } of pair) {
        expect(
          thread
            .filter(message => message.senderId === person.id)
            .map(message => message.text),
        ).toEqual(confirmed);
      }
      const fresh = new Chatter(
        chatter.person,
        chatter.conversationId,
        chatter.url,
      );
      await fresh.catchUp();
      expect(fresh.seen).toEqual(chatter.seen);
    }
    for (const server of servers) {
      const { code, stderr } = await server.kill('SIGTERM');
      expect(stderr).not.toContain('Unexpected failure');
      expect(code).toBe(0);
    }
  },
);
