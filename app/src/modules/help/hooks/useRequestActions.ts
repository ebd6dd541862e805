import {
  shorten,
  type HelpDetail,
  type HelpReply,
  type Person,
} from '@doorstep/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  useFailureToast,
  usePersonName,
  useSheets,
  useToast,
} from '~/common/ui';
import { useCopyText } from '~/common/useCopyText';
import { useBlockAction } from '~/modules/directory';
import { useMe, useMemberships, useServices } from '~/services';
import { changeRequest } from '../service/outboxKinds';
import type { Change } from '../types';

export interface RequestActions {
  isMine: boolean;
  change(change: Change): Promise<void>;
  resolve(replies: HelpReply[]): void;
  reopen(): void;
  /** Null where there is nobody to write to. */
  messageAuthor: (() => void) | null;
  showRequestMenu(): void;
  showReplyMenu(reply: HelpReply, onEdit: () => void): void;
}

const EXCERPT_LENGTH = 90;

/** What the reader may do with a request and its replies, and the sheets that offer it. */
export function useRequestActions(request: HelpDetail): RequestActions {
  const { t } = useTranslation(['help', 'common']);
  const { outbox } = useServices();
  const { confirm, showMenu } = useSheets();
  const navigation = useNavigation();
  const toast = useToast();
  const showFailure = useFailureToast();
  const nameOf = usePersonName();
  const copy = useCopyText();
  const blockAction = useBlockAction();
  const me = useMe();
  const { id: requestId, communityId } = request;
  const isMine = request.authorId === me.id;
  const isReferent = useMemberships().some(
    ({ membership }) =>
      membership.communityId === communityId && membership.role === 'referent',
  );
  const canWriteTo = (person: Person): boolean =>
    person.id !== me.id && !person.deleted;

  async function change(what: Change): Promise<void> {
    await outbox.add(changeRequest, { communityId, requestId, ...what });
  }

  function changeOrSay(what: Change): void {
    change(what).catch(showFailure);
  }

  function message(
    person: Person,
    aboutType: 'help' | 'reply',
    aboutId: string,
    text: string,
  ): void {
    navigation.navigate('Thread', {
      communityId,
      userId: person.id,
      name: person.displayName,
      aboutType,
      aboutId,
      aboutText: shorten(text, EXCERPT_LENGTH),
    });
  }

  const messageAuthor = canWriteTo(request.author)
    ? () => message(request.author, 'help', requestId, request.title)
    : null;

  function resolve(replies: HelpReply[]): void {
    const others = replies.filter(reply => reply.authorId !== me.id);
    if (others.length === 0)
      return changeOrSay({ action: 'resolve', replyId: null });
    showMenu({
      title: t('resolve.question'),
      message: t('resolve.explanation'),
      actions: [
        ...others.map(reply => ({
          icon: 'chat-bubble-outline' as const,
          label: nameOf(reply.author),
          subtitle: shorten(reply.body.replace(/\s+/g, ' '), EXCERPT_LENGTH),
          onPress: () => change({ action: 'resolve', replyId: reply.id }),
        })),
        {
          icon: 'check',
          label: t('resolve.without'),
          onPress: () => change({ action: 'resolve', replyId: null }),
        },
      ],
    });
  }

  async function deleteRequest(): Promise<void> {
    const sure = await confirm({
      title: t('deleteRequest.question'),
      message: t(
        isMine && request.status === 'open' && request.replyCount > 0
          ? 'deleteRequest.resolveInstead'
          : 'deleteRequest.explanation',
      ),
      confirmLabel: t('common:delete'),
      danger: true,
    });
    if (!sure) return;
    await change({ action: 'delete' });
    if (navigation.canGoBack()) navigation.goBack();
  }

  async function deleteReply({ id }: HelpReply): Promise<void> {
    const sure = await confirm({
      title: t('deleteReply.question'),
      message: t('deleteReply.explanation'),
      confirmLabel: t('common:delete'),
      danger: true,
    });
    if (sure) await change({ action: 'deleteReply', replyId: id });
  }

  async function toggleMute(): Promise<void> {
    await change({ action: 'mute', muted: !request.muted });
    toast(t(request.muted ? 'mute.off' : 'mute.on'));
  }

  function showRequestMenu(): void {
    showMenu({
      title: t('request.title'),
      actions: [
        isMine && {
          icon: 'edit',
          label: t('common:edit'),
          onPress: () => navigation.navigate('HelpEdit', { requestId }),
        },
        messageAuthor && {
          icon: 'chat-bubble-outline',
          label: t('messagePrivately'),
          onPress: messageAuthor,
        },
        {
          icon: request.muted ? 'notifications-none' : 'notifications-off',
          label: t(request.muted ? 'mute.undo' : 'mute.do'),
          onPress: toggleMute,
        },
        {
          icon: 'content-copy',
          label: t('copy'),
          onPress: () =>
            copy([request.title, request.body].filter(Boolean).join('\n')),
        },
        !isMine && {
          icon: 'outlined-flag',
          label: t('report'),
          onPress: () =>
            navigation.navigate('Report', {
              targetType: 'help',
              targetId: requestId,
            }),
        },
        canWriteTo(request.author) && blockAction(request.author),
        (isMine || isReferent) && {
          icon: 'delete-outline',
          label: t('common:delete'),
          danger: true,
          onPress: deleteRequest,
        },
      ],
    });
  }

  function showReplyMenu(reply: HelpReply, onEdit: () => void): void {
    const isOwn = reply.authorId === me.id;
    showMenu({
      title: isOwn
        ? t('reply.yours')
        : t('reply.by', { name: nameOf(reply.author) }),
      actions: [
        isMine &&
          !isOwn &&
          request.helpfulReplyId !== reply.id && {
            icon: 'check-circle-outline',
            label: t(
              request.status === 'open'
                ? 'resolve.withThis'
                : 'resolve.pickThis',
            ),
            onPress: () => change({ action: 'resolve', replyId: reply.id }),
          },
        isOwn && { icon: 'edit', label: t('common:edit'), onPress: onEdit },
        canWriteTo(reply.author) && {
          icon: 'chat-bubble-outline',
          label: t('messagePrivately'),
          onPress: () => message(reply.author, 'reply', reply.id, reply.body),
        },
        {
          icon: 'content-copy',
          label: t('copy'),
          onPress: () => copy(reply.body),
        },
        !isOwn && {
          icon: 'outlined-flag',
          label: t('report'),
          onPress: () =>
            navigation.navigate('Report', {
              targetType: 'reply',
              targetId: reply.id,
            }),
        },
        canWriteTo(reply.author) && blockAction(reply.author),
        (isOwn || isReferent) && {
          icon: 'delete-outline',
          label: t('common:delete'),
          danger: true,
          onPress: () => deleteReply(reply),
        },
      ],
    });
  }

  return {
    isMine,
    change,
    resolve,
    reopen: () => changeOrSay({ action: 'reopen' }),
    messageAuthor,
    showRequestMenu,
    showReplyMenu,
  };
}
