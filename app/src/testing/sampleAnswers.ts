import { routes, type RouteDefinition } from '@doorstep/contract';
import type { SchemaFieldDescription } from 'yup';
import type { FakeRoutes } from './FakeApi';

function sampleOf(field: SchemaFieldDescription, name = ''): unknown {
  if ('fields' in field) {
    return Object.fromEntries(
      Object.entries(field.fields).map(([key, each]) => [
        key,
        sampleOf(each, key),
      ]),
    );
  }
  if ('innerType' in field && field.innerType)
    return [field.innerType].flat().map(item => sampleOf(item));
  if (!('oneOf' in field) || name === 'nextCursor') return null;
  if (field.oneOf.length > 0) return field.nullable ? null : field.oneOf[0];
  if (field.meta?.format === 'date-time') return '2026-01-05T09:00:00.000Z';
  if (name === 'communityId') return 'lilas';
  return { string: 'sample', number: 1, boolean: false }[field.type] ?? {};
}

/** An answer of the right shape, with one row in each list, for every route that reads. */
export const sampleAnswers: FakeRoutes = Object.fromEntries(
  Object.entries<RouteDefinition>(routes).flatMap(
    ([name, { method, response }]) =>
      method === 'GET' &&
      response &&
      !['getMe', 'listCommunities'].includes(name)
        ? [[name, () => sampleOf(response.describe())]]
        : [],
  ),
);
