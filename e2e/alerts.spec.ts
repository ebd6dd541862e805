import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import {
  DAY,
  expect,
  makePhoto,
  MINUTE,
  networkOf,
  test,
  testFromScratch,
  type TestCommunity,
  type TestPerson,
} from './support';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

async function fillAlert(
  page: Page,
  { audience = 'All members', description = '' } = {},
) {
  await button(page, 'Raise alert').click();
  await page.getByRole('radio', { name: 'Water leak' }).click();
  await page.getByRole('textbox', { name: 'Description' }).fill(description);
  await page.getByRole('radio', { name: audience }).click();
}

async function send(page: Page) {
  await button(page, 'Continue').click();
  await button(page, 'Send alert').click();
}

function raise(author: TestPerson, { params }: TestCommunity) {
  return author.call('raiseAlert', {
    params,
    body: {
      clientId: randomUUID(),
      category: 'lift',
      audience: 'all',
      description: 'Stuck on the third floor',
    },
  });
}

async function stored({ referent, params }: TestCommunity) {
  return (await referent.call('listAlerts', { params })).items;
}

async function live(page: Page) {
  await expect
    .poll(() => networkOf(page).frames.toApp.map(frame => frame.type))
    .toContain('ready');
  await expect(button(page, 'Raise alert')).toBeVisible();
  return page;
}

test('acceptance 5: a referent-only alert notifies the referent alone', async ({
  community,
  open,
}) => {
  const ana = await live(await open(await community.addMember('Ana')));
  const ben = await live(await open(await community.addMember('Ben')));
  const rita = await live(await open(community.referent));

  await fillAlert(ana, {
    audience: 'Referent only',
    description: 'Under my sink',
  });
  await button(ana, 'Continue').click();
  await expect(
    shown(ana, 'Water leak at Les Tilleuls. Only the referent will be told.'),
  ).toBeVisible();
  expect(await stored(community)).toEqual([]);
  await button(ana, 'Send alert').click();

  await expect(shown(ana, 'Under my sink')).toBeVisible();
  await rita.getByRole('button', { name: /Alert at Les Tilleuls/ }).click();
  await expect(shown(rita, 'Under my sink')).toBeVisible();
  await button(ben, 'Alerts').click();
  await expect(shown(ben, 'No alerts.')).toBeVisible();
  for (const page of [ana, ben]) {
    expect(networkOf(page).frames.toApp.map(frame => frame.type)).not.toContain(
      'push',
    );
  }
});

test('acceptance 6: the author sees an alert acknowledged, then resolved', async ({
  community,
  open,
}) => {
  const author = await community.addMember('Ana');
  await raise(author, community);
  const ana = await open(author, '/alerts');
  const card = ana.getByRole('button', { name: /Stuck on the third floor/ });
  await expect(card).toContainText('Active');
  const rita = await open(community.referent);
  await rita.getByRole('button', { name: /Lift.*Active/ }).click();

  await rita.getByRole('textbox', { name: 'Note' }).fill('Engineer called');
  await button(rita, 'Acknowledge').click();
  await expect(card).toContainText('Acknowledged');
  await expect(card).toContainText('Engineer called');

  await button(rita, 'Resolve').click();
  await rita
    .getByRole('dialog')
    .getByRole('button', { name: 'Resolve' })
    .click();
  await expect(card).toContainText('Resolved');
  await expect(button(rita, 'Resolve')).toBeHidden();

  await button(rita, 'Back').click();
  await expect(button(rita, 'Raise alert')).toBeVisible();
  await expect(rita.getByRole('button', { name: /Lift/ })).toBeHidden();
  await card.click();
  await expect(
    ana.getByRole('heading', { name: 'Alert', exact: true }),
  ).toBeVisible();
  await expect(ana.getByRole('textbox', { name: 'Note' })).toBeHidden();
});

testFromScratch(
  'the form needs a category, keeps its draft, and sends nothing unconfirmed',
  async ({ community, open }) => {
    await community.addMember('Ben');
    const page = await open(await community.addMember('Ana'), '/alerts/new');
    await expect(button(page, 'Call 112')).toBeVisible();
    await page
      .getByRole('textbox', { name: 'Description' })
      .fill('Smell of gas');
    await button(page, 'Continue').click();
    await expect(shown(page, 'This is required.')).toBeInViewport();

    await page.getByRole('radio', { name: 'Other', exact: true }).click();
    await button(page, 'Continue').click();
    await expect(
      page.getByText('All 2 other members will be told.'),
    ).toBeVisible();
    await button(page, 'Cancel').click();
    await page.reload();

    await expect(
      page.getByRole('textbox', { name: 'Description' }),
    ).toHaveValue('Smell of gas');
    expect(await stored(community)).toEqual([]);
  },
);

