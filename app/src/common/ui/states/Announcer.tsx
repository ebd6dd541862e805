import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useAnnouncement } from './useAnnouncement';

/** Shows nothing. A screen reader speaks the text each time it changes. */
export function Announcer({ text }: { text: string | null }): ReactElement {
  useAnnouncement(text);
  return (
    <Text aria-live="polite" style={styles.unseen}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    color: 'transparent',
  },
});
