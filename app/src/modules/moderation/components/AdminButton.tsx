import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Count, IconButton } from '~/common/ui';
import { useActiveCommunity } from '~/services';
import { useOpenReports } from '../hooks/useOpenReports';

/** The way in to Admin, with the number of reports that wait. */
export function AdminButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { count, summary } = useOpenReports(useActiveCommunity().community.id);
  return (
    <View>
      <IconButton
        icon="admin-panel-settings"
        label={count > 0 ? `${t('admin')}, ${summary}` : t('admin')}
        onPress={() => navigation.navigate('Admin')}
      />
      <View aria-hidden style={styles.corner}>
        <Count value={count} overIcon />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: -2, end: -2, pointerEvents: 'none' },
});
