import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '~/common/routes';
import { GoneState, QueryView, Screen } from '~/common/ui';
import { useActiveCommunity } from '~/services';
import { DocumentViewer } from '../components/DocumentViewer';
import { useInfoEntries } from '../hooks/useInfoEntries';

export function DocumentScreen({
  route,
}: ScreenProps<'Document'>): ReactElement {
  const { t } = useTranslation('info');
  const query = useInfoEntries(useActiveCommunity().community.id);
  const entry = query.data?.find(({ id }) => id === route.params.entryId);
  return (
    <Screen
      title={entry?.title ?? t('viewer.title')}
      pageTitle={t('viewer.title')}
      subtitle={entry?.fileName}>
      <QueryView query={query}>
        {() =>
          entry?.fileUrl ? (
            <DocumentViewer
              key={entry.fileUrl}
              fileUrl={entry.fileUrl}
              title={entry.title}
            />
          ) : (
            <GoneState />
          )
        }
      </QueryView>
    </Screen>
  );
}
