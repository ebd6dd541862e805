// SQLite copies its log back into the database inside whichever commit fills
// the log, which holds up every caller for tens of milliseconds. Here another
// thread does that, and leaves the writer only what was committed meanwhile.
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { SECOND } from '../clock';
import type { Semaphore } from '../semaphore';
import type { Handle } from './sqlite-handle';

/** In pages. */
interface LogSize {
  log: number;
  checkpointed: number;
}

/** A page that many commits change is copied once for this many in the log. */
const DUE_PAGES = 6000;
/** The second pass copies what came during the first, and is much shorter. */
const PASSES = 2;
const IDLE_MS = 10 * SECOND;

// As text, so that the same code runs from the source and from the bundle.
const COPY = `
  const { parentPort, workerData } = require('node:worker_threads');
  const Sqlite = require(workerData.library);
  parentPort.on('message', () => {
    const database = new Sqlite(workerData.file, { fileMustExist: true });
    try {
      database.pragma('synchronous = FULL');
      database.pragma('wal_checkpoint(PASSIVE)');
    } finally {
      database.close();
    }
    parentPort.postMessage(null);
  });
`;

export class Checkpoints {
  #worker: Worker | null = null;
  #running: Promise<void> | null = null;
  #idle?: NodeJS.Timeout;

  constructor(
    private readonly writer: Handle,
    private readonly writersTurn: Semaphore,
  ) {}

  /** Call it between two of the writer's transactions. It never throws. */
  startIfDue(): void {
    this.#running ??= this.#copyIfDue()
      // The log keeps everything, and SQLite's own checkpoint comes later.
      .catch(() => this.#dismissWorker())
      .finally(() => (this.#running = null));
  }

  async stop(): Promise<void> {
    await this.#running;
    await this.#dismissWorker();
  }

  async #copyIfDue(): Promise<void> {
    const [size] = this.writer.run<LogSize>('pragma wal_checkpoint(NOOP)').rows;
    if (!size || size.log - size.checkpointed < DUE_PAGES) return;
    clearTimeout(this.#idle);
    const library = createRequire(import.meta.url).resolve('better-sqlite3');
    const worker = (this.#worker ??= new Worker(COPY, {
      eval: true,
      execArgv: [],
      workerData: { file: this.writer.native.name, library },
    }));
    for (let pass = 0; pass < PASSES; pass++) {
      worker.postMessage(null);
      await once(worker, 'message');
    }
    this.#idle = setTimeout(() => void this.#dismissWorker(), IDLE_MS);
    // The log starts again only once all of it is copied.
    await this.writersTurn.run(() =>
      this.writer.run('pragma wal_checkpoint(PASSIVE)'),
    );
  }

  async #dismissWorker(): Promise<void> {
    clearTimeout(this.#idle);
    const worker = this.#worker;
    this.#worker = null;
    await worker?.terminate();
  }
}
