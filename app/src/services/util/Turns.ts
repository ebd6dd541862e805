/** Runs tasks that share a key one after another, in the order they came. */
export class Turns {
  private readonly lastByKey = new Map<string, Promise<unknown>>();

  take<T>(key: string, task: () => Promise<T>): Promise<T> {
    const result = (this.lastByKey.get(key) ?? Promise.resolve()).then(task);
    const release = (): void => {
      if (this.lastByKey.get(key) === last) this.lastByKey.delete(key);
    };
    const last = result.then(release, release);
    this.lastByKey.set(key, last);
    return result;
  }
}
