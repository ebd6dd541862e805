import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from '~/styles';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration: whatever holds it carries the label. */
export function Icon({
  name,
  size = 24,
  color = 'muted',
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialIcons
        name={name}
        size={size}
        color={colors[color]}
        selectable={false}
      />
    </View>
  );
}
