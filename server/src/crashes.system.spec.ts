import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  CallFailure,
  makePdf,
  postgresUrl,
  startTestServer,
  TestClient,
  type TestPerson,
  type TestSocket,
} from './testing';
import { Installation } from './testing/process';

/** The full run is KILL_ROUNDS=50. */
const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);
const PATIENCE = { timeout: 60_000, interval: 5 };

type Write = (
  client: TestClient,
  socket: TestSocket,
  clientId: string,
) => Promise<{ id: string }>;

/** As the outbox does: it resends what is unconfirmed, and never what is confirmed. */
class Writer {
  /** The id that each clientId was confirmed with. */
  readonly confirmed = new Map<string, string>();
  #clientId = randomUUID();

  constructor(
    readonly table: 'messages' | 'helpRequests' | 'helpReplies' | 'infoEntries',
    readonly person: TestPerson,
    readonly write: Write,
  ) {}

  async writeOne(client: TestClient, socket: TestSocket) {
    const { id } = await this.write(client, socket, this.#clientId);
    this.confirmed.set(this.#clientId, id);
    this.#clientId = randomUUID();
  }

  /** Ends when the server dies. A refusal is a fault. */
  async writeUntilKilled(client: TestClient, socket: TestSocket) {
    try {
      for (;;) await this.writeOne(client, socket);
    } catch (error) {
      if (error instanceof CallFailure) throw error;
    }
  }
}

function sendTo(conversationId: string): Write {
  return async (_client, socket, clientId) => {
    socket.send({ type: 'send', clientId, conversationId, text: clientId });
    return (
      await socket.next('message', frame => frame.message.clientId === clientId)
    ).message;
  };
}

test(
  `after ${ROUNDS} rounds of kill -9 under load, every confirmed write is there, once`,
  { timeout: 60_000 * (ROUNDS + 1) },
  async () => {
    const roomy = '1000000';
    const data = await startTestServer({
      env: {
        MESSAGES_PER_MINUTE: roomy,
        REQUESTS_PER_DAY: roomy,
        REPLIES_PER_DAY: roomy,
      },
    });
    const site = await Installation.create(null, data.env);
    onTestFinished(async () => {
      await site.close();
      await data.close();
    });

    const { referent, params, addMember } = await data.createCommunity();
    const question = { type: 'service', title: 'A drill?' } as const;
    const request = await referent.call('createHelp', {
      params,
      body: { ...question, clientId: randomUUID() },
    });
    const writers = [
      new Writer('infoEntries', referent, async (client, _socket, clientId) => {
        const { url: fileUrl } = await client.upload(
          Buffer.concat([makePdf(), Buffer.from(clientId)]),
        );
        return client.call('createInfo', {
          params,
          body: { clientId, section: 'documents', title: clientId, fileUrl },
        });
      }),
    ];
    for (const person of [
      await addMember(),
      await addMember(),
      await addMember(),
    ]) {
      const { id } = await person.call('openConversation', {
        params,
        body: { userId: referent.id },
      });
      // Until its first message, a thread exists only for whoever opened it.
      await referent.call('openConversation', {
        params,
        body: { userId: person.id },
      });
      writers.push(
        new Writer('messages', person, sendTo(id)),
        new Writer('messages', referent, sendTo(id)),
        new Writer('helpRequests', person, (client, _socket, clientId) =>
          client.call('createHelp', {
            params,
            body: { ...question, clientId },
          }),
        ),
        new Writer('helpReplies', person, (client, _socket, clientId) =>
          client.call('createReply', {
            params: { requestId: request.id },
            body: { clientId, body: 'Mine' },
          }),
        ),
      );
    }
    await data.stop();

    async function connectAll(url: string) {
      return Promise.all(
        writers.map(async writer => {
          const client = new TestClient(url, writer.person.token);
          return { writer, client, socket: await client.connect() };
        }),
      );
    }

    for (let round = 0; round < ROUNDS; round++) {
      const server = site.start([
        'serve',
        '--port',
        '0',
        '--data',
        data.dataDir,
      ]);
      const connected = await connectAll(await server.url());
      if (round % 2 === 1) {
        for (let sends = 0; sends < 1500; sends++) {
          const input = {
            clientId: randomUUID(),
            conversationId: 'none',
            text: 'A rush',
          };
          connected[0]!.socket.send({ type: 'send', ...input });
        }
        await server.logs('Started send.worker.js');
      }
      const goals = writers.map(
        ({ confirmed }) => confirmed.size + 1 + (round % 3),
      );
      const writing = Promise.all(
        connected.map(({ writer, client, socket }) =>
          writer.writeUntilKilled(client, socket),
        ),
      );
      await Promise.race([
        writing,
        vi.waitUntil(
          () =>
            writers.every(({ confirmed }, at) => confirmed.size >= goals[at]!),
          PATIENCE,
        ),
      ]);
      expect((await server.kill('SIGKILL')).stderr).not.toContain('"error"');
      await writing;
    }

    await data.start();
    for (const { writer, client, socket } of await connectAll(data.url))
      await writer.writeOne(client, socket);

    const { db } = data.ctx;
    for (const table of new Set(writers.map(writer => writer.table))) {
      const stored = await db
        .selectFrom(table)
        .select(['clientId', 'id'])
        .where('id', '!=', request.id)
        .execute();
      const confirmed = writers.flatMap(writer =>
        writer.table === table ? [...writer.confirmed] : [],
      );
      expect(stored.map(({ clientId, id }) => [clientId, id]).sort()).toEqual(
        confirmed.sort(),
      );
    }

    const countOf = (table: string) =>
      writers.reduce(
        (sum, writer) =>
          sum + (writer.table === table ? writer.confirmed.size : 0),
        0,
      );
    expect(
      (await referent.call('getHelp', { params: { requestId: request.id } }))
        .replyCount,
    ).toBe(countOf('helpReplies'));
    for (const { title, fileUrl } of await db
      .selectFrom('infoEntries')
      .select(['title', 'fileUrl'])
      .execute()) {
      expect(await (await referent.fetch(fileUrl!)).text()).toContain(title);
    }
    if (!postgresUrl)
      expect((await sql`pragma integrity_check`.execute(db)).rows).toEqual([
        { integrity_check: 'ok' },
      ]);
  },
);
