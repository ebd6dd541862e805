import type { Conversation, Person } from '@doorstep/contract';
import { useTranslation } from 'react-i18next';
import { usePersonName, useSheets, useToast } from '~/common/ui';
import { useBlockAction } from '~/modules/directory';
import { useMessaging } from './useMessaging';

interface Subject {
  other: Person;
  conversation: Conversation | null;
  openProfile: (() => void) | null;
}

export function useThreadMenu({
  other,
  conversation,
  openProfile,
}: Subject): () => void {
  const { t } = useTranslation('messages');
  const { showMenu } = useSheets();
  const toast = useToast();
  const messaging = useMessaging();
  const blockAction = useBlockAction();
  const title = usePersonName()(other);

  async function toggleMute(subject: Conversation): Promise<void> {
    await messaging.setMuted(subject, !subject.muted);
    toast(t(subject.muted ? 'thread.unmutedToast' : 'thread.mutedToast'));
  }

  return () =>
    showMenu({
      title,
      actions: [
        openProfile && {
          icon: 'person',
          label: t('thread.viewProfile'),
          onPress: openProfile,
        },
        conversation && {
          ...(conversation.muted
            ? { icon: 'notifications', label: t('thread.unmute') }
            : {
                icon: 'notifications-off',
                label: t('thread.mute'),
                subtitle: t('thread.muteHint'),
              }),
          onPress: () => toggleMute(conversation),
        },
        blockAction(other),
      ],
    });
}
