import type { BrowserContext, Page, WebSocketRoute } from '@playwright/test';

type Direction = 'toServer' | 'toApp';
type Frame = { type: string };

interface Listener {
  onSocket(url: string): void;
  /** Each frame from the server, with the token that its socket said hello with. */
  onFrame(frame: Frame, token: string | null): void;
}

/** One device's connection. Its sockets pass through here. */
export class Network {
  /** Every frame that the app has sent or been sent, lost ones too. */
  readonly frames: Record<Direction, Frame[]> = { toServer: [], toApp: [] };
  private readonly sockets = new Set<WebSocketRoute>();
  private isLost: (frame: Frame, direction: Direction) => boolean = () => false;
  private refusesSockets = false;

  constructor(private readonly context: BrowserContext) {}

  async attach({ onSocket, onFrame }: Listener): Promise<void> {
    networks.set(this.context, this);
    await this.context.routeWebSocket(/./, app => {
      onSocket(app.url());
      if (this.refusesSockets) return app.close();
      const server = app.connectToServer();
      this.sockets.add(app).add(server);
      let token: string | null = null;
      app.onMessage(text => {
        const frame = this.pass(text, 'toServer', server);
        if ('token' in frame) token = String(frame.token);
      });
      server.onMessage(text => onFrame(this.pass(text, 'toApp', app), token));
    });
  }

  /** The device knows that it is offline, and its sockets close. */
  async airplaneMode(): Promise<void> {
    this.refusesSockets = true;
    await this.context.setOffline(true);
    await this.closeSockets();
  }

  /** The device knows that it is offline, but its sockets only go silent. */
  async basement(): Promise<void> {
    this.refusesSockets = true;
    this.lose(() => true);
    await this.context.setOffline(true);
  }

  /** Drops the frames that match, while everything looks connected. */
  lose(isLost: (frame: Frame, direction: Direction) => boolean): void {
    this.isLost = isLost;
  }

  async closeSockets(): Promise<void> {
    const sockets = [...this.sockets];
    this.sockets.clear();
    await Promise.all(sockets.map(socket => socket.close()));
  }

  async restore(): Promise<void> {
    this.refusesSockets = false;
    this.lose(() => false);
    await this.context.setOffline(false);
  }

  private pass(text: string | Buffer, way: Direction, to: WebSocketRoute) {
    const frame: Frame = JSON.parse(String(text));
    this.frames[way].push(frame);
    if (!this.isLost(frame, way)) to.send(text);
    return frame;
  }
}

const networks = new WeakMap<BrowserContext, Network>();

export function networkOf(page: Page): Network {
  return networks.get(page.context())!;
}
