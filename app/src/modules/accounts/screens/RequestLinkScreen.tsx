import { routes } from '@doorstep/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '~/common/routes';
import {
  EmptyState,
  FormSubmit,
  Intro,
  ScrollScreen,
  useSchemaForm,
} from '~/common/ui';
import { AddressField } from '../components/AccountFields';
import { CodeSignInForm } from '../components/CodeSignInForm';
import { MailSent } from '../components/MailSent';
import { NewPasswordForm } from '../components/NewPasswordForm';
import { useAuthOptions } from '../hooks/useAuthOptions';
import { useMailLink } from '../hooks/useMailLink';
import { useTypedAddress } from '../hooks/useTypedAddress';

/** Mails a link and a code, to sign in or to set a new password, and then takes the code. */
export function RequestLinkScreen({
  route,
}: ScreenProps<'RequestLink'>): ReactElement {
  const { t } = useTranslation('accounts');
  const mail = useAuthOptions().data?.mail;
  const [typedBefore] = useTypedAddress();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const purpose = route.params?.purpose === 'password' ? 'password' : 'sign_in';
  const form = useSchemaForm(routes.requestLink.body, { email: typedBefore });

  const send = useMailLink(purpose);
  const submit = form.submitWith(async ({ email }) => {
    await send(email);
    setSentTo(email);
  });

  return (
    <ScrollScreen title={t(`link.${purpose}.title`)}>
      {mail === false ? (
        <EmptyState
          icon="mail-outline"
          title={t('link.noMail.title')}
          message={t('link.noMail.message')}
        />
      ) : sentTo ? (
        <>
          <MailSent
            address={sentTo}
            onResend={() => send(sentTo)}
            onChangeAddress={() => setSentTo(null)}
          />
          {purpose === 'password' ? (
            <NewPasswordForm proof={{ email: sentTo }} />
          ) : (
            <CodeSignInForm email={sentTo} />
          )}
        </>
      ) : (
        <>
          <Intro message={t(`link.${purpose}.intro`)} />
          <AddressField form={form} name="email" onSubmitEditing={submit} />
          <FormSubmit form={form} label={t('link.send')} onPress={submit} />
        </>
      )}
    </ScrollScreen>
  );
}
