import type { TextProps } from 'react-native';
import { openExternal } from '~/services';

export function linkProps(href: string): TextProps {
  return { role: 'link', onPress: () => void openExternal(href) };
}
