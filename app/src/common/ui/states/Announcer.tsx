import { useState, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  text: string | null;
  /** What the text tells of. A new one is spoken even in the same words. */
  subject?: string;
}

/** Shows nothing. A screen reader speaks the text each time it changes. */
export function Announcer({ text, subject }: Props): ReactElement {
  const [last, setLast] = useState({ subject, isPadded: false });
  if (subject !== last.subject) setLast({ subject, isPadded: !last.isPadded });
  const words = text && last.isPadded ? `${text}\u00a0` : text;
  useAnnouncement(words);
  return (
    <Text aria-live="polite" style={styles.unseen}>
      {words}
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
