import type { HelpRequest } from '@doorstep/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Card } from '~/common/ui';
import { RequestAuthor, RequestStanding } from './RequestFacts';
import { RequestPreview } from './RequestPreview';

interface Props {
  request: HelpRequest;
  /** Replies that its author, who is looking, has not read. */
  unread?: number;
}

export const RequestCard = memo(function RequestCard({
  request,
  unread,
}: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Card
      author={<RequestAuthor request={request} />}
      onPress={() =>
        navigation.navigate('HelpRequest', { requestId: request.id })
      }>
      <RequestPreview
        title={request.title}
        body={request.body}
        photoUrl={request.photoUrl}
      />
      <RequestStanding request={request} unread={unread} />
    </Card>
  );
});
