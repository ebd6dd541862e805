import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createMask } from './mask';

it.each([
  ['Gate 4521B after 8', 'Is it 4521b?', 'Is it ••••?'],
  ['Gate 4521B after 8', 'gate 4521B  AFTER 8, yes', '••••, yes'],
  ['Gate 4521B after 8', 'The gate shuts after 8', 'The gate shuts after 8'],
  ['Door (45-21).', 'Try 45-21', 'Try ••••'],
  ['code:7788#', 'x7788x', 'x••••x'],
  ['*12#', 'Press *12#', 'Press ••••'],
  ['Rosé', 'ROSE\u0301, not rosée', '••••, not rosée'],
  ['A', 'A cat sat', '•••• cat sat'],
  ['芝麻开门', '密码是芝麻开门吗', '密码是••••吗'],
  ['a.b (c', 'a.b (c axb', '•••• axb'],
  ['  ', 'Nothing to mask', 'Nothing to mask'],
])('with the entry %j, shows %j as %j', (entry, text, shown) => {
  expect(createMask([entry]).hide(text)).toBe(shown);
});

it('masks before it shortens, so no half of a code shows', () => {
  const preview = createMask(['987654']).preview(
    `${'x'.repeat(15)}\n 987654 and on`,
    20,
  );
  expect(preview).toBe(`${'x'.repeat(15)} •••…`);
});

it('takes the longest entry', () => {
  const entry = Array.from({ length: 7000 }, (_, at) => `k${at + 10_000}`).join(
    ' ',
  );
  expect(createMask([entry]).hide('It is K16999')).toBe('It is ••••');
});

it('leaves no code in any text', () => {
  const code = fc.stringMatching(/^[A-Z]{0,2}[0-9]{3,6}$/);
  fc.assert(
    fc.property(code, fc.string(), fc.string(), (secret, before, after) => {
      const mask = createMask([`${before} ${secret} ${after}`]);
      const shown = mask.preview(after + secret.toLowerCase() + before);
      expect(shown.toUpperCase()).not.toContain(secret);
    }),
  );
});
