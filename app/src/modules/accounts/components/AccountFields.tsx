import { limits } from '@doorstep/contract';
import type { ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, type SchemaForm } from '~/common/ui';
import { useTypedAddress } from '../hooks/useTypedAddress';

interface Props<Values extends FieldValues> {
  form: SchemaForm<Values>;
  name: Path<Values>;
  label?: string;
  autoFocus?: boolean;
  onSubmitEditing: () => void;
}

const verbatim = {
  autoCapitalize: 'none',
  autoCorrect: false,
  submitBehavior: 'submit',
  blurOnSubmit: false,
} as const;

export function AddressField<Values extends FieldValues>(
  props: Props<Values>,
): ReactElement {
  const { t } = useTranslation('accounts');
  const [, remember] = useTypedAddress();
  return (
    <FormField
      {...verbatim}
      label={t('fields.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      onChange={event => remember(event.nativeEvent.text)}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: Props<Values> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation('accounts');
  return (
    <FormField
      {...verbatim}
      secureTextEntry
      label={t('fields.password')}
      hint={
        isNew
          ? t('fields.passwordHint', { min: limits.passwordMin })
          : undefined
      }
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      {...props}
    />
  );
}

export function MailedCodeField<Values extends FieldValues>(
  props: Props<Values>,
): ReactElement {
  const { t } = useTranslation('accounts');
  return (
    <FormField
      {...verbatim}
      autoFocus
      label={t('fields.code')}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
