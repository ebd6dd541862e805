import type { ReactElement, ReactNode } from 'react';
import {
  useController,
  useFormState,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Schema } from 'yup';
import { Button, type ButtonProps } from '../buttons/Button';
import { Banner } from '../layout/Banner';
import { Stack } from '../layout/Stack';
import { ChoiceGroup, type ChoiceGroupProps } from './ChoiceGroup';
import { Field, type FieldProps } from './Field';
import { ToggleRow, type ToggleRowProps } from './ToggleRow';
import type { SchemaForm } from './useSchemaForm';

interface Bound<Values extends FieldValues> {
  form: SchemaForm<Values>;
  name: Path<Values>;
}

/** Text that is no whole number stays text, so that the schema refuses it and it stays typed. */
function asNumber(text: string): number | string {
  return /^\d{1,15}$/.test(text) ? Number(text) : text;
}

/** A Field that takes its value, error and limit from the form and its schema. */
export function FormField<Values extends FieldValues>({
  form,
  name,
  numeric,
  ...props
}: Bound<Values> &
  Omit<FieldProps, 'value'> & { numeric?: boolean }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const rule: unknown = form.schema.fields[name];
  return (
    <Field
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={text => field.onChange(numeric ? asNumber(text) : text)}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      maxCharacters={
        rule instanceof Schema ? rule.spec.meta?.maxCharacters : undefined
      }
      inputMode={numeric ? 'numeric' : undefined}
      {...props}
    />
  );
}

export function FormToggle<Values extends FieldValues>({
  form,
  name,
  ...props
}: Bound<Values> & Omit<ToggleRowProps, 'value' | 'onChange'>): ReactElement {
  const { field } = useController({ control: form.control, name });
  return (
    <ToggleRow
      value={Boolean(field.value)}
      onChange={field.onChange}
      {...props}
    />
  );
}

export function FormChoice<Values extends FieldValues>({
  form,
  name,
  ...props
}: Bound<Values> &
  Pick<ChoiceGroupProps<string | number>, 'label' | 'options'>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <ChoiceGroup
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** The form's main button, under any failure that belongs to no field. */
export function FormSubmit<Values extends FieldValues>({
  form,
  children,
  ...button
}: {
  form: SchemaForm<Values>;
  /** Lesser buttons, under the main one. */ children?: ReactNode;
} & ButtonProps): ReactElement {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      {errors.root?.message ? (
        <Banner tone="danger" message={errors.root.message} announced>
          {errors.root.type === 'passing' && (
            <Button
              compact
              variant="outlined"
              tone="danger"
              label={t('retry')}
              onPress={button.onPress}
            />
          )}
        </Banner>
      ) : null}
      <Stack padded>
        <Button busy={isSubmitting} {...button} />
        {children}
      </Stack>
    </>
  );
}
