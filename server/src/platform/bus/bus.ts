import type { ServerFrame } from '@doorstep/contract';
import type { Log } from '../log';

/** What servers tell each other, so that each can drop what it remembers. */
export interface Topics {
  frame: { userIds: string[]; frame: ServerFrame };
  sessionsEnded: { userId: string; sessionIds: string[] };
  membershipChanged: { communityId: string; userId: string };
  accessCodesChanged: { communityId: string };
  /** Events may have been missed: forget everything, and make apps catch up. */
  gap: null;
}

export type BusEvent = {
  [Topic in keyof Topics]: [Topic, Topics[Topic]];
}[keyof Topics];

/** Carries events to the other processes on the same database. */
export interface Relay {
  /** False while events from the others cannot arrive. */
  readonly listening: boolean;
  send(event: BusEvent): void;
  flush(): Promise<void>;
  close(): Promise<void>;
}

/** Tell it only what is committed: call it from `tx.afterCommit`. */
export class Bus {
  relay: Relay | null = null;
  readonly #listeners = new Map<
    string,
    ((payload: never, isOwn: boolean) => void)[]
  >();

  constructor(private readonly log: Log) {}

  /** Whether a cache that events keep fresh can be trusted right now. */
  get listening(): boolean {
    return this.relay?.listening ?? true;
  }

  /** Sends a frame to every open socket of these people, on every server. */
  publish(userIds: string[], frame: ServerFrame): void {
    if (userIds.length > 0) this.emit('frame', { userIds, frame });
  }

  /** This server's listeners have heard it by the time this returns. */
  emit<Topic extends keyof Topics>(topic: Topic, payload: Topics[Topic]): void {
    const event = [topic, payload] as BusEvent;
    this.relay?.send(event);
    this.deliver(event, true);
  }

  on<Topic extends keyof Topics>(
    topic: Topic,
    listener: (payload: Topics[Topic], isOwn: boolean) => void,
  ): void {
    this.#listeners.set(topic, [
      ...(this.#listeners.get(topic) ?? []),
      listener,
    ]);
  }

  /** Resolves once the other servers have heard all emitted so far. */
  async flush(): Promise<void> {
    await this.relay?.flush();
  }

  deliver([topic, payload]: BusEvent, isOwn = false): void {
    for (const listener of this.#listeners.get(topic) ?? []) {
      try {
        listener(payload as never, isOwn);
      } catch (err) {
        this.log.error({ err, topic }, 'An event listener failed');
      }
    }
  }
}
