import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { List } from '~/common/ui';
import { useWatched } from '~/services';
import { useMessaging } from '../hooks/useMessaging';
import type { Peer } from '../service';
import { summaryKey, type ThreadSummary } from '../utils/threadSummaries';
import { ConversationRow } from './ConversationRow';

interface Props {
  summaries: ThreadSummary[];
  empty: ReactElement;
  header?: ReactElement;
  footer?: ReactElement | null;
  underFloatingButton?: boolean;
}

export function ThreadSummaries({ summaries, ...list }: Props): ReactElement {
  const navigation = useNavigation();
  const messaging = useMessaging();
  const { isLoaded, error } = useWatched(messaging.listStatus);
  const open = useCallback(
    (peer: Peer) => navigation.navigate('Thread', peer),
    [navigation],
  );
  return (
    <List
      query={{
        data: isLoaded ? summaries : undefined,
        error,
        refetch: messaging.refresh,
        isFetching: false,
      }}
      items={summaries}
      keyExtractor={summaryKey}
      renderItem={summary => <ConversationRow {...summary} onOpen={open} />}
      {...list}
    />
  );
}
