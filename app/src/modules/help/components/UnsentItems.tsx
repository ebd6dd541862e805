import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, OutboxNotice, Stack, Text } from '~/common/ui';
import { useCopyText } from '~/common/useCopyText';
import { useMe, useOutboxItems } from '~/services';
import { changeRequest, replyToRequest } from '../service/outboxKinds';
import { typedIn } from '../utils/queuedChanges';
import { ReplyRow } from './ReplyRow';

interface RepliesProps {
  requestId: string;
  /** The clientIds of replies that are already shown. */
  delivered?: string[];
  onEdit?: (clientId: string, body: string) => void;
}

export function UnsentReplies({
  requestId,
  delivered = [],
  onEdit,
}: RepliesProps): ReactElement {
  const { t } = useTranslation('help');
  const me = useMe();
  const copy = useCopyText();
  const items = useOutboxItems(replyToRequest).filter(
    item =>
      item.payload.requestId === requestId &&
      !delivered.includes(item.clientId),
  );
  return (
    <>
      {items.map(item => (
        <ReplyRow
          key={item.clientId}
          name={me.displayName}
          photoUrl={me.photoUrl}
          body={item.payload.body}>
          <OutboxNotice
            item={item}
            onEdit={onEdit && (() => onEdit(item.clientId, item.payload.body))}
          />
          {item.state === 'refused' && (
            <Button
              compact
              variant="outlined"
              tone="neutral"
              icon="content-copy"
              label={t('copy')}
              onPress={() => void copy(item.payload.body)}
            />
          )}
        </ReplyRow>
      ))}
    </>
  );
}

/** Changes that wait for a connection, or were refused. One on its way needs no notice. */
export function UnsentChanges({
  requestId,
}: {
  requestId: string;
}): ReactElement {
  const { t } = useTranslation('help');
  const items = useOutboxItems(changeRequest).filter(
    item => item.payload.requestId === requestId && item.state !== 'sending',
  );
  return (
    <>
      {items.map(item => (
        <Stack key={item.clientId} padded gap="xs">
          <Text variant="smallStrong">
            {t(`unsent.${item.payload.action}`)}
          </Text>
          {item.state === 'refused' && typedIn(item.payload) ? (
            <Text selectable>{typedIn(item.payload)}</Text>
          ) : null}
          <OutboxNotice item={item} />
        </Stack>
      ))}
    </>
  );
}
