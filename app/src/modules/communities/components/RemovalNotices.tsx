import type { Removal } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '~/common/ui';
import { useDates } from '~/i18n';
import { useDraft } from '~/services';
import { useRemovals } from '../hooks/useRemovals';

const idOf = ({ communityId, removedAt }: Removal): string =>
  `${communityId} ${removedAt}`;

/** Says why a community has gone, on each device until it is put away there. */
export function RemovalNotices(): ReactElement {
  const { t } = useTranslation('communities');
  const dates = useDates();
  const [dismissed, setDismissed] = useDraft<string[]>(
    ['dismissedRemovals'],
    [],
  );
  const removals = useRemovals().filter(
    removal => !dismissed.includes(idOf(removal)),
  );
  return (
    <>
      {removals.map(removal => (
        <Banner
          key={removal.communityId}
          tone="warning"
          icon="person-remove"
          title={t('removed.title', { name: removal.name })}
          message={t('removed.message', {
            date: dates.date(removal.removedAt),
          })}
          onDismiss={() => setDismissed([...dismissed, idOf(removal)])}
        />
      ))}
    </>
  );
}
