import type { HelpActivity } from '@doorstep/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '~/common/ui';
import { useOutboxItems } from '~/services';
import { countUnreadReplies } from '../hooks/useHelpActivity';
import { changeRequest, replyToRequest } from '../service/outboxKinds';

interface Props {
  communityId: string;
  activity: HelpActivity;
}

/** What needs the reader, on requests that may be far down the list or no longer in it. */
export function ListNotices({ communityId, activity }: Props): ReactElement {
  const { t } = useTranslation('help');
  const navigation = useNavigation();
  const open = (requestId: string) => () =>
    navigation.navigate('HelpRequest', { requestId });
  const refused = [
    ...useOutboxItems(replyToRequest),
    ...useOutboxItems(changeRequest),
  ].find(
    item =>
      item.state === 'refused' && item.payload.communityId === communityId,
  );
  const [unread] = activity.unreadReplies;
  return (
    <>
      {refused && (
        <Banner
          tone="danger"
          title={t('notSent')}
          message={refused.refusal?.message ?? ''}
          onPress={open(refused.payload.requestId)}
        />
      )}
      {unread && (
        <Banner
          icon="mark-chat-unread"
          message={t('newReplies', { count: countUnreadReplies(activity) })}
          onPress={open(unread.requestId)}
        />
      )}
    </>
  );
}
