import { createHash } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

const notSource =
  /^(node_modules|dist|coverage|android|ios|\.expo)$|\.spec\.|\.tsbuildinfo$/;

export function filesUnder(folder: string, skip: RegExp = notSource): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(entry => !skip.test(entry.name))
    .flatMap(entry => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(path, skip) : [path];
    })
    .sort();
}

/** Changes whenever a build from these folders could. */
export function fingerprint(folders: string[]): string {
  const hash = createHash('sha256');
  const files = folders.flatMap(folder => filesUnder(folder));
  for (const file of ['package.json', 'package-lock.json', ...files]) {
    hash.update(file).update(readFileSync(file));
  }
  const inlined = Object.entries(process.env).filter(([name]) =>
    name.startsWith('EXPO_PUBLIC_'),
  );
  return hash.update(JSON.stringify(inlined.sort())).digest('hex');
}
