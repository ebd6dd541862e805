// After a restart every app asks for the same few lists. One call for them all
// costs a fraction of as many calls. Each is answered by its own route's handler.
import { parse } from 'node:querystring';
import {
  catchUpRoutes,
  errorStatus,
  matchPath,
  parseQuery,
  type RouteDefinition,
  routes,
} from '@doorstep/contract';
import type { Context } from '../context';
import { accepted, Refusal, toRefusal } from '../refusal';
import type { AnyHandler, Call } from './handlers';
import { toJson } from './json-answer';

type Caller = Omit<Call<'readTogether'>, 'body'>;

async function read(
  ctx: Context,
  caller: Caller,
  address: string,
): Promise<object> {
  const [path = '', ...search] = address.split('?');
  for (const name of catchUpRoutes) {
    const params = matchPath(name, path);
    if (!params) continue;
    const { query: schema }: RouteDefinition = routes[name];
    const query =
      schema && accepted(parseQuery(schema, parse(search.join('?'))));
    const owner = ctx.modules.find(module => module.routes?.[name]);
    const handler = owner?.routes?.[name] as AnyHandler;
    return (await handler(ctx, { ...caller, params, query })) as object;
  }
  throw new Refusal('not_found');
}

async function answer(
  ctx: Context,
  caller: Caller,
  address: string,
): Promise<[status: number, body: object]> {
  try {
    return [200, await read(ctx, caller, address)];
  } catch (error) {
    const refusal = toRefusal(error, ctx.log);
    return [errorStatus[refusal.code], refusal.toBody(caller.language)];
  }
}

export async function readTogether(
  ctx: Context,
  { body, ...caller }: Call<'readTogether'>,
): Promise<Buffer> {
  const answers = await Promise.all(
    body.paths.map(address => answer(ctx, caller, address)),
  );
  return Buffer.concat([
    Buffer.from('{"answers":['),
    ...answers.flatMap(([status, content], at) => [
      Buffer.from(`${at > 0 ? ',' : ''}{"status":${status},"body":`),
      toJson(content),
      Buffer.from('}'),
    ]),
    Buffer.from(']}'),
  ]);
}
