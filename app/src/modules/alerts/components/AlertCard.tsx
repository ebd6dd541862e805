import type { Alert } from '@doorstep/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider, Photo, Tappable, Text } from '~/common/ui';
import { size, space } from '~/styles';
import { AlertSummary } from './AlertSummary';
import { ReferentNote } from './ReferentNote';
import { UnsentParts } from './UnsentParts';

export function AlertCard({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  return (
    <>
      <Tappable
        onPress={() => navigation.navigate('Alert', { alertId: alert.id })}
        style={styles.card}>
        <AlertSummary alert={alert} />
        {alert.excerpt ? <Text numberOfLines={4}>{alert.excerpt}</Text> : null}
        {alert.photoUrl ? (
          <Photo
            inert
            url={alert.photoUrl}
            label={t('detail.photo')}
            style={styles.photo}
          />
        ) : null}
        {alert.noteExcerpt ? (
          <ReferentNote note={alert.noteExcerpt} lines={3} />
        ) : null}
      </Tappable>
      <UnsentParts alertId={alert.id} />
      <Divider band />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: size.gutter, gap: space.s },
  photo: { width: 160 },
});
