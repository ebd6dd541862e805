import * as yup from 'yup';

import { mostUnits } from '../text/characters';
import { surelyAccepts } from './accepts';
import type { Problem } from './problems';

/** Problems are keyed by the field's path; the whole input's path is ''. */
export type Parsed<Value> =
  { ok: true; value: Value } | { ok: false; problems: Record<string, Problem> };

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

// yup's own casting turns numbers into text and throws on some keys, so the
// little tidying that inputs need happens here and validation stays strict.
function tidy(schema: yup.AnySchema, value: unknown): unknown {
  const { trim, maxCharacters, maxItems = Infinity } = schema.spec.meta ?? {};
  // What is past a limit is cut to just past it. yup runs every check on every
  // item, so a huge input would otherwise hold the server for seconds.
  if (typeof value === 'string') {
    const text = trim ? value.trim() : value;
    if (trim && !text) return schema.spec.nullable ? null : '';
    return maxCharacters ? text.slice(0, mostUnits(maxCharacters) + 1) : text;
  }
  if (schema instanceof yup.ObjectSchema && isObject(value)) {
    const known: Record<string, unknown> = {};
    for (const name in schema.fields) {
      if (value[name] === undefined) continue;
      known[name] = tidy(schema.fields[name] as yup.AnySchema, value[name]);
    }
    return known;
  }
  if (schema instanceof yup.ArraySchema && Array.isArray(value)) {
    return value
      .slice(0, maxItems + 1)
      .map(item => tidy(schema.innerType as yup.AnySchema, item));
  }
  return value;
}

function problemOf(error: yup.ValidationError): Problem {
  const message: unknown = error.errors[0];
  return isObject(message)
    ? (message as unknown as Problem)
    : { key: 'invalid' };
}

/** Drops unknown fields, trims text, and checks the rest without coercion. */
export function parseInput<Schema extends yup.AnySchema>(
  schema: Schema,
  input: unknown,
): Parsed<yup.InferType<Schema>> {
  const value = tidy(schema, input);
  if (surelyAccepts(schema, value)) return { ok: true, value };
  try {
    schema.validateSync(value, {
      strict: true,
      abortEarly: false,
      disableStackTrace: true,
    });
    return { ok: true, value };
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    const problems: Record<string, Problem> = {};
    for (const each of error.inner) {
      const path = each.path ?? '';
      // An empty field breaks every rule; "required" is the one to show.
      if (!problems[path] || each.type === 'required') {
        problems[path] = problemOf(each);
      }
    }
    return { ok: false, problems };
  }
}

/** As `parseInput`, for a query string, where numbers arrive as text. */
export function parseQuery<Schema extends yup.AnyObjectSchema>(
  schema: Schema,
  query: Record<string, unknown>,
): Parsed<yup.InferType<Schema>> {
  const typed: Record<string, unknown> = {};
  for (const name in schema.fields) {
    const value = query[name];
    if (value === '') continue;
    const isNumber = schema.fields[name] instanceof yup.NumberSchema;
    typed[name] = isNumber && typeof value === 'string' ? Number(value) : value;
  }
  return parseInput(schema, typed);
}
