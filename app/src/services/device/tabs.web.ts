import type { Tabs } from './types';

export function createTabs(): Tabs {
  const channel = new BroadcastChannel('doorstep');
  return {
    // Plain HTTP has no locks. Two tabs may then both send an item, which the
    // server stores once.
    withLock: async (name, task) =>
      window.isSecureContext ? navigator.locks.request(name, task) : task(),
    announce: topic => channel.postMessage(topic),
    listen(topic, listener) {
      const filter = (event: MessageEvent): void => {
        if (event.data === topic) listener();
      };
      channel.addEventListener('message', filter);
      return () => channel.removeEventListener('message', filter);
    },
  };
}
