import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { defineStyles, size } from '~/styles';
import { keyboardPress } from './keyboardPress';

export interface TappableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  onPress?: () => void;
  /** How a press shows: rows take a tint, and anything with its own fill dims. */
  feedback?: 'tint' | 'dim';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

// Where the browser draws the keyboard's focus: see public/index.html.
const ringOutside = { dataSet: { ring: 'outside' } };

/** The base of every control: a role, a thumb-sized target and a visible press. */
export function Tappable({
  role = 'button',
  feedback = 'tint',
  onPress,
  style,
  ...props
}: TappableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      onPress={onPress && (() => onPress())}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles[feedback],
      ]}
      {...keyboardPress(role, props.disabled ? undefined : onPress)}
      {...(feedback === 'dim' && ringOutside)}
      {...props}
    />
  );
}

const useStyles = defineStyles(colors => ({
  target: { minHeight: size.target, minWidth: size.target },
  tint: { backgroundColor: colors.inset },
  dim: { opacity: 0.7 },
}));
