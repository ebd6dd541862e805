import type { Person, ReadOnlyReason } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '~/common/ui';
import { BlockNotice } from '~/modules/directory';

interface Props {
  reason: ReadOnlyReason;
  other: Person;
  communityName: string;
}

/** Stands where the composer was, and says why it has gone. */
export function ReadOnlyNotice({
  reason,
  other,
  communityName,
}: Props): ReactElement {
  const { t } = useTranslation('messages');
  const cause = other.deleted ? 'account_deleted' : reason;
  if (cause === 'person_blocked' || cause === 'person_unavailable')
    return <BlockNotice person={other} isOwn={cause === 'person_blocked'} />;
  return (
    <Banner
      tone="neutral"
      icon="lock-outline"
      announced
      message={t(`readOnly.${cause}`, {
        name: other.displayName,
        community: communityName,
      })}
    />
  );
}
