import type { PushNotification } from '@doorstep/contract';
import type { Cancel } from '../util/Observable';

export type PushHandler = (notification: PushNotification) => void;

export interface PushGateway {
  /** Asks for permission, and gives this device's token, or null if it is refused. */
  register(): Promise<string | null>;
  onReceive(handler: PushHandler): Cancel;
}
