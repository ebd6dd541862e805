import { routes } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSubmit, useSchemaForm } from '~/common/ui';
import { useServices } from '~/services';
import { useStartSession } from '../hooks/useStartSession';
import { withTypedCode } from '../utils/withTypedCode';
import { MailedCodeField } from './AccountFields';

const schema = withTypedCode(routes.redeemLink.body);

export function CodeSignInForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('accounts');
  const { api } = useServices();
  const startSession = useStartSession();
  const form = useSchemaForm(
    schema,
    { email, code: '' },
    { errorFields: { mail_code_invalid: 'code' } },
  );
  const submit = form.submitWith(async body =>
    startSession(await api.call('redeemLink', { body })),
  );
  return (
    <>
      <MailedCodeField form={form} name="code" onSubmitEditing={submit} />
      <FormSubmit form={form} label={t('signIn.action')} onPress={submit} />
    </>
  );
}
