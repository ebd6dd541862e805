import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Intro,
  ListRow,
  ScrollScreen,
  Stack,
  useSheets,
  useToast,
} from '~/common/ui';
import { useAttempt } from '~/common/useAttempt';
import { LastReferentWarnings, useFreshCounts } from '~/modules/communities';
import { useMe, useServices } from '~/services';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const { api, session, storage } = useServices();
  const { confirm } = useSheets();
  const toast = useToast();
  const { email } = useMe();
  useFreshCounts();

  const erase = useAttempt(async () => {
    const agreed = await confirm({
      title: t('delete.question'),
      message: t('delete.final', { address: email }),
      confirmLabel: t('delete.confirm'),
      danger: true,
    });
    if (!agreed) return;
    // The socket may end the session before the answer comes. The shared client
    // would then drop that answer, and drafts would stay on the device.
    await api.withToken(session.token ?? '').call('deleteMe');
    await Promise.all([session.signOut(), storage.wipe()]);
    toast(t('delete.done'));
  });

  return (
    <ScrollScreen title={t('delete.title')}>
      <LastReferentWarnings />
      <Intro message={t('delete.intro')} />
      <ListRow
        icon="delete-outline"
        title={t('delete.erased')}
        subtitle={t('delete.erasedDetail')}
      />
      <ListRow
        icon="person-off"
        title={t('delete.kept')}
        subtitle={t('delete.keptDetail')}
      />
      <ListRow
        icon="file-download"
        title={t('delete.copy')}
        subtitle={t('delete.copyDetail')}
      />
      <Stack padded>
        <Button
          tone="danger"
          label={t('delete.action')}
          busy={erase.busy}
          onPress={erase.run}
        />
      </Stack>
    </ScrollScreen>
  );
}
