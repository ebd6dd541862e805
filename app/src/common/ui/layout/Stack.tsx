import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { size, space } from '~/styles';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Adds the gutter on every side. */
  padded?: boolean;
}

/** Children one under another. */
export function Stack({
  gap = 'm',
  padded,
  style,
  ...props
}: Props): ReactElement {
  return (
    <View
      style={[{ gap: space[gap] }, padded && styles.padded, style]}
      {...props}
    />
  );
}

/** Children side by side, wrapping when large text leaves no room. */
export function Inline({ gap = 's', style, ...props }: Props): ReactElement {
  return <Stack gap={gap} style={[styles.inline, style]} {...props} />;
}

const styles = StyleSheet.create({
  padded: { padding: size.gutter },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
