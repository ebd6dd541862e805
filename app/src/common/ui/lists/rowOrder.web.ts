import { leaveOnEscape } from './leaveOnEscape.web';

const restMs = 150;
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

/** Waits for scrolling to rest, as a row that is moved is laid out afresh. */
export function sortAtRest(): void {
  clearTimeout(timer);
  timer = setTimeout(sortAll, restMs);
}

/** A recycled row keeps its place in the page, whose order Tab and screen readers follow. This moves it, by the next key press at the latest. */
export function placeInOrder(cell: Element, index: number): void {
  indexes.set(cell, index);
  if (!cell.parentElement || unsorted.has(cell.parentElement)) return;
  unsorted.add(cell.parentElement);
  sortAtRest();
  addEventListener('keydown', sortAll, true);
  addEventListener('keydown', leaveOnEscape);
}
