import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';

import { buildServer } from './server';
import { fingerprint } from './sources';
import { buildViewer } from './viewer';
import { buildWeb } from './web';

const steps = [
  { name: 'server', from: ['server', 'contract'], build: buildServer },
  { name: 'viewer', from: ['server/viewer'], build: buildViewer },
  { name: 'web', from: ['app', 'contract'], build: buildWeb },
];
const wanted = process.argv.slice(2);

await mkdir('dist', { recursive: true });
for (const { name, from, build } of steps) {
  if (wanted.length > 0 && !wanted.includes(name)) continue;
  const stampFile = `dist/.${name}-built`;
  const stamp = fingerprint([...from, 'scripts/build']);
  if (existsSync(stampFile) && (await readFile(stampFile, 'utf8')) === stamp) {
    continue;
  }
  console.error(`Building: ${name}`);
  await rm(stampFile, { force: true });
  await build();
  await writeFile(stampFile, stamp);
}
