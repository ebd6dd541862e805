import type {
  ClientFrame,
  MessageInput,
  ServerFrame,
} from '@doorstep/contract';
import type { SocketLink, SocketListener } from '~/services/device/types';
import { aMessage } from './records';

const ABNORMAL_CLOSURE = 1006;

/** A socket server that greets, answers pings, and echoes each message as its confirmation. */
export class EchoSocket {
  isReachable = true;
  /** A socket that stays open while nothing gets through. */
  isSilent = false;
  readonly received: ClientFrame[] = [];
  private readonly listeners = new Set<SocketListener>();
  private lastStamp = 0;

  constructor(private readonly senderId: string) {}

  /** Replace it to refuse messages, or return null to leave them unanswered. */
  onSend = (input: MessageInput): ServerFrame | null => {
    this.lastStamp = Math.max(this.lastStamp + 1, Date.now());
    const message = aMessage({
      id: `stored-${input.clientId}`,
      clientId: input.clientId,
      conversationId: input.conversationId,
      senderId: this.senderId,
      text: input.text ?? null,
      imageUrl: input.imageUrl ?? null,
      sentAt: new Date(this.lastStamp).toISOString(),
    });
    return { type: 'message', message, lastText: message.text ?? '' };
  };

  open = (_url: string, listener: SocketListener): SocketLink => {
    const later = (run: () => void): void => void Promise.resolve().then(run);
    this.listeners.add(listener);
    later(() => (this.isReachable ? listener.onOpen() : this.drop()));
    return {
      send: text => later(() => this.answer(JSON.parse(text))),
      close: () => void this.listeners.delete(listener),
    };
  };

  emit(frame: ServerFrame): void {
    const text = JSON.stringify(frame);
    [...this.listeners].forEach(listener => listener.onText(text));
  }

  drop(code: number = ABNORMAL_CLOSURE): void {
    [...this.listeners].forEach(listener => listener.onClose(code));
  }

  private answer(frame: ClientFrame): void {
    if (this.isSilent) return;
    this.received.push(frame);
    if (frame.type === 'hello') this.emit({ type: 'ready' });
    if (frame.type === 'ping') this.emit({ type: 'pong' });
    const answer = frame.type === 'send' && this.onSend(frame);
    if (answer) this.emit(answer);
  }
}
