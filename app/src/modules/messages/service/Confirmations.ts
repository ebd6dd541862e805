import type { MessageInput } from '@doorstep/contract';
import type { ApiError, Services } from '~/services/core';

const DEADLINE_MS = 8000;

/** Sends messages over the socket, and waits to hear what became of each. */
export class Confirmations {
  private readonly awaited = new Map<string, (error?: ApiError) => void>();

  constructor(private readonly services: Services) {}

  send(input: MessageInput): Promise<void> {
    const { socket, api, device } = this.services;
    return new Promise((resolve, reject) => {
      const settle = (error?: ApiError): void => {
        this.awaited.delete(input.clientId);
        stopWatching();
        cancelDeadline();
        if (error) reject(error);
        else resolve();
      };
      const lose = (): void => settle(api.failure('offline'));
      const stopWatching = socket.isReady.subscribe(lose);
      const cancelDeadline = device.timers.after(DEADLINE_MS, () => {
        settle(api.failure('timeout'));
        socket.probe();
      });
      this.awaited.set(input.clientId, settle);
      if (!socket.send({ type: 'send', ...input })) lose();
    });
  }

  /** Also settles a message that arrives after its attempt was given up. */
  confirm(clientId: string): void {
    const settle = this.awaited.get(clientId);
    if (settle) settle();
    else this.services.outbox.confirm(clientId);
  }

  refuse(clientId: string, error: ApiError): void {
    this.awaited.get(clientId)?.(error);
  }
}
