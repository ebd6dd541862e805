import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

const fonts = {
  'Roboto-Regular': Roboto_400Regular,
  'Roboto-Medium': Roboto_500Medium,
  'Roboto-Bold': Roboto_700Bold,
  ...MaterialIcons.font,
};

/** A browser swaps fonts in as they arrive, so only phones wait for them. */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts(fonts);
  return Platform.OS === 'web' || loaded || error !== null;
}
