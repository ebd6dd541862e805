import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '~/common/ui';
import { useActiveCommunity, useMemberships, useServices } from '~/services';
import { useActiveAlertCounts } from '../hooks/useActiveAlertCounts';

/** Alerts of the other communities, which may have come while the app was closed. */
export function AlertsElsewhere(): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const { session } = useServices();
  const counts = useActiveAlertCounts();
  const here = useActiveCommunity().community;
  return (
    <>
      {useMemberships().map(({ community: { id, name } }) => {
        const count = counts.get(id);
        return count && id !== here.id ? (
          <Banner
            key={id}
            tone="danger"
            icon="apartment"
            title={name}
            message={t('banner.elsewhere', { count })}
            onPress={() => {
              session.selectCommunity(id);
              navigation.navigate('Alerts');
            }}
          />
        ) : null;
      })}
    </>
  );
}
