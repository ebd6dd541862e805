import type en from '../../locales/en.json';

export type ProblemKey = keyof (typeof en)['fields'];

/** What is wrong with a field, before it is put into someone's language. */
export interface Problem {
  key: ProblemKey;
  values?: Record<string, string | number>;
}

/**
 * A yup message. Translate it as `contract:fields.<key>` with `values`.
 * It is a function because yup would otherwise take the object for options.
 */
export function problem(
  key: ProblemKey,
  values?: Problem['values'],
): () => Problem {
  return () => ({ key, values });
}
