import { useNavigation } from '@react-navigation/native';

/** Goes back, or is undefined on a screen with nothing behind it. */
export function useGoBack(): (() => void) | undefined {
  const navigation = useNavigation();
  return navigation.canGoBack() ? navigation.goBack : undefined;
}
