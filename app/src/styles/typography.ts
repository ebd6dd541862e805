import { typeface } from './typeface';

const regular = 'Roboto-Regular';
const medium = 'Roboto-Medium';
const bold = 'Roboto-Bold';

export const typography = {
  display: typeface(bold, 30, 36),
  title: typeface(bold, 24, 30),
  heading: typeface(bold, 20, 26),
  subheading: typeface(medium, 18, 24),
  body: typeface(regular, 16, 22),
  bodyStrong: typeface(medium, 16, 22),
  small: typeface(regular, 14, 20),
  smallStrong: typeface(medium, 14, 20),
  caption: typeface(regular, 12, 16),
  captionStrong: typeface(medium, 12, 16),
};

export type TextVariant = keyof typeof typography;
