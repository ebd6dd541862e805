export { palettes, type ColorName } from './colors';
export { defineStyles, useColors, useScheme } from './theme';
export { radius, size, space } from './tokens';
export {
  barTextScale,
  barTypography,
  typography,
  type TextVariant,
} from './typography';
export { useIsCramped } from './useIsCramped';
