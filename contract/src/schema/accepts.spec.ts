import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as yup from 'yup';

import { messageInput, routes } from '..';
import { surelyAccepts } from './accepts';

const inputs = [
  messageInput,
  ...Object.values(routes).flatMap(route =>
    [route.body, route.query].filter(Boolean),
  ),
];

const likely = [
  ...[undefined, null, true, 0, 1, 7, 1.5, 501, NaN, '', 'a', 'a\0', [], {}],
  'x'.repeat(81),
  'x'.repeat(2001),
  'long enough to be a password',
  '0b0e7c1e-5a53-4c57-9d2b-3f1f6f0a9c11',
  '2027-03-28T18:00:00Z',
  '2027-02-31T18:00:00Z',
  'anne@example.org',
  'https://example.org',
  'Europe/Paris',
  'FR',
];

const yupAccepts = (schema, value) =>
  schema.isValidSync(value, { strict: true });

/** Mostly good values, so that a single bad field is often the only one. */
function valuesFor(schema) {
  const any = fc.constantFrom(...likely);
  const mostly = good =>
    fc.oneof({ arbitrary: good, weight: 8 }, { arbitrary: any, weight: 1 });
  if (schema.type === 'array') {
    return mostly(fc.array(valuesFor(schema.innerType), { maxLength: 7 }));
  }
  if (schema.type === 'object') {
    const fields = Object.entries(schema.fields);
    return mostly(
      fc.record(Object.fromEntries(fields.map(([n, f]) => [n, valuesFor(f)]))),
    );
  }
  const good = [...likely, ...schema.describe().oneOf].filter(value => {
    try {
      return yupAccepts(schema, value);
    } catch {
      return true;
    }
  });
  return good.length > 0 ? mostly(fc.constantFrom(...good)) : any;
}

const dependsOnAnother = schema =>
  Object.values(schema.fields).some(field => field.deps.length > 0);

test('the quick check agrees with yup on every input of the contract', () => {
  const verdicts = { true: 0, false: 0 };
  for (const schema of inputs) {
    for (const value of fc.sample(valuesFor(schema), {
      seed: 1,
      numRuns: 200,
    })) {
      const expected = !dependsOnAnother(schema) && yupAccepts(schema, value);
      expect(surelyAccepts(schema, value), fc.stringify(value)).toBe(expected);
      verdicts[expected]++;
    }
  }
  expect(Math.min(verdicts.true, verdicts.false)).toBeGreaterThan(1000);
});

test('the quick check leaves a conditional field, and a refused value, to yup', () => {
  const conditional = yup.object({
    kind: yup.string(),
    body: yup.string().when('kind', { is: 'a', then: s => s.required() }),
  });
  expect(surelyAccepts(conditional, { kind: 'a' })).toBe(false);
  expect(surelyAccepts(yup.string().notOneOf(['a']), 'a')).toBe(false);
});
