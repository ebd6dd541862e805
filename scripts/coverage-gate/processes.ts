import { mergeProcessCovs, type ProcessCov } from '@bcoe/v8-coverage';
import { convert } from 'ast-v8-to-istanbul';
import type { CoverageMapData } from 'istanbul-lib-coverage';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseAstAsync } from 'vitest/node';

function readProcess(file: string, bundle: string): ProcessCov {
  const { result } = JSON.parse(readFileSync(file, 'utf8')) as ProcessCov;
  return { result: result.filter(script => script.url.startsWith(bundle)) };
}

/** What the built command ran in the tests' child processes, traced back to the source. */
export async function coverageOfProcesses(
  folder: string,
): Promise<CoverageMapData[]> {
  const bundle = pathToFileURL('dist/').href;
  const { result: scripts } = mergeProcessCovs(
    readdirSync(folder).map(name => readProcess(join(folder, name), bundle)),
  );
  return Promise.all(
    scripts.map(async script => {
      const code = readFileSync(new URL(script.url), 'utf8');
      const map = readFileSync(new URL(`${script.url}.map`), 'utf8');
      return (await convert({
        code,
        ast: parseAstAsync(code),
        sourceMap: JSON.parse(map),
        coverage: script,
      })) as CoverageMapData;
    }),
  );
}
