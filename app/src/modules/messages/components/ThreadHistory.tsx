import {
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  Announcer,
  EmptyState,
  errorCode,
  ErrorState,
  Loading,
} from '~/common/ui';
import { useIsBeingRead } from '~/common/useIsBeingRead';
import { useIsOffline } from '~/services';
import { useMessaging } from '../hooks/useMessaging';
import { useMissedMessages } from '../hooks/useMissedMessages';
import { useRowActions } from '../hooks/useRowActions';
import { unreadOf, type Peer, type ThreadView } from '../service';
import { unreadAmong } from '../utils/entries';
import { EarlierMessages } from './EarlierMessages';
import { Timeline, type TimelineHandle } from './Timeline';

interface Props {
  peer: Peer;
  thread: ThreadView;
  otherName: string;
  isInActiveCommunity: boolean;
  ref: Ref<TimelineHandle>;
}

/** What was said, or why there is nothing to show. */
export function ThreadHistory({
  peer,
  thread,
  otherName,
  isInActiveCommunity,
  ref,
}: Props): ReactElement {
  const { t } = useTranslation('messages');
  const messaging = useMessaging();
  const isBeingRead = useIsBeingRead();
  const actions = useRowActions(peer.userId, isInActiveCommunity);
  const {
    conversation,
    messages,
    pending,
    isLoaded,
    isCurrent,
    hasOlder,
    isLoadingOlder,
    error,
  } = thread;
  const entries = useMemo(
    () => (pending.length > 0 ? [...messages, ...pending] : messages),
    [messages, pending],
  );
  const isOffline = useIsOffline();
  const missed = useMissedMessages(
    conversation,
    messages,
    isBeingRead && !isOffline,
  );
  const readUpTo = conversation?.readUpTo ?? null;
  const unread = useMemo(
    () => unreadAmong(messages, peer.userId, readUpTo),
    [messages, peer, readUpTo],
  );

  // Showing a later part first would mark as read what was never seen.
  const isFirstUnreadEarlier =
    isCurrent &&
    hasOlder &&
    !error &&
    conversation !== null &&
    unreadOf(conversation) > unread.length &&
    (messages[0]?.sentAt ?? '') > (readUpTo ?? '');
  useEffect(() => {
    if (isFirstUnreadEarlier && !isLoadingOlder)
      void messaging.loadOlder(peer, { backTo: readUpTo });
  }, [isFirstUnreadEarlier, isLoadingOlder, messaging, peer, readUpTo]);

  const [spoken, setSpoken] = useState<(typeof unread)[number]>();
  const arrival = unread.at(-1);
  if (arrival && !missed.includes(arrival) && arrival.id !== spoken?.id)
    setSpoken(arrival);

  const [askedBefore, setAskedBefore] = useState<string>();
  function loadOlder(): void {
    setAskedBefore(messages[0]?.id);
    if (hasOlder) void messaging.loadOlder(peer);
  }

  function content(): ReactElement {
    if (isFirstUnreadEarlier || (!isLoaded && !error && entries.length === 0))
      return <Loading />;
    if (entries.length === 0)
      return (
        <ScrollView contentContainerStyle={styles.centre}>
          {nothingToShow()}
        </ScrollView>
      );
    return (
      <Timeline
        ref={ref}
        entries={entries}
        otherId={peer.userId}
        otherName={otherName}
        missed={missed}
        unreadCount={unread.length}
        isBeingRead={isBeingRead}
        onSeen={({ sentAt }) => void messaging.markRead(peer, sentAt)}
        earlier={
          hasOlder ? (
            <EarlierMessages
              isLoading={isLoadingOlder}
              isStuck={askedBefore === messages[0]?.id}
              onLoad={loadOlder}
            />
          ) : null
        }
        onNearStart={loadOlder}
        actions={actions}
      />
    );
  }

  function nothingToShow(): ReactElement {
    if (isLoaded)
      return (
        <EmptyState
          icon="waving-hand"
          title={t('thread.emptyTitle', { name: otherName })}
          message={t('thread.emptyMessage')}
        />
      );
    if (errorCode(error) === 'offline' && !conversation?.readOnly)
      return (
        <EmptyState
          icon="cloud-off"
          title={t('thread.unknownTitle')}
          message={t('thread.unknownMessage')}
        />
      );
    return (
      <ErrorState
        error={error}
        onRetry={() => void messaging.reloadThread(peer)}
      />
    );
  }

  return (
    <>
      {content()}
      <Announcer
        subject={spoken?.id}
        text={
          isBeingRead && spoken
            ? t('thread.arrival', {
                name: otherName,
                text: spoken.text ?? t('row.photo'),
              })
            : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ centre: { flexGrow: 1 } });
