import type { TextStyle } from 'react-native';

/** One face at one size. A phone scales it by itself, and takes any cap as a prop of the text. */
export function typeface(
  face: string,
  points: number,
  line: number,
  _maxScale?: number,
): TextStyle {
  return { fontFamily: face, fontSize: points, lineHeight: line };
}
