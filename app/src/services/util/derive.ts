import type { Watchable } from './Observable';

/** The previous list where the next holds the very same items, so React can skip a render. */
export function sameOrNext<T>(previous: T[], next: T[]): T[] {
  const isSame =
    previous === next ||
    (previous.length === next.length &&
      previous.every((item, index) => item === next[index]));
  return isSame ? previous : next;
}

/** A value computed from others when it is read, and only after one of them changed. */
export function derive<T>(
  sources: Watchable<unknown>[],
  compute: (previous: T | undefined) => T,
): Watchable<T> {
  let last: { inputs: unknown[]; value: T } | undefined;
  return {
    get() {
      const inputs = sources.map(source => source.get());
      if (!last || sameOrNext(last.inputs, inputs) === inputs) {
        last = { inputs, value: compute(last?.value) };
      }
      return last.value;
    },
    subscribe(listener) {
      const stops = sources.map(source => source.subscribe(() => listener()));
      return () => stops.forEach(stop => stop());
    },
  };
}
