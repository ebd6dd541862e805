import { newId } from '../ids';
import type { Batch } from './packets';

/** A server that takes longer is dead or cut off, and will hear a gap. */
const PATIENCE_MS = 3000;

/** Lets one server wait until the others have heard what it sent. */
export class Receipts {
  readonly #awaited = new Map<string, (signer: string) => void>();
  readonly #toAsk: string[] = [];
  readonly #toSign: string[] = [];

  get hasNews(): boolean {
    return this.#toAsk.length + this.#toSign.length > 0;
  }

  /** Resolves once each of these servers has had the next batch. */
  askOf(servers: Set<string>): Promise<void> {
    const id = newId();
    this.#toAsk.push(id);
    return new Promise(resolve => {
      const finish = (): void => {
        clearTimeout(timer);
        this.#awaited.delete(id);
        resolve();
      };
      const timer = setTimeout(finish, PATIENCE_MS);
      this.#awaited.set(id, signer => {
        servers.delete(signer);
        if (servers.size === 0) finish();
      });
    });
  }

  takeNews(): Pick<Batch, 'asks' | 'signs'> {
    return { asks: this.#toAsk.splice(0), signs: this.#toSign.splice(0) };
  }

  hear(sender: string, { asks = [], signs = [], last }: Batch): void {
    this.#toSign.push(...asks);
    for (const id of last ? [...this.#awaited.keys()] : signs) {
      this.#awaited.get(id)?.(sender);
    }
  }
}
