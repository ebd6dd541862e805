import type { HelpRequest } from '@doorstep/contract';
import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  FloatingButton,
  List,
  usePageItems,
  useSettled,
  useTabScrollsToTop,
} from '~/common/ui';
import { useActiveCommunity, useMe, useOutboxItems } from '~/services';
import { useIsCramped } from '~/styles';
import { ListControls } from '../components/ListControls';
import { NewRepliesBanner } from '../components/NewRepliesBanner';
import { QueuedRequestCard } from '../components/QueuedRequestCard';
import { RequestCard } from '../components/RequestCard';
import { useHelpActivity } from '../hooks/useHelpActivity';
import { useQueuedChanges } from '../hooks/useQueuedChanges';
import { useRequestList } from '../hooks/useRequestList';
import { useMarkListSeen } from '../hooks/useSeenMarks';
import { askForHelp } from '../service/outboxKinds';
import type { HelpFilter } from '../types';
import { noFilter, passesFilter } from '../utils/filters';
import { requestAfter } from '../utils/queuedChanges';

const NEAR_TOP = 100;

export function HelpScreen(): ReactElement {
  const { id } = useActiveCommunity().community;
  return <CommunityRequests key={id} communityId={id} />;
}

function CommunityRequests({
  communityId,
}: {
  communityId: string;
}): ReactElement {
  const { t } = useTranslation('help');
  const navigation = useNavigation();
  const me = useMe();
  const cramped = useIsCramped();
  const list = useRef<FlashListRef<HelpRequest>>(null);
  const [filter, setFilter] = useState(noFilter);
  const [search, setSearch] = useState('');
  const [isScrolled, setIsScrolled] = useState(false);
  const settled = useSettled(search.trim());
  const words = search.trim() && settled;
  const query = useRequestList(communityId, filter, words);
  const loaded = usePageItems(query);
  const changes = useQueuedChanges();
  const activity = useHelpActivity();
  const showsAllOpen = !words && filter.view === 'open' && filter.type === null;
  useMarkListSeen(showsAllOpen ? loaded[0] : undefined);
  useTabScrollsToTop(list);

  const requests = useMemo(
    () =>
      loaded
        .map(request => requestAfter(request, changes))
        .filter(request =>
          words
            ? request.status !== 'deleted'
            : passesFilter(request, filter, me.id),
        ),
    [loaded, changes, words, filter, me.id],
  );
  const queued = useOutboxItems(askForHelp)
    .filter(
      item =>
        item.payload.communityId === communityId &&
        !loaded.some(({ clientId }) => clientId === item.clientId),
    )
    .reverse();

  function show(next: HelpFilter, text: string): void {
    setFilter(next);
    setSearch(text);
    setIsScrolled(false);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function ask(): void {
    navigation.navigate('HelpNew');
    // So that the new request is in sight on coming back.
    show(noFilter, '');
  }

  // Under large text they scroll away, to leave the requests some room.
  const controls = (
    <ListControls
      search={search}
      onSearch={text => show(filter, text)}
      filter={filter}
      onFilter={next => show(next, search)}
    />
  );

  const empty = words ? (
    <EmptyState
      icon="search-off"
      title={t('empty.search', { words })}
      message={t('empty.searchHint')}
    />
  ) : (
    <EmptyState
      icon="volunteer-activism"
      title={t(filter.type ? 'empty.type' : `empty.${filter.view}`)}
      message={showsAllOpen ? t('empty.openHint') : undefined}
    />
  );

  return (
    <View style={styles.fill}>
      {!cramped && controls}
      <List
        ref={list}
        query={query}
        items={requests}
        keyExtractor={request => request.id}
        renderItem={request => (
          <RequestCard
            request={request}
            unread={
              activity.unreadReplies.find(
                ({ requestId }) => requestId === request.id,
              )?.count
            }
          />
        )}
        header={
          <>
            {cramped && controls}
            {!words && (
              <>
                <NewRepliesBanner activity={activity} />
                {queued.map(item => (
                  <QueuedRequestCard key={item.clientId} item={item} />
                ))}
              </>
            )}
          </>
        }
        empty={queued.length > 0 && !words ? null : empty}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > NEAR_TOP)
        }
        // A new request shows at the top, but must not move the one being read further down.
        maintainVisibleContentPosition={{ disabled: !isScrolled }}
        keyboardDismissMode="on-drag"
        underFloatingButton
      />
      <FloatingButton
        extended
        icon="add"
        label={t('ask.button')}
        onPress={ask}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
