import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useScreenFocus } from './screenFocus.web';

/**
 * Otherwise the screens behind get `display: none`. Their rows then measure
 * nothing, so a list draws them all and loads every page that there is.
 */
export const layerOptions: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
};

/** Hides a screen that is not in front, from the keyboard too, and leaves it its size. */
export function Layer({ children }: { children: ReactNode }): ReactElement {
  const isInFront = useIsFocused();
  const view = useScreenFocus(isInFront);
  return (
    <View ref={view} style={isInFront ? styles.front : styles.behind}>
      {children}
    </View>
  );
}

// Unlike `visibility`, which every element inherits, it keeps their styles and layout for their return.
const hidden = CSS.supports('content-visibility', 'hidden')
  ? { contentVisibility: 'hidden' }
  : { visibility: 'hidden' };

const styles = StyleSheet.create({
  front: { flex: 1 },
  behind: { flex: 1, ...hidden } as ViewStyle,
});
