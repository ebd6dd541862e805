import type { TextStyle } from 'react-native';

// React Native's types know only numbers, though react-native-web passes units through.
function scaled(points: number, maxScale?: number): number {
  const rem = `${points / 16}rem`;
  return (maxScale ? `min(${rem}, ${points * maxScale}px)` : rem) as never;
}

/** Sized in rem, so that the browser's text size setting applies as a phone's does. */
export function typeface(
  face: string,
  points: number,
  line: number,
  maxScale?: number,
): TextStyle {
  return {
    fontFamily: `${face}, system-ui, sans-serif`,
    fontSize: scaled(points, maxScale),
    lineHeight: scaled(line, maxScale),
  };
}
