import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../settings';

/** The build puts a hash of the content in the name of all but a few files. */
const HASHED_NAME = /[.-][0-9a-f]{20,}(@\dx)?\.[\w.]+$/;

function webPolicy({ sentryOrigin }: Settings): string {
  return [
    "default-src 'none'",
    "script-src 'self'",
    // React Native Web writes its style sheets at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data:",
    "font-src 'self' data:",
    `connect-src 'self' blob: data: ${sentryOrigin ?? ''}`.trim(),
    "frame-src 'self'",
    "worker-src 'self'",
    "manifest-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

export async function addWebApp(
  app: FastifyInstance,
  root: string,
  settings: Settings,
): Promise<void> {
  const policy = webPolicy(settings);
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader('content-security-policy', policy);
      response.setHeader('vary', 'accept-encoding');
      response.setHeader(
        'cache-control',
        HASHED_NAME.test(path)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      );
    },
  });
}

/** Any address of a screen opens the app. A missing file or route does not. */
export function isScreenAddress({ method, url }: FastifyRequest): boolean {
  const [path = ''] = url.split('?');
  return (
    (method === 'GET' || method === 'HEAD') &&
    !path.startsWith('/api/') &&
    !/\.\w+$/.test(path)
  );
}

export function sendWebApp(reply: FastifyReply): FastifyReply {
  return reply.sendFile('index.html');
}
