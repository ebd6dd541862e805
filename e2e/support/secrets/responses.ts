import { matchPath, type RouteName, routes } from '@doorstep/contract';
import type { Page } from '@playwright/test';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { IncomingMessage, ServerResponse } from 'node:http';

/** A response's headers and body, or a part of it, and the route whose answer that is. */
export type Answer = [route: RouteName, text: string];

export interface Call {
  token: string | null;
  answers: Promise<Answer[]>;
}

const paramsOf = (name: RouteName) => routes[name].path.split(':').length;

/** Those with fewer parameters come first, as a fixed word wins over one. */
const names = (Object.keys(routes) as RouteName[]).sort(
  (a, b) => paramsOf(a) - paramsOf(b),
);

function routeOf(method?: string, address = ''): RouteName | undefined {
  const [path] = address.split('?');
  return names.find(
    name => routes[name].method === method && matchPath(name, path),
  );
}

/** Reads made together are each held to their own route's rules. */
function answersIn(
  route: RouteName,
  asked: string,
  headers: string,
  body: string,
): Answer[] {
  if (route !== 'readTogether' || !body.startsWith('{"answers"'))
    return [[route, headers + body]];
  const { answers } = JSON.parse(body);
  return JSON.parse(asked).paths.map((path: string, at: number) => [
    routeOf('GET', path) ?? route,
    headers + JSON.stringify(answers[at]),
  ]);
}

const tokenIn = (authorization?: string) =>
  authorization?.split(' ')[1] ?? null;

function copyOf(
  route: RouteName,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<Answer[]> {
  let asked = '';
  const push = request.push.bind(request);
  if (route === 'readTogether')
    request.push = chunk => ((asked += chunk ?? ''), push(chunk));
  const chunks: Buffer[] = [];
  for (const method of ['write', 'end'] as const) {
    const send = response[method].bind(response) as (
      ...all: unknown[]
    ) => never;
    response[method] = (chunk?: unknown, ...rest: unknown[]) => {
      if (typeof chunk === 'string' || chunk instanceof Uint8Array)
        chunks.push(Buffer.from(chunk));
      return send(chunk, ...rest);
    };
  }
  return new Promise(resolve =>
    response.on('close', () =>
      resolve(
        answersIn(
          route,
          asked,
          JSON.stringify(response.getHeaders()),
          String(Buffer.concat(chunks)),
        ),
      ),
    ),
  );
}

/** Hears each API call to a server in this process, whoever makes it. Returns how to stop. */
export function tapCalls(url: string, hear: (call: Call) => void): () => void {
  const port = Number(new URL(url).port);
  function onRequest(message: unknown) {
    const { request, response } = message as {
      request: IncomingMessage;
      response: ServerResponse;
    };
    if (request.socket.localPort !== port) return;
    const route = routeOf(request.method, request.url);
    if (!route) return;
    const token = tokenIn(request.headers.authorization);
    hear({ token, answers: copyOf(route, request, response) });
  }
  subscribe('http.server.request.start', onRequest);
  return () => unsubscribe('http.server.request.start', onRequest);
}

/** For a server in another process. An answer that the page leaves behind at once goes unheard. */
export function tapPage(page: Page, hear: (call: Call) => void): void {
  page.on('response', response => {
    const request = response.request();
    const route = routeOf(request.method(), new URL(request.url()).pathname);
    if (!route) return;
    const token = tokenIn(request.headers().authorization);
    const answers = response.text().then(
      body => answersIn(route, request.postData() ?? '', '', body),
      () => [],
    );
    hear({ token, answers });
  });
}
