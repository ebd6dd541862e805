import { once } from 'node:events';
import { Agent, request, type IncomingMessage } from 'node:http';
import { socketPath } from '@doorstep/contract';
import axios, {
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { WebSocket } from 'ws';
import type { TestServer } from '../../server/src/testing';

const PING = '{"type":"ping"}';
const PONG = '{"type":"pong"}';

async function encodedBody(
  config: InternalAxiosRequestConfig,
): Promise<string | Buffer | undefined> {
  if (!(config.data instanceof FormData)) return config.data;
  const form = new Response(config.data);
  config.headers.setContentType(form.headers.get('content-type'));
  return Buffer.from(await form.arrayBuffer());
}

/** The server's end of one real socket. What it hears waits until it is handed on. */
export class ServerEnd {
  readonly heard: (string | { closeCode: number })[] = [];
  isGreeted = false;
  private onQuiet: (() => void) | null = null;

  constructor(
    readonly socket: WebSocket,
    readonly handOn: (heard: string | { closeCode: number }) => void,
  ) {
    socket.on('message', data => {
      const text = String(data);
      if (text === PONG && this.onQuiet) this.onQuiet();
      else this.heard.push(text);
    });
    socket.on('close', closeCode => {
      this.heard.push({ closeCode });
      this.onQuiet?.();
    });
  }

  /** The server answers a ping after all that it had to say before. */
  async quiet(): Promise<void> {
    if (!this.isGreeted || this.socket.readyState === WebSocket.CLOSED) return;
    await new Promise<void>(resolve => {
      this.onQuiet = resolve;
      this.socket.send(PING);
    });
    this.onQuiet = null;
  }
}

/** Real HTTP and sockets to the real server, with no virtual time passing. */
export class Wire {
  isServerUp = true;
  private readonly agent = new Agent({ keepAlive: true });
  private readonly ends = new Set<ServerEnd>();

  constructor(private readonly server: TestServer) {}

  async call(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const body = await encodedBody(config);
    const outgoing = request(axios.getUri(config), {
      agent: this.agent,
      method: config.method?.toUpperCase(),
      headers: config.headers.toJSON(true) as Record<string, string>,
    }).end(body);
    const [answer] = (await once(outgoing, 'response')) as [IncomingMessage];
    let data = '';
    answer.setEncoding('utf8').on('data', chunk => (data += chunk));
    await once(answer, 'end');
    if (config.method !== 'get') await this.settle();
    const headers = { date: answer.headers.date ?? '' };
    return {
      config,
      data,
      headers,
      status: answer.statusCode ?? 0,
      statusText: '',
    };
  }

  async connect(handOn: ServerEnd['handOn']): Promise<ServerEnd> {
    const url = this.server.url.replace('http', 'ws') + socketPath;
    const socket = new WebSocket(url, { perMessageDeflate: false });
    const end = new ServerEnd(socket, handOn);
    await once(socket, 'open');
    this.ends.add(end);
    return end;
  }

  async send(end: ServerEnd, text: string): Promise<void> {
    if (!this.ends.has(end)) return;
    const isMessage = end.isGreeted && text !== PING;
    end.isGreeted = true;
    if (text !== PING) end.socket.send(text);
    await end.quiet();
    if (text === PING) end.heard.push(PONG);
    if (isMessage) await this.settle();
    else this.handOn(end);
  }

  disconnect(end: ServerEnd): void {
    this.ends.delete(end);
    end.socket.terminate();
  }

  /** Collects every frame that the last write caused. */
  async settle(): Promise<void> {
    await Promise.all([...this.ends].map(end => end.quiet()));
    this.ends.forEach(end => this.handOn(end));
  }

  async stopServer(): Promise<void> {
    if (!this.isServerUp) return;
    this.isServerUp = false;
    this.agent.destroy();
    const open = [...this.ends].filter(
      ({ socket }) => socket.readyState !== WebSocket.CLOSED,
    );
    const closings = open.map(({ socket }) => once(socket, 'close'));
    await Promise.all([this.server.stop(), ...closings]);
    await this.settle();
  }

  async startServer(): Promise<void> {
    if (!this.isServerUp) await this.server.start();
    this.isServerUp = true;
  }

  async close(): Promise<void> {
    this.ends.forEach(end => this.disconnect(end));
    this.agent.destroy();
    await this.startServer();
  }

  private handOn(end: ServerEnd): void {
    end.heard.splice(0).forEach(end.handOn);
    if (end.socket.readyState === WebSocket.CLOSED) this.ends.delete(end);
  }
}
