// Merges what the test runs left in coverage/, and fails below a goal.
import type { CoverageMapData } from 'istanbul-lib-coverage';
import { existsSync, readFileSync } from 'node:fs';

import { goals } from './goals';
import { coverageOfProcesses } from './processes';
import { tally } from './tally';

function readReport(run: string): CoverageMapData {
  const file = `coverage/${run}/coverage-final.json`;
  if (existsSync(file)) return JSON.parse(readFileSync(file, 'utf8'));
  console.error(`${file} is missing: run "npm run coverage".`);
  process.exit(2);
}

const listing = readReport('sqlite');
const others = [
  readReport('postgres'),
  readReport('app'),
  ...(await coverageOfProcesses('coverage/processes')),
];

for (const goal of goals) {
  const { total, missed, isMet } = tally(goal, listing, others);
  const ran = total - [...missed.values()].flat().length;
  const percent = Math.floor((ran / total) * 1000) / 10;
  console.log(
    `${goal.name}: ${percent}% (${ran} of ${total} ${goal.unit}), ${isMet ? 'meeting' : 'BELOW'} its goal of ${goal.percent}%`,
  );
  if (!isMet) process.exitCode = 1;
  if (isMet && !process.argv.includes('--missed')) continue;
  for (const [file, lines] of missed) {
    console.log(`  ${file}: ${lines.join(', ')}`);
  }
}
