import type * as yup from 'yup';

import { accountRoutes } from './features/accounts';
import { alertRoutes } from './features/alerts';
import { communityRoutes } from './features/communities';
import { directoryRoutes } from './features/directory';
import { editorRoutes } from './features/editor';
import { feedRoutes } from './features/feed';
import { fileRoutes } from './features/files';
import { helpRoutes } from './features/help';
import { infoRoutes } from './features/info';
import { messageRoutes } from './features/messages';
import { moderationRoutes } from './features/moderation';
import { notificationRoutes } from './features/notifications';
import { readRoutes } from './features/reads';
import { serviceRoutes } from './features/services';
import { statusRoutes } from './features/status';

export const apiPrefix = '/api/v1';

type Routes = typeof statusRoutes &
  typeof accountRoutes &
  typeof communityRoutes &
  typeof fileRoutes &
  typeof directoryRoutes &
  typeof helpRoutes &
  typeof messageRoutes &
  typeof alertRoutes &
  typeof infoRoutes &
  typeof feedRoutes &
  typeof serviceRoutes &
  typeof editorRoutes &
  typeof moderationRoutes &
  typeof notificationRoutes &
  typeof readRoutes;

export const routes: Routes = {
  ...statusRoutes,
  ...accountRoutes,
  ...communityRoutes,
  ...fileRoutes,
  ...directoryRoutes,
  ...helpRoutes,
  ...messageRoutes,
  ...alertRoutes,
  ...infoRoutes,
  ...feedRoutes,
  ...serviceRoutes,
  ...editorRoutes,
  ...moderationRoutes,
  ...notificationRoutes,
  ...readRoutes,
};

export type RouteName = keyof Routes;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type Part<Name extends RouteName, Key extends string> =
  Routes[Name] extends Record<Key, infer Schema extends yup.AnySchema>
    ? yup.InferType<Schema>
    : undefined;

export type RouteAuth<Name extends RouteName> = Routes[Name]['auth'];
export type RouteParams<Name extends RouteName> = Record<
  ParamNames<Routes[Name]['path']>,
  string
>;
export type RouteQuery<Name extends RouteName> = Part<Name, 'query'>;
export type RouteBody<Name extends RouteName> = Part<Name, 'body'>;
export type RouteResponse<Name extends RouteName> = Part<Name, 'response'>;

type Needed<Key extends string, Value> = [Value] extends [undefined]
  ? { [K in Key]?: undefined }
  : Record<never, never> extends Value
    ? { [K in Key]?: Value }
    : { [K in Key]: Value };

/** What a client passes: each part is optional where it may be empty. */
export type RouteInput<Name extends RouteName> = Needed<
  'params',
  RouteParams<Name>
> &
  Needed<'query', RouteQuery<Name>> &
  Needed<'body', RouteBody<Name>>;

/** A route's path on the server, with its parameters filled in. */
export function routePath(
  name: RouteName,
  params: Record<string, string> = {},
): string {
  const path = routes[name].path.replace(/:(\w+)/g, (_match, param: string) => {
    const value = params[param];
    if (!value) throw new Error(`${name} needs the parameter ${param}`);
    return encodeURIComponent(value);
  });
  return apiPrefix + path;
}

const patterns: Partial<Record<RouteName, RegExp>> = {};

/** The parameters in a path, if it is this route's. Ids have nothing to unescape. */
export function matchPath(
  name: RouteName,
  path: string,
): Record<string, string> | null {
  const pattern = (patterns[name] ??= new RegExp(
    `^${apiPrefix}${routes[name].path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`,
  ));
  const match = pattern.exec(path);
  return match && { ...match.groups };
}
