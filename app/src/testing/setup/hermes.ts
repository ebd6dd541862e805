// Node has these and Hermes does not, so code that needs one must fail here too.
// They were checked against the Hermes of React Native 0.86: check again with each release.
const missing: [object, string[]][] = [
  [
    Intl,
    [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatToParts']],
  [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [ArrayBuffer.prototype, ['resize', 'transfer']],
  [
    Object.getPrototypeOf(Uint8Array.prototype),
    ['toReversed', 'toSorted', 'with'],
  ],
  [
    Object.getPrototypeOf(Object.getPrototypeOf([].values())),
    'drop every filter find flatMap forEach map reduce some take toArray'.split(
      ' ',
    ),
  ],
  [globalThis, ['FinalizationRegistry', 'Iterator']],
];

for (const [owner, names] of missing) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}
