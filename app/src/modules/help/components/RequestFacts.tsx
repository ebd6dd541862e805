import type { HelpRequest } from '@doorstep/contract';
import type { ReactElement } from 'react';
import {
  AuthorLine,
  Badge,
  Icon,
  Inline,
  Text,
  usePersonName,
} from '~/common/ui';
import { useRowTranslation } from '~/i18n';

export function RequestAuthor({
  request,
}: {
  request: HelpRequest;
}): ReactElement {
  const t = useRowTranslation('help');
  const nameOf = usePersonName();
  return (
    <AuthorLine
      name={nameOf(request.author)}
      photoUrl={request.author.photoUrl}
      time={request.createdAt}
      detail={[t(`types.${request.type}`), request.editedAt && t('edited')]
        .filter(Boolean)
        .join(' · ')}
    />
  );
}

/** A request's status and its number of replies. */
export function RequestStanding({
  request,
  unread = 0,
}: {
  request: HelpRequest;
  unread?: number;
}): ReactElement {
  const t = useRowTranslation('help');
  return (
    <Inline gap="m">
      {request.status === 'open' ? (
        <Badge tone="accent" label={t('status.open')} />
      ) : (
        <Badge tone="success" icon="check" label={t('status.resolved')} />
      )}
      <Inline gap="xs">
        <Icon name="chat-bubble-outline" size={16} />
        <Text variant="small" color="muted">
          {t('replyCount', { count: request.replyCount })}
        </Text>
      </Inline>
      {unread > 0 && (
        <Text variant="smallStrong" color="accent">
          {t('newCount', { count: unread })}
        </Text>
      )}
    </Inline>
  );
}
