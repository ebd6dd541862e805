import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles, radius, size, space } from '~/styles';
import { SheetLayer } from './SheetLayer';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

// The library's own ground and handle call themselves sliders, in English.
function Ground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  const isWide = useWindowDimensions().width > size.column;
  return <View style={[style, styles.ground, isWide && styles.edged]} />;
}

function Grip(): ReactElement {
  return <View style={useStyles().grip} />;
}

const opening = { duration: 180 };

export function Sheet({ label, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <SheetLayer label={label} onClose={onClose}>
      <View
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <View style={styles.column}>
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel=""
          animationConfigs={opening}
          enablePanDownToClose
          // Over-drag adds hidden padding, which a browser scrolls into view with the focus.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          maxDynamicContentSize={height - top - space.xxl}
          backgroundComponent={Ground}
          handleComponent={Grip}
          onClose={onClose}>
          <BottomSheetScrollView
            contentContainerStyle={{ paddingBottom: bottom + space.s }}>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </SheetLayer>
  );
}

const useStyles = defineStyles(colors => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  ground: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
  edged: { borderLeftWidth: 1, borderRightWidth: 1 },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: space.s,
    borderRadius: 2,
    backgroundColor: colors.band,
  },
}));
