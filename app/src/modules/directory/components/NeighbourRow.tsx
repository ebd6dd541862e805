import type { DirectoryEntry } from '@doorstep/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Badge, Tappable, Text } from '~/common/ui';
import { useRowTranslation } from '~/i18n';
import { size, space } from '~/styles';

interface Props {
  entry: DirectoryEntry;
  isMe: boolean;
  onOpen: (userId: string) => void;
}

export const NeighbourRow = memo(function NeighbourRow({
  entry,
  isMe,
  onOpen,
}: Props): ReactElement {
  const t = useRowTranslation('directory');
  const { displayName, unitLabel, skills, role } = entry;
  const name = isMe ? t('you', { name: displayName }) : displayName;
  const badge = role === 'referent' ? t('role.referent') : null;
  const details = [unitLabel, skills.join(', ')].filter(Boolean).join(' · ');
  return (
    <Tappable
      aria-label={[name, badge, details].filter(Boolean).join(', ')}
      onPress={() => onOpen(entry.userId)}
      style={styles.row}>
      <Avatar name={displayName} photoUrl={entry.photoUrl} />
      <View style={styles.words}>
        <View style={styles.nameLine}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          {badge && <Badge label={badge} tone="accent" />}
        </View>
        {details ? (
          <Text variant="small" color="muted" numberOfLines={2}>
            {details}
          </Text>
        ) : null}
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 68,
    paddingHorizontal: size.gutter,
    paddingVertical: space.s,
  },
  words: { flex: 1, gap: 2 },
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
  },
  name: { flexShrink: 1 },
});
