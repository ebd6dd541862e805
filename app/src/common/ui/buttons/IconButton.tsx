import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size, type ColorName } from '~/styles';
import { Icon, type IconName } from '../icons/Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  disabled,
}: Props): ReactElement {
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      feedback="dim"
      style={[styles.round, disabled && styles.disabled]}>
      <Icon name={icon} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.target / 2,
  },
  disabled: { opacity: 0.45 },
});
