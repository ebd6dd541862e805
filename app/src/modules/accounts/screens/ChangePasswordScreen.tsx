import { routes } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '~/common/routes';
import {
  Button,
  FormSubmit,
  Intro,
  ScrollScreen,
  useSchemaForm,
  useToast,
} from '~/common/ui';
import { useServices } from '~/services';
import { PasswordField } from '../components/AccountFields';

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation('accounts');
  const { api } = useServices();
  const toast = useToast();
  const form = useSchemaForm(
    routes.changePassword.body,
    { currentPassword: '', password: '' },
    { errorFields: { wrong_credentials: 'currentPassword' } },
  );
  const submit = form.submitWith(async body => {
    await api.call('changePassword', { body });
    toast(t('password.saved'));
    navigation.goBack();
  });
  return (
    <ScrollScreen title={t('password.change')}>
      <Intro message={t('password.endsSessions')} />
      <PasswordField
        form={form}
        name="currentPassword"
        label={t('password.current')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        form={form}
        name="password"
        label={t('password.new')}
        isNew
        onSubmitEditing={submit}
      />
      <FormSubmit form={form} label={t('password.save')} onPress={submit}>
        <Button
          variant="plain"
          label={t('signIn.forgot')}
          onPress={() =>
            navigation.replace('RequestLink', { purpose: 'password' })
          }
        />
      </FormSubmit>
    </ScrollScreen>
  );
}
