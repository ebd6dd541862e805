import { createHash } from 'node:crypto';

/** Chance that repeats: the same seed gives the same throws. */
export class Dice {
  private pool = Buffer.alloc(0);
  private refills = 0;

  constructor(private readonly seed: number) {}

  fraction = (): number => {
    if (this.pool.length === 0) {
      this.pool = createHash('shake128', { outputLength: 4096 })
        .update(`${this.seed}/${this.refills++}`)
        .digest();
    }
    const value = this.pool.readUInt32LE() / 2 ** 32;
    this.pool = this.pool.subarray(4);
    return value;
  };

  chance(probability: number): boolean {
    return this.fraction() < probability;
  }

  /** A whole number, either end included. */
  between(least: number, most: number): number {
    return least + Math.floor(this.fraction() * (most - least + 1));
  }

  pick<T>(options: readonly T[]): T | undefined {
    return options[this.between(0, options.length - 1)];
  }

  one<T>(options: readonly T[]): T {
    const choice = this.pick(options);
    if (choice === undefined) throw new Error('Nothing to choose from');
    return choice;
  }
}
