import { useFlashListContext } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
  type ViewStyle,
} from 'react-native';
import { renderBetweenFrames } from './betweenFrames.web';
import { sortAtRest } from './rowOrder.web';
import { isNearAnEnd, paceScrolling } from './scrollPace.web';

interface Props extends ScrollViewProps {
  ref: (scroller: ScrollView | null) => void;
}

/** The least that a list keeps drawn beyond either edge of the view. */
const leeway = 300;

/** A browser draws rows and frames on one thread. This keeps the rows that are not yet in view out of the frames' way. */
export function Scroller({ ref, onScroll, ...props }: Props): ReactElement {
  const list = useFlashListContext();
  const element = useRef<Element>(null);
  const drawnFor = useRef(0);
  const heardOffset = (): number =>
    list?.getRef()?.getAbsoluteLastScrollOffset() ?? 0;
  useLayoutEffect(() => {
    drawnFor.current = heardOffset();
  });

  function tell(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    sortAtRest();
    const { current: scroller } = element;
    const hasTime =
      scroller &&
      Math.abs(scroller.scrollTop - drawnFor.current) < leeway &&
      !isNearAnEnd(scroller);
    if (hasTime) renderBetweenFrames(() => onScroll?.(event));
    else onScroll?.(event);
  }

  function adopt(view: ScrollView | null): void {
    element.current = view?.getScrollableNode();
    const { current: scroller } = element;
    if (view && scroller) {
      paceScrolling(scroller);
      const { scrollTo } = view.getScrollResponder() as ScrollView;
      // To make up for rows that changed height, the list adds to the offset that it last heard of,
      // which may be old. Only then does it give no `x`.
      view.scrollTo = (to: { x?: number; y: number }) => {
        if (to.x === undefined) scroller.scrollTop += to.y - heardOffset();
        else scrollTo(to);
      };
    }
    ref(view);
  }

  return (
    <ScrollView
      {...props}
      ref={adopt}
      onScroll={tell}
      scrollEventThrottle={1}
      style={styles.apart}
    />
  );
}

const styles = StyleSheet.create({
  // Otherwise each change to a row lays out all the flex boxes around the list.
  apart: { position: 'absolute', inset: 0, contain: 'strict' } as ViewStyle,
});
