// The built command, run as a host runs it. `npm run build` comes first.
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Environment } from '../platform/settings';
import { Arrivals } from './arrivals';
import { createTestDatabase } from './database';

export const BUILD = fileURLToPath(new URL('../../../dist', import.meta.url));
const COMMAND = join(BUILD, 'doorstep.js');

const COVERAGE_FOLDER =
  process.env.COVERAGE &&
  fileURLToPath(new URL('../../../coverage/processes', import.meta.url));

export interface Outcome {
  /** Null if a signal ended it. */
  code: number | null;
  stdout: string;
  stderr: string;
}

export class Process {
  readonly ended: Promise<Outcome>;
  readonly #child: ChildProcess;
  readonly #printed = new Arrivals<string>();
  readonly #logged = new Arrivals<string>();

  /** `through` is a command that sets a limit or a place, and then becomes it. */
  constructor(args: string[], env: Environment, through: string[] = []) {
    const [program = '', ...rest] = [...through, process.execPath, COMMAND];
    const child = spawn(program, [...rest, ...args], {
      env: { ...env, NODE_V8_COVERAGE: COVERAGE_FOLDER },
    });
    const output = { stdout: '', stderr: '' };
    child.stdout.on('data', text => this.#printed.add((output.stdout += text)));
    child.stderr.on('data', text => this.#logged.add((output.stderr += text)));
    this.ended = once(child, 'close').then(([code]) => ({ code, ...output }));
    this.#child = child;
  }

  /** Waits until its output matches, and returns the first group. */
  async prints(pattern: RegExp): Promise<string> {
    const text = await Promise.race([
      this.#printed.find(`output ${pattern}`, sofar => pattern.test(sofar)),
      this.ended.then(({ stdout, stderr }) => {
        if (!pattern.test(stdout)) throw new Error(`It ended: ${stderr}`);
        return stdout;
      }),
    ]);
    return pattern.exec(text)?.[1] ?? '';
  }

  async logs(text: string): Promise<void> {
    await this.#logged.find(`log "${text}"`, sofar => sofar.includes(text));
  }

  type(line: string): void {
    this.#child.stdin?.end(`${line}\n`);
  }

  get pid(): number | undefined {
    return this.#child.pid;
  }

  url(): Promise<string> {
    return this.prints(/running at (\S+)/);
  }

  kill(signal: NodeJS.Signals): Promise<Outcome> {
    this.#child.kill(signal);
    return this.ended;
  }
}

/** A data folder and settings, with every process started on them. */
export class Installation {
  readonly #processes: Process[] = [];

  private constructor(
    readonly folder: string,
    readonly env: Environment,
    private readonly dropDatabase?: () => Promise<void>,
  ) {}

  /** On SQLite, or in a new schema of the PostgreSQL given. */
  static async create(
    postgresUrl: string | null,
    env: Environment = {},
  ): Promise<Installation> {
    const database = postgresUrl ? await createTestDatabase(postgresUrl) : null;
    return new Installation(
      await mkdtemp(join(tmpdir(), 'doorstep-test-')),
      { DATABASE_URL: database?.url, ...env },
      database?.drop,
    );
  }

  /** It does not exist until a command makes it. */
  get dataDir(): string {
    return join(this.folder, 'data');
  }

  start(args: string[], env: Environment = {}, through?: string[]): Process {
    const data = args.includes('--data') ? [] : ['--data', this.dataDir];
    const started = new Process(
      [...args, ...data],
      { ...this.env, ...env },
      through,
    );
    this.#processes.push(started);
    return started;
  }

  run(args: string[], env?: Environment): Promise<Outcome> {
    return this.start(args, env).ended;
  }

  async close(): Promise<void> {
    await Promise.all(this.#processes.map(each => each.kill('SIGKILL')));
    await this.dropDatabase?.();
    await rm(this.folder, { recursive: true, force: true });
  }
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
