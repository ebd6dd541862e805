import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Inline } from '~/common/ui';
import { size, space } from '~/styles';

/** The Feed's way to raise an alert, and to the list of them. */
export function RaiseAlertButton(): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  return (
    <Inline style={styles.row}>
      <Button
        tone="danger"
        icon="campaign"
        label={t('raise')}
        onPress={() => navigation.navigate('AlertNew')}
        style={styles.raise}
      />
      <Button
        variant="outlined"
        tone="neutral"
        label={t('title')}
        onPress={() => navigation.navigate('Alerts')}
        style={styles.list}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: size.gutter,
    paddingTop: space.m,
    paddingBottom: space.s,
  },
  raise: { flexGrow: 4 },
  list: { flexGrow: 1 },
});
