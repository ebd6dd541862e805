import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, useColors } from '~/styles';

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.centre}>
      <ActivityIndicator
        size="large"
        color={useColors().accent}
        aria-label={t('loading')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xxl,
  },
});
