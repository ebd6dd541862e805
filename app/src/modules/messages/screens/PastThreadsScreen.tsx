import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '~/common/ui';
import { ThreadSummaries } from '../components/ThreadSummaries';
import { useThreadSummaries } from '../hooks/useThreadSummaries';

export function PastThreadsScreen(): ReactElement {
  const { t } = useTranslation('messages', { keyPrefix: 'past' });
  return (
    <Screen title={t('title')}>
      <ThreadSummaries
        summaries={useThreadSummaries().past}
        empty={
          <EmptyState
            icon="history"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
