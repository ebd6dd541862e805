const PATIENCE_MS = 30_000;

/** Things that arrive by themselves, which a test waits for without sleeping. */
export class Arrivals<Item> {
  readonly all: Item[] = [];
  #ended = false;
  readonly #taken = new Set<number>();
  readonly #waiting = new Set<() => void>();

  /** Nothing more will come: whoever waits fails at once. */
  end(): void {
    this.#ended = true;
    for (const check of this.#waiting) check();
  }

  add(item: Item): void {
    this.all.push(item);
    for (const check of this.#waiting) check();
  }

  /** The oldest match that no earlier call to `take` has returned. */
  take(what: string, matches: (item: Item) => boolean): Promise<Item> {
    return this.find(what, (item, at) => {
      if (this.#taken.has(at) || !matches(item)) return false;
      this.#taken.add(at);
      return true;
    });
  }

  find(
    what: string,
    matches: (item: Item, at: number) => boolean,
  ): Promise<Item> {
    const missing = new Error(`No ${what} arrived`);
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        this.#waiting.delete(check);
        reject(missing);
      }, PATIENCE_MS);
      const check = (): void => {
        const at = this.all.findIndex(matches);
        if (at < 0 && !this.#ended) return;
        this.#waiting.delete(check);
        clearTimeout(timer);
        if (at < 0) reject(missing);
        else resolve(this.all[at] as Item);
      };
      this.#waiting.add(check);
      check();
    });
  }
}
