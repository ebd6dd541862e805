import type { TextStyle } from 'react-native';

/** One face at one size. Phones scale it by the system's text size themselves. */
export function typeface(
  face: string,
  points: number,
  line: number,
): TextStyle {
  return { fontFamily: face, fontSize: points, lineHeight: line };
}
