import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, SectionTitle } from '~/common/ui';
import { useAttempt } from '~/common/useAttempt';
import { useMe, useServices } from '~/services';
import { useAuthOptions } from '../hooks/useAuthOptions';
import { useLanguageMenu } from '../hooks/useLanguageMenu';
import { saveFile } from '../utils/saveFile';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation('accounts');
  const { api } = useServices();
  const navigation = useNavigation();
  const me = useMe();
  const language = useLanguageMenu();
  const mail = useAuthOptions().data?.mail;
  const download = useAttempt(async () =>
    saveFile(
      'doorstep-data.json',
      JSON.stringify(await api.call('exportMe'), null, 2),
    ),
  );
  return (
    <>
      <SectionTitle title={t('settings.title')} />
      {mail && !me.emailConfirmed && (
        <ListRow
          icon="mark-email-unread"
          title={t('confirm.title')}
          subtitle={t('confirm.why')}
          chevron
          onPress={() => navigation.navigate('ConfirmAddress')}
        />
      )}
      <ListRow
        icon="language"
        title={t('language.title')}
        subtitle={language.name}
        chevron
        onPress={language.open}
      />
      <ListRow
        icon="lock-outline"
        title={t(me.hasPassword ? 'password.change' : 'password.set')}
        chevron
        onPress={() =>
          me.hasPassword
            ? navigation.navigate('ChangePassword')
            : navigation.navigate('RequestLink', { purpose: 'password' })
        }
      />
      <ListRow
        icon="file-download"
        title={t('settings.download')}
        subtitle={download.busy ? t('settings.preparing') : null}
        onPress={download.run}
      />
    </>
  );
}
