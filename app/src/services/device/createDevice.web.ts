import { v4 as uuid } from 'uuid';
import { forgetDownloads } from '../files/downloads';
import { Observable, type Watchable } from '../util/Observable';
import { openAccountStorage } from './accountStorage';
import { commonParts } from './commonParts';
import { keepAppForOffline } from './serviceWorker.web';
import { systemNotifications } from './systemNotifications';
import { createTabs } from './tabs';
import type { Device } from './types';

// In Chrome, NetInfo listens only for a change of connection type, and so can
// miss the browser's own online and offline events.
function watchNetwork(): Watchable<boolean> {
  const hasNetwork = new Observable(navigator.onLine);
  window.addEventListener('online', () => hasNetwork.set(true));
  window.addEventListener('offline', () => hasNetwork.set(false));
  return hasNetwork;
}

export function createDevice(): Device {
  const common = commonParts();
  keepAppForOffline(common.isInForeground);
  return {
    ...common,
    // A release is served by its own server; the development bundler is not one.
    serverUrl:
      (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || location.origin,
    preferences: {
      get: key => localStorage.getItem(`doorstep.preference.${key}`),
      set: (key, value) =>
        localStorage.setItem(`doorstep.preference.${key}`, value),
    },
    secrets: {
      get: async key => localStorage.getItem(key),
      set: async (key, value) => localStorage.setItem(key, value),
      remove: async key => localStorage.removeItem(key),
    },
    openStorage: openAccountStorage,
    forgetDownloads,
    hasNetwork: watchNetwork(),
    // expo-crypto calls `crypto.randomUUID`, which plain HTTP pages lack.
    uuid: () => uuid(),
    tabs: createTabs(),
    notifications: systemNotifications,
  };
}
