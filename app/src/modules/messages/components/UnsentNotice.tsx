import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OutboxNotice, Text } from '~/common/ui';
import { space } from '~/styles';
import type { UnsentMessage } from '../utils/entries';

/** Under a message that is held up by more than the network: why, and what to do. */
export function UnsentNotice({
  item,
}: {
  item: UnsentMessage;
}): ReactElement | null {
  const needsAttention =
    item.state === 'refused' || item.state === 'cancelling';
  if (!needsAttention && !item.postponement) return null;
  return (
    <View style={styles.notice}>
      {needsAttention ? (
        <OutboxNotice item={item} />
      ) : (
        <Text variant="caption" color="muted">
          {item.postponement?.message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    width: '100%',
    alignItems: 'flex-end',
    paddingTop: space.xs,
    paddingBottom: space.s,
  },
});
