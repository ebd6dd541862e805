import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radius, space, useColors, type ColorName } from '~/styles';
import { Icon, type IconName } from '../icons/Icon';
import { Text } from '../typography/Text';
import { Tappable } from './Tappable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'plain';
  tone?: 'accent' | 'danger' | 'neutral';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Smaller type, and only as wide as its label. */
  compact?: boolean;
  /** Replaces the label for screen readers, where several buttons share one. */
  'aria-label'?: string;
  tabIndex?: 0 | -1;
  style?: StyleProp<ViewStyle>;
}

const tones = {
  accent: { ink: 'accent', edge: 'accent', onFill: 'onAccent' },
  danger: { ink: 'danger', edge: 'danger', onFill: 'onDanger' },
  neutral: { ink: 'text', edge: 'band', onFill: 'text' },
} satisfies Record<string, Record<string, ColorName>>;

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'accent',
  icon,
  busy,
  disabled,
  compact,
  style,
  tabIndex,
  'aria-label': spoken,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { ink, edge, onFill } = tones[tone];
  const content = variant === 'filled' ? onFill : ink;
  return (
    <Tappable
      aria-label={spoken ?? label}
      aria-busy={busy}
      disabled={disabled}
      tabIndex={tabIndex}
      // A busy button stays enabled, so that the keyboard's focus stays on it.
      onPress={busy ? undefined : onPress}
      feedback="dim"
      style={[
        styles.pill,
        compact ? styles.compact : styles.regular,
        variant === 'filled' && { backgroundColor: colors[edge] },
        variant !== 'plain' && { borderColor: colors[edge] },
        disabled && styles.disabled,
        style,
      ]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon name={icon} size={20} color={content} />
      )}
      <Text
        variant={compact ? 'smallStrong' : 'bodyStrong'}
        color={content}
        centered
        style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    maxWidth: '100%',
    paddingVertical: space.s,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  regular: { minHeight: 48, paddingHorizontal: space.l },
  compact: { alignSelf: 'flex-start', paddingHorizontal: space.l },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
