// Node has these and Hermes does not, so code that needs one must fail here too.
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
  [Array.prototype, ['toSorted']],
];

for (const [owner, names] of missing) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}
