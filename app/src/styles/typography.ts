import { StyleSheet } from 'react-native';
import { typeface } from './typeface';

const regular = 'Roboto-Regular';
const medium = 'Roboto-Medium';
const bold = 'Roboto-Bold';

function typeScale(maxScale?: number) {
  return StyleSheet.create({
    display: typeface(bold, 30, 36, maxScale),
    title: typeface(bold, 24, 30, maxScale),
    heading: typeface(bold, 20, 26, maxScale),
    subheading: typeface(medium, 18, 24, maxScale),
    body: typeface(regular, 16, 22, maxScale),
    bodyStrong: typeface(medium, 16, 22, maxScale),
    small: typeface(regular, 14, 20, maxScale),
    smallStrong: typeface(medium, 14, 20, maxScale),
    caption: typeface(regular, 12, 16, maxScale),
    captionStrong: typeface(medium, 12, 16, maxScale),
  });
}

export const typography = typeScale();

/** Text in bars and marks grows only this far, so that large text leaves room for content. */
export const barTextScale = 1.3;
export const barTypography = typeScale(barTextScale);

export type TextVariant = keyof typeof typography;
