import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, type IconName } from '~/common/ui';
import { space } from '~/styles';

/** An event's date, or an item's place. */
export function Fact({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} color="accent" />
      <Text variant="smallStrong" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  text: { flex: 1 },
});
