export type Cancel = () => void;

/** A value that can be watched. It has the shape that `useSyncExternalStore` takes. */
export interface Watchable<T> {
  get: () => T;
  subscribe: (listener: () => void) => Cancel;
}

export class Observable<T> implements Watchable<T> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: T) {}

  get = (): T => this.value;

  set(value: T): void {
    if (Object.is(value, this.value)) return;
    this.value = value;
    for (const listener of [...this.listeners]) listener();
  }

  subscribe = (listener: () => void): Cancel => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };
}

export function whenTrue(flag: Watchable<boolean>, run: () => void): Cancel {
  return flag.subscribe(() => {
    if (flag.get()) run();
  });
}
