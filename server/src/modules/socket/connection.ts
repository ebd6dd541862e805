import type { Duplex } from 'node:stream';
import {
  closeCodes,
  type Language,
  type ServerFrame,
} from '@doorstep/contract';
import * as ws from 'ws';
import type { Session } from '../../platform/http/handlers';

/** What may wait for a client that has stopped reading. */
const MOST_UNREAD_BYTES = 4 << 20;

// ws exports its framing, but its types do not say so.
const { Sender } = ws as unknown as {
  Sender: { frame(data: Buffer, options: object): Buffer[] };
};
const WHOLE_TEXT = { fin: true, opcode: 1, mask: false, readOnly: true };

/** The bytes on the wire, which are the same for every recipient. */
export function encodeFrame(frame: ServerFrame): Buffer {
  return Buffer.concat(
    Sender.frame(Buffer.from(JSON.stringify(frame)), WHOLE_TEXT),
  );
}

/** One open socket. Thousands sit idle, so it holds little and has no timer. */
export class Connection {
  session: Session | null = null;
  language: Language = 'en';
  /** Frames that came after the hello, while its token was being checked. */
  early: string[] | null = null;
  inFlight = 0;
  /** Resolves once every frame so far has been answered. */
  answered: Promise<void> | null = null;
  silentSweeps = 0;
  framesSinceSweep = 0;

  static readonly #corked: Duplex[] = [];

  constructor(
    readonly socket: ws.WebSocket,
    private readonly stream: Duplex,
  ) {}

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  send(frame: ServerFrame): void {
    this.write(encodeFrame(frame));
  }

  /** All that one turn of the event loop writes leaves in one system call. */
  write(bytes: Buffer): void {
    if (!this.isOpen) return;
    if (this.stream.writableCorked === 0) {
      // A closing frame would only queue behind the rest.
      if (this.stream.writableLength > MOST_UNREAD_BYTES) {
        return this.socket.terminate();
      }
      this.stream.cork();
      if (Connection.#corked.push(this.stream) === 1) {
        process.nextTick(Connection.#uncorkAll);
      }
    }
    this.stream.write(bytes);
  }

  close(reason: keyof typeof closeCodes): void {
    this.socket.close(closeCodes[reason], reason);
    // The client's answer must be read for the socket to end.
    this.socket.resume();
  }

  static #uncorkAll(): void {
    for (const stream of Connection.#corked.splice(0)) stream.uncork();
  }
}
