/** Lets so many in at once, first come, first served. */
export class Semaphore {
  #free: number;
  readonly #waiting: (() => void)[] = [];

  constructor(places: number) {
    this.#free = places;
  }

  get full(): boolean {
    return this.#free === 0;
  }

  async acquire(): Promise<void> {
    if (this.full) await new Promise<void>(wake => this.#waiting.push(wake));
    else this.#free--;
  }

  release(): void {
    const next = this.#waiting.shift();
    if (next) next();
    else this.#free++;
  }

  async run<Result>(work: () => Result | Promise<Result>): Promise<Result> {
    await this.acquire();
    try {
      return await work();
    } finally {
      this.release();
    }
  }
}
