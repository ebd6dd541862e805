import { routes } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSubmit, useSchemaForm, useToast } from '~/common/ui';
import { useServices } from '~/services';
import { useStartSession } from '../hooks/useStartSession';
import { withTypedCode } from '../utils/withTypedCode';
import { MailedCodeField, PasswordField } from './AccountFields';

const byToken = routes.resetPassword.body;
const byCode = withTypedCode(byToken);

interface Props {
  /** The link's token, or the address to which a code went. */
  proof: { token: string } | { email: string };
  children?: ReactElement;
}

export function NewPasswordForm({ proof, children }: Props): ReactElement {
  const { t } = useTranslation('accounts');
  const { api } = useServices();
  const toast = useToast();
  const startSession = useStartSession();
  const needsCode = 'email' in proof;
  const form = useSchemaForm(
    needsCode ? byCode : byToken,
    { ...proof, code: '', password: '' },
    { errorFields: { mail_code_invalid: 'code' } },
  );
  const submit = form.submitWith(async body => {
    // This ends the session in use too, and the shared client drops an answer that outlives it.
    await startSession(await api.withToken('').call('resetPassword', { body }));
    toast(t('password.saved'));
  });
  return (
    <>
      {needsCode && (
        <MailedCodeField
          form={form}
          name="code"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <PasswordField
        form={form}
        name="password"
        label={t('password.new')}
        isNew
        onSubmitEditing={submit}
      />
      <FormSubmit form={form} label={t('password.save')} onPress={submit}>
        {children}
      </FormSubmit>
    </>
  );
}
