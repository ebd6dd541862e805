import {
  type ErrorBody,
  type Language,
  type RouteDefinition,
  type RouteInput,
  type RouteName,
  routePath,
  type RouteResponse,
  routes,
  type Upload,
} from '@doorstep/contract';
import { TestSocket } from './socket';

export type Refused = ErrorBody & { status: number };

export class CallFailure extends Error {
  constructor(
    name: string,
    readonly refused: Refused,
  ) {
    super(`${name} answered ${JSON.stringify(refused)}`);
  }
}

export interface LooseInput {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

type InputArgument<Name extends RouteName> =
  Record<never, never> extends RouteInput<Name>
    ? [input?: RouteInput<Name>]
    : [input: RouteInput<Name>];

/** Calls the real server, and checks each answer against the contract. */
export class TestClient {
  language: Language = 'en';

  constructor(
    readonly serverUrl: string,
    readonly token: string | null = null,
  ) {}

  /** A plain request with this client's token, such as for a file's URL. */
  fetch(path: string, init: RequestInit = {}): Promise<Response> {
    return fetch(this.serverUrl + path, {
      ...init,
      headers: {
        'accept-language': this.language,
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...init.headers,
      },
    });
  }

  /** Sends any input, and returns the response as it is. */
  send(name: RouteName, input: LooseInput = {}): Promise<Response> {
    const { params, query = {}, body } = input;
    const search = new URLSearchParams();
    for (const [key, value] of Object.entries(query)) {
      if (value != null) search.set(key, String(value));
    }
    const isJson = body !== undefined && !(body instanceof FormData);
    return this.fetch(`${routePath(name, params)}?${search}`, {
      method: routes[name].method,
      headers: isJson ? { 'content-type': 'application/json' } : {},
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  /** Throws a `CallFailure` unless the call succeeds. */
  async call<Name extends RouteName>(
    name: Name,
    ...[input]: InputArgument<Name>
  ): Promise<RouteResponse<Name>> {
    return (await this.#answer(name, input as LooseInput)) as never;
  }

  /** Throws unless the call is refused. */
  async refusal(name: RouteName, input?: LooseInput): Promise<Refused> {
    try {
      await this.#answer(name, input);
    } catch (error) {
      if (error instanceof CallFailure) return error.refused;
      throw error;
    }
    throw new Error(`${name} was not refused`);
  }

  async upload(content: Uint8Array, name = 'photo.jpg'): Promise<Upload> {
    return (await this.#answer('upload', {
      body: uploadForm(content, name),
    })) as Upload;
  }

  /** Opens a socket, says hello, and waits until the server is ready. */
  async connect(): Promise<TestSocket> {
    const socket = await TestSocket.open(this.serverUrl);
    const { token, language } = this;
    socket.send({ type: 'hello', token: token ?? '', language });
    await socket.next('ready');
    return socket;
  }

  async #answer(name: RouteName, input?: LooseInput): Promise<unknown> {
    const response = await this.send(name, input);
    const { status } = response;
    if (!response.ok) {
      const body = (await response.json()) as ErrorBody;
      throw new CallFailure(name, { status, ...body });
    }
    const route: RouteDefinition = routes[name];
    if (!route.response) return void (await response.arrayBuffer());
    return route.response.validateSync(await response.json(), { strict: true });
  }
}

export function uploadForm(content: Uint8Array, name: string): FormData {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(content)]), name);
  return form;
}
