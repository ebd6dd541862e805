import type { Page } from '@playwright/test';

import {
  type Building,
  furnishBuilding,
  withId,
} from '../server/src/testing/security/building';
import {
  addressesIn,
  planted,
  secretsIn,
} from '../server/src/testing/security/secrets';
import { expect, test, TestChat } from './support';

const shown = (page: Page, text: string) =>
  page.getByText(text).filter({ visible: true }).first();

/** All that the browser keeps for the site, and the page itself. */
async function keptBy(page: Page): Promise<string> {
  const state = await page.context().storageState({ indexedDB: true });
  const rest = await page.evaluate(async () => {
    const cached = await Promise.all(
      (await caches.keys()).map(async name =>
        (await (await caches.open(name)).keys()).map(({ url }) => url),
      ),
    );
    return [
      { ...sessionStorage },
      cached,
      history.state,
      location.href,
      document.title,
      document.body.innerHTML,
    ];
  });
  return JSON.stringify([state, rest]);
}

/** Reads each secret that the author may, and leaves a draft. */
async function readEverything(page: Page, building: Building) {
  const { params, people } = building;
  const { request, referentAlert } = building.writings('author');
  for (const [path, text] of [
    ['/info', 'Gate'],
    [`/help/${request.id}`, 'Gone soon'],
    [`/alerts/${referentAlert.id}`, planted.referentAlert],
    [
      `/messages/${params.communityId}/${people.hidden.id}`,
      planted.privateMessage,
    ],
    ['/alerts/new', 'Who should be told?'],
  ]) {
    await page.goto(path);
    await expect(shown(page, text)).toBeVisible();
    if (path === '/info')
      await expect
        .poll(async () => secretsIn(await keptBy(page)))
        .toContain('doorCode');
  }
  await page.getByRole('textbox', { name: 'Description' }).fill(planted.post);
  await expect
    .poll(async () => secretsIn(await keptBy(page)))
    .toEqual(expect.arrayContaining(['doorCode', 'privateMessage', 'post']));
}

test('signing out leaves nothing on the device, and no address ever held a secret', async ({
  server,
  secrets,
  open,
}) => {
  const building = await furnishBuilding(server, { withPhotos: true });
  const { author, hidden } = building.people;
  secrets.follow(building.home.id, { author, hidden });
  const page = await open(author);
  const addresses: string[] = [];
  page.context().on('request', request => addresses.push(request.url()));
  page.on('framenavigated', frame => addresses.push(frame.url()));
  await readEverything(page, building);
  await page.goto(`/feed/${building.news.id}`);
  await page.getByRole('button', { name: /^Message/ }).click();
  await expect(page.getByRole('textbox')).toBeVisible();

  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expect(page).toHaveURL(/welcome/);
  await expect
    .poll(async () => {
      const kept = await keptBy(page);
      return [
        ...secretsIn(kept),
        ...[author.email, author.token, '/files/'].filter(text =>
          kept.includes(text),
        ),
      ];
    })
    .toEqual([]);
  const visited = decodeURIComponent(addresses.join(' '));
  expect([...secretsIn(visited), ...addressesIn(visited)]).toEqual([]);
  expect(visited).not.toContain(author.token);
});

test('removal takes the building off the device, and leaves the threads', async ({
  server,
  secrets,
  open,
}) => {
  const building = await furnishBuilding(server);
  const { author, hidden, referent } = building.people;
  secrets.follow(building.home.id, { author, hidden });
  const page = await open(author);
  await readEverything(page, building);

  await referent.call('removeMember', {
    params: { ...building.params, userId: author.id },
  });

  await expect(page).toHaveURL(/join/);
  await expect
    .poll(async () => {
      // They typed the door code in that thread themself.
      const kept = (await keptBy(page)).replaceAll(
        `${planted.privateMessage} ${planted.doorCode}`,
        planted.privateMessage,
      );
      return secretsIn(kept);
    })
    .toEqual(['privateMessage', 'reportedMessage']);
});

test('markup stays text on every screen, and only safe addresses become links', async ({
  server,
  open,
}) => {
  const markup = '<img src=x id=injected>{{name}}$t(back)';
  const text = `${markup} javascript:alert(1) data:text/html,x https://safe.example/page`;
  const home = await server.createCommunity({ name: markup });
  const { params, referent } = home;
  const ana = await home.addMember(markup, { unitLabel: markup });
  const request = await ana.call('createHelp', {
    params,
    body: withId({ type: 'service', title: markup, body: text }),
  });
  await ana.call('createReply', {
    params: { requestId: request.id },
    body: withId({ body: text }),
  });
  const alert = await ana.call('raiseAlert', {
    params,
    body: withId({ category: 'other', audience: 'all', description: text }),
  });
  const news = await referent.call('createNews', {
    params,
    body: withId({ title: markup, body: text }),
  });
  await referent.call('createInfo', {
    params,
    body: withId({ section: 'rules', title: markup, body: text }),
  });
  await referent.call('createReport', {
    body: withId({ targetType: 'help', targetId: request.id, reason: text }),
  });
  await (await TestChat.open(home.id, ana, referent)).say(text);

  const page = await open(referent);
  const links = new Set<string>();
  for (const path of [
    '/feed',
    `/feed/${news.id}`,
    '/help',
    `/help/${request.id}`,
    '/info',
    '/messages',
    `/messages/${home.id}/${ana.id}`,
    '/directory',
    `/directory/${ana.id}`,
    '/alerts',
    `/alerts/${alert.id}`,
    '/admin/members',
    '/admin/reports',
  ]) {
    await page.goto(path);
    // The first may be the community's name, in the top bar.
    await expect(
      page.getByText(markup).filter({ visible: true }).nth(1),
      path,
    ).toBeVisible();
    await expect(page.locator('#injected')).toHaveCount(0);
    for (const href of await page
      .locator('a[href]')
      .evaluateAll(all => all.map(link => link.getAttribute('href')!)))
      links.add(href);
  }
  expect([...links].filter(href => !href.startsWith('/'))).toEqual([
    'https://safe.example/page',
  ]);
});
