import type { HelpDetail, HelpReply } from '@doorstep/contract';
import type { FlashListRef } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  List,
  Screen,
  Stack,
  Text,
  usePersonName,
} from '~/common/ui';
import { useDates } from '~/i18n';
import { useIsBlocked } from '~/modules/directory';
import { useOutboxItems } from '~/services';
import { useQueuedChanges } from '../hooks/useQueuedChanges';
import { useRequestActions } from '../hooks/useRequestActions';
import { useMarkRequestRead } from '../hooks/useSeenMarks';
import { replyToRequest } from '../service/outboxKinds';
import { repliesAfter } from '../utils/queuedChanges';
import { KeptDraft } from './KeptDraft';
import { ReplyAnnouncer } from './ReplyAnnouncer';
import { ReplyDock, type ReplyInEdit } from './ReplyDock';
import { ReplyRow } from './ReplyRow';
import { RequestHeader } from './RequestHeader';
import { UnsentReplies } from './UnsentItems';

interface Props {
  request: HelpDetail;
  query: UseQueryResult<HelpReply[]>;
}

export function RequestThread({ request, query }: Props): ReactElement {
  const { t } = useTranslation('help');
  const dates = useDates();
  const nameOf = usePersonName();
  const actions = useRequestActions(request);
  const changes = useQueuedChanges();
  const list = useRef<FlashListRef<HelpReply>>(null);
  const [editing, setEditing] = useState<ReplyInEdit | null>(null);
  const hasUnsent = useOutboxItems(replyToRequest).some(
    item => item.payload.requestId === request.id,
  );
  const { data: loaded } = query;
  const { helpfulReplyId } = request;
  const isBlocked = useIsBlocked(request.authorId);
  const canReply =
    request.status === 'open' && !isBlocked && !request.authorUnavailable;
  useMarkRequestRead(
    request,
    loaded?.[loaded.length - 1]?.createdAt ?? request.createdAt,
  );

  const replies = useMemo(() => {
    const all = repliesAfter(loaded ?? [], changes);
    return [
      ...all.filter(({ id }) => id === helpfulReplyId),
      ...all.filter(({ id }) => id !== helpfulReplyId),
    ];
  }, [loaded, changes, helpfulReplyId]);

  return (
    <Screen
      title={t('request.title')}
      actions={
        <IconButton
          icon="more-horiz"
          label={t('request.menu')}
          onPress={actions.showRequestMenu}
        />
      }
      footer={
        <ReplyDock
          request={request}
          actions={actions}
          editing={editing}
          onEditEnd={() => setEditing(null)}
          onSent={() =>
            requestAnimationFrame(() =>
              list.current?.scrollToEnd({ animated: false }),
            )
          }
        />
      }>
      <List
        ref={list}
        query={query}
        items={replies}
        keyExtractor={reply => reply.id}
        renderItem={reply => (
          <ReplyRow
            name={nameOf(reply.author)}
            photoUrl={reply.author.photoUrl}
            detail={[
              dates.recent(reply.createdAt),
              reply.editedAt && t('edited'),
            ]
              .filter(Boolean)
              .join(' · ')}
            body={reply.body}
            helpful={reply.id === helpfulReplyId}
            onMenu={() =>
              actions.showReplyMenu(reply, () =>
                setEditing({ replyId: reply.id, body: reply.body }),
              )
            }
          />
        )}
        header={
          <RequestHeader
            request={
              loaded ? { ...request, replyCount: replies.length } : request
            }
            actions={actions}
            onResolve={() => actions.resolve(replies)}
          />
        }
        empty={
          canReply && !hasUnsent ? (
            <Stack padded>
              <Text color="muted" centered>
                {t(actions.isMine ? 'reply.noneForYou' : 'reply.none')}
              </Text>
            </Stack>
          ) : null
        }
        footer={
          <>
            <UnsentReplies
              requestId={request.id}
              delivered={loaded?.map(reply => reply.clientId)}
              onEdit={
                canReply
                  ? (clientId, body) => setEditing({ clientId, body })
                  : undefined
              }
            />
            {!canReply && <KeptDraft requestId={request.id} />}
          </>
        }
      />
      {loaded && <ReplyAnnouncer replies={loaded} />}
    </Screen>
  );
}
