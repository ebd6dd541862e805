import type { TextStyle } from 'react-native';

// React Native's types know only numbers, though react-native-web passes units through.
const rem = (points: number): number => `${points / 16}rem` as never;

/** Sized in rem, so that the browser's text size setting applies as a phone's does. */
export function typeface(
  face: string,
  points: number,
  line: number,
): TextStyle {
  return {
    fontFamily: `${face}, system-ui, sans-serif`,
    fontSize: rem(points),
    lineHeight: rem(line),
  };
}
