import { languages } from '@doorstep/contract';
import { readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { describe, expect, test } from 'vitest';

import { filesUnder } from '../build/sources';

const root = join(import.meta.dirname, '../..');
const files = ['app', 'server', 'contract']
  .flatMap(workspace => filesUnder(join(root, workspace, 'locales')))
  .map(file => relative(root, file).replaceAll('\\', '/'));

const inLanguage = (file: string, language: string) =>
  file.replace(/locales\/\w+/, `locales/${language}`);

function texts(node: unknown, path = ''): [key: string, text: string][] {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node as object).flatMap(([key, child]) =>
    texts(child, `${path}/${key}`),
  );
}

/** Each key, with the values that its text takes. */
function shapeOf(file: string) {
  const entries = texts(JSON.parse(readFileSync(join(root, file), 'utf8')));
  return Object.fromEntries(
    entries
      // French has a form for millions, and may spell out "one".
      .filter(([key]) => !key.endsWith('_many'))
      .map(([key, text]) => {
        const values = [...text.matchAll(/{{\s*(\w+)/g)].map(match => match[1]);
        const needed = values.filter(
          name => !(name === 'count' && key.endsWith('_one')),
        );
        return [key, text.trim() ? [...new Set(needed)].sort() : 'empty'];
      }),
  );
}

describe.each([...new Set(files.map(file => inLanguage(file, 'en')))])(
  '%s',
  english => {
    test.each(languages.filter(language => language !== 'en'))(
      'has the same keys and values in %s',
      language => {
        expect(shapeOf(inLanguage(english, language))).toEqual(
          shapeOf(english),
        );
      },
    );
  },
);
