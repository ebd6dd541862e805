import type { QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { DefaultValues } from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';
import { useDraft } from '~/services';
import { useSchemaForm, type SchemaForm } from './useSchemaForm';

/** A form that keeps what is typed on the device, until `clearDraft`. */
export function useDraftForm<Schema extends AnyObjectSchema>(
  schema: Schema,
  key: QueryKey,
  initial: DefaultValues<InferType<Schema>>,
): { form: SchemaForm<InferType<Schema>>; clearDraft: () => void } {
  const [draft, setDraft, clearDraft] = useDraft(key, initial);
  const form = useSchemaForm(schema, draft);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => setDraft(values as typeof initial),
      }),
    [form, setDraft],
  );
  return { form, clearDraft };
}
