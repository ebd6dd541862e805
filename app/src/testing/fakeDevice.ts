import { randomUUID } from 'node:crypto';
import {
  createMemoryShelf,
  createMemoryStorage,
} from '~/services/device/memoryStorage';
import { systemTimers } from '~/services/device/systemTimers';
import { createTabs } from '~/services/device/tabs';
import type { AccountStorage, Device } from '~/services/device/types';
import { Observable } from '~/services/util/Observable';

export interface FakeDevice extends Device {
  hasNetwork: Observable<boolean>;
  isInForeground: Observable<boolean>;
  /** By user id. They outlive the services, as a phone's disk outlives the app. */
  storages: Map<string, AccountStorage>;
}

export function createFakeDevice(
  parts: Pick<Device, 'httpAdapter' | 'openSocket'> & Partial<Device>,
): FakeDevice {
  const preferences = new Map<string, string>();
  const storages = new Map<string, AccountStorage>();
  return {
    serverUrl: 'https://doorstep.test',
    preferences: {
      get: key => preferences.get(key) ?? null,
      set: (key, value) => void preferences.set(key, value),
    },
    secrets: createMemoryShelf(),
    async openStorage(userId) {
      const storage = storages.get(userId) ?? createMemoryStorage();
      storages.set(userId, storage);
      return storage;
    },
    forgetDownloads: async () => {},
    timers: systemTimers,
    random: Math.random,
    uuid: randomUUID,
    tabs: createTabs(),
    notifications: {
      permission: async () => 'granted',
      ask: async () => 'granted',
      show() {},
      onTap: () => () => {},
      dismissAll() {},
    },
    reportError: error => console.error(error),
    ...parts,
    storages,
    hasNetwork: new Observable(true),
    isInForeground: new Observable(true),
  };
}
