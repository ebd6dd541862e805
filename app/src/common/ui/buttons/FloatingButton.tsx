import type { ReactElement } from 'react';
import { defineStyles, size, space } from '~/styles';
import { Icon, type IconName } from '../icons/Icon';
import { Text } from '../typography/Text';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Writes the label beside the icon. */
  extended?: boolean;
}

/** What a list leaves free at its foot so that the button covers nothing. */
export const floatingButtonClearance = size.floatingButton + 2 * size.gutter;

export function FloatingButton({
  icon,
  label,
  onPress,
  extended,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      feedback="dim"
      style={[styles.button, extended && styles.extended]}>
      <Icon name={icon} size={28} color="onAccent" />
      {extended && (
        <Text variant="subheading" color="onAccent" capped>
          {label}
        </Text>
      )}
    </Tappable>
  );
}

const useStyles = defineStyles(colors => ({
  button: {
    position: 'absolute',
    right: size.gutter,
    bottom: size.gutter,
    height: size.floatingButton,
    minWidth: size.floatingButton,
    borderRadius: size.floatingButton / 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    backgroundColor: colors.accent,
  },
  extended: { paddingLeft: 20, paddingRight: space.xl },
}));
