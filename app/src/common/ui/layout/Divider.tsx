import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { defineStyles, size } from '~/styles';

/** A thin line between rows, or the band that parts cards. */
export const Divider = memo(function Divider({
  band,
}: {
  band?: boolean;
}): ReactElement {
  const styles = useStyles();
  return <View style={band ? styles.band : styles.line} />;
});

const useStyles = defineStyles(colors => ({
  line: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
  band: { height: size.band, backgroundColor: colors.band },
}));
