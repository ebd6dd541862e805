import {
  useLayoutEffect,
  type CSSProperties,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { placeInOrder } from './rowOrder.web';

type OnLayout = (event: { nativeEvent: { layout: DOMRectReadOnly } }) => void;

interface Props {
  index: number;
  style: CSSProperties & { top: number };
  onLayout: OnLayout;
  children: ReactNode;
  ref: RefObject<HTMLDivElement | null>;
}

// A View would also work out the row's place on the page, through every ancestor. The list wants only its size.
const sizeListeners = new WeakMap<Element, OnLayout>();
const sizes = new ResizeObserver(changes => {
  for (const { target, contentRect: layout } of changes)
    sizeListeners.get(target)?.({ nativeEvent: { layout } });
});

// In a plain block, a row that is a button would be only as wide as its text.
const asView: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  top: 0,
  contain: 'layout',
};

export function Cell({
  index,
  style: { top, ...style },
  onLayout,
  children,
  ref,
}: Props): ReactElement {
  useLayoutEffect(() => {
    const cell = ref.current;
    if (!cell) return;
    sizeListeners.set(cell, onLayout);
    placeInOrder(cell, index);
  }, [ref, index, onLayout]);
  useLayoutEffect(() => {
    const cell = ref.current;
    if (!cell) return;
    sizes.observe(cell);
    return () => sizes.unobserve(cell);
  }, [ref]);
  // Moved by a transform, a row is neither laid out nor painted again.
  const transform = `translateY(${Math.round(top)}px)`;
  return (
    <div ref={ref} style={{ ...asView, ...style, transform }} data-row>
      {children}
    </div>
  );
}
