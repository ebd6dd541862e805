import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '~/styles';
import { Text } from '../typography/Text';

interface Props {
  title: string;
  action?: ReactNode;
}

export function SectionTitle({ title, action }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="subheading" heading={2} style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: size.gutter,
    paddingTop: space.xl,
    paddingBottom: space.s,
  },
  title: { flex: 1 },
});
