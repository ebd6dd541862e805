import { useIsFocused } from '@react-navigation/native';
import { useIsInForeground } from '~/services';

/** Whether this screen is in front, in an app that is itself in front. */
export function useIsBeingRead(): boolean {
  const isInForeground = useIsInForeground();
  return useIsFocused() && isInForeground;
}
