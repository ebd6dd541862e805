import { EventEmitter } from 'node:events';

const mockAppState = new EventEmitter();
jest.mock('react-native', () => ({
  AppState: {
    currentState: 'active',
    addEventListener: (event, listener) => mockAppState.on(event, listener),
  },
}));

const alert = { id: 'n1', title: 'Les Lilas', body: 'Fire', priority: 'high' };

/** A browser over HTTPS, less whatever `lacking` names. */
function openBrowser(lacking: string[] = []) {
  const shown = new Set<{ title: string; close(): void }>();
  const registration = {
    update: jest.fn(),
    async showNotification(title, options) {
      const notice = { title, ...options, close: () => shown.delete(notice) };
      shown.add(notice);
    },
    getNotifications: async () => [...shown],
  };
  const serviceWorker = Object.assign(new EventTarget(), {
    register: jest.fn(async () => registration),
    ready: Promise.resolve(registration),
  });
  const stored = new Map<string, string>();
  const locks = { request: jest.fn((_name, task) => task()) };
  const Notification = {
    permission: 'default',
    requestPermission: async () => (Notification.permission = 'granted'),
  };
  const navigator = { onLine: true, locks, serviceWorker };
  const globals = {
    navigator,
    Notification,
    isSecureContext: true,
    location: { origin: 'https://home.example' },
    localStorage: {
      getItem: key => stored.get(key) ?? null,
      setItem: (key, value) => stored.set(key, value),
      removeItem: key => stored.delete(key),
    },
  };
  for (const [name, value] of Object.entries(globals)) {
    Object.defineProperty(globalThis, name, { value, configurable: true });
  }
  for (const name of lacking) {
    Reflect.deleteProperty(name in navigator ? navigator : globalThis, name);
  }
  jest.resetModules();
  mockAppState.removeAllListeners();
  const { createDevice } = require('./createDevice.web');
  return { createDevice, shown, stored, serviceWorker };
}

// An open channel would keep Jest from ending.
const channels: BroadcastChannel[] = [];
globalThis.BroadcastChannel = class extends BroadcastChannel {
  constructor(name: string) {
    super(name);
    channels.push(this);
  }
};
afterEach(() => channels.splice(0).forEach(channel => channel.close()));

test("talks to the server that served it, and follows the browser's network events", () => {
  const { serverUrl, hasNetwork } = openBrowser().createDevice();
  expect(serverUrl).toBe('https://home.example');
  window.dispatchEvent(new Event('offline'));
  expect(hasNetwork.get()).toBe(false);
  window.dispatchEvent(new Event('online'));
  expect(hasNetwork.get()).toBe(true);
});

test('keeps preferences and the session under the keys that released versions used', async () => {
  const { createDevice, stored } = openBrowser();
  const { preferences, secrets } = createDevice();
  preferences.set('language', 'fr');
  await secrets.set('doorstep.session', 'token');
  expect([...stored.keys()]).toEqual([
    'doorstep.preference.language',
    'doorstep.session',
  ]);
  await secrets.remove('doorstep.session');
  expect(await secrets.get('doorstep.session')).toBeNull();
  expect(preferences.get('language')).toBe('fr');
});

test('looks for a new release at the start, and on each return', () => {
  const { createDevice, serviceWorker } = openBrowser();
  createDevice();
  expect(serviceWorker.register).toHaveBeenCalledTimes(1);
  mockAppState.emit('change', 'background');
  mockAppState.emit('change', 'active');
  expect(serviceWorker.register).toHaveBeenCalledTimes(2);
});

test('a tab hears the topic that it listens to, until it stops', async () => {
  const { createDevice } = openBrowser();
  const [here, there] = [createDevice().tabs, createDevice().tabs];
  const [stopped, heard] = [jest.fn(), jest.fn()];
  there.listen('outbox', stopped)();
  there.listen('outbox', heard);
  const last = new Promise(resolve => there.listen('session', resolve));
  here.announce('outbox');
  here.announce('session');
  await last;
  expect([stopped.mock.calls.length, heard.mock.calls.length]).toEqual([0, 1]);
});

test('a notification shows once allowed, passes on its tap, and can be dismissed', async () => {
  const { createDevice, shown, serviceWorker } = openBrowser();
  const { notifications } = createDevice();
  await notifications.show(alert);
  expect(shown.size).toBe(0);

  expect(await notifications.ask()).toBe('granted');
  await notifications.show(alert);
  expect([...shown]).toMatchObject([
    { title: 'Les Lilas', tag: 'n1', requireInteraction: true },
  ]);
  const tapped = jest.fn();
  const tap = () =>
    serviceWorker.dispatchEvent(new MessageEvent('message', { data: alert }));
  const stop = notifications.onTap(tapped);
  tap();
  stop();
  tap();
  expect(tapped.mock.calls).toEqual([[alert]]);

  await notifications.dismissAll();
  expect(shown.size).toBe(0);
});

test('works over plain HTTP, which has no worker, locks or notifications', async () => {
  const { tabs, notifications, uuid } = openBrowser([
    'isSecureContext',
    'locks',
    'serviceWorker',
    'Notification',
  ]).createDevice();
  expect(await tabs.withLock('outbox', async () => 'ran')).toBe('ran');
  expect(await notifications.ask()).toBe('refused');
  await notifications.dismissAll();
  expect(uuid()).toMatch(/^[0-9a-f-]{36}$/);
});
