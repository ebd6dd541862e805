import type { ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  barTextScale,
  barTypography,
  typography,
  useInks,
  type ColorName,
  type TextVariant,
} from '~/styles';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Makes it a heading for screen readers. The top bar holds level 1. */
  heading?: 1 | 2 | 3;
  /** Limits how far it grows with the system's text size: for bars and marks only. */
  capped?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  heading,
  capped,
  style,
  ...props
}: TextProps): ReactElement {
  const inks = useInks();
  const asHeading = heading && {
    role: 'heading' as const,
    'aria-level': heading,
  };
  return (
    <NativeText
      {...asHeading}
      maxFontSizeMultiplier={capped ? barTextScale : undefined}
      style={[
        (capped ? barTypography : typography)[variant],
        inks[color],
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
