import { once } from 'node:events';
import {
  type ClientFrame,
  type ServerFrame,
  type ServerFrameOf,
  socketPath,
} from '@doorstep/contract';
import { WebSocket } from 'ws';
import { Arrivals } from './arrivals';

export class TestSocket {
  /** Resolves with the close code. */
  readonly closed: Promise<number>;
  readonly #frames = new Arrivals<ServerFrame>();

  private constructor(readonly raw: WebSocket) {
    raw.on('message', data => this.#frames.add(JSON.parse(String(data))));
    raw.on('error', () => {});
    raw.on('close', () => this.#frames.end());
    this.closed = new Promise(resolve => raw.on('close', resolve));
  }

  /** Connects, and says nothing. */
  static async open(serverUrl: string): Promise<TestSocket> {
    const socket = new TestSocket(
      new WebSocket(serverUrl.replace('http', 'ws') + socketPath),
    );
    await once(socket.raw, 'open');
    return socket;
  }

  get frames(): ServerFrame[] {
    return this.#frames.all;
  }

  framesOf<Type extends ServerFrame['type']>(
    type: Type,
  ): ServerFrameOf<Type>[] {
    return this.frames.filter(
      (frame): frame is ServerFrameOf<Type> => frame.type === type,
    );
  }

  send(frame: ClientFrame): void {
    this.raw.send(JSON.stringify(frame));
  }

  /** Waits for the oldest such frame that `next` has not yet returned. */
  async next<Type extends ServerFrame['type']>(
    type: Type,
    matches: (frame: ServerFrameOf<Type>) => boolean = () => true,
  ): Promise<ServerFrameOf<Type>> {
    const frame = await this.#frames.take(
      `${type} frame`,
      each => each.type === type && matches(each as ServerFrameOf<Type>),
    );
    return frame as ServerFrameOf<Type>;
  }

  /** Waits for all that the server has sent so far, to show what did not come. */
  async settle(): Promise<void> {
    this.send({ type: 'ping' });
    await this.next('pong');
  }

  async close(): Promise<void> {
    this.raw.close();
    await this.closed;
  }
}
