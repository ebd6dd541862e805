import { join } from 'node:path';
import { errorStatus, limits } from '@doorstep/contract';
import multipart from '@fastify/multipart';
import Fastify, {
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { SECOND } from '../clock';
import type { Context } from '../context';
import { parseCallersJson } from '../json';
import { Refusal, toRefusal } from '../refusal';
import { chooseLanguage } from '../texts';
import { addApi } from './api';
import { addViewer } from './viewer';
import { addWebApp, isScreenAddress, sendWebApp } from './web';

const IDLE_TIMEOUT_MS = 120 * SECOND;

/** Fastify's own errors carry the status that they deserve. */
function refusalFor(ctx: Context, error: unknown): Refusal {
  const { statusCode = 500 } = error as { statusCode?: number };
  if (statusCode === 413) return new Refusal('too_large');
  if (statusCode === 403 || statusCode === 404) return new Refusal('not_found');
  if (statusCode < 500) return new Refusal('malformed');
  return toRefusal(error, ctx.log);
}

function sendRefusal(
  refusal: Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const body = refusal.toBody(
    chooseLanguage(request.headers['accept-language']),
  );
  if (body.retryAfter) reply.header('retry-after', body.retryAfter);
  // A client that is still uploading reads the answer only if it can finish.
  if (!request.raw.complete) request.raw.unpipe().resume();
  return reply
    .code(errorStatus[refusal.code])
    .type('application/json')
    .send(body);
}

// Every body is JSON whatever its label, and an empty one is no body at all.
function readBodiesAsJson(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (_, text, done) => {
    try {
      done(null, text ? parseCallersJson(String(text).trimStart()) : undefined);
    } catch (refusal) {
      done(refusal as Refusal);
    }
  });
}

function setCommonHeaders(ctx: Context, { raw }: FastifyReply): void {
  // The app keeps time by this header, as a phone's clock may be wrong.
  raw.setHeader('date', new Date(ctx.clock.now()).toUTCString());
  raw.setHeader('cache-control', 'no-store');
  raw.setHeader('x-content-type-options', 'nosniff');
  raw.setHeader('referrer-policy', 'no-referrer');
  if (ctx.settings.publicUrl?.startsWith('https:')) {
    raw.setHeader('strict-transport-security', 'max-age=31536000');
  }
}

// By its pattern: the address itself may hold a code, a token or a search.
function logCalls(ctx: Context, app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const call = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    };
    ctx.log.debug(call, 'Answered');
    done();
  });
}

export async function createApp(
  ctx: Context,
  webDir: string | null,
): Promise<FastifyInstance> {
  const app = Fastify({
    // Calls that arrive while stopping are served, and their connection closed.
    return503OnClosing: false,
    connectionTimeout: IDLE_TIMEOUT_MS,
    // A malformed address is refused before any hook runs.
    frameworkErrors(_error, request, reply) {
      setCommonHeaders(ctx, reply);
      void sendRefusal(new Refusal('malformed'), request, reply);
    },
  });
  readBodiesAsJson(app);
  app.addHook('onRequest', (_request, reply, done) => {
    setCommonHeaders(ctx, reply);
    done();
  });
  if (ctx.log.isLevelEnabled('debug')) logCalls(ctx, app);
  app.setErrorHandler((error, request, reply) =>
    sendRefusal(refusalFor(ctx, error), request, reply),
  );
  app.setNotFoundHandler((request, reply) =>
    webDir && isScreenAddress(request)
      ? sendWebApp(reply)
      : sendRefusal(new Refusal('not_found'), request, reply),
  );
  await app.register(multipart, {
    throwFileSizeLimit: false,
    limits: { fileSize: limits.documentBytes, files: 1, fieldSize: 1024 },
  });
  addApi(ctx, app);
  for (const module of ctx.modules) await module.mount?.(ctx, app);
  if (webDir) {
    await addWebApp(app, webDir, ctx.settings);
    await addViewer(app, join(webDir, '../viewer'));
  }
  return app;
}
