import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '~/services';

/** For a screen that quotes the number of members, which no frame keeps current. */
export function useFreshCounts(): void {
  const { session } = useServices();
  useFocusEffect(
    // Offline, the saved counts serve.
    useCallback(() => void session.refresh().catch(() => {}), [session]),
  );
}
