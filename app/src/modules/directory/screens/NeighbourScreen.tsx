import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '~/common/routes';
import { EmptyState, isGone, QueryView, ScrollScreen } from '~/common/ui';
import { useActiveCommunity } from '~/services';
import { NeighbourProfile } from '../components/NeighbourProfile';
import { useNeighbour } from '../hooks/useNeighbour';

export function NeighbourScreen({
  route,
}: ScreenProps<'Neighbour'>): ReactElement {
  const { t } = useTranslation('directory');
  const { community } = useActiveCommunity();
  const query = useNeighbour(community.id, route.params.userId);
  return (
    <ScrollScreen title={t('profile.title')}>
      {isGone(query.error) ? (
        <EmptyState
          icon="visibility-off"
          title={t('profile.unlistedTitle')}
          message={t('profile.unlistedMessage')}
        />
      ) : (
        <QueryView query={query}>
          {entry => (
            <NeighbourProfile communityId={community.id} entry={entry} />
          )}
        </QueryView>
      )}
    </ScrollScreen>
  );
}
