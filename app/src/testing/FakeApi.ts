import {
  apiPrefix,
  errorStatus,
  matchPath,
  parseInput,
  parseQuery,
  routes,
  type ErrorBody,
  type ErrorCode,
  type Residence,
  type RouteBody,
  type RouteDefinition,
  type RouteName,
  type RouteParams,
  type RouteQuery,
  type RouteResponse,
  type User,
} from '@doorstep/contract';
import texts from '@doorstep/contract/locales/en.json';
import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

export const FAKE_TOKEN = 'fixed-token';

export interface FakeRequest<Name extends RouteName> {
  params: RouteParams<Name>;
  query: RouteQuery<Name>;
  body: RouteBody<Name>;
  token: string | null;
}

type Answer<Name extends RouteName> = [RouteResponse<Name>] extends [undefined]
  ? void
  : RouteResponse<Name>;

export type FakeRoutes = {
  [Name in RouteName]?: (
    request: FakeRequest<Name>,
  ) => Answer<Name> | Promise<Answer<Name>>;
};

/** Throw it from a route to answer with one of the contract's errors. */
export class Refusal extends Error {
  readonly body: ErrorBody;

  constructor(code: ErrorCode, details: Partial<ErrorBody> = {}) {
    super(code);
    this.body = { code, message: texts.errors[code], ...details };
  }
}

const names = Object.keys(routes) as RouteName[];

const emptyPage = { items: [], nextCursor: null };

/** An in-memory server behind axios. A route that a test does not give is a 404. */
export class FakeApi {
  isReachable = true;
  private readonly requests: [RouteName, FakeRequest<RouteName>][] = [];

  private readonly handlers: FakeRoutes = {
    getHealth: () => ({ status: 'ok' }),
    getAuthOptions: () => ({ mail: true, demo: false }),
    signIn: ({ body }) => {
      if (body.email !== this.user.email)
        throw new Refusal('wrong_credentials');
      return { token: FAKE_TOKEN, user: this.user };
    },
    signOut: () => {},
    getMe: () => this.user,
    listCommunities: () => ({ ...emptyPage, items: this.memberships }),
    setPushToken: ({ body }) =>
      (this.user = { ...this.user, pushTokens: [body.token] }),
    getReceipt: () => ({ id: null }),
    withdraw: () => ({ id: null }),
    upload: () => ({ url: `${apiPrefix}/files/upload`, name: 'photo.jpg' }),
    listRemovals: () => emptyPage,
    countActiveAlerts: () => emptyPage,
    listConversations: () => emptyPage,
    listUnread: () => emptyPage,
    listBlocks: () => emptyPage,
  };

  constructor(
    public user: User,
    public memberships: Residence[],
  ) {}

  answer(handlers: FakeRoutes): void {
    Object.assign(this.handlers, handlers);
  }

  callsTo<Name extends RouteName>(name: Name): FakeRequest<Name>[] {
    return this.requests
      .filter(([called]) => called === name)
      .map(([, request]) => request as unknown as FakeRequest<Name>);
  }

  adapter: AxiosAdapter = async config => {
    if (!this.isReachable) throw new Error('Network Error');
    const aborted = new Promise<never>((_resolve, reject) =>
      config.signal?.addEventListener?.('abort', reject),
    );
    const response = { config, headers: {}, statusText: '' };
    try {
      const data = await Promise.race([this.handle(config), aborted]);
      const status = data === undefined ? 204 : 200;
      return { ...response, status, data: JSON.stringify(data) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const status = errorStatus[error.body.code];
      return { ...response, status, data: error.body };
    }
  };

  private async read(
    path: string,
    call: InternalAxiosRequestConfig,
  ): Promise<object> {
    const [url, search] = path.split('?');
    const schema = names
      .map(
        name =>
          matchPath(name, url ?? '') && (routes[name] as RouteDefinition).query,
      )
      .find(Boolean);
    const query =
      schema &&
      parseQuery(schema, Object.fromEntries(new URLSearchParams(search)));
    const params = query && query.ok ? query.value : {};
    const { status, data } = await this.adapter({
      ...call,
      method: 'get',
      url,
      params,
      data: undefined,
    });
    return { status, body: status === 200 ? JSON.parse(data) : data };
  }

  private async handle(config: InternalAxiosRequestConfig): Promise<unknown> {
    const { method = '', url = '', data, headers } = config;
    const name = names.find(
      each =>
        routes[each].method === method.toUpperCase() && matchPath(each, url),
    );
    if (!name) throw new Refusal('not_found');
    const route: RouteDefinition = routes[name];
    const request = {
      params: matchPath(name, url),
      query: config.params ?? {},
      body: typeof data === 'string' ? JSON.parse(data) : data,
      token:
        String(headers.Authorization ?? '').slice('Bearer '.length) || null,
    } as FakeRequest<RouteName>;
    this.requests.push([name, request]);

    if (route.auth === 'session' && !request.token) {
      throw new Refusal('unauthenticated');
    }
    if (route.body && !parseInput(route.body, request.body).ok) {
      throw new Refusal('invalid');
    }
    if (name === 'readTogether' && !this.handlers[name]) {
      const { paths } = request.body as RouteBody<'readTogether'>;
      const reads = paths.map(path => this.read(path, config));
      return { answers: await Promise.all(reads) };
    }
    const handler = this.handlers[name] as
      ((request: unknown) => unknown) | undefined;
    if (!handler) throw new Refusal('not_found');
    return handler(request);
  }
}
