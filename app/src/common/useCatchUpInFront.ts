import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { refetchOutdated, useServices, type Deferrable } from '~/services';

/**
 * Spread into the options of a list that a tab keeps open, whose every page costs a call.
 * After a reconnect it is fetched once its screen is in front.
 */
export function useCatchUpInFront(): { meta: Deferrable } {
  const navigation = useNavigation();
  const { queryClient } = useServices();
  useEffect(
    () =>
      navigation.addListener('focus', () => void refetchOutdated(queryClient)),
    [navigation, queryClient],
  );
  return { meta: { canWait: () => !navigation.isFocused() } };
}
