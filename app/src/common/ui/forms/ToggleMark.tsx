import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useColors } from '~/styles';

/** The platform's switch, as a picture: the row around it takes the press. */
export function ToggleMark({
  on,
  disabled,
}: {
  on: boolean;
  disabled?: boolean;
}): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.untouched}>
      <Switch
        value={on}
        disabled={disabled}
        trackColor={{ true: colors.accent, false: colors.band }}
        thumbColor="white"
      />
    </View>
  );
}

const styles = StyleSheet.create({ untouched: { pointerEvents: 'none' } });
