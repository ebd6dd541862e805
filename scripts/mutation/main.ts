// Removes the server's access checks one at a time, in memory, and fails if no
// test notices. A pattern narrows the checks; --again reuses the first run.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, dirname, relative, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { createVitest } from 'vitest/node';

import { serverFiles } from '../coverage-gate/goals';
import { findChecks, withProbes } from './checks';
import type { Sighting } from './probe';

const { values, positionals } = parseArgs({
  options: { again: { type: 'boolean' } },
  allowPositionals: true,
});
const wanted = new RegExp(positionals[0] ?? '');
const traceFile = resolve('.cache/mutation-trace.jsonl');
const checksByFile = new Map(
  serverFiles.map(file => [resolve(file), findChecks(file)]),
);

const vitest = await createVitest(
  'test',
  {
    config: false,
    watch: false,
    root: 'server',
    // The built command has no probes, and random input proves no rule.
    exclude: ['**/*.system.spec.ts', '**/input.spec.ts', '**/node_modules/**'],
    setupFiles: [resolve('scripts/mutation/probe.ts')],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    bail: 1,
    silent: true,
    reporters: [{}],
  },
  {
    plugins: [
      {
        name: 'probes',
        enforce: 'pre',
        transform: (code, id) => withProbes(code, checksByFile.get(id) ?? []),
      },
    ],
  },
);
vitest.provide('traceFile', traceFile);
await vitest.standalone();

/** The first test that fails with this check removed. */
async function firstFailure(
  removed: string | null,
  files: string[],
): Promise<string | undefined> {
  vitest.provide('removed', removed);
  const specifications = await vitest.globTestSpecifications(files);
  await vitest.runTestSpecifications(specifications);
  const failed = specifications.find(
    each => !each.testModule?.ok(),
  )?.testModule;
  if (!failed) return undefined;
  const [test] = failed.children.allTests('failed');
  return `${relative('server/src', failed.moduleId)}: ${test?.name ?? 'its set-up'}`;
}

if (!values.again) {
  mkdirSync(dirname(traceFile), { recursive: true });
  writeFileSync(traceFile, '');
  const failure = await firstFailure(null, []);
  if (failure) throw new Error(`With nothing removed, this fails: ${failure}`);
}
const sightings = readFileSync(traceFile, 'utf8')
  .trim()
  .split('\n')
  .map(line => JSON.parse(line) as Sighting);

/** The test files where a check acted: its module's and the security ones first, soonest first. */
function witnessesOf(check: string): string[] {
  const [, module = 'platform'] = /modules\/(\w+)/.exec(check) ?? [];
  const isNear = (file: string): boolean =>
    file.includes(`/${module}/`) || basename(dirname(file)) === 'security';
  return sightings
    .filter(([name]) => name === check)
    .sort((a, b) => +isNear(b[1]) - +isNear(a[1]) || a[2] - b[2])
    .map(([, file]) => file);
}

const checks = [...checksByFile.values()]
  .flat()
  .filter(({ name }) => wanted.test(name));
let unnoticed = 0;
for (const { name } of checks) {
  let failure: string | undefined;
  for (const file of witnessesOf(name)) {
    failure ??= await firstFailure(name, [file]);
  }
  console.log(failure ? `${name}\n  fails ${failure}` : `${name}\n  UNNOTICED`);
  if (!failure) unnoticed++;
}
await vitest.close();
console.log(`${checks.length} checks removed, ${unnoticed} unnoticed`);
process.exit(unnoticed === 0 ? 0 : 1);
