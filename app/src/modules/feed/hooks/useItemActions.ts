import type { FeedItem } from '@doorstep/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSheets } from '~/common/ui';
import { useActiveCommunity, useServices } from '~/services';
import { hideNews } from '../service/feedSync';

interface ItemActions {
  /** Null where there is nobody else to write to. */
  messageAuthor: (() => void) | null;
  /** Null where nothing can be done: your own post, once you are no longer a referent. */
  openMenu: (() => void) | null;
}

export function useItemActions(
  item: FeedItem,
  onHidden?: () => void,
): ItemActions {
  const { t } = useTranslation(['feed', 'common']);
  const navigation = useNavigation();
  const { confirm, showMenu } = useSheets();
  const { outbox } = useServices();
  const { community, membership } = useActiveCommunity();
  const { id: itemId, author, title } = item;
  const isMine = author?.id === membership.userId;
  const manages =
    membership.role === 'referent' && item.scopeKey === community.id;

  const messageAuthor =
    author && !author.deleted && !isMine
      ? () =>
          navigation.navigate('Thread', {
            communityId: community.id,
            userId: author.id,
            name: author.displayName,
            aboutType: 'feed',
            aboutId: itemId,
            aboutText: title,
          })
      : null;

  async function hide(): Promise<void> {
    const agreed = await confirm({
      title: t('confirmHide.title', { title }),
      message: t('confirmHide.message'),
      confirmLabel: t('hide'),
      danger: true,
    });
    if (!agreed) return;
    await outbox.add(hideNews, { communityId: community.id, itemId });
    onHidden?.();
  }

  function openMenu(): void {
    showMenu({
      title,
      actions: [
        messageAuthor && {
          icon: 'chat-bubble-outline',
          label: t('message'),
          onPress: messageAuthor,
        },
        manages && {
          icon: 'edit',
          label: t('common:edit'),
          onPress: () => navigation.navigate('NewsForm', { itemId }),
        },
        manages && {
          icon: 'visibility-off',
          label: t('hide'),
          danger: true,
          onPress: hide,
        },
        !isMine && {
          icon: 'outlined-flag',
          label: t('report'),
          onPress: () =>
            navigation.navigate('Report', {
              targetType: 'feed',
              targetId: itemId,
            }),
        },
      ],
    });
  }

  return { messageAuthor, openMenu: isMine && !manages ? null : openMenu };
}
