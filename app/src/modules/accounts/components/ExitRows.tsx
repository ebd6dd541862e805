import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, useSheets } from '~/common/ui';
import { useAttempt } from '~/common/useAttempt';
import { useMe, useServices, useUnsentCount } from '~/services';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('accounts');
  const { session } = useServices();
  const { confirm } = useSheets();
  const { email } = useMe();
  const unsent = useUnsentCount();
  const signOut = useAttempt(async () => {
    const agreed = await confirm({
      title: t('signOut.question'),
      message:
        unsent > 0
          ? t('signOut.unsent', { count: unsent })
          : t('signOut.message'),
      confirmLabel: t(unsent > 0 ? 'signOut.anyway' : 'signOut.action'),
      danger: unsent > 0,
    });
    if (agreed) await session.signOut();
  });
  return (
    <ListRow
      icon="logout"
      title={t('signOut.action')}
      subtitle={email}
      onPress={signOut.run}
    />
  );
}

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  return (
    <ListRow
      icon="delete-outline"
      danger
      title={t('delete.title')}
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
