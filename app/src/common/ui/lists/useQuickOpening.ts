import type { FlashListProps } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import { Platform, ScrollView } from 'react-native';

/** FlashList's own defaults. */
const fullDistance = Platform.OS === 'web' ? 500 : 250;

// Each batch costs a measuring of the whole list, and by default holds two rows.
const overrideProps = { initialDrawBatchSize: 16 };

// The list animates whichever scroller it is given, and its own is animated already.
const scroller = Platform.OS === 'web' && {
  renderScrollComponent: ScrollView,
  scrollEventThrottle: 1,
};

/** Spread into a FlashList: its first frame holds only the rows in view, and those beyond follow. */
export function useQuickOpening(
  hasRows: boolean,
): Pick<FlashListProps<unknown>, 'drawDistance' | 'overrideProps'> {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    if (!hasRows) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setIsPainted(true));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [hasRows]);
  return {
    drawDistance: isPainted ? fullDistance : 0,
    overrideProps,
    ...scroller,
  };
}
