import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, usePageItems } from '~/common/ui';
import { useDates } from '~/i18n';
import { useInfoEntries } from '~/modules/info';
import { useActiveCommunity } from '~/services';
import { useAlerts } from '../hooks/useAlerts';
import { categoryIcons } from '../utils/looks';
import { UnsentAlerts } from './UnsentAlerts';

function OngoingAlerts(): ReactElement | null {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const dates = useDates();
  const query = useAlerts(useActiveCommunity().community.id, 'unresolved');
  const alerts = usePageItems(query);
  const [latest] = alerts;
  if (!latest) return null;

  const category = t(`category.${latest.category}`);
  const look = {
    tone: alerts.some(alert => alert.status === 'active')
      ? 'danger'
      : 'warning',
    icon: categoryIcons[latest.category],
  } as const;
  return alerts.length === 1 ? (
    <Banner
      {...look}
      title={t('banner.one', { category })}
      message={`${t(`status.${latest.status}`)} · ${dates.recent(latest.raisedAt ?? latest.createdAt)}`}
      onPress={() => navigation.navigate('Alert', { alertId: latest.id })}
    />
  ) : (
    <Banner
      {...look}
      title={t('banner.several', {
        number: `${alerts.length}${query.hasNextPage ? '+' : ''}`,
      })}
      message={t('banner.latest', { category })}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}

/** Your unsent alerts, then the community's ongoing ones. Nothing while all is well. */
export function ActiveAlertBanner(): ReactElement {
  // Saves the contacts that an unsent alert offers, also for someone who never opened Info.
  useInfoEntries(useActiveCommunity().community.id);
  return (
    <>
      <UnsentAlerts />
      <OngoingAlerts />
    </>
  );
}
