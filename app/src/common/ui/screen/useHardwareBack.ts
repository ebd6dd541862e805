import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Makes Android's Back do what a screen's own arrow does, where that is not to leave it. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  const isWanted = onBack !== undefined;
  const goBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isWanted) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!navigation.isFocused()) return false;
      goBack();
      return true;
    });
    return () => listener.remove();
  }, [isWanted, navigation]);
}
