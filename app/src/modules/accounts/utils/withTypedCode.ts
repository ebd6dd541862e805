import type { AnyObjectSchema, StringSchema } from 'yup';

/** The server takes a link's token or a code. A form that has no token needs the code. */
export function withTypedCode<Schema extends AnyObjectSchema>(
  schema: Schema,
): Schema {
  const code = (schema.fields.code as StringSchema).required(() => ({
    key: 'required',
  }));
  return schema.shape({ code }) as Schema;
}
