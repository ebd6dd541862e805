import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Count,
  Icon,
  Tappable,
  Text,
  usePersonName,
} from '~/common/ui';
import { useDates, useRowTranslation } from '~/i18n';
import { size, space } from '~/styles';
import { useDraftPreview } from '../hooks/useThreadDraft';
import { unreadOf, type Peer } from '../service';
import type { ThreadSummary } from '../utils/threadSummaries';

interface Props extends ThreadSummary {
  onOpen: (peer: Peer) => void;
}

function lastWords(
  { conversation, unsent, other }: ThreadSummary,
  t: TFunction<'messages'>,
): string {
  if (unsent || !conversation)
    return t('row.yours', { text: unsent?.payload.text ?? t('row.photo') });
  const { lastKind, lastText, lastSenderId } = conversation;
  if (lastKind === 'removed') return t('row.removed');
  const text = lastKind === 'photo' ? t('row.photo') : lastText;
  return lastSenderId === other.id ? text : t('row.yours', { text });
}

export const ConversationRow = memo(function ConversationRow({
  onOpen,
  ...summary
}: Props): ReactElement {
  const t = useRowTranslation('messages');
  const { communityId, other, conversation, unsent } = summary;
  const peer = { communityId, userId: other.id };
  const draft = useDraftPreview(peer);
  const name = usePersonName()(other);
  const time = useDates().recent(summary.time);
  const unread = conversation ? unreadOf(conversation) : 0;
  const isRefused = unsent?.state === 'refused';
  const showsDraft =
    draft !== '' && unread === 0 && !unsent && !conversation?.readOnly;
  const preview = showsDraft
    ? t('row.draft', { text: draft })
    : lastWords(summary, t);
  const formerCommunity =
    conversation?.readOnly === 'not_a_member' && conversation.communityName;
  const spoken = [
    name,
    formerCommunity,
    unread > 0 && t('row.unread', { count: unread }),
    preview,
    unsent && t(isRefused ? 'state.refused' : 'state.sending'),
    time,
    conversation?.muted && t('row.muted'),
  ];

  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onOpen(peer)}
      style={styles.row}>
      <Avatar name={other.deleted ? null : name} photoUrl={other.photoUrl} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.fill}>
            {name}
          </Text>
          <Text
            variant={unread > 0 ? 'captionStrong' : 'caption'}
            color={unread > 0 ? 'accent' : 'muted'}
            capped>
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant={unread > 0 ? 'smallStrong' : 'small'}
            color={showsDraft ? 'accent' : unread > 0 ? 'text' : 'muted'}
            numberOfLines={1}
            style={styles.fill}>
            {preview}
          </Text>
          {unsent && (
            <Icon
              name={isRefused ? 'error-outline' : 'schedule'}
              size={16}
              color={isRefused ? 'danger' : 'muted'}
            />
          )}
          {conversation?.muted && <Icon name="notifications-off" size={16} />}
          <Count value={unread} />
        </View>
        {formerCommunity ? (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {formerCommunity}
          </Text>
        ) : null}
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 68,
    paddingHorizontal: size.gutter,
    paddingVertical: space.m,
  },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  fill: { flex: 1 },
});
