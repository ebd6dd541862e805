import type { FlashListProps } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Scroller } from './Scroller';

/** FlashList's own defaults. */
const fullDistance = Platform.OS === 'web' ? 500 : 250;

// Each batch costs a measuring of the whole list, and by default holds two rows.
const overrideProps = { initialDrawBatchSize: 16 };

/** Spread into a FlashList: its first frame holds only the rows in view, and those beyond follow. */
export function useQuickOpening(
  hasRows: boolean,
): Pick<
  FlashListProps<unknown>,
  'drawDistance' | 'overrideProps' | 'renderScrollComponent'
> {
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
    renderScrollComponent: Scroller,
  };
}
