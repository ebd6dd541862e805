import type * as yup from 'yup';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `apiPrefix`, with parameters as `:name`. */
  path: string;
  auth: 'none' | 'session' | 'editor';
  summary: string;
  query?: yup.AnyObjectSchema;
  body?: yup.AnyObjectSchema;
  /** Without one, and without `transfer`, the route answers 204. */
  response?: yup.AnySchema;
  /** An upload takes the multipart field `file`; a download answers bytes. */
  transfer?: 'upload' | 'download';
}

export function defineRoutes<
  const Table extends Record<string, RouteDefinition>,
>(table: Table): Table {
  return table;
}
