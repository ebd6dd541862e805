import type { Readable } from 'node:stream';
import type {
  Language,
  RouteAuth,
  RouteBody,
  RouteName,
  RouteParams,
  RouteQuery,
  RouteResponse,
  routes,
} from '@doorstep/contract';
import type { Context } from '../context';

export interface Session {
  id: string;
  userId: string;
}

export interface IncomingFile {
  name: string;
  /** Cut off at the largest size that any upload may have. */
  content: Readable & { truncated: boolean };
}

export interface Download {
  content: Readable | Buffer | string;
  headers: Record<string, string | number>;
}

type Transfer<Name extends RouteName> = (typeof routes)[Name] extends {
  transfer: infer Way;
}
  ? Way
  : undefined;

/** A call that has been authenticated, and whose input has been checked. */
export type Call<Name extends RouteName> = {
  params: RouteParams<Name>;
  query: RouteQuery<Name>;
  body: RouteBody<Name>;
  language: Language;
} & (RouteAuth<Name> extends 'session'
  ? { userId: string; sessionId: string }
  : unknown) &
  (Transfer<Name> extends 'upload' ? { file: IncomingFile } : unknown);

type Answer<Name extends RouteName> =
  Transfer<Name> extends 'download'
    ? Download
    : [RouteResponse<Name>] extends [undefined]
      ? void
      : RouteResponse<Name>;

export type RouteHandler<Name extends RouteName> = (
  ctx: Context,
  call: Call<Name>,
) => Promise<Answer<Name>>;

export type RouteHandlers = { [Name in RouteName]?: RouteHandler<Name> };

export type AnyHandler = (ctx: Context, call: object) => Promise<unknown>;
