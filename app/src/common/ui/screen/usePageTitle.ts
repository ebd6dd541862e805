import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Names the screen for the browser's tab and history. */
export function usePageTitle(title: string): void {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
