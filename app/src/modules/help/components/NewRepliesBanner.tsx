import type { HelpActivity } from '@doorstep/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '~/common/ui';
import { countUnreadReplies } from '../hooks/useHelpActivity';

/** The request with new replies may be far down the list, or no longer in it. */
export function NewRepliesBanner({
  activity,
}: {
  activity: HelpActivity;
}): ReactElement | null {
  const { t } = useTranslation('help');
  const navigation = useNavigation();
  const [unread] = activity.unreadReplies;
  if (!unread) return null;
  return (
    <Banner
      icon="mark-chat-unread"
      message={t('newReplies', { count: countUnreadReplies(activity) })}
      onPress={() =>
        navigation.navigate('HelpRequest', { requestId: unread.requestId })
      }
    />
  );
}
