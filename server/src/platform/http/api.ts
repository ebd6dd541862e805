import {
  apiPrefix,
  limits,
  parseInput,
  parseQuery,
  type RouteDefinition,
  type RouteName,
  routes,
} from '@doorstep/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { accepted, invalidField, Refusal } from '../refusal';
import { chooseLanguage } from '../texts';
import { afterArrivals } from './arrivals';
import type { AnyHandler, Download, IncomingFile, Session } from './handlers';
import { toJson } from './json-answer';
import { readTogether } from './reads';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | null;
  }
}

const BODY_LIMITS = { none: 64 << 10, session: 4 << 20, editor: 32 << 20 };

const JSON_TYPE = 'application/json; charset=utf-8';

/** Also served at the root, where monitors and tools look first. */
const AT_ROOT: RouteName[] = ['getHealth', 'getOpenApi'];

/** Runs before the body is read, so that a stranger's costs nothing. */
function guard(
  ctx: Context,
  auth: 'session' | 'editor',
): (request: FastifyRequest) => Promise<void> {
  const accounts = ctx.modules.find(module => module.authenticate);
  const editor = ctx.modules.find(module => module.authenticateEditor);
  return async request => {
    const header = request.headers.authorization ?? '';
    const token = /^Bearer +(\S+)$/i.exec(header)?.[1];
    if (token && auth === 'editor') {
      if (await editor?.authenticateEditor?.(ctx, token)) return;
    } else if (token) {
      request.session = (await accounts?.authenticate?.(ctx, token)) ?? null;
      if (request.session) return;
    }
    throw new Refusal('unauthenticated');
  };
}

/** React Native percent-encodes a file's name. Browsers leave "100%" as it is. */
function decodedName(name: string): string {
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}

async function incomingFile(request: FastifyRequest): Promise<IncomingFile> {
  const envelopeBytes = 64 << 10;
  const length = Number(request.headers['content-length']);
  if (length > limits.documentBytes + envelopeBytes) {
    throw new Refusal('file_too_large', {
      values: { max: limits.documentBytes >> 20 },
    });
  }
  const part = await request.file().catch(() => undefined);
  if (part?.fieldname !== 'file') throw invalidField('file', 'required');
  return { name: decodedName(part.filename ?? ''), content: part.file };
}

function checkedParams(request: FastifyRequest): Record<string, string> {
  const params = request.params as Record<string, string>;
  for (const name in params) {
    // PostgreSQL fails on a NUL, and no record has one in its id.
    if (params[name]?.includes('\0')) throw new Refusal('not_found');
  }
  return params;
}

function addRoute(
  ctx: Context,
  app: FastifyInstance,
  url: string,
  route: RouteDefinition,
  handler: AnyHandler,
): void {
  app.route({
    method: route.method,
    url,
    bodyLimit: BODY_LIMITS[route.auth],
    onRequest: route.auth === 'none' ? [] : guard(ctx, route.auth),
    async handler(request, reply) {
      const query = request.query as Record<string, unknown>;
      const answer = await handler(ctx, {
        userId: request.session?.userId,
        sessionId: request.session?.id,
        language: chooseLanguage(request.headers['accept-language']),
        params: checkedParams(request),
        query: route.query && accepted(parseQuery(route.query, query)),
        body:
          route.body && accepted(parseInput(route.body, request.body ?? {})),
        file: route.transfer === 'upload' && (await incomingFile(request)),
      });
      if (route.transfer === 'download') {
        const { headers, content } = answer as Download;
        return reply.headers(headers).send(content);
      }
      if (!route.response) return reply.code(204).send();
      return reply.type(JSON_TYPE).send(toJson(answer as object));
    },
  });
}

export function addApi(ctx: Context, app: FastifyInstance): void {
  app.decorateRequest('session', null);
  const tables = ctx.modules.map(module => module.routes ?? {});
  const lull = afterArrivals(app.server);
  const catchUp: typeof readTogether = (...call) =>
    lull().then(() => readTogether(...call));
  for (const table of [...tables, { readTogether: catchUp }]) {
    for (const [key, handler] of Object.entries(table)) {
      const name = key as RouteName;
      const route: RouteDefinition = routes[name];
      for (const prefix of AT_ROOT.includes(name)
        ? [apiPrefix, '']
        : [apiPrefix]) {
        addRoute(ctx, app, prefix + route.path, route, handler as AnyHandler);
      }
    }
  }
}
