import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chips,
  Divider,
  EmptyState,
  List,
  Screen,
  usePageItems,
} from '~/common/ui';
import { useActiveCommunity } from '~/services';
import { ReportCard } from '../components/ReportCard';
import { useReports } from '../hooks/useReports';

const statuses = ['open', 'handled'] as const;

export function ReportsScreen(): ReactElement {
  const { community } = useActiveCommunity();
  const { t } = useTranslation('moderation');
  const [status, setStatus] = useState<(typeof statuses)[number]>('open');
  const query = useReports(community.id, status);
  return (
    <Screen title={t('reports.title')} subtitle={community.name}>
      <Chips
        label={t('reports.filter')}
        options={statuses.map(value => ({
          value,
          label: t(`reports.${value}`),
        }))}
        value={status}
        onChange={setStatus}
      />
      <Divider />
      <List
        query={query}
        items={usePageItems(query)}
        keyExtractor={report => report.id}
        renderItem={report => (
          <ReportCard report={report} communityId={community.id} />
        )}
        empty={
          <EmptyState
            icon="outlined-flag"
            title={t(`reports.empty.${status}`)}
            message={t('reports.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
