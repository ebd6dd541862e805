import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { defineStyleFor, size, space } from '~/styles';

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
    <View style={[spaced(gap), padded && styles.padded, style]} {...props} />
  );
}

/** Children side by side, wrapping when large text leaves no room. */
export function Inline({ gap = 's', style, ...props }: Props): ReactElement {
  return <Stack gap={gap} style={[styles.inline, style]} {...props} />;
}

const spaced = defineStyleFor((gap: keyof typeof space) => ({
  gap: space[gap],
}));

const styles = StyleSheet.create({
  padded: { padding: size.gutter },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
