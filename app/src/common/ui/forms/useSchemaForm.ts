import { parseInput, type Problem } from '@doorstep/contract';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';
import { i18n } from '~/i18n';
import { ApiError, reportCrash } from '~/services';
import { errorText } from '../states/errorText';

export interface SchemaForm<
  Values extends FieldValues,
> extends UseFormReturn<Values> {
  schema: AnyObjectSchema;
  /** Gives the handler for a button or the Enter key. What `save` throws is shown on the form. */
  submitWith(save: (values: Values) => unknown): () => void;
}

interface Options<Values> {
  /** Error codes that are one field's fault, such as a wrong code. */
  errorFields?: Partial<Record<ApiError['code'], Path<Values>>>;
}

export function problemText({ key, values }: Problem): string {
  return i18n.t(`fields.${key}`, { ns: 'contract', replace: values }) as string;
}

function resolverFor<Values extends FieldValues>(
  schema: AnyObjectSchema,
): Resolver<Values> {
  return typed => {
    const parsed = parseInput(schema, typed);
    if (parsed.ok) return { values: parsed.value, errors: {} };
    const errors = Object.entries(parsed.problems).map(([path, problem]) => [
      path.split(/[.[]/)[0] || 'root',
      { type: problem.key, message: problemText(problem) },
    ]);
    return { values: {}, errors: Object.fromEntries(errors) };
  };
}

/** A form checked by one of the contract's schemas, exactly as the server will check it. */
export function useSchemaForm<Schema extends AnyObjectSchema>(
  schema: Schema,
  defaultValues: DefaultValues<InferType<Schema>>,
  { errorFields = {} }: Options<InferType<Schema>> = {},
): SchemaForm<InferType<Schema>> {
  type Values = InferType<Schema>;
  const form = useForm<Values>({
    defaultValues,
    resolver: resolverFor(schema),
  });

  const submitting = useRef(false);

  function showFailure(error: unknown): void {
    const faulty = error instanceof ApiError && errorFields[error.code];
    const given = error instanceof ApiError ? (error.fields ?? {}) : {};
    const messages = Object.entries<string>(
      faulty ? { [faulty]: errorText(error) } : given,
    );
    const onForm = messages.filter(([name]) => name in schema.fields);
    onForm.forEach(([name, message], index) =>
      form.setError(
        name as Path<Values>,
        { message },
        { shouldFocus: index === 0 },
      ),
    );
    if (onForm.length === 0)
      form.setError('root', {
        type:
          error instanceof ApiError && error.passing && !error.retryAfter
            ? 'passing'
            : 'refused',
        message: messages[0]?.[1] ?? errorText(error),
      });
  }

  const submitWith: SchemaForm<Values>['submitWith'] = save => () => {
    if (submitting.current) return;
    submitting.current = true;
    void form
      .handleSubmit(async values => {
        try {
          await save(values);
        } catch (error) {
          if (!(error instanceof ApiError)) reportCrash(error);
          showFailure(error);
        }
      })()
      .finally(() => (submitting.current = false));
  };

  return Object.assign(form, { schema, submitWith });
}
