import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Divider,
  EmptyState,
  FloatingButton,
  ListRow,
} from '~/common/ui';
import { useActiveCommunity } from '~/services';
import { ThreadSummaries } from '../components/ThreadSummaries';
import { useThreadSummaries } from '../hooks/useThreadSummaries';

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const { id } = useActiveCommunity().community;
  const { current, past } = useThreadSummaries();
  const here = useMemo(
    () => current.filter(({ communityId }) => communityId === id),
    [current, id],
  );
  const openDirectory = (): void => navigation.navigate('Directory');

  return (
    <>
      <ThreadSummaries
        summaries={here}
        underFloatingButton
        header={
          <>
            <ListRow
              title={t('directory')}
              subtitle={t('directoryHint')}
              leading={<Avatar icon="people" />}
              chevron
              onPress={openDirectory}
            />
            <Divider />
          </>
        }
        empty={
          <EmptyState
            icon="chat-bubble"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
        footer={
          past.length > 0 ? (
            <>
              <Divider />
              <ListRow
                title={t('past.title')}
                subtitle={t('past.hint')}
                leading={<Avatar icon="history" />}
                chevron
                onPress={() => navigation.navigate('PastThreads')}
              />
            </>
          ) : null
        }
      />
      <FloatingButton
        icon="add-comment"
        label={t('newMessage')}
        onPress={openDirectory}
      />
    </>
  );
}
