import type { Person, ReadOnlyReason } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '~/common/ui';
import { useBlocking } from '~/modules/directory';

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
  const { t } = useTranslation(['messages', 'directory']);
  const { unblock } = useBlocking();
  const cause = other.deleted ? 'account_deleted' : reason;
  return (
    <Banner
      tone="neutral"
      icon="lock-outline"
      announced
      message={t(`readOnly.${cause}`, {
        name: other.displayName,
        community: communityName,
      })}>
      {cause === 'person_blocked' && (
        <Button
          compact
          variant="outlined"
          label={t('directory:block.undo')}
          onPress={() => void unblock(other)}
        />
      )}
    </Banner>
  );
}
