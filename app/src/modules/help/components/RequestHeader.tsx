import type { HelpDetail } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  Divider,
  Inline,
  LinkedText,
  Photo,
  Stack,
  Text,
} from '~/common/ui';
import { useOutboxItems } from '~/services';
import type { RequestActions } from '../hooks/useRequestActions';
import { changeRequest } from '../service/outboxKinds';
import { RequestAuthor, RequestStanding } from './RequestFacts';
import { ServicesOffer } from './ServicesOffer';
import { UnsentChanges } from './UnsentItems';

interface Props {
  request: HelpDetail;
  actions: RequestActions;
  onResolve: () => void;
}

export function RequestHeader({
  request,
  actions,
  onResolve,
}: Props): ReactElement {
  const { t } = useTranslation('help');
  const newPhoto = useOutboxItems(changeRequest).find(
    item =>
      item.payload.requestId === request.id &&
      item.attachment &&
      item.state !== 'refused',
  )?.attachment;
  return (
    <>
      <Stack padded>
        <RequestAuthor request={request} />
        <Text variant="heading" heading={2} selectable>
          {request.title}
        </Text>
        {request.body ? <LinkedText>{request.body}</LinkedText> : null}
        {request.photoUrl || newPhoto ? (
          <Photo url={request.photoUrl} localUri={newPhoto?.uri} />
        ) : null}
        <Inline gap="m">
          <RequestStanding request={request} />
          {request.muted && (
            <Badge icon="notifications-off" label={t('mute.badge')} />
          )}
        </Inline>
        {actions.isMine && request.status === 'open' && (
          <Button
            variant="outlined"
            icon="check"
            label={t('resolve.button')}
            onPress={onResolve}
          />
        )}
        {actions.messageAuthor && (
          <Button
            compact
            variant="outlined"
            icon="chat-bubble-outline"
            label={t('messagePrivately')}
            onPress={actions.messageAuthor}
          />
        )}
      </Stack>
      <UnsentChanges requestId={request.id} />
      <ServicesOffer request={request} />
      <Divider band />
    </>
  );
}
