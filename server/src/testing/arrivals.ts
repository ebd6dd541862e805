const PATIENCE_MS = 15_000;

/** Things that arrive by themselves, which a test waits for without sleeping. */
export class Arrivals<Item> {
  readonly all: Item[] = [];
  readonly #taken = new Set<number>();
  readonly #waiting = new Set<() => void>();

  add(item: Item): void {
    this.all.push(item);
    for (const check of this.#waiting) check();
  }

  /** The oldest match that no earlier call has returned. */
  take(what: string, matches: (item: Item) => boolean): Promise<Item> {
    const missing = new Error(`No ${what} arrived`);
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        this.#waiting.delete(check);
        reject(missing);
      }, PATIENCE_MS);
      const check = (): void => {
        const at = this.all.findIndex(
          (item, index) => !this.#taken.has(index) && matches(item),
        );
        if (at < 0) return;
        this.#taken.add(at);
        this.#waiting.delete(check);
        clearTimeout(timer);
        resolve(this.all[at] as Item);
      };
      this.#waiting.add(check);
      check();
    });
  }
}
