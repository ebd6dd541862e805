import { useWindowDimensions } from 'react-native';
import { crampedBelowEms } from './tokens';

/** Whether text is so large for the screen that decoration should give way to words. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (16 * fontScale) < crampedBelowEms;
}
