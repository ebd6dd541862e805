import {
  feedFilters,
  type FeedFilter,
  type FeedItem,
} from '@doorstep/contract';
import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chips,
  Divider,
  EmptyState,
  FloatingButton,
  List,
  usePageItems,
  useTabScrollsToTop,
} from '~/common/ui';
import {
  ActiveAlertBanner,
  AlertsElsewhere,
  RaiseAlertButton,
} from '~/modules/alerts';
import { InvitePrompt, RemovalNotices } from '~/modules/communities';
import { RequestCard } from '~/modules/help';
import { ReachBanners } from '~/modules/notifications';
import { useActiveCommunity } from '~/services';
import { NewsCard } from '../components/NewsCard';
import { UnsentNews } from '../components/UnsentNews';
import { useFeed } from '../hooks/useFeed';

export function FeedScreen(): ReactElement {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const { community, membership } = useActiveCommunity();
  const isReferent = membership.role === 'referent';
  const [filter, setFilter] = useState<FeedFilter>('all');
  const query = useFeed(community.id, filter);
  const items = usePageItems(query);
  const reader = isReferent ? 'referent' : 'member';
  const list = useRef<FlashListRef<FeedItem>>(null);
  useTabScrollsToTop(list);

  function write(): void {
    // The new post will be at the top of All.
    setFilter('all');
    list.current?.scrollToTop({ animated: false });
    navigation.navigate('NewsForm');
  }

  return (
    <>
      <List
        key={community.id}
        ref={list}
        query={query}
        items={items}
        keyExtractor={item => item.id}
        getItemType={item => (item.request ? 'help' : 'news')}
        renderItem={item =>
          item.request ? (
            <RequestCard request={item.request} />
          ) : (
            <NewsCard item={item} />
          )
        }
        underFloatingButton={isReferent}
        header={
          <>
            <ActiveAlertBanner />
            <RaiseAlertButton />
            <AlertsElsewhere />
            <RemovalNotices />
            <InvitePrompt />
            <ReachBanners />
            <Chips
              label={t('filter')}
              options={feedFilters.map(value => ({
                value,
                label: t(`filters.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
            <Divider band />
            <UnsentNews communityId={community.id} listed={items} />
          </>
        }
        empty={
          <EmptyState
            icon="newspaper"
            title={t('empty')}
            message={t(`emptyHint.${filter === 'all' ? reader : 'filtered'}`)}
          />
        }
      />
      {isReferent && (
        <FloatingButton icon="add" label={t('post')} onPress={write} />
      )}
    </>
  );
}
