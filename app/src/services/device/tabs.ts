import type { Tabs } from './types';

/** A phone runs one copy of the app, so there is nobody to wait for or tell. */
export const createTabs = (): Tabs => ({
  withLock: (_name, task) => task(),
  announce() {},
  listen: () => () => {},
});
