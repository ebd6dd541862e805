import { useServices } from '../ServicesProvider';
import { useWatched } from './useWatched';

export function useIsInForeground(): boolean {
  return useWatched(useServices().device.isInForeground);
}
