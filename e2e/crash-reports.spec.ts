import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { planted } from '../server/src/testing/security/secrets';
import { expect, test } from './support';
import { answer, expectScreen, press } from './support/accounts';
import { shown } from './support/help';
import { untilInstalled } from './support/messages';
import { stored } from './support/secrets/device';
import { testOnCopy } from './support/web-build';

interface Sentry {
  dsn: string;
  /** Each request whole: address, headers and envelope. */
  received: string[];
}

const testWithDsn = testOnCopy.extend<{ sentry: Sentry }>({
  // eslint-disable-next-line no-empty-pattern
  async sentry({}, use) {
    const received: string[] = [];
    const standIn = createServer(async (request, response) => {
      const { url, rawHeaders } = request;
      received.push([url, rawHeaders, await text(request)].join('\n'));
      response.setHeader('access-control-allow-origin', '*').end('{}');
    }).listen(0, '127.0.0.1');
    await once(standIn, 'listening');
    const { port } = standIn.address() as AddressInfo;
    await use({ dsn: `http://key@127.0.0.1:${port}/1`, received });
    standIn.close().closeAllConnections();
  },
  async serverOptions({ webBuild, sentry: { dsn } }, use) {
    // Writing the DSN into the bundle saves building the app again.
    await webBuild.edit(
      /index-\w+\.js$/,
      /(startCrashReports\)?)\(\)/,
      `$1("${dsn}")`,
    );
    await use({
      webDir: webBuild.folder,
      env: { EXPO_PUBLIC_SENTRY_DSN: dsn },
    });
  },
});

test('without a DSN, the browser never fetches Sentry', async ({ open }) => {
  const page = await open(null);
  await untilInstalled(page);
  const fetched = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  expect(fetched.join() + (await stored(page))).not.toMatch(/sentry/i);
});

testWithDsn(
  'with a DSN, crashes are reported with nothing personal in them',
  async ({ community, ana, open, sentry, secrets, faults }) => {
    const page = await open(ana, '/info', { serviceWorkers: 'block' });
    await page.getByRole('button', { name: 'Show code: Cellar' }).click();
    await expect(shown(page, planted.doorCode)).toBeVisible();
    const personal = `${planted.doorCode} ${ana.email}`;

    // An answer that no row can draw.
    await page.route('**/directory?*', async route => {
      const { items, ...rest } = await (await route.fetch()).json();
      for (const item of items) item.skills = { personal };
      await route.fulfill({ json: { items, ...rest } });
    });
    await page.getByRole('tab', { name: /^Messages/ }).click();
    await page.getByRole('button', { name: /^Directory/ }).click();
    await expect(
      shown(page, 'This item cannot be shown.').first(),
    ).toBeVisible();
    await expect.poll(() => sentry.received.join()).toContain('"handled":true');

    await page.evaluate(
      personal => {
        console.warn(personal);
        setTimeout(() => {
          throw new RangeError(personal);
        });
      },
      `${personal} ${Object.values(planted)}`,
    );
    await expect.poll(() => sentry.received.join()).toContain('RangeError');
    expect(faults.splice(0)).toEqual([expect.stringContaining('RangeError')]);

    const sent = sentry.received.join('\n');
    secrets.hearPublic(sent, 'Sentry');
    expect(sent).toContain('"filename":"app:///index-');
    for (const trace of [ana.id, ana.token, community.id, community.name])
      expect(sent).not.toContain(trace);
    expect(sent).not.toMatch(/\/(info|directory)/);

    await page.unrouteAll();
    await page.goto('/settings');
    await press(page, /^Sign out/);
    await answer(page, 'Sign out');
    await expectScreen(page, 'Doorstep');
  },
);
