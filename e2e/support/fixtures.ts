import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
} from '@playwright/test';
import { resolve } from 'node:path';

import {
  startTestServer,
  type TestCommunity,
  type TestPerson,
  type TestServer,
  type TestServerOptions,
} from '../../server/src/testing';
import { holdIdleWork } from './idle';
import { Network } from './network';

/** Opens the app on a new phone-sized device, signed in as `person` or not at all. */
type OpenDevice = (
  person: TestPerson | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

interface Fixtures {
  serverOptions: TestServerOptions;
  server: TestServer;
  community: TestCommunity;
  /** Where `open` finds the app. */
  origin: string;
  open: OpenDevice;
}

function signedInAs(person: TestPerson, origin: string) {
  const value = JSON.stringify({ token: person.token, userId: person.id });
  const localStorage = [{ name: 'doorstep.session', value }];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** No journey may crash, break the content security policy or call another host. */
function watchForFaults(
  context: BrowserContext,
  origin: string,
  faults: string[],
): void {
  context.on('weberror', error => faults.push(String(error.error().stack)));
  context.on('console', message => {
    const text = message.text();
    if (/Content Security Policy/i.test(text)) faults.push(text);
  });
  context.on('request', request => {
    const url = new URL(request.url());
    const isForeign = url.protocol.startsWith('http') && url.origin !== origin;
    // A link that the person opens is theirs to follow.
    if (isForeign && !request.isNavigationRequest()) {
      faults.push(`The app called ${url}`);
    }
  });
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, use) {
    const webDir = resolve('dist/web');
    const server = await startTestServer({ webDir, ...serverOptions });
    await use(server);
    await server.close();
  },

  async community({ server }, use) {
    await use(await server.createCommunity());
  },

  origin: ({ server }, use) => use(server.url),

  async open({ browser, origin }, use) {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await use(async (person, path = '/', options = {}) => {
      const context = await browser.newContext({
        baseURL: origin,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'Europe/Paris',
        permissions: ['notifications', 'clipboard-read', 'clipboard-write'],
        storageState: person ? signedInAs(person, origin) : undefined,
        ...options,
      });
      contexts.push(context);
      watchForFaults(context, origin, faults);
      await new Network(context).attach();
      const page = await context.newPage();
      await holdIdleWork(context);
      await page.goto(path);
      return page;
    });
    // A call that a journey's route is still holding must not fail it.
    for (const page of contexts.flatMap(context => context.pages())) {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    }
    await Promise.all(contexts.map(context => context.close()));
    expect(faults).toEqual([]);
  },
});
