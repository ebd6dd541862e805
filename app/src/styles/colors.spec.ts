import { palettes, type ColorName } from './colors';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map(start => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

const inks = [
  'text',
  'muted',
  'accent',
  'danger',
  'success',
  'warning',
] as const;
const grounds = [
  'page',
  'raised',
  'inset',
  'accentWash',
  'dangerWash',
  'successWash',
  'warningWash',
] as const;
const pairs: [ColorName, ColorName][] = [
  ...inks.flatMap(ink =>
    grounds.map((ground): [ColorName, ColorName] => [ink, ground]),
  ),
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['text', 'band'],
];

test.each(Object.entries(palettes))(
  '%s text keeps a contrast of 4.5 on every ground',
  (_scheme, colors) => {
    const weak = pairs.filter(pair => {
      const levels = pair.map(name => luminance(colors[name]) + 0.05);
      return Math.max(...levels) / Math.min(...levels) < 4.5;
    });
    expect(weak).toEqual([]);
  },
);
