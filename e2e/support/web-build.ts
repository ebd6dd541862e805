import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { filesUnder } from '../../scripts/build/sources';
import { test } from './fixtures';

interface WebBuild {
  folder: string;
  edit(file: RegExp, from: RegExp, to: string): Promise<void>;
}

/** Serves a copy of the web build, which the journey may change. */
export const testOnCopy = test.extend<{ webBuild: WebBuild }>({
  // eslint-disable-next-line no-empty-pattern
  async webBuild({}, use) {
    const folder = await mkdtemp(join(tmpdir(), 'doorstep-web-'));
    await cp('dist/web', folder, {
      recursive: true,
      filter: path => !/\.(br|gz)$/.test(path),
    });
    await use({
      folder,
      async edit(name, from, to) {
        const file = filesUnder(folder).find(path => name.test(path))!;
        const text = await readFile(file, 'utf8');
        if (text.search(from) < 0) throw new Error(`${file} has no ${from}`);
        await writeFile(file, text.replace(from, to));
      },
    });
    await rm(folder, { recursive: true });
  },
  serverOptions: ({ webBuild }, use) => use({ webDir: webBuild.folder }),
});
