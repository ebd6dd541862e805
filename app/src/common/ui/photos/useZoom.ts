import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

const closeUp = 2.5;
const closest = 6;

interface Zoom {
  gesture: ComposedGesture;
  style: AnimatedStyle<ViewStyle>;
  toggle: () => void;
}

/** Pinch, drag and double tap, for something that fills the window. */
export function useZoom(): Zoom {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const moveBy = (dx: number, dy: number): void => {
    'worklet';
    const slack = (scale.get() - 1) / 2;
    x.set(clamp(x.get() + dx, -width * slack, width * slack));
    y.set(clamp(y.get() + dy, -height * slack, height * slack));
  };

  const toggle = (): void => {
    'worklet';
    scale.set(withTiming(scale.get() > 1 ? 1 : closeUp));
    x.set(withTiming(0));
    y.set(withTiming(0));
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, closest));
      moveBy(0, 0);
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => moveBy(changeX, changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => toggle()),
  );

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { scale: scale.get() },
    ],
  }));

  return { gesture, style, toggle };
}
