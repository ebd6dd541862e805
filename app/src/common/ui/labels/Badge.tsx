import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { defineStyleFor, radius, space, useColors } from '~/styles';
import { Icon, type IconName } from '../icons/Icon';
import { Text } from '../typography/Text';
import { tones, type Tone } from './tones';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Badge = memo(function Badge({
  label,
  tone = 'neutral',
  icon,
}: Props): ReactElement {
  const { ink, wash } = tones[tone];
  const ground = filled(useColors()[wash]);
  return (
    <View style={styles.slot}>
      <View style={[styles.badge, ground]}>
        {icon && <Icon name={icon} size={14} color={ink} />}
        <Text variant="captionStrong" color={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
});

const filled = defineStyleFor((backgroundColor: string) => ({
  backgroundColor,
}));

const styles = StyleSheet.create({
  // Keeps the badge as wide as its label in a column, and centred in a row.
  slot: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.bubble,
  },
  label: { flexShrink: 1 },
});