test('an alert written offline says that nobody was told, and arrives once, with both times and its photo, whatever the clock', async ({
  community,
  open,
}) => {
  const { referent, params } = community;
  await referent.call('createInfo', {
    params,
    body: {
      clientId: randomUUID(),
      section: 'contacts',
      title: 'Caretaker',
      phone: '06 39 98 12 34',
    },
  });
  const page = await live(await open(await community.addMember('Ana')));
  await page.waitForLoadState('networkidle');
  const wrongTime = Date.now() - DAY;
  await page.clock.setSystemTime(wrongTime);
  await networkOf(page).airplaneMode();

  await fillAlert(page, { description: 'The cellar is flooding' });
  await button(page, 'Add a photo').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (
    await chooser
  ).setFiles({
    name: 'leak.jpg',
    mimeType: 'image/jpeg',
    buffer: await makePhoto(),
  });
  await expect(button(page, 'Remove photo')).toBeVisible();
  await send(page);

  await expect(shown(page, 'No connection – will retry')).toBeVisible();
  await expect(shown(page, 'Nobody has been told yet.')).toBeVisible();
  await expect(button(page, 'Call 112')).toBeVisible();
  await expect(button(page, 'Call Caretaker: 06 39 98 12 34')).toBeVisible();

  await page.route('**/uploads', route => route.abort());
  await page.clock.setSystemTime(wrongTime + 20 * MINUTE);
  await networkOf(page).restore();

  await expect(shown(page, /^Delayed: written .+, arrived .+/)).toBeVisible();
  await expect(shown(page, /Its photo has not arrived yet/)).toBeVisible();
  const [alert] = await stored(community);
  const waited = Date.parse(alert.createdAt) - Date.parse(alert.raisedAt!);
  expect(Math.round(waited / (5 * MINUTE))).toBe(4);
  expect(alert.photoUrl).toBeNull();

  await page.unroute('**/uploads');
  await expect
    .poll(() => stored(community))
    .toMatchObject([{ photoUrl: expect.any(String) }]);
  await expect(shown(page, /Its photo has not arrived yet/)).toBeHidden();
});

test('an unsent alert shows on the Feed, and can be cancelled', async ({
  community,
  open,
}) => {
  const page = await live(await open(await community.addMember('Ana')));
  await networkOf(page).basement();
  await fillAlert(page);
  await send(page);
  await button(page, 'Back').click();

  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
  await button(page, 'Cancel alert').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Cancel alert' })
    .click();
  await networkOf(page).restore();

  await expect(shown(page, 'Not sent: Water leak')).toBeHidden();
  await button(page, 'Alerts').click();
  await expect(shown(page, 'No alerts.')).toBeVisible();
  expect(await stored(community)).toEqual([]);
});

test('an alert whose answer was lost is never called cancelled', async ({
  community,
  open,
}) => {
  const page = await live(await open(await community.addMember('Ana')));
  await fillAlert(page);
  await page.route('**/alerts', async route => {
    await route.fetch();
    await route.abort();
  });
  networkOf(page).lose(frame => frame.type === 'alert');
  await page.route('**/alerts?*', route => route.abort());
  await send(page);

  await expect(shown(page, /^It is not confirmed/)).toBeVisible();
  await button(page, 'Cancel alert').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Cancel alert' })
    .click();

  await expect(shown(page, /had already arrived/)).toBeVisible();
  expect(await stored(community)).toHaveLength(1);
});

test('"Referent only" is disabled without a referent, and a queued one is never widened', async ({
  community,
  open,
}) => {
  const { referent, params } = community;
  const ben = await community.addMember('Ben');
  const page = await live(await open(await community.addMember('Ana')));
  await networkOf(page).airplaneMode();
  await fillAlert(page, { audience: 'Referent only' });
  await send(page);
  await referent.call('removeMember', {
    params: { ...params, userId: referent.id },
  });
  await networkOf(page).restore();

  await expect(shown(page, /^This community has no referent/)).toBeVisible();
  expect((await ben.call('listAlerts', { params })).items).toEqual([]);
  await button(page, 'Send to all members').click();
  await button(page, 'Send alert').click();
  await expect
    .poll(async () => (await ben.call('listAlerts', { params })).items)
    .toHaveLength(1);

  await button(page, 'Raise alert').click();
  const option = page.getByRole('radio', { name: 'Referent only' });
  await expect(option).toBeDisabled();
  await expect(option).toContainText('This community has no referent');
});

test('a fourth alert in the hour is refused, with the number to call', async ({
  community,
  open,
}) => {
  const ana = await community.addMember('Ana');
  for (let count = 0; count < 3; count++) await raise(ana, community);
  const page = await open(ana);
  await expect(shown(page, '3 ongoing alerts')).toBeVisible();

  await fillAlert(page, { description: 'One more' });
  await send(page);

  await expect(
    shown(
      page,
      'You can raise at most 3 alerts an hour. In an emergency, call 112.',
    ),
  ).toBeVisible();
  await expect(shown(page, 'One more')).toBeVisible();
  await button(page, 'Discard').click();
  await expect(shown(page, 'One more')).toBeHidden();
});

test('an alert in another community names it, opens there, and leads to its hidden author', async ({
  server,
  community,
  open,
}) => {
  const ana = await community.addMember('Ana');
  const page = await live(await open(ana));
  const other = await server.createCommunity({ name: 'Résidence du Parc' });
  await other.addMember(ana);
  const hugo = await other.addMember('Hugo', { directoryVisible: false });
  const hugosSocket = await hugo.connect();

  await raise(hugo, other);
  await page
    .getByRole('button', { name: /Alert at Résidence du Parc/ })
    .click();
  await button(page, 'Message Hugo').click();
  await page.getByRole('textbox').fill('Are you inside?');
  await button(page, 'Send').click();

  expect((await hugosSocket.next('message')).message).toMatchObject({
    text: 'Are you inside?',
    about: { type: 'alert' },
  });
});

test("a referent's change made offline waits, and says so", async ({
  community,
  open,
}) => {
  const { id } = await raise(await community.addMember('Ana'), community);
  const page = await open(community.referent, `/alerts/${id}`);
  await expect(button(page, 'Acknowledge')).toBeVisible();
  await networkOf(page).airplaneMode();

  await button(page, 'Acknowledge').click();
  await expect(shown(page, 'Not saved yet: Acknowledged')).toBeVisible();
  await expect(shown(page, 'Active')).toBeVisible();
  await networkOf(page).restore();

  await expect(shown(page, 'Acknowledged')).toBeVisible();
});
