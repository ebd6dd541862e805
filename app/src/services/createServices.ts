import { languages, type Language } from '@doorstep/contract';
import { Account } from './Account';
import { Api } from './api/Api';
import { ServerClock } from './api/ServerClock';
import { createQueryClient } from './cache/queryClient';
import { createMemoryStorage } from './device/memoryStorage';
import type { Device } from './device/types';
import { Session } from './session/Session';
import type { Services, SharedServices, SyncModule } from './types';
import { Observable, type Watchable } from './util/Observable';

export interface ServicesOptions {
  device: Device;
  modules: SyncModule[];
  language: () => string;
}

export interface AppServices extends SharedServices {
  /** Replaced at each sign-in and sign-out. */
  current: Watchable<Services>;
}

export function createServices(options: ServicesOptions): AppServices {
  const { device, modules } = options;
  const language = (): Language =>
    languages.find(code => options.language().startsWith(code)) ?? 'en';

  const clock = new ServerClock(device);
  const api = new Api(device, clock, language, {
    token: () => session.token,
    onRejected: token => session.expire(token),
  });
  const session: Session = new Session(device, api, async (stored, storage) => {
    const account = new Account(shared, modules, stored, storage);
    await account.load();
    return {
      start() {
        account.start();
        current.set(account.services);
      },
      keepOnly: communityIds => account.keepOnly(communityIds),
      stop() {
        account.stop();
        current.set(signedOut());
      },
    };
  });
  const queryClient = createQueryClient();
  const shared: SharedServices = { device, api, clock, queryClient, session };

  const signedOut = (): Services =>
    new Account(shared, [], { token: '', userId: '' }, createMemoryStorage())
      .services;
  const current = new Observable(signedOut());

  return { ...shared, current };
}
