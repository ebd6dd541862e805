import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useFileSource } from '~/services';
import { defineStyles, radius } from '~/styles';
import { Tappable } from '../buttons/Tappable';
import { Icon } from '../icons/Icon';
import { PhotoViewer } from '../motion/motion';

interface Props {
  url?: string | null;
  /** A photo that is still on the device. */
  localUri?: string;
  label?: string;
  /** Only a picture, for use inside something that is itself a control. */
  inert?: boolean;
  onLongPress?: () => void;
  /** It fills its width at 4:3 unless this says otherwise. */
  style?: StyleProp<ViewStyle>;
}

/** A photo's thumbnail, which opens full screen. */
export function Photo({
  url = null,
  localUri,
  label,
  inert,
  onLongPress,
  style,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const stored = useFileSource(localUri ? null : url, { thumbnail: true });
  const source = localUri ? { uri: localUri } : stored;
  const name = label ?? t('photo.label');
  const picture = (
    <>
      <Icon name="image" color="border" size={32} />
      {source && (
        <Image
          source={source}
          recyclingKey={localUri ?? url}
          accessibilityLabel={name}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
  if (inert) return <View style={[styles.frame, style]}>{picture}</View>;
  return (
    <>
      <Tappable
        aria-label={t('photo.open', { name })}
        feedback="dim"
        onPress={() => setOpen(true)}
        onLongPress={onLongPress}
        style={[styles.frame, style]}>
        {picture}
      </Tappable>
      {open && (
        <PhotoViewer
          url={localUri ? null : url}
          preview={source}
          label={name}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = defineStyles(colors => ({
  frame: {
    width: '100%',
    maxWidth: 480,
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.small,
    backgroundColor: colors.inset,
  },
}));
