import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
  selectors,
} from '@playwright/test';
import { resolve } from 'node:path';

import {
  startTestServer,
  type TestCommunity,
  type TestPerson,
  type TestServer,
  type TestServerOptions,
} from '../../server/src/testing';
import { watchForFaults } from './guards';
import { holdIdleWork } from './idle';
import { scrollerEngine, unplugPointer } from './keyboard/actions';
import { Network } from './network';
import { personalTitles } from './secrets/device';
import { plantSecrets } from './secrets/plant';
import { SecretWatch } from './secrets/watch';

/** Opens the app on a new phone-sized device, signed in as `person` or not at all. */
type OpenDevice = (
  person: TestPerson | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

interface Fixtures {
  serverOptions: TestServerOptions;
  /** False puts the planted secrets next door rather than in `community`. */
  plantAtHome: boolean;
  server: TestServer;
  community: TestCommunity;
  /** Two of its members. */
  ana: TestPerson;
  ben: TestPerson;
  secrets: SecretWatch;
  /** What went wrong on any device. A journey that ends with some fails. */
  faults: string[];
  /** Where `open` finds the app. */
  origin: string;
  open: OpenDevice;
}

export interface Mode {
  /** No pointer, on the smallest screen. */
  byKeyboard: boolean;
}

function signedInAs(person: TestPerson, origin: string) {
  const value = JSON.stringify({ token: person.token, userId: person.id });
  const localStorage = [{ name: 'doorstep.session', value }];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** A journey that asks for a tall screen, to see a whole list, needs it taller for large text. */
function smallScreen({ viewport }: BrowserContextOptions) {
  const isTall = viewport && viewport.height > 1000;
  return { width: 320, height: isTall ? viewport.height * 3 : 568 };
}

export const test = base.extend<Fixtures, Mode & { engines: void }>({
  byKeyboard: [false, { option: true, scope: 'worker' }],
  serverOptions: [{}, { option: true }],
  plantAtHome: [true, { option: true }],

  engines: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) =>
      use(await selectors.register('scroller', scrollerEngine)),
    { scope: 'worker', auto: true },
  ],

  async server({ serverOptions }, use) {
    const webDir = resolve('dist/web');
    const server = await startTestServer({ webDir, ...serverOptions });
    await use(server);
    await server.close();
  },

  community: async ({ server }, use) => use(await server.createCommunity()),
  ana: async ({ community }, use) => use(await community.addMember('Ana')),
  ben: async ({ community }, use) => use(await community.addMember('Ben')),

  async secrets({ server, community, plantAtHome }, use) {
    const home = plantAtHome
      ? community
      : await server.createCommunity({ name: 'Next door' });
    const { hidden, socket } = await plantSecrets(home);
    const watch = new SecretWatch(server);
    watch.follow(home.id, { hidden });
    await use(watch);
    watch.stop();
    for (const frame of socket.frames) watch.hearFrame(frame, hidden.token);
    expect(await watch.leaks(), 'leaks').toEqual([]);
  },

  // eslint-disable-next-line no-empty-pattern
  async faults({}, use) {
    const faults: string[] = [];
    await use(faults);
    expect(faults).toEqual([]);
  },

  origin: ({ server }, use) => use(server.url),

  async open(
    { browser, origin, serverOptions, secrets, faults, byKeyboard },
    use,
  ) {
    const hosts = [origin, serverOptions.env?.EXPO_PUBLIC_SENTRY_DSN].flatMap(
      url => (url ? new URL(url).host : []),
    );
    const contexts: BrowserContext[] = [];
    await use(async (person, path = '/', options = {}) => {
      const context = await browser.newContext({
        baseURL: origin,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'Europe/Paris',
        permissions: ['notifications', 'clipboard-read', 'clipboard-write'],
        storageState: person ? signedInAs(person, origin) : undefined,
        ...options,
        ...(byKeyboard && {
          viewport: smallScreen(options),
          reducedMotion: 'reduce',
        }),
      });
      contexts.push(context);
      watchForFaults(context, hosts, faults);
      if (byKeyboard) await unplugPointer(context, faults);
      await new Network(context).attach({
        onSocket(url) {
          if (!hosts.includes(new URL(url).host))
            faults.push(`The app called ${url}`);
        },
        onFrame: (frame, token) => secrets.hearFrame(frame, token),
      });
      const page = await context.newPage();
      await holdIdleWork(context);
      await page.goto(path);
      if (byKeyboard)
        await expect(page.locator('html')).toHaveCSS('font-size', '32px');
      return page;
    });

    try {
      for (const page of contexts.flatMap(context => context.pages())) {
        // A call that a journey's route is still holding must not fail it.
        await page.unrouteAll({ behavior: 'ignoreErrors' });
        if (!page.url().startsWith(origin)) continue;
        // Wiping a device takes a moment.
        await expect.poll(() => secrets.leaksOn(page)).toEqual([]);
        expect(await personalTitles(page), 'titles in history').toEqual([]);
      }
    } finally {
      await Promise.all(contexts.map(context => context.close()));
    }
  },
});

/** For a journey that needs `community` to start with its referent and nothing else. */
export const testFromScratch = test.extend({ plantAtHome: false });
