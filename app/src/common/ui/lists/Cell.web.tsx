import {
  useLayoutEffect,
  type CSSProperties,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { leaveOnEscape } from './leaveOnEscape.web';

type OnLayout = (event: { nativeEvent: { layout: DOMRectReadOnly } }) => void;

interface Props {
  index: number;
  style: CSSProperties;
  onLayout: OnLayout;
  children: ReactNode;
  ref: RefObject<HTMLDivElement | null>;
}

const restMs = 120;
const indexes = new WeakMap<Element, number>();
const unsorted = new Set<Element>();
let timer: ReturnType<typeof setTimeout> | undefined;

const precedes = (first: Element, second: Element): boolean =>
  Boolean(
    first.compareDocumentPosition(second) & Node.DOCUMENT_POSITION_FOLLOWING,
  );

/** Moves only the cells that are out of place, and never the focused one, which would lose the focus. */
function sortCells(list: Element): void {
  const cells = [...list.children].sort(
    (a, b) => (indexes.get(a) ?? 0) - (indexes.get(b) ?? 0),
  );
  const focused = cells.find(cell => cell.contains(document.activeElement));
  const fixed = focused ?? cells[Math.floor(cells.length / 2)];
  if (!fixed) return;
  const at = cells.indexOf(fixed);
  let last = fixed;
  for (const cell of cells.slice(at + 1)) {
    if (!precedes(last, cell)) last.after(cell);
    last = cell;
  }
  let first = fixed;
  for (const cell of cells.slice(0, at).reverse()) {
    if (!precedes(cell, first)) first.before(cell);
    first = cell;
  }
}

function sortAll(): void {
  unsorted.forEach(sortCells);
  unsorted.clear();
}

/** Waits for scrolling to rest, to keep out of its frames, but never past a key press. */
function sortSoon(list: Element): void {
  unsorted.add(list);
  clearTimeout(timer);
  timer = setTimeout(sortAll, restMs);
  addEventListener('keydown', sortAll, true);
  addEventListener('keydown', leaveOnEscape);
}

// A View would also work out the row's place on the page, through every ancestor. The list wants only its size.
const sizeListeners = new WeakMap<Element, OnLayout>();
const sizes = new ResizeObserver(changes => {
  for (const { target, contentRect: layout } of changes)
    sizeListeners.get(target)?.({ nativeEvent: { layout } });
});

// In a plain block, a row that is a button would be only as wide as its text.
const asView: CSSProperties = { display: 'flex', flexDirection: 'column' };

/** A recycled row keeps its place in the page, whose order Tab and screen readers follow. This moves it. */
export function Cell({
  index,
  style,
  onLayout,
  children,
  ref,
}: Props): ReactElement {
  useLayoutEffect(() => {
    const cell = ref.current;
    if (!cell?.parentElement) return;
    sizeListeners.set(cell, onLayout);
    indexes.set(cell, index);
    sortSoon(cell.parentElement);
  }, [ref, index, onLayout]);
  useLayoutEffect(() => {
    const cell = ref.current;
    if (!cell) return;
    sizes.observe(cell);
    return () => sizes.unobserve(cell);
  }, [ref]);
  return (
    <div ref={ref} style={{ ...asView, ...style }} data-row>
      {children}
    </div>
  );
}
