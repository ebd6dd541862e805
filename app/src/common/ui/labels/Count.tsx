import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, radius } from '~/styles';
import { Text } from '../typography/Text';

const highestShown = 99;

/** A number in a disc, or nothing for zero. The control that holds it says what it counts. */
export function Count({
  value,
  overIcon,
}: {
  value: number;
  overIcon?: boolean;
}): ReactElement | null {
  const styles = useStyles();
  if (value <= 0) return null;
  return (
    <View style={[styles.disc, overIcon && styles.ringed]}>
      <Text variant="captionStrong" color="onAccent" capped>
        {value > highestShown ? `${highestShown}+` : value}
      </Text>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  disc: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  ringed: {
    minWidth: 24,
    minHeight: 24,
    borderWidth: 2,
    borderColor: colors.page,
  },
}));
