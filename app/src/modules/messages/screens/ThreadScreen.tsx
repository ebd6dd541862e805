import { citableTypes } from '@doorstep/contract';
import { createContext, memo, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenParams, ScreenProps } from '~/common/routes';
import {
  Avatar,
  IconButton,
  OutboxNotice,
  Screen,
  Stack,
  Text,
  usePersonName,
} from '~/common/ui';
import { useQuietAbout } from '~/modules/notifications';
import { useSession, useWatched } from '~/services';
import { ReadOnlyNotice } from '../components/ReadOnlyNotice';
import { ThreadComposer } from '../components/ThreadComposer';
import { ThreadHistory } from '../components/ThreadHistory';
import type { TimelineHandle } from '../components/Timeline';
import { useCorrespondent } from '../hooks/useCorrespondent';
import { useMessaging } from '../hooks/useMessaging';
import { useReadOnlyReason } from '../hooks/useReadOnlyReason';
import { useThreadMenu } from '../hooks/useThreadMenu';
import type { Peer, ThreadView } from '../service';
import type { Citation } from '../utils/entries';

function citationIn({
  aboutType,
  aboutId,
  aboutText = '',
}: ScreenParams['Thread']): Citation | null {
  const type = citableTypes.find(citable => citable === aboutType);
  return type && aboutId ? { type, id: aboutId, excerpt: aboutText } : null;
}

const ThreadContext = createContext<ThreadView | null>(null);

export function ThreadScreen({
  route,
  navigation,
}: ScreenProps<'Thread'>): ReactElement {
  const { communityId, userId } = route.params;
  const peer = useMemo(() => ({ communityId, userId }), [communityId, userId]);
  const messaging = useMessaging();
  const thread = useWatched(
    useMemo(() => messaging.watchThread(peer), [messaging, peer]),
  );
  const { conversation, pending } = thread;
  return (
    <ThreadContext value={thread}>
      <ThreadFrame
        route={route}
        navigation={navigation}
        peer={peer}
        conversation={conversation}
        unsentTo={conversation ? undefined : pending[0]?.payload.recipientName}
        refusedDeletion={thread.refusedDeletions[0]}
      />
    </ThreadContext>
  );
}

interface FrameProps extends ScreenProps<'Thread'> {
  peer: Peer;
  conversation: ThreadView['conversation'];
  /** The name on a first message that has not left the device. */
  unsentTo: string | undefined;
  refusedDeletion: ThreadView['refusedDeletions'][number] | undefined;
}

/** The title bar and the composer. The messages pass by them through the context, so they are not rendered for each. */
const ThreadFrame = memo(function ThreadFrame({
  route: { params },
  navigation,
  peer,
  conversation,
  unsentTo,
  refusedDeletion,
}: FrameProps): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const { communityId, userId } = params;
  const other = useCorrespondent(peer, conversation, unsentTo ?? params.name);
  const name = usePersonName()(other);
  const isInActiveCommunity = useSession().active?.community.id === communityId;
  const timeline = useRef<TimelineHandle>(null);
  useQuietAbout(conversation?.id);

  const readOnly = useReadOnlyReason(peer, conversation);
  const openProfile =
    isInActiveCommunity && !other.deleted
      ? () => navigation.navigate('Neighbour', { userId })
      : null;
  const showMenu = useThreadMenu({
    other,
    conversation,
    openProfile,
  });
  const citation = citationIn(params);

  function dropCitation(): void {
    if (citation)
      navigation.setParams({
        aboutType: undefined,
        aboutId: undefined,
        aboutText: undefined,
      });
  }

  const footer = readOnly ? (
    <ReadOnlyNotice
      reason={readOnly}
      other={other}
      communityName={conversation?.communityName ?? ''}
    />
  ) : (
    <ThreadComposer
      peer={peer}
      recipientName={other.displayName}
      citation={citation}
      onRemoveCitation={conversation?.lastMessageAt ? dropCitation : null}
      onQueued={() => {
        dropCitation();
        timeline.current?.goToEnd();
      }}
    />
  );

  return (
    <Screen
      title={name}
      pageTitle={t('common:tabs.Messages')}
      subtitle={isInActiveCommunity ? undefined : conversation?.communityName}
      leading={
        <Avatar
          name={other.deleted ? null : name}
          photoUrl={other.photoUrl}
          size={36}
        />
      }
      titleAction={
        openProfile
          ? { label: t('thread.profileOf', { name }), onPress: openProfile }
          : undefined
      }
      actions={
        !other.deleted && (
          <IconButton
            icon="more-horiz"
            label={t('thread.options')}
            onPress={showMenu}
          />
        )
      }
      footer={footer}>
      <ThreadContext.Consumer>
        {thread =>
          thread && (
            <ThreadHistory
              ref={timeline}
              peer={peer}
              thread={thread}
              otherName={name}
              isInActiveCommunity={isInActiveCommunity}
            />
          )
        }
      </ThreadContext.Consumer>
      {refusedDeletion && (
        <Stack key={refusedDeletion.clientId} padded gap="xs">
          <Text variant="smallStrong">{t('message.notDeleted')}</Text>
          <OutboxNotice item={refusedDeletion} />
        </Stack>
      )}
    </Screen>
  );
});
