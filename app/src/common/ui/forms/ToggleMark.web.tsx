import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles } from '~/styles';

/** Drawn, because the browser's switch would be a second control inside the row. */
export function ToggleMark({
  on,
  disabled,
}: {
  on: boolean;
  disabled?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.track, on && styles.trackOn, disabled && styles.disabled]}>
      <View style={on ? styles.thumbOn : styles.thumb} />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  track: {
    width: 48,
    height: 28,
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 2,
    borderColor: colors.muted,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  thumb: {
    width: 14,
    height: 14,
    margin: 5,
    borderRadius: 7,
    backgroundColor: colors.muted,
  },
  thumbOn: {
    width: 20,
    height: 20,
    margin: 2,
    borderRadius: 10,
    backgroundColor: colors.onAccent,
  },
  disabled: { opacity: 0.45 },
}));
