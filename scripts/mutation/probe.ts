// Runs before each test file: switches one check off, or notes those that act.
import { appendFileSync } from 'node:fs';
import { expect, inject } from 'vitest';

declare module 'vitest' {
  interface ProvidedContext {
    removed: string | null;
    traceFile: string;
  }
}

export type Sighting = [check: string, testFile: string, afterMs: number];

const removed = inject('removed');
const seen = new Set<string>();

function note(check: string): void {
  if (removed !== null || seen.has(check)) return;
  seen.add(check);
  const { testPath = '' } = expect.getState();
  const sighting: Sighting = [check, testPath, performance.now()];
  appendFileSync(inject('traceFile'), `${JSON.stringify(sighting)}\n`);
}

const probe = {
  test(check: string, letsIn: boolean, value: unknown): unknown {
    if (Boolean(value) !== letsIn) note(check);
    return check === removed ? letsIn : value;
  },
  async guard(check: string, call: () => Promise<unknown>): Promise<void> {
    if (check === removed) return;
    await call().catch((refusal: unknown) => {
      note(check);
      throw refusal;
    });
  },
  skips(check: string): boolean {
    note(check);
    return check === removed;
  },
};

Object.assign(globalThis, { probe });
