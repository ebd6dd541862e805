import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { memo, type ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';
import { defineStyleFor, useInks, type ColorName } from '~/styles';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration: whatever holds it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  color = 'muted',
}: Props): ReactElement {
  // The library's own component would check for its font, which the app has loaded, at every icon.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[square(size), useInks()[color]]}>
      {String.fromCodePoint(Number(MaterialIcons.glyphMap[name]))}
    </Text>
  );
});

const square = defineStyleFor((size: number): TextStyle => ({
  flexShrink: 0,
  width: size,
  height: size,
  fontFamily: MaterialIcons.getFontFamily(),
  fontSize: size,
  lineHeight: size,
}));
