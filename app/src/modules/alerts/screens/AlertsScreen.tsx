import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '~/common/routes';
import {
  EmptyState,
  IconButton,
  List,
  Screen,
  SectionTitle,
  usePageItems,
} from '~/common/ui';
import { useActiveCommunity, useOutboxItems } from '~/services';
import { AlertCard } from '../components/AlertCard';
import { UnsentAlerts } from '../components/UnsentAlerts';
import { useAlerts } from '../hooks/useAlerts';
import { raiseAlert } from '../service/alertsSync';

export function AlertsScreen({
  navigation,
}: ScreenProps<'Alerts'>): ReactElement {
  const { t } = useTranslation('alerts');
  const { community } = useActiveCommunity();
  const hasUnsent = useOutboxItems(raiseAlert).length > 0;
  const ongoingQuery = useAlerts(community.id, 'unresolved');
  const resolvedQuery = useAlerts(community.id, 'resolved');
  const ongoing = usePageItems(ongoingQuery);
  const resolved = usePageItems(resolvedQuery);

  // The resolved ones follow once every ongoing one is in, so a list that failed to load never reads as "all is well".
  const showsResolved =
    ongoingQuery.data !== undefined && !ongoingQuery.hasNextPage;
  const alerts = useMemo(() => {
    const closed = new Set(resolved.map(alert => alert.id));
    return [
      ...ongoing.filter(alert => !closed.has(alert.id)),
      ...(showsResolved ? resolved : []),
    ];
  }, [ongoing, resolved, showsResolved]);
  const query = {
    ...(showsResolved && !ongoingQuery.error ? resolvedQuery : ongoingQuery),
    refetch: () =>
      Promise.all([ongoingQuery.refetch(), resolvedQuery.refetch()]),
  };

  const raise = (): void => navigation.navigate('AlertNew');
  return (
    <Screen
      title={t('title')}
      subtitle={community.name}
      actions={
        <IconButton
          icon="campaign"
          color="danger"
          label={t('raise')}
          onPress={raise}
        />
      }>
      <List
        query={query}
        items={alerts}
        keyExtractor={alert => alert.id}
        header={<UnsentAlerts />}
        renderItem={(alert, index) => {
          const isResolved = alert.status === 'resolved';
          const startsGroup =
            index === 0 ||
            isResolved !== (alerts[index - 1]?.status === 'resolved');
          return (
            <>
              {startsGroup && (
                <SectionTitle
                  title={t(isResolved ? 'list.resolved' : 'list.ongoing')}
                />
              )}
              <AlertCard alert={alert} />
            </>
          );
        }}
        empty={
          hasUnsent ? null : (
            <EmptyState
              icon="notifications-none"
              title={t('list.empty')}
              message={t('list.emptyHint')}
            />
          )
        }
      />
    </Screen>
  );
}
