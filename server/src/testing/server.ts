import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { CommunityInput } from '@doorstep/contract';
import type { Clock } from '../platform/clock';
import type { Context } from '../platform/context';
import { jobsOf } from '../platform/jobs';
import { createLog } from '../platform/log';
import { type Environment, readSettings } from '../platform/settings';
import { type RunningServer, startServer } from '../server';
import { TestClient } from './client';
import { createTestDatabase, postgresUrl } from './database';
import { Mailbox } from './mailbox';
import {
  makeCommunity,
  makePerson,
  type PersonOptions,
  type TestCommunity,
  type TestPerson,
} from './makers';

export interface TestServerOptions {
  /** Settings, as a host would give them. */
  env?: Environment;
  /** Sends mail over SMTP to `server.mailbox`. */
  mail?: boolean;
  /** The folder of the web build, to serve the app too. */
  webDir?: string;
  /** The folder of the built threads, which a busy server then starts. */
  workersDir?: string;
}

/** Runs with real time, and can be moved. */
export class TestClock implements Clock {
  #offset = 0;
  #frozenAt: number | null = null;

  now(): number {
    return (this.#frozenAt ?? Date.now()) + this.#offset;
  }

  advance(milliseconds: number): void {
    this.#offset += milliseconds;
  }

  /** From now on only `advance` moves it, to test an exact boundary. */
  freeze(): void {
    this.#frozenAt ??= Date.now();
  }
}

/** The real server on a free port of loopback, with empty data of its own. */
export class TestServer {
  url = '';
  /** Every log line, debug ones included. Errors are also printed. */
  readonly logs: string[] = [];
  #running: RunningServer | null = null;
  #queries: string[] | null = null;
  readonly #cleanUps: (() => Promise<void>)[] = [];

  private constructor(
    readonly dataDir: string,
    readonly env: Environment,
    readonly clock: TestClock,
    readonly mailbox: Mailbox,
    private readonly options: TestServerOptions,
  ) {}

  static async create(options: TestServerOptions): Promise<TestServer> {
    const dataDir = await mkdtemp(join(tmpdir(), 'doorstep-test-'));
    const env = { ...options.env };
    const server = new TestServer(
      dataDir,
      env,
      new TestClock(),
      new Mailbox(),
      options,
    );
    server.#cleanUps.push(() => rm(dataDir, { recursive: true, force: true }));
    if (options.mail) {
      env.SMTP_URL = await server.mailbox.open();
      server.#cleanUps.push(() => server.mailbox.close());
    }
    if (postgresUrl && !('DATABASE_URL' in env)) {
      const database = await createTestDatabase(postgresUrl);
      env.DATABASE_URL = database.url;
      server.#cleanUps.push(database.drop);
    }
    await server.start();
    return server;
  }

  get ctx(): Context {
    if (!this.#running) throw new Error('The server is stopped');
    return this.#running.ctx;
  }

  /** Starts it again after `stop`, on the same port and data. */
  async start(): Promise<void> {
    const log = createLog('debug', {
      write: line => {
        this.logs.push(line);
        if (line.startsWith('{"level":"error"')) process.stderr.write(line);
      },
    });
    this.#running = await startServer({
      settings: readSettings(
        { DATABASE_CONNECTIONS: '5', ...this.env },
        this.dataDir,
      ),
      host: '127.0.0.1',
      port: this.url ? Number(new URL(this.url).port) : 0,
      webDir: this.options.webDir ?? null,
      workersDir: this.options.workersDir,
      timers: false,
      clock: this.clock,
      log,
      onQuery: sql => this.#queries?.push(sql),
    });
    this.url = this.#running.url;
  }

  async stop(): Promise<void> {
    await this.#running?.stop();
    this.#running = null;
  }

  async restart(): Promise<void> {
    await this.stop();
    await this.start();
  }

  /** Stops it, and deletes its data. */
  async close(): Promise<void> {
    await this.stop();
    for (const cleanUp of this.#cleanUps.splice(0).reverse()) await cleanUp();
  }

  /** A second server on the same PostgreSQL, closed along with this one. */
  async startPeer(): Promise<TestServer> {
    const { dataDir, env, clock, mailbox, options } = this;
    const peer = new TestServer(dataDir, env, clock, mailbox, options);
    await peer.start();
    this.#cleanUps.push(() => peer.close());
    return peer;
  }

  /** Runs every timed job, due or not, then sends the mail that is due. */
  async runJobs(): Promise<void> {
    for (const job of jobsOf(this.ctx)) await job.run(this.ctx);
    await this.ctx.mail.flush();
  }

  /** The statements that the server runs during `action`. */
  async queriesOf(action: () => Promise<unknown>): Promise<string[]> {
    const queries: string[] = (this.#queries = []);
    await action().finally(() => (this.#queries = null));
    return queries;
  }

  /** Signed out, or with any token. */
  client(token: string | null = null): TestClient {
    return new TestClient(this.url, token);
  }

  createPerson(
    displayName = 'Outsider',
    options: PersonOptions = {},
  ): Promise<TestPerson> {
    return makePerson(this, displayName, options);
  }

  /** A community with one member, its referent. */
  createCommunity(input: Partial<CommunityInput> = {}): Promise<TestCommunity> {
    return makeCommunity(this, input);
  }
}

export function startTestServer(
  options: TestServerOptions = {},
): Promise<TestServer> {
  return TestServer.create(options);
}
