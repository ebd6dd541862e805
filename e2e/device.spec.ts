// What the web app keeps in the browser: itself, and the account's data.
import type { Page } from '@playwright/test';

import {
  expect,
  makePhoto,
  networkOf,
  test,
  type TestCommunity,
  type TestPerson,
} from './support';
import { answer, expectScreen, press } from './support/accounts';
import {
  attachPhoto,
  bubble,
  composer,
  expectSent,
  say,
  threadPath,
  untilInstalled,
  write,
} from './support/messages';
import { stored } from './support/secrets/device';
import { testOnCopy } from './support/web-build';

/** Has the device store a door code, a message, a photo and a draft. */
async function fillDevice(
  page: Page,
  community: TestCommunity,
  ana: TestPerson,
) {
  const { referent, params } = community;
  await referent.call('createInfo', {
    params,
    body: {
      clientId: crypto.randomUUID(),
      section: 'codes',
      title: 'Gate',
      body: 'Q4521Z',
    },
  });
  await say(community, referent, ana, 'A private word');
  await page.goto('/info');
  await expect.poll(() => stored(page)).toContain('Q4521Z');
  await page.goto(threadPath(community, referent));
  await attachPhoto(page, await makePhoto(600, 400));
  await write(page, 'My parcel');
  await expectSent(page, 'My parcel');
  await composer(page).fill('Half a thought');
  for (const text of [
    'A private word',
    '[file]',
    'Half a thought',
    'My parcel',
  ]) {
    await expect.poll(() => stored(page)).toContain(text);
  }
}

test('signing out leaves nothing of the account in the browser, and closes its other tab', async ({
  community,
  open,
}) => {
  const ana = await community.addMember('Ana Silva');
  const page = await open(ana);
  await fillDevice(page, community, ana);
  const otherTab = await page.context().newPage();
  await otherTab.goto('/settings');
  await press(otherTab, /^Sign out/);
  await answer(otherTab, 'Sign out');

  await expectScreen(page, 'Doorstep');
  const traces = [
    'Q4521Z',
    'A private word',
    '[file]',
    'Half a thought',
    'Silva',
    '/api/',
    ana.id,
    ana.email,
    ana.token,
  ];
  await expect
    .poll(async () => {
      const text = await stored(page);
      return traces.filter(trace => text.includes(trace));
    })
    .toEqual([]);
});

test('a removal purges the community from the browser, except its threads', async ({
  community,
  open,
}) => {
  const ana = await community.addMember('Ana Silva');
  const page = await open(ana);
  await fillDevice(page, community, ana);
  await community.referent.call('removeMember', {
    params: { ...community.params, userId: ana.id },
  });

  await expect.poll(() => stored(page)).not.toContain('Q4521Z');
  await page.goto(threadPath(community, community.referent));
  await expect(bubble(page, 'A private word')).toBeVisible();
  expect(await stored(page)).not.toContain('Q4521Z');
});

test('a photo that was seen shows again with no connection', async ({
  community,
  open,
}) => {
  const ana = await community.addMember('Ana Silva');
  const page = await open(ana);
  await fillDevice(page, community, ana);
  await untilInstalled(page);
  await networkOf(page).airplaneMode();
  await page.reload();
  const picture = bubble(page, 'My parcel').locator('img').last();
  await expect
    .poll(() =>
      picture.evaluate((image: HTMLImageElement) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
});

testOnCopy(
  'a new release shows at the next start, and then starts offline too',
  async ({ server, webBuild, open }) => {
    const page = await open(null);
    const release = page.locator('html');
    await untilInstalled(page);
    const [first] = await page.evaluate(() => caches.keys());
    await webBuild.edit(/index\.html$/, /<html/, '<html data-release="next"');
    await webBuild.edit(/service-worker\.js$/, new RegExp(first!, 'g'), 'next');

    await page.reload();
    await expect(release).toHaveAttribute('data-release', 'next');
    await expect
      .poll(() =>
        page.evaluate(async () => {
          const { installing, waiting } = await navigator.serviceWorker.ready;
          return (await caches.has('next')) && !installing && !waiting;
        }),
      )
      .toBe(true);

    await server.stop();
    await page.reload();
    await expect(release).toHaveAttribute('data-release', 'next');
    await expectScreen(page, 'Doorstep');
  },
);
