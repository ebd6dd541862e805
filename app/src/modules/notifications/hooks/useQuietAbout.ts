import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

const targetsOnScreen = new Set<string>();

export function isOnScreen(targetId: string): boolean {
  return targetsOnScreen.has(targetId);
}

/** While this screen is in front, no notice pops up about the record that it shows. */
export function useQuietAbout(targetId: string | null | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!targetId) return;
      targetsOnScreen.add(targetId);
      return () => targetsOnScreen.delete(targetId);
    }, [targetId]),
  );
}
