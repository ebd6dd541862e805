import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '~/common/ui';
import { useSession } from '~/services';

/** Says why a community has gone from the screen, whether its member left or was removed. */
export function useDepartureNotice(): void {
  const { t } = useTranslation('communities');
  const toast = useToast();
  const now = useSession();
  const previous = useRef(now);

  useEffect(() => {
    const before = previous.current;
    previous.current = now;
    if (before.user?.id !== now.user?.id) return;
    const ids = now.memberships.map(({ community }) => community.id);
    const gone = before.memberships.find(
      ({ community }) => !ids.includes(community.id),
    );
    if (gone) toast(t('leave.done', { name: gone.community.name }));
  }, [now, t, toast]);
}
