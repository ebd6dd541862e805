import type { PushNotification } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, IconButton, Tappable, Text, useAnnouncement } from '~/common/ui';
import { defineStyles, size, space } from '~/styles';

interface Props {
  alert: PushNotification;
  /** How many more wait behind this one. */
  others: number;
  onOpen: () => void;
  onDismiss: () => void;
}

export function AlertNotice({
  alert: { title, body },
  others,
  onOpen,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation(['notifications', 'common']);
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useAnnouncement(`${title}. ${body}`);
  return (
    <View role="alert" style={[styles.notice, { top: top + size.bar }]}>
      <Tappable
        aria-label={t('openAlert', { title, body })}
        feedback="dim"
        onPress={onOpen}
        style={styles.target}>
        <Icon name="warning" size={28} color="onDanger" />
        <View style={styles.words}>
          <Text variant="bodyStrong" color="onDanger" capped numberOfLines={3}>
            {title}
          </Text>
          <Text color="onDanger" capped numberOfLines={3}>
            {body}
          </Text>
          {others > 0 && (
            <Text variant="smallStrong" color="onDanger" capped>
              {t('moreAlerts', { count: others })}
            </Text>
          )}
        </View>
      </Tappable>
      <IconButton
        icon="close"
        label={t('common:dismiss')}
        color="onDanger"
        onPress={onDismiss}
      />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  // As high as the Feed's banner for the same alert, so Raise alert stays clear.
  notice: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    backgroundColor: colors.danger,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingLeft: size.gutter,
    paddingVertical: 10,
  },
  words: { flex: 1 },
}));
