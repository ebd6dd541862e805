import type { Member } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '~/common/ui';
import type { RemovalResult } from '../hooks/useMemberRemoval';

function namesOf(members: Member[]): string {
  return members.map(member => member.displayName).join(', ');
}

export function RemovalNotice({
  result: { removed, kept, reason },
  onDismiss,
}: {
  result: RemovalResult;
  onDismiss: () => void;
}): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <>
      {kept.length > 0 && (
        <Banner
          announced
          tone="danger"
          message={t('members.notRemoved', { names: namesOf(kept), reason })}
          onDismiss={onDismiss}
        />
      )}
      {removed.length > 0 && (
        <Banner
          announced
          tone="warning"
          icon="vpn-key"
          title={t('members.removedTitle', { names: namesOf(removed) })}
          message={t('members.changeCodes')}
          onDismiss={onDismiss}
        />
      )}
    </>
  );
}
