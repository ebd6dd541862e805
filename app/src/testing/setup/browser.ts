// Node has a browser's Blob, URL, events and BroadcastChannel. This adds the rest.
import 'fake-indexeddb/auto';

const events = new EventTarget();

Object.assign(globalThis, {
  __DEV__: false,
  window: globalThis,
  addEventListener: events.addEventListener.bind(events),
  dispatchEvent: events.dispatchEvent.bind(events),
});
