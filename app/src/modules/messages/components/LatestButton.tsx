import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '~/common/ui';
import { defineStyles, radius, size, space } from '~/styles';

interface Props {
  unreadCount: number;
  onPress: () => void;
}

/** Floats over a thread that is scrolled away from its end. */
export function LatestButton({ unreadCount, onPress }: Props): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  return unreadCount > 0 ? (
    <View style={styles.lane}>
      <Button
        compact
        icon="arrow-downward"
        label={t('thread.newMessages', { count: unreadCount })}
        onPress={onPress}
      />
    </View>
  ) : (
    <View style={styles.disc}>
      <IconButton
        icon="keyboard-arrow-down"
        label={t('thread.toLatest')}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  lane: {
    position: 'absolute',
    left: size.gutter,
    right: size.gutter,
    bottom: space.s,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  disc: {
    position: 'absolute',
    right: size.gutter,
    bottom: space.s,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
}));
