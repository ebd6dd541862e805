import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect } from 'react';

/** Names the screen for the browser's tab and history. */
export function usePageTitle(title: string): void {
  const navigation = useNavigation();
  // It renders the navigator again, which need not hold up the screen's first frame.
  useEffect(
    () => startTransition(() => navigation.setOptions({ title })),
    [navigation, title],
  );
}
