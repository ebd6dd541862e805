import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, useIsCramped } from '~/styles';
import { Avatar } from '../avatar/Avatar';
import { Button } from '../buttons/Button';
import type { IconName } from '../icons/Icon';
import { Text } from '../typography/Text';
import { spokenAtOnce, useAnnouncement } from './useAnnouncement';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: { label: string; onPress: () => void; busy?: boolean };
  /** Screen readers speak the title when it appears. */
  announced?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  announced,
}: Props): ReactElement {
  useAnnouncement(announced ? title : null);
  const cramped = useIsCramped();
  return (
    <View style={[styles.centre, cramped && styles.close]}>
      {!cramped && <Avatar icon={icon} size={72} />}
      <Text
        {...(announced && spokenAtOnce)}
        variant="subheading"
        centered
        style={styles.words}>
        {title}
      </Text>
      {message ? (
        <Text color="muted" centered style={styles.words}>
          {message}
        </Text>
      ) : null}
      {action && (
        <Button {...action} variant="outlined" style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    paddingHorizontal: space.xl,
    paddingVertical: 48,
  },
  close: { paddingHorizontal: size.gutter, paddingVertical: space.l },
  words: { maxWidth: '100%' },
  action: { marginTop: space.xs, paddingHorizontal: space.xl },
});
