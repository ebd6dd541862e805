import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

/** The one access code on show. It hides when the screen, the community or the app is left. */
export function useRevealedCode(
  communityId: string,
): [id: string | null, reveal: (id: string | null) => void] {
  const [revealed, reveal] = useState<string | null>(null);
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', () =>
        reveal(null),
      );
      return () => {
        subscription.remove();
        reveal(null);
      };
      // eslint-disable-next-line react-hooks/exhaustive-deps -- another community must start hidden
    }, [communityId]),
  );
  return [revealed, reveal];
}
