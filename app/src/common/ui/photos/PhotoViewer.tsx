import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFileSource } from '~/services';
import { defineStyles, radius, space } from '~/styles';
import { IconButton } from '../buttons/IconButton';
import { useZoom } from './useZoom';

interface Props {
  url: string | null;
  /** Shown until the full photo arrives, and offline instead of it. */
  preview: ImageSource | null;
  label: string;
  onClose: () => void;
}

export function PhotoViewer({
  url,
  preview,
  label,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, right } = useSafeAreaInsets();
  const zoom = useZoom();
  const full = useFileSource(url);
  const [loaded, setLoaded] = useState(false);
  return (
    <Modal
      aria-label={label}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}>
      <GestureHandlerRootView style={styles.ground}>
        <GestureDetector gesture={zoom.gesture}>
          <Animated.View style={[styles.fill, zoom.style]}>
            <View style={[styles.fill, styles.untouched]}>
              {!loaded && preview && (
                <Image
                  source={preview}
                  contentFit="contain"
                  accessibilityLabel={label}
                  style={StyleSheet.absoluteFill}
                />
              )}
              {full && (
                <Image
                  source={full}
                  contentFit="contain"
                  allowDownscaling={false}
                  accessibilityLabel={label}
                  onLoad={() => setLoaded(true)}
                  style={StyleSheet.absoluteFill}
                />
              )}
            </View>
          </Animated.View>
        </GestureDetector>
        <View
          style={[
            styles.controls,
            { top: top + space.s, right: right + space.s },
          ]}>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
          <IconButton
            icon="zoom-in"
            label={t('photo.zoom')}
            onPress={zoom.toggle}
          />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = defineStyles(colors => ({
  ground: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  fill: { flex: 1 },
  untouched: { pointerEvents: 'none' },
  controls: {
    position: 'absolute',
    flexDirection: 'row-reverse',
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
}));
