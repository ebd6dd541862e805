import { routes } from '@doorstep/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '~/common/routes';
import {
  Button,
  EmptyState,
  FormSubmit,
  Intro,
  ScrollScreen,
  Stack,
  useSchemaForm,
} from '~/common/ui';
import { useAttempt } from '~/common/useAttempt';
import { useMe, useServices } from '~/services';
import { MailedCodeField } from '../components/AccountFields';
import { MailSent } from '../components/MailSent';
import { withTypedCode } from '../utils/withTypedCode';

const byToken = routes.confirmEmail.body;
const byCode = withTypedCode(byToken);

export function ConfirmAddressScreen({
  navigation,
  route,
}: ScreenProps<'ConfirmAddress'>): ReactElement {
  const { t } = useTranslation('accounts');
  const { api, session } = useServices();
  const me = useMe();
  const [sent, setSent] = useState(false);
  const token = sent ? undefined : route.params?.token;
  const form = useSchemaForm(
    token ? byToken : byCode,
    { code: '' },
    { errorFields: { mail_code_invalid: 'code' } },
  );

  const sendMail = (): Promise<unknown> => api.call('requestConfirmation');
  const request = useAttempt(async () => {
    await sendMail();
    form.reset();
    setSent(true);
  });
  const submit = form.submitWith(async ({ code }) => {
    await api.call('confirmEmail', { body: { token, code } });
    await session.refresh();
  });
  const requestButton = (
    <Button
      variant={token ? 'plain' : 'filled'}
      label={t(token ? 'link.askAgain' : 'link.send')}
      busy={request.busy}
      onPress={request.run}
    />
  );

  return (
    <ScrollScreen title={t('confirm.title')}>
      {me.emailConfirmed ? (
        <EmptyState
          announced
          icon="check"
          title={t('confirm.done')}
          message={me.email}
          action={{ label: t('continue'), onPress: navigation.goBack }}
        />
      ) : sent ? (
        <>
          <MailSent address={me.email} onResend={sendMail} />
          <MailedCodeField form={form} name="code" onSubmitEditing={submit} />
          <FormSubmit
            form={form}
            label={t('confirm.action')}
            onPress={submit}
          />
        </>
      ) : (
        <>
          <Intro message={t('confirm.intro', { address: me.email })} />
          {token ? (
            <FormSubmit
              form={form}
              label={t('confirm.action')}
              onPress={submit}>
              {requestButton}
            </FormSubmit>
          ) : (
            <Stack padded>{requestButton}</Stack>
          )}
        </>
      )}
    </ScrollScreen>
  );
}
