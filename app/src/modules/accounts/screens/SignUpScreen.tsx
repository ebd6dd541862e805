import { routes, type RouteResponse } from '@doorstep/contract';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '~/common/routes';
import {
  Button,
  FormSubmit,
  Intro,
  problemText,
  ScrollScreen,
  useSchemaForm,
} from '~/common/ui';
import { useServices } from '~/services';
import {
  AddressField,
  MailedCodeField,
  PasswordField,
} from '../components/AccountFields';
import { MailSent } from '../components/MailSent';
import { useAuthOptions } from '../hooks/useAuthOptions';
import { useMailLink } from '../hooks/useMailLink';
import { useTypedAddress } from '../hooks/useTypedAddress';

/** The demo's mail goes to a terminal, so it takes an address on trust. */
function provesAddress({
  mail,
  demo,
}: RouteResponse<'getAuthOptions'>): boolean {
  return mail && !demo;
}

export function SignUpScreen({
  navigation,
}: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation('accounts');
  const { api, session } = useServices();
  const options = useAuthOptions().data;
  const [typedBefore] = useTypedAddress();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useSchemaForm(
    routes.signUp.body,
    { email: typedBefore, password: '', code: '' },
    { errorFields: { email_taken: 'email', mail_code_invalid: 'code' } },
  );
  const address = useWatch({ control: form.control, name: 'email' }).trim();
  const awaitingCode = sentTo === address;

  const mailLink = useMailLink('sign_up');
  const sendCode = (): Promise<unknown> => mailLink(address);

  const submit = form.submitWith(async body => {
    const needsCode = provesAddress(
      options ?? (await api.call('getAuthOptions')),
    );
    if (needsCode && !awaitingCode) {
      await sendCode();
      setSentTo(address);
    } else if (needsCode && !body.code) {
      form.setError(
        'code',
        { message: problemText({ key: 'required' }) },
        { shouldFocus: true },
      );
    } else {
      await session.signIn(await api.call('signUp', { body }));
    }
  });

  return (
    <ScrollScreen title={t('signUp.action')}>
      <Intro message={t('signUp.intro')} />
      <AddressField
        form={form}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        form={form}
        name="password"
        isNew
        onSubmitEditing={submit}
      />
      {awaitingCode && (
        <>
          <MailSent codeOnly address={address} onResend={sendCode} />
          <MailedCodeField form={form} name="code" onSubmitEditing={submit} />
        </>
      )}
      <FormSubmit
        form={form}
        label={t(
          options && provesAddress(options) && !awaitingCode
            ? 'continue'
            : 'signUp.action',
        )}
        onPress={submit}>
        {options?.mail && !awaitingCode && (
          <Button
            variant="outlined"
            label={t('signUp.withoutPassword')}
            onPress={() => navigation.navigate('RequestLink')}
          />
        )}
        <Button
          variant="plain"
          label={t('signUp.haveAccount')}
          onPress={() => navigation.replace('SignIn')}
        />
      </FormSubmit>
    </ScrollScreen>
  );
}
