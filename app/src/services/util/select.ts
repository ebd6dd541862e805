import type { Watchable } from './Observable';

/** The previous list where the next holds the very same items, so React can skip a render. */
export function sameOrNext<T>(previous: T[], next: T[]): T[] {
  const isSame =
    previous.length === next.length &&
    previous.every((item, index) => item === next[index]);
  return isSame ? previous : next;
}

/** Watches the items of a list that pass a test. */
export function select<T>(
  list: Watchable<T[]>,
  test: (item: T) => boolean,
): Watchable<T[]> {
  let selected: T[] = [];
  return {
    subscribe: list.subscribe,
    get: () => (selected = sameOrNext(selected, list.get().filter(test))),
  };
}
