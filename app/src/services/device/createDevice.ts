import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { createMMKV } from 'react-native-mmkv';
import { forgetDownloads } from '../files/downloads';
import { Observable, type Watchable } from '../util/Observable';
import { openAccountStorage } from './accountStorage';
import { commonParts } from './commonParts';
import { secrets } from './secrets';
import { checkedServerUrl } from './serverUrl';
import { systemNotifications } from './systemNotifications';
import { createTabs } from './tabs';
import type { Device } from './types';

function watchNetwork(): Watchable<boolean> {
  // NetInfo would otherwise probe a Google address. Our socket is the probe.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const hasNetwork = new Observable(true);
  NetInfo.addEventListener(state =>
    hasNetwork.set(state.isConnected !== false),
  );
  return hasNetwork;
}

export function createDevice(): Device {
  const preferences = createMMKV({ id: 'preferences' });
  return {
    ...commonParts(),
    serverUrl: checkedServerUrl(process.env.EXPO_PUBLIC_SERVER_URL, __DEV__),
    preferences: {
      get: key => preferences.getString(key) ?? null,
      set: (key, value) => preferences.set(key, value),
    },
    secrets,
    openStorage: openAccountStorage,
    forgetDownloads,
    hasNetwork: watchNetwork(),
    uuid: randomUUID,
    tabs: createTabs(),
    notifications: systemNotifications,
  };
}
