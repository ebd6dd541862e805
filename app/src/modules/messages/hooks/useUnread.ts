import { useActiveCommunity, useWatched } from '~/services';
import { useMessaging } from './useMessaging';

export function useUnreadByCommunity(): Record<string, number> {
  return useWatched(useMessaging().unreadByCommunity);
}

export function useUnreadHere(): number {
  const { id } = useActiveCommunity().community;
  return useUnreadByCommunity()[id] ?? 0;
}
