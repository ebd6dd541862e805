import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFileSource } from '~/services';
import { defineStyleFor, defineStyles } from '~/styles';
import { Icon, type IconName } from '../icons/Icon';
import { Text } from '../typography/Text';

interface Props {
  name?: string | null;
  photoUrl?: string | null;
  /** A photo that is still on the device. */
  localUri?: string;
  /** Stands in for initials where the author is no person. */
  icon?: IconName;
  size?: number;
}

function initials(name: string): string {
  const letters = name.split(/\s+/).flatMap(word => word.match(/\p{L}/u) ?? []);
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
}

/** Decoration: the name always stands beside it. */
export function Avatar({
  name,
  photoUrl = null,
  localUri,
  icon,
  size = 40,
}: Props): ReactElement {
  const styles = useStyles();
  const stored = useFileSource(photoUrl, { thumbnail: true });
  const source = localUri ? { uri: localUri } : stored;
  const letters = icon ? '' : initials(name ?? '');
  return (
    <View aria-hidden style={[styles.disc, circle(size)]}>
      {letters ? (
        <Text
          variant="bodyStrong"
          color="accent"
          allowFontScaling={false}
          selectable={false}
          style={lettering(size)}>
          {letters}
        </Text>
      ) : (
        <Icon
          name={icon ?? 'person'}
          size={Math.round(size * 0.55)}
          color="accent"
        />
      )}
      {source && (
        <Image
          source={source}
          recyclingKey={localUri ?? photoUrl}
          accessibilityLabel={name ?? ''}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const circle = defineStyleFor((size: number) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
}));

const lettering = defineStyleFor((size: number) => ({
  fontSize: Math.round(size * 0.4),
  lineHeight: size,
}));

const useStyles = defineStyles(colors => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.accentWash,
  },
}));
