import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, type RefObject } from 'react';
import { useReducedMotion } from '../motion/motion';

/** A press on the tab that is already open goes back to the top of its list. */
export function useTabScrollsToTop<Item>(
  list: RefObject<FlashListRef<Item> | null>,
): void {
  const animated = !useReducedMotion();
  useScrollToTop(
    useMemo(
      () => ({
        current: { scrollToTop: () => list.current?.scrollToTop({ animated }) },
      }),
      [list, animated],
    ),
  );
}
