import { viewerPath } from '@doorstep/contract';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

// The page opens files from anyone's computer, so nothing in one may run or
// reach another host. WebAssembly decodes scanned pages.
const VIEWER_POLICY = [
  "default-src 'none'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self'",
  "img-src 'self' blob: data:",
  "font-src 'self' data:",
  "connect-src 'self'",
  "worker-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'self'",
].join('; ');

export async function addViewer(
  app: FastifyInstance,
  root: string,
): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    prefix: viewerPath,
    decorateReply: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response) {
      response.setHeader('content-security-policy', VIEWER_POLICY);
      response.setHeader('vary', 'accept-encoding');
      response.setHeader('cache-control', 'no-cache');
    },
  });
}
