import { basename } from 'node:path';
import { parentPort, Worker } from 'node:worker_threads';
import { codeOf, reasonOf } from './host-error';
import type { Log } from './log';

type Call<Input> = { id: number; input: Input } | 'stop';

type Reply<Output> =
  | { id: number; output: Output }
  /** As fields, since an error would lose its code on the way. */
  | { id: number; error: { message: string; code: string; stack?: string } }
  | 'ready';

/** Calls a function that a worker's file has given to `answerCalls`. */
export class Thread<Input, Output> {
  /** False until it has started, and once it has ended. */
  isReady = false;
  readonly #worker: Worker;
  readonly #ended: Promise<void>;
  readonly #calls = new Map<
    number,
    [(output: Output) => void, (error: Error) => void]
  >();
  #lastId = 0;

  constructor(file: string, workerData: unknown, log: Log) {
    this.#worker = new Worker(file, { workerData });
    this.#worker.on('message', reply => this.#hear(reply));
    this.#worker.once('message', () => log.info(`Started ${basename(file)}`));
    this.#worker.on('error', err => log.error({ err }, 'A thread failed'));
    this.#ended = new Promise<void>(end =>
      this.#worker.on('exit', () => end()),
    ).then(() => {
      this.isReady = false;
      for (const [, reject] of this.#calls.values())
        reject(new Error('The thread ended'));
    });
  }

  async call(input: Input): Promise<Output> {
    if (!this.isReady) throw new Error('The thread is not running');
    const id = ++this.#lastId;
    this.#worker.postMessage({ id, input } satisfies Call<Input>);
    return new Promise((...settle) => this.#calls.set(id, settle));
  }

  /** Call it once every call has been answered. */
  stop(): Promise<void> {
    this.#worker.postMessage('stop' satisfies Call<Input>);
    return this.#ended;
  }

  #hear(reply: Reply<Output>): void {
    if (reply === 'ready') return void (this.isReady = true);
    const [resolve, reject] = this.#calls.get(reply.id) ?? [];
    this.#calls.delete(reply.id);
    if ('output' in reply) resolve?.(reply.output);
    else reject?.(Object.assign(new Error(), reply.error));
  }
}

/** For a worker's file. The thread ends once `close` has let go of all that it holds. */
export function answerCalls<Input, Output>(
  work: (input: Input) => Promise<Output>,
  close: () => Promise<void>,
): void {
  const reply = (message: Reply<Output>) => parentPort?.postMessage(message);
  parentPort?.on('message', async (call: Call<Input>) => {
    if (call === 'stop') return close().then(() => parentPort?.close());
    const { id, input } = call;
    try {
      reply({ id, output: await work(input) });
    } catch (error) {
      const { stack } = error as Error;
      reply({
        id,
        error: { message: reasonOf(error), code: codeOf(error), stack },
      });
    }
  });
  reply('ready');
}
