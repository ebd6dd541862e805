import type { QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { DefaultValues } from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';
import { useDraft, useDraftFile, type LocalFile } from '~/services';
import { useSchemaForm, type SchemaForm } from './useSchemaForm';

interface DraftForm<Schema extends AnyObjectSchema> {
  form: SchemaForm<InferType<Schema>>;
  /** Its photo or document: undefined until one is picked, and null once removed. */
  file: LocalFile | null | undefined;
  setFile: (file: LocalFile | null) => void;
  clearDraft: () => void;
}

/** A form that keeps what is typed and attached on the device, until `clearDraft`. */
export function useDraftForm<Schema extends AnyObjectSchema>(
  schema: Schema,
  key: QueryKey,
  initial: DefaultValues<InferType<Schema>>,
): DraftForm<Schema> {
  const [draft, setDraft, clearText] = useDraft(key, initial);
  const [file, setFile] = useDraftFile(key);
  const form = useSchemaForm(schema, draft);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => setDraft(values as typeof initial),
      }),
    [form, setDraft],
  );
  function clearDraft(): void {
    clearText();
    setFile(undefined);
  }
  return { form, file, setFile, clearDraft };
}
