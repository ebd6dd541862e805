import { resolve } from 'node:path';
import { expect, test } from 'vitest';

import { tally } from '../coverage-gate/tally';

/** Each statement is [line, column, times run]. */
function report(...statements) {
  const statementMap = statements.map(([line, column]) => ({
    start: { line, column },
  }));
  const s = statements.map(([, , count]) => count);
  return { [resolve('a.ts')]: { statementMap, s } };
}

const goal = { name: 'A', files: ['a.ts'], unit: 'lines', percent: 100 };
const listing = report([1, 0, 1], [1, 9, 0], [2, 0, 0]);

test('a line that no run reached misses the goal, and is named', () => {
  expect(tally(goal, listing, [report([3, 0, 5])])).toEqual({
    total: 2,
    missed: new Map([['a.ts', [2]]]),
    isMet: false,
  });
});

test('another run can reach it', () => {
  expect(tally(goal, listing, [report([2, 4, 1])]).isMet).toBe(true);
});

test('by statements, a refusal that never happened is missed on a line that ran', () => {
  const strict = { ...goal, unit: 'statements' };
  expect(tally(strict, listing, [report([2, 0, 1])]).missed).toEqual(
    new Map([['a.ts', [1]]]),
  );
});

test('a file that no run listed is an error, not a pass', () => {
  expect(() => tally({ ...goal, files: ['b.ts'] }, listing, [])).toThrow(
    'b.ts was not measured',
  );
});
