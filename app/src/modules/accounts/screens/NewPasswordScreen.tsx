import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '~/common/routes';
import { Button, Intro, ScrollScreen } from '~/common/ui';
import { NewPasswordForm } from '../components/NewPasswordForm';

export function NewPasswordScreen({
  navigation,
  route,
}: ScreenProps<'NewPassword'>): ReactElement {
  const { t } = useTranslation('accounts');
  const token = route.params?.token ?? '';
  return (
    <ScrollScreen title={t('link.password.title')}>
      <Intro message={t('password.endsSessions')} />
      <NewPasswordForm key={token} proof={{ token }}>
        <Button
          variant="plain"
          label={t('link.askAgain')}
          onPress={() =>
            navigation.replace('RequestLink', { purpose: 'password' })
          }
        />
      </NewPasswordForm>
    </ScrollScreen>
  );
}
