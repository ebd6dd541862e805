import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { installBrowser } from './install-browser';
import { runTool } from './run';

interface Counts {
  passed: number;
  failed: number;
}

interface Suite {
  name: string;
  run(reportFile: string): Promise<boolean>;
  count(report: string): Counts;
}

// Vitest writes its report in Jest's format.
function countJest(report: string): Counts {
  const { numPassedTests, numFailedTests } = JSON.parse(report);
  return { passed: numPassedTests, failed: numFailedTests };
}

const suites: Suite[] = [
  {
    name: 'server',
    run: file =>
      runTool('vitest', [
        'run',
        '--reporter=default',
        '--reporter=json',
        `--outputFile=${file}`,
      ]),
    count: countJest,
  },
  {
    name: 'app',
    run: file =>
      runTool('jest', ['--json', `--outputFile=${file}`], { cwd: 'app' }),
    count: countJest,
  },
  {
    name: 'journeys',
    run: async file =>
      (await installBrowser()) &&
      runTool('@playwright/test', ['test', '--reporter=list,json'], {
        env: { PLAYWRIGHT_JSON_OUTPUT_FILE: file },
      }),
    count(report) {
      const { expected, unexpected, flaky } = JSON.parse(report).stats;
      return { passed: expected + flaky, failed: unexpected };
    },
  },
];

const wanted = process.argv.slice(2);
const names = suites.map(suite => suite.name);
if (wanted.some(name => !names.includes(name))) {
  console.error(`The suites are: ${names.join(', ')}`);
  process.exit(2);
}

const reports = mkdtempSync(join(tmpdir(), 'doorstep-reports-'));
const total: Counts = { passed: 0, failed: 0 };
for (const suite of suites) {
  if (wanted.length > 0 && !wanted.includes(suite.name)) continue;
  const file = join(reports, `${suite.name}.json`);
  const succeeded = await suite.run(file);
  const counts = existsSync(file)
    ? suite.count(readFileSync(file, 'utf8'))
    : { passed: 0, failed: 0 };
  total.passed += counts.passed;
  // A suite that breaks outside any test still counts as a failure.
  total.failed += Math.max(counts.failed, succeeded ? 0 : 1);
}
rmSync(reports, { recursive: true });

console.log(`${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed === 0 ? 0 : 1;
