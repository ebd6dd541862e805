import fc from 'fast-check';

const cursor = (json: string): string =>
  Buffer.from(json).toString('base64url');
const DEEP = '<deeply nested>';
const depth = 1900;

/** Each of these is tried in every field of every route. */
export const hostileValues: unknown[] = [
  undefined,
  null,
  true,
  -1,
  1e308,
  '',
  'a\0b',
  'half \ud83d pair',
  "%_\\' OR 1=1; -- $t(errors.internal) {{max}}",
  '__proto__',
  ['a'],
  { constructor: 1, toString: null },
  DEEP,
];

export const hostileCursors: string[] = [
  '[]',
  '{}',
  'null',
  '[1]',
  '["a"]',
  '[1,"\\u0000"]',
  '[1,"\\ud800"]',
  '["\\u0000","\\ud800"]',
  '[1e400,"a"]',
  '[9007199254740991,"a"]',
  '[-9007199254740991,"a"]',
  '[1.5,"a"]',
  '[[1],{}]',
  '[1,1]',
  '["a","a"]',
  '[1,"a","a"]',
  '[1,1,"a"]',
].map(cursor);

export const hostileTimes: string[] = [
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '2027-02-31T00:00:00Z',
  '2027-13-45T25:61',
  '2027-03-28T02:30',
  '2027-01-01T00:00:00+99:99',
  '0001-01-01T00:00',
];

export const anyValue: fc.Arbitrary<unknown> = fc.oneof(
  fc.jsonValue({ maxDepth: 3 }),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' }),
  fc.string({
    unit: fc.constantFrom(
      ...'\0\r\n\t %_\\"\'/.*?([{$\u200d\u0301\u202e',
      '\ud800',
      '\udfff',
    ),
  }),
  fc.date({ noInvalidDate: true }).map(date => date.toISOString()),
  fc.json({ maxDepth: 1 }).map(cursor),
  fc.uuid(),
);

/** Writes the deepest nesting that the server reads, in place of its name. */
export function toJson(value: unknown): string {
  return (JSON.stringify(value) ?? '').replaceAll(
    `"${DEEP}"`,
    '['.repeat(depth) + ']'.repeat(depth),
  );
}

/** As a URL carries it. Half a surrogate pair has no UTF-8 form, so it goes as the bytes that are none. */
export function toUrlPart(value: unknown): string {
  const text =
    typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
  return text
    .split(/\p{Surrogate}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

/** `FUZZ_RUNS=1000 FUZZ_SEED=2` gives a longer, other run. */
export const fuzzing = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  runs: Number(process.env.FUZZ_RUNS ?? 15),
};
