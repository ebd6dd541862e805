import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '~/common/routes';
import { isGone, QueryView, Screen } from '~/common/ui';
import { useActiveCommunity, useServices } from '~/services';
import { ItemDetail } from '../components/ItemDetail';
import { useFeedItem } from '../hooks/useFeedItem';
import { findListed } from '../service/feedCache';

export function FeedItemScreen({
  route,
}: ScreenProps<'FeedItem'>): ReactElement {
  const { t } = useTranslation('feed');
  const { queryClient } = useServices();
  const { community } = useActiveCommunity();
  const { itemId } = route.params;
  const query = useFeedItem(community.id, itemId);
  const item = query.data ?? findListed(queryClient, community.id, itemId);

  if (item && !isGone(query.error)) {
    return (
      <ItemDetail
        item={item}
        isCut={!query.data && query.isError && item.body.endsWith('…')}
      />
    );
  }
  return (
    <Screen title={t('kinds.news')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
