import type { AxiosAdapter } from 'axios';
import type { SocketLink, SocketListener } from '~/services/device/types';
import type { Dice } from './Dice';
import { InOrder, type Timeline } from './Timeline';
import type { ServerEnd, Wire } from './Wire';

const ABNORMAL_CLOSURE = 1006;

/** In a basement nothing gets through, and nothing says so. */
export type Reception = 'good' | 'weak' | 'basement' | 'airplane';

export interface Packet {
  way: 'toServer' | 'toApp';
  /** A frame's text, or a call's method and path. */
  content: string;
}

/** A delay in milliseconds, or the loss of the packet. */
export type Fate = number | 'lost';

/** One phone's connection: delays and losses between the app and the wire. */
export class Signal {
  reception: Reception = 'good';
  /** Lets a test decide the fate of chosen packets. */
  interfere: (packet: Packet) => Fate | undefined = () => undefined;
  private readonly silencers = new Set<() => void>();

  constructor(
    private readonly timeline: Timeline,
    private readonly wire: Wire,
    private readonly dice: Dice,
  ) {}

  /** As when a router forgets them: they stay open at both ends. */
  silenceSockets(): void {
    this.silencers.forEach(silence => silence());
  }

  adapter: AxiosAdapter = config =>
    new Promise((resolve, reject) => {
      const fail = (): void => reject(new Error('Network Error'));
      config.signal?.addEventListener?.('abort', fail);
      if (this.reception === 'airplane') return fail();
      const content = `${config.method?.toUpperCase()} ${config.url}`;
      const carry = (way: Packet['way'], arrive: () => unknown): void => {
        const fate = this.fateOf({ way, content });
        if (fate !== 'lost') this.timeline.after(fate, arrive);
      };
      carry('toServer', async () => {
        if (!this.wire.isServerUp) return carry('toApp', fail);
        const answer = await this.wire.call(config);
        carry('toApp', () => resolve(answer));
      });
    });

  openSocket(listener: SocketListener): SocketLink {
    const { timeline, wire } = this;
    const streams = {
      toServer: new InOrder(timeline),
      toApp: new InOrder(timeline),
    };
    // A stream never skips: once a frame is lost, so are all behind it.
    const isCut = { toServer: false, toApp: false };
    const silence = (): void => void (isCut.toServer = isCut.toApp = true);
    const carry = (
      way: Packet['way'],
      content: string,
      arrive: () => unknown,
    ): void => {
      const fate = this.fateOf({ way, content });
      if (fate === 'lost') isCut[way] = true;
      else if (!isCut[way]) streams[way].after(fate, arrive);
    };
    const closeWith = (code: number): void =>
      carry('toApp', 'close', () => listener.onClose(code));
    let end: ServerEnd | undefined;

    this.silencers.add(silence);
    if (this.reception === 'airplane') {
      timeline.after(1, () => listener.onClose(ABNORMAL_CLOSURE));
    }
    carry('toServer', 'open', async () => {
      if (!wire.isServerUp) return closeWith(ABNORMAL_CLOSURE);
      end = await wire.connect(heard =>
        typeof heard === 'string'
          ? carry('toApp', heard, () => listener.onText(heard))
          : closeWith(heard.closeCode),
      );
      carry('toApp', 'open', () => listener.onOpen());
    });

    return {
      send: text => carry('toServer', text, () => end && wire.send(end, text)),
      close: () => {
        isCut.toApp = true;
        this.silencers.delete(silence);
        // Frames already on their way still arrive, however late.
        streams.toServer.after(0, () => end && wire.disconnect(end));
      },
    };
  }

  private fateOf(packet: Packet): Fate {
    const { dice, reception } = this;
    const chosen = this.interfere(packet);
    if (chosen !== undefined) return chosen;
    if (reception === 'good') return dice.between(5, 60);
    if (reception !== 'weak' || dice.chance(0.08)) return 'lost';
    return dice.chance(0.06)
      ? dice.between(3000, 25_000)
      : dice.between(5, 900);
  }
}
