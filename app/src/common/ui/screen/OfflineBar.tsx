import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '~/services';
import { defineStyles, size, space } from '~/styles';
import { Icon } from '../icons/Icon';
import { Text } from '../typography/Text';

export function OfflineBar(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const offline = useIsOffline();
  return (
    <View aria-live="polite">
      {offline && (
        <View style={styles.bar}>
          <Icon name="cloud-off" size={14} />
          <Text
            variant="captionStrong"
            color="muted"
            capped
            style={styles.text}>
            {t('offline.bar')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: size.gutter,
    paddingVertical: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  text: { flexShrink: 1 },
}));
