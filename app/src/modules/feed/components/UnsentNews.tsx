import type { FeedItem } from '@doorstep/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AuthorLine, Card, OutboxNotice, Photo, Text } from '~/common/ui';
import { useMe, useOutboxItems } from '~/services';
import { postNews } from '../service/feedSync';

interface Props {
  communityId: string;
  listed: FeedItem[];
}

export function UnsentNews({ communityId, listed }: Props): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const unsent = useOutboxItems(postNews)
    .filter(
      ({ payload, clientId }) =>
        payload.communityId === communityId &&
        !listed.some(item => item.clientId === clientId),
    )
    .reverse();
  return (
    <>
      {unsent.map(item => (
        <Card
          key={item.clientId}
          author={<AuthorLine name={me.displayName} photoUrl={me.photoUrl} />}
          footer={
            <OutboxNotice
              item={item}
              onEdit={() =>
                navigation.navigate('NewsForm', { itemId: item.clientId })
              }
            />
          }>
          <Text variant="subheading">{item.payload.news.title}</Text>
          {item.payload.news.body ? (
            <Text numberOfLines={4}>{item.payload.news.body}</Text>
          ) : null}
          {item.attachment && <Photo localUri={item.attachment.uri} inert />}
        </Card>
      ))}
    </>
  );
}
