import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '~/common/ui';
import { usePushPermission } from '~/services';

/** Shows nothing once notifications are allowed. */
export function PermissionBanner({
  onDismiss,
}: {
  onDismiss?: () => void;
}): ReactElement | null {
  const { t } = useTranslation('notifications');
  const { status, request } = usePushPermission();
  if (status === 'granted') return null;
  if (status === 'refused')
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        message={t('refused')}
        onDismiss={onDismiss}
      />
    );
  return (
    <Banner icon="notifications" message={t('unasked')} onDismiss={onDismiss}>
      <Button
        compact
        variant="outlined"
        label={t('allow')}
        onPress={() => void request()}
      />
    </Banner>
  );
}
