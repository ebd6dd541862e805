import { shorten, type Message } from '@doorstep/contract';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheets, useToast } from '~/common/ui';
import { useCopyText } from '~/common/useCopyText';
import { useServices } from '~/services';
import {
  contentOf,
  isFrom,
  isUnsent,
  type Citation,
  type Entry,
} from '../utils/entries';
import { useMessaging } from './useMessaging';

/** One object for the life of a thread, so that rows need not render again. */
export interface RowActions {
  showOptions(entry: Entry): void;
  /** Null where the thread's community is not the one that is open. */
  openCited: ((citation: Citation) => void) | null;
}

const excerptLength = 80;

export function useRowActions(
  otherId: string,
  isInActiveCommunity: boolean,
): RowActions {
  const { t } = useTranslation(['messages', 'common']);
  const navigation = useNavigation();
  const { outbox } = useServices();
  const { showMenu, confirm } = useSheets();
  const toast = useToast();
  const copy = useCopyText();
  const messaging = useMessaging();

  return useMemo(() => {
    async function withdraw(clientId: string): Promise<void> {
      if ((await outbox.discard(clientId)) === 'delivered')
        toast(t('common:outbox.alreadySent'));
    }

    async function remove(message: Message): Promise<void> {
      const confirmed = await confirm({
        title: t('message.deleteQuestion'),
        message: t('message.deleteEffect'),
        confirmLabel: t('common:delete'),
        danger: true,
      });
      if (confirmed) await messaging.deleteMessage(message);
    }

    function showOptions(entry: Entry): void {
      const { text } = contentOf(entry);
      showMenu({
        title: t('message.title'),
        message: text
          ? shorten(text.replace(/\s+/g, ' '), excerptLength)
          : undefined,
        actions: [
          text !== null && {
            icon: 'content-copy',
            label: t('message.copy'),
            onPress: () => copy(text),
          },
          isUnsent(entry)
            ? {
                icon: 'close',
                label: t('message.cancelSending'),
                danger: true,
                onPress: () => withdraw(entry.clientId),
              }
            : isFrom(entry, otherId)
              ? {
                  icon: 'outlined-flag',
                  label: t('message.report'),
                  onPress: () =>
                    navigation.navigate('Report', {
                      targetType: 'message',
                      targetId: entry.id,
                    }),
                }
              : {
                  icon: 'delete-outline',
                  label: t('message.delete'),
                  danger: true,
                  onPress: () => remove(entry),
                },
        ],
      });
    }

    function openCited({ type, id }: Citation): void {
      if (type === 'help')
        navigation.navigate('HelpRequest', { requestId: id });
      if (type === 'feed') navigation.navigate('FeedItem', { itemId: id });
      if (type === 'alert') navigation.navigate('Alert', { alertId: id });
    }

    return { showOptions, openCited: isInActiveCommunity ? openCited : null };
  }, [
    t,
    navigation,
    outbox,
    showMenu,
    confirm,
    toast,
    copy,
    messaging,
    otherId,
    isInActiveCommunity,
  ]);
}
