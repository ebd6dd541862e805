import { routes } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '~/common/routes';
import {
  Button,
  FormSubmit,
  Intro,
  ScrollScreen,
  Stack,
  useSchemaForm,
} from '~/common/ui';
import { useServices } from '~/services';
import { AddressField, PasswordField } from '../components/AccountFields';
import { useAuthOptions } from '../hooks/useAuthOptions';
import { useTypedAddress } from '../hooks/useTypedAddress';

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('accounts');
  const { api, session } = useServices();
  const mail = useAuthOptions().data?.mail;
  const [email] = useTypedAddress();
  const form = useSchemaForm(
    routes.signIn.body,
    { email, password: '' },
    { errorFields: { wrong_credentials: 'password' } },
  );
  const submit = form.submitWith(async body =>
    session.signIn(await api.call('signIn', { body })),
  );
  return (
    <ScrollScreen title={t('signIn.action')}>
      <Intro message={t('signIn.intro')} />
      <AddressField
        form={form}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField form={form} name="password" onSubmitEditing={submit} />
      <FormSubmit form={form} label={t('signIn.action')} onPress={submit}>
        {mail && (
          <Button
            variant="outlined"
            label={t('link.offer')}
            onPress={() => navigation.navigate('RequestLink')}
          />
        )}
        <Stack gap="xs">
          <Button
            variant="plain"
            label={t('signIn.forgot')}
            onPress={() =>
              navigation.navigate('RequestLink', { purpose: 'password' })
            }
          />
          <Button
            variant="plain"
            label={t('signIn.noAccount')}
            onPress={() => navigation.replace('SignUp')}
          />
        </Stack>
      </FormSubmit>
    </ScrollScreen>
  );
}
