import { useServices } from '~/services';
import { messagingOf, type Messaging } from '../service';

export function useMessaging(): Messaging {
  return messagingOf(useServices());
}
