import type { NotificationPermission } from '../device/types';
import { useServices } from '../ServicesProvider';
import { useWatched } from './useWatched';

export interface PushPermission {
  status: NotificationPermission;
  /** Call it from a tap: browsers refuse to prompt otherwise. */
  request: () => Promise<string | null>;
}

export function usePushPermission(): PushPermission {
  const { push } = useServices();
  return { status: useWatched(push.permission), request: push.register };
}
