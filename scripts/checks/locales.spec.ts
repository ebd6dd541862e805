import { languages } from '@doorstep/contract';
import { ESLint } from 'eslint';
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

const frenchFaults = {
  'needs a no-break space':
    /[^\u00a0\d][;?!»%]|[^\u00a0\d]:(?!\/\/)|«[^\u00a0]/,
  'needs a curly apostrophe': /'/,
  // "de Anne" should be "d’Anne", and no rule tells "d’Hélène" from "de Hassan".
  'may need an elision':
    /\b(de|que|le|la) {{(name|names|sender|community|city|title|address)}}/i,
};

function frenchFaultsIn(text: string): string[] {
  return Object.entries(frenchFaults)
    .filter(([, pattern]) => pattern.test(text))
    .map(([fault]) => `${text}: ${fault}`);
}

test('French follows its typography, and puts no name where it would elide', () => {
  const french = files
    .filter(file => file === inLanguage(file, 'fr'))
    .flatMap(file => texts(JSON.parse(readFileSync(join(root, file), 'utf8'))));
  expect(french.length).toBeGreaterThan(500);
  expect(french.flatMap(([, text]) => frenchFaultsIn(text))).toEqual([]);
  expect(frenchFaultsIn("C'est la photo de {{name}} ?")).toHaveLength(3);
});

test('the linter refuses text written into a component', async () => {
  const lines = [
    'export const a = <Text>Hello</Text>;',
    'export const b = <ListRow subtitle="Hello" />;',
    "export const c = <Button label={busy ? 'Hello' : t('send')} />;",
    "confirm({ confirmLabel: 'Hello' });",
    "toast('Hello');",
  ];
  const filePath = join(root, 'app/src/Sample.tsx');
  const [{ messages }] = await new ESLint({ cwd: root }).lintText(
    lines.join('\n'),
    { filePath },
  );
  const refused = messages.filter(({ ruleId }) =>
    /no-(literal-string|restricted-syntax)/.test(ruleId ?? ''),
  );
  expect(refused.map(({ line }) => line)).toEqual([1, 2, 3, 4, 5]);
}, 60_000);
