export { palettes, type ColorName } from './colors';
export {
  defineStyleFor,
  defineStyles,
  SystemScheme,
  useColors,
  useInks,
  useScheme,
} from './theme';
export { radius, size, space } from './tokens';
export {
  barTextScale,
  barTypography,
  typography,
  type TextVariant,
} from './typography';
export { useIsCramped } from './useIsCramped';
