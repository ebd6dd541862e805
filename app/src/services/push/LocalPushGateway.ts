import type { PushNotification } from '@doorstep/contract';
import type { Device, NotificationPermission, Shelf } from '../device/types';
import { Observable, type Cancel } from '../util/Observable';
import type { PushGateway, PushHandler } from './PushGateway';

const TOKEN_KEY = 'pushToken';

/** Push without a vendor: notifications come over the socket, or from the test button. */
export class LocalPushGateway implements PushGateway {
  readonly permission = new Observable<NotificationPermission>('unknown');

  private readonly receivers = new Set<PushHandler>();

  constructor(
    private readonly device: Device,
    private readonly shelf: Shelf,
    private readonly storeOnServer: (token: string) => Promise<void>,
  ) {}

  register = async (): Promise<string | null> => {
    this.permission.set(await this.device.notifications.ask());
    const token = await this.token();
    // Without a connection, the next resync stores it.
    if (token) await this.storeOnServer(token).catch(() => {});
    return token;
  };

  onReceive = (handler: PushHandler): Cancel => {
    this.receivers.add(handler);
    return () => void this.receivers.delete(handler);
  };

  /** Hears of a tap on a notification that the system showed. */
  onOpen = (handler: PushHandler): Cancel =>
    this.device.notifications.onTap(handler);

  fireTest = (notification: PushNotification): void => {
    this.receive(notification);
  };

  receive(notification: PushNotification): void {
    const { isInForeground, notifications } = this.device;
    this.receivers.forEach(handler => handler(notification));
    if (!isInForeground.get()) notifications.show(notification);
  }

  /** Follows the system's setting, which can change while the app is away. Never prompts. */
  async resync(): Promise<void> {
    await this.readPermission();
    const token = await this.token();
    if (token) await this.storeOnServer(token);
  }

  async readPermission(): Promise<void> {
    this.permission.set(await this.device.notifications.permission());
  }

  private async token(): Promise<string | null> {
    if (this.permission.get() !== 'granted') return null;
    const known = await this.shelf.get(TOKEN_KEY);
    if (known) return known;
    const token = `local-${this.device.uuid()}`;
    await this.shelf.set(TOKEN_KEY, token);
    return token;
  }
}
