import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OutboxNotice, Stack, Text } from '~/common/ui';
import { useOutboxItems } from '~/services';
import { attachAlertPhoto, changeAlert } from '../service/alertsSync';

/** What this device has yet to add to an alert: its photo, or a change of status. */
export function UnsentParts({
  alertId,
}: {
  alertId: string;
}): ReactElement | null {
  const { t } = useTranslation('alerts');
  const photos = useOutboxItems(attachAlertPhoto).map(item => ({
    item,
    title: t('unsent.photo'),
  }));
  const changes = useOutboxItems(changeAlert).map(item => ({
    item,
    title: t('detail.pending', {
      status: [t(`status.${item.payload.status}`), item.payload.note]
        .filter(Boolean)
        .join(' · '),
    }),
  }));
  const parts = [...photos, ...changes].filter(
    ({ item }) => item.payload.alertId === alertId,
  );
  if (parts.length === 0) return null;
  return (
    <Stack padded>
      {parts.map(({ item, title }) => (
        <Stack key={item.clientId} gap="xs">
          <Text variant="smallStrong">{title}</Text>
          <OutboxNotice item={item} />
        </Stack>
      ))}
    </Stack>
  );
}
