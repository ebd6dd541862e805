import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDates } from '~/i18n';
import { space } from '~/styles';
import { Avatar } from '../avatar/Avatar';
import type { IconName } from '../icons/Icon';
import { Text } from '../typography/Text';

interface Props {
  name: string;
  photoUrl?: string | null;
  icon?: IconName;
  /** When it was written. */
  time?: string | number;
  /** Follows the time: "Edited", "Neighbourhood". */
  detail?: string | null;
  badge?: ReactNode;
}

export function AuthorLine({
  name,
  photoUrl,
  icon,
  time,
  detail,
  badge,
}: Props): ReactElement {
  const dates = useDates();
  const secondLine = [time && dates.recent(time), detail]
    .filter(Boolean)
    .join(' · ');
  const nameText = (
    <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
      {name}
    </Text>
  );
  return (
    <View style={styles.line}>
      <Avatar name={name} photoUrl={photoUrl} icon={icon} />
      <View style={styles.words}>
        {badge ? (
          <View style={styles.nameLine}>
            {nameText}
            {badge}
          </View>
        ) : (
          nameText
        )}
        {secondLine ? (
          <Text variant="small" color="muted">
            {secondLine}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1 },
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
  },
  name: { flexShrink: 1 },
});
