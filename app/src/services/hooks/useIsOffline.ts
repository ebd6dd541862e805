import { useServices } from '../ServicesProvider';
import { useWatched } from './useWatched';

export function useIsOffline(): boolean {
  const { socket, device, userId } = useServices();
  const isCutOff = useWatched(socket.isOffline);
  const hasNetwork = useWatched(device.hasNetwork);
  return userId ? isCutOff : !hasNetwork;
}
