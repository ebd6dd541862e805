import type { HelpReply } from '@doorstep/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Announcer, usePersonName } from '~/common/ui';
import { useSession } from '~/services';

/** Has screen readers speak each neighbour's reply that arrives while the request is open. */
export function ReplyAnnouncer({
  replies,
}: {
  replies: readonly HelpReply[];
}): ReactElement {
  const { t } = useTranslation('help');
  const nameOf = usePersonName();
  const { user } = useSession();
  const latest = replies.findLast(({ author }) => author.id !== user?.id);
  const [knownUpTo] = useState(latest?.createdAt ?? '');
  const arrival = latest && latest.createdAt > knownUpTo ? latest : null;
  return (
    <Announcer
      subject={arrival?.id}
      text={
        arrival &&
        t('request.arrival', {
          name: nameOf(arrival.author),
          text: arrival.body,
        })
      }
    />
  );
}
