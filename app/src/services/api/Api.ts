import {
  limits,
  routePath,
  routes,
  type ErrorBody,
  type Language,
  type RouteDefinition,
  type RouteInput,
  type RouteName,
  type RouteResponse,
  type Upload,
} from '@doorstep/contract';
import axios, {
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type { Device, LocalFile } from '../device/types';
import { ApiError, type LocalErrorCode } from './ApiError';
import { Gathering } from './Gathering';
import type { ServerClock } from './ServerClock';

type CallInput<Name extends RouteName> = RouteInput<Name> & {
  signal?: AbortSignal;
};
type CallArguments<Name extends RouteName> =
  Record<never, never> extends RouteInput<Name>
    ? [input?: CallInput<Name>]
    : [input: CallInput<Name>];

interface AnyInput {
  params?: Record<string, string>;
  query?: object;
  body?: object;
  signal?: AbortSignal;
}

interface UploadOptions {
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface Credentials {
  token(): string | null;
  /** The server no longer knows this token. */
  onRejected(token: string): void;
}

const isErrorBody = (data: unknown): data is ErrorBody =>
  typeof data === 'object' &&
  data !== null &&
  'code' in data &&
  'message' in data;

export class Api {
  private readonly http: AxiosInstance;
  private readonly gathering = new Gathering(paths =>
    this.callAlone('readTogether', { body: { paths } }),
  );

  constructor(
    private readonly device: Device,
    private readonly clock: ServerClock,
    readonly language: () => Language,
    private readonly credentials: Credentials,
  ) {
    this.http = axios.create({
      baseURL: device.serverUrl,
      adapter: device.httpAdapter,
      validateStatus: null,
    });
    // Synchronous, so that a call carries the token of the moment it was made.
    this.http.interceptors.request.use(
      config => {
        config.headers.set(this.headers());
        return config;
      },
      null,
      { synchronous: true },
    );
  }

  /** A client that signs with one given token, whoever is signed in. */
  withToken(token: string): Api {
    return new Api(this.device, this.clock, this.language, {
      token: () => token,
      onRejected() {},
    });
  }

  headers(): Record<string, string> {
    const token = this.credentials.token();
    return {
      'Accept-Language': this.language(),
      ...(token && { Authorization: `Bearer ${token}` }),
    };
  }

  urlOf = (path: string): string => this.device.serverUrl + path;

  failure = (code: LocalErrorCode): ApiError =>
    ApiError.local(code, this.language());

  call = <Name extends RouteName>(
    name: Name,
    ...[given]: CallArguments<Name>
  ): Promise<RouteResponse<Name>> => {
    const input = (given ?? {}) as AnyInput;
    const alone = (): Promise<RouteResponse<Name>> =>
      this.callAlone(name, input);
    if (!this.gathering.takes(name)) return alone();
    const url = routePath(name, input.params);
    return this.gathering.add(
      axios.getUri({ url, params: input.query }),
      alone,
    );
  };

  /** The catch-up reads that `work` starts, before it awaits anything, leave as one call. */
  together<Result>(work: () => Result): Result {
    return this.gathering.during(work);
  }

  /** A server that cuts an upload short looks like a lost network, which is retried for ever. */
  checkSize({ size = 0, mimeType }: LocalFile): void {
    const most = mimeType.startsWith('image/')
      ? limits.photoBytes
      : limits.documentBytes;
    if (size > most) throw ApiError.fileTooLarge(most, this.language());
  }

  upload = async (
    file: LocalFile,
    { onProgress, signal }: UploadOptions = {},
  ): Promise<Upload> => {
    this.checkSize(file);
    // React Native reads a part that names a `uri` from the disk as it sends.
    const onDisk = { uri: file.uri, name: file.name, type: file.mimeType };
    const form = new FormData();
    form.append('file', file.blob ?? (onDisk as unknown as Blob), file.name);
    const response = await this.request({
      method: 'POST',
      url: routePath('upload'),
      data: form,
      headers: { 'Content-Type': 'multipart/form-data' },
      onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      signal,
    });
    return this.recordIn(response, routes.upload) as Upload;
  };

  download = async (path: string): Promise<Blob> => {
    const response = await this.request({
      url: path,
      responseType: 'blob',
      onDownloadProgress() {},
    });
    return response.data;
  };

  private async callAlone<Name extends RouteName>(
    name: Name,
    { params, query, body, signal }: AnyInput,
  ): Promise<RouteResponse<Name>> {
    const route: RouteDefinition = routes[name];
    const response = await this.request({
      method: route.method,
      url: routePath(name, params),
      params: query,
      data: body ?? (route.body && {}),
      // Without a body, axios would still announce a form, which the server refuses.
      headers: route.body ? {} : { 'Content-Type': false },
      signal,
    });
    return this.recordIn(response, route) as RouteResponse<Name>;
  }

  /** A Wi-Fi sign-in page answers 200 too, and must not pass for a confirmation. */
  private recordIn(response: AxiosResponse, route: RouteDefinition): unknown {
    if (response.status === 204) return undefined;
    if (route.response && typeof response.data === 'object') {
      return response.data;
    }
    throw this.failure('unavailable');
  }

  private async request(config: AxiosRequestConfig): Promise<AxiosResponse> {
    const token = this.credentials.token();
    const askedAt = this.device.timers.now();
    const response = await this.sendWithDeadline(config);
    // A late answer must not reach whoever has signed in since.
    if (token !== null && token !== this.credentials.token()) {
      throw this.failure('unauthenticated');
    }

    const { status, data, headers } = response;
    // A file may come from the browser's cache, with the date it had then.
    if (!config.responseType) this.clock.learn(String(headers.date), askedAt);
    if (status < 300) return response;

    // Not Doorstep's own answer, but a proxy's.
    if (!isErrorBody(data)) {
      throw this.failure(status === 413 ? 'too_large' : 'unavailable');
    }
    if (status === 401 && token) this.credentials.onRejected(token);
    throw ApiError.fromServer(data, status);
  }

  /** The deadline starts anew whenever a transfer makes progress. */
  private async sendWithDeadline(
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const startDeadline = (): (() => void) =>
      this.device.timers.after(limits.callTimeoutMs, abort);
    let isOver = false;
    let cancelDeadline = startDeadline();
    const extending = <Event>(
      listener?: (event: Event) => void,
    ): ((event: Event) => void) | undefined =>
      listener &&
      (event => {
        if (isOver) return;
        cancelDeadline();
        cancelDeadline = startDeadline();
        listener(event);
      });

    if (config.signal?.aborted) abort();
    config.signal?.addEventListener?.('abort', abort);
    try {
      return await this.http.request({
        ...config,
        signal: controller.signal,
        onUploadProgress: extending(config.onUploadProgress),
        onDownloadProgress: extending(config.onDownloadProgress),
      });
    } catch {
      throw this.failure(controller.signal.aborted ? 'timeout' : 'offline');
    } finally {
      isOver = true;
      cancelDeadline();
      config.signal?.removeEventListener?.('abort', abort);
    }
  }
}
