import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { expect, makePhoto, MINUTE, networkOf, test } from './support';
import { answer, expectScreen, press, type } from './support/accounts';
import {
  ask,
  card,
  cards,
  expectInOrder,
  listedTitles,
  pushesTo,
  reply,
  shown,
  whenLive,
} from './support/help';

const waiting = 'No connection – will retry';
const titleField = (page: Page) => page.getByRole('textbox', { name: 'Title' });

async function attach(page: Page, buffer: Buffer) {
  await press(page, 'Add a photo');
  const chooser = page.waitForEvent('filechooser');
  await answer(page, 'Choose from library');
  await (
    await chooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await expect(
    page.getByRole('button', { name: 'Remove photo' }),
  ).toBeVisible();
}

async function post(page: Page, title: string) {
  await press(page, 'Ask');
  await type(page, 'Title', title);
  await press(page, 'Post');
}

test('acceptance 4: a posted request is at the top, and an opted-in neighbour gets one push', async ({
  community,
  open,
}) => {
  const author = await open(await community.addMember('Ana'), '/help');
  const neighbour = await open(await community.addMember('Ben'), '/info');
  const optedOut = await open(
    await community.addMember('Cleo', { notifyHelp: false }),
    '/help',
  );
  await expect(
    shown(author, 'No requests – ask your neighbours.'),
  ).toBeVisible();
  await whenLive(author, neighbour, optedOut);

  await press(author, 'Ask');
  await expect(titleField(author)).toBeFocused();
  await author.keyboard.type('A ladder for an hour\n');
  await expect(author.getByRole('textbox', { name: 'Details' })).toBeFocused();
  await expect(titleField(author)).toHaveValue('A ladder for an hour');
  await press(author, 'Post');

  await neighbour.getByRole('button', { name: 'Ana asks for help' }).click();
  await expect(
    neighbour.getByRole('heading', { name: 'A ladder for an hour' }),
  ).toBeVisible();
  for (const page of [author, optedOut]) {
    await expect(cards(page)).toHaveText([
      /A ladder for an hour.*Open.*0 replies/,
    ]);
    expect(pushesTo(page)).toEqual([]);
  }
  expect(pushesTo(neighbour)).toHaveLength(1);
});

test('the form counts characters as a person does, near its limits', async ({
  community,
  open,
}) => {
  const page = await open(await community.addMember('Ana'), '/help/new');
  await press(page, 'Post');
  await expect(shown(page, 'This is required.')).toBeVisible();

  const title = `${'a'.repeat(79)}🏳️‍🌈`;
  await type(page, 'Title', 'Short');
  await expect(shown(page, /\/ ?80$/)).toBeHidden();
  await type(page, 'Title', `a${title}`);
  await type(page, 'Details', 'b'.repeat(990));
  await expect(shown(page, /^990 ?\/ ?1,?000$/)).toBeVisible();
  await press(page, 'Post');
  await expect(shown(page, 'Use at most 80 characters.')).toBeVisible();

  await type(page, 'Title', title);
  await expect(shown(page, /^80 ?\/ ?80$/)).toBeVisible();
  await page.getByRole('radio', { name: 'Service' }).click();
  await press(page, 'Post');
  await expect(card(page, title)).toContainText('Service');
});

test('a photo taken on its side is upright in the request and its thumbnail', async ({
  community,
  ana,
  open,
}) => {
  const page = await open(ana, '/help/new');
  await type(page, 'Title', 'This leak');
  await attach(
    page,
    await sharp(await makePhoto(1200, 600))
      .withMetadata({ orientation: 6 })
      .toBuffer(),
  );
  await press(page, 'Post');
  await card(page, 'This leak').click();
  await expect(
    page.getByRole('button', { name: 'Enlarge' }).getByRole('img'),
  ).toBeVisible();

  const { items } = await ana.call('listHelp', { params: community.params });
  for (const size of ['', '?size=thumbnail']) {
    const file = await community.referent.fetch(items[0]!.photoUrl + size);
    const { width, height, orientation } = await sharp(
      await file.arrayBuffer(),
    ).metadata();
    expect([height / width, orientation]).toEqual([2, undefined]);
  }
});

test('earlier requests appear while typing, and opening one keeps the draft', async ({
  community,
  ben,
  open,
}) => {
  await reply(
    community.referent,
    await ask(ben, community, 'Plumber?'),
    'Mrs Benali',
  );
  for (const title of [
    'Plumbing tools',
    'Plumbers, again',
    'A plumber',
    'A good dentist',
  ])
    await ask(ben, community, title);
  const page = await open(await community.addMember('Ana'), '/help/new');

  await type(page, 'Title', 'A good plumber nearby');
  const earlier = page
    .getByRole('group', { name: 'Neighbours asked this before' })
    .getByRole('button');
  await expect(earlier).toHaveText([
    /Plumber\?/,
    /A plumber/,
    /Plumbers, again/,
  ]);
  await earlier.first().click();
  await expect(shown(page, 'Mrs Benali')).toBeVisible();
  await press(page, 'Back');
  await expect(titleField(page)).toHaveValue('A good plumber nearby');
});

test('the tab counts unseen requests and replies to yours', async ({
  community,
  ana,
  open,
}) => {
  const own = await ask(ana, community, 'Drill');
  const page = await open(ana, '/info');
  const tab = (name: string) => page.getByRole('tab', { name, exact: true });
  await whenLive(page);

  await ask(community.referent, community, 'Ladder');
  await reply(community.referent, own, 'I have one');
  await tab('Help, 2 unread').click();
  await expectInOrder(cards(page), ['Ladder', '1 new']);
  await expect(tab('Help, 1 unread')).toBeVisible();
  await page.getByRole('button', { name: 'You have 1 new reply' }).click();
  await expect(page.getByRole('article')).toContainText('I have one');
  await press(page, 'Back');
  await expect(tab('Help')).toBeVisible();
  await expect
    .poll(() => ana.call('getHelpActivity', { params: community.params }))
    .toEqual({ unseenRequests: 0, unreadReplies: [] });
});

test.describe('with mail', () => {
  test.use({ serverOptions: { mail: true } });

  test('someone who stays away gets a mail, whose link opens the request', async ({
    server,
    community,
    ben,
    open,
  }) => {
    await ask(community.referent, community, 'Ladder');
    server.clock.advance(11 * MINUTE);
    await server.runJobs();

    const page = await open(ben, (await server.mailbox.next(ben.email)).link);
    await expect(page.getByRole('heading', { name: 'Ladder' })).toBeVisible();
  });
});

test('offline, a request survives a restart with its photo, can be edited or discarded, and posts once', async ({
  community,
  ana,
  open,
}) => {
  const page = await open(ana, '/help');
  await whenLive(page);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await networkOf(page).airplaneMode();

  await post(page, 'Never mind');
  await expect(shown(page, waiting)).toBeVisible();
  await press(page, 'Discard');
  await expect(shown(page, 'Never mind')).toBeHidden();

  await press(page, 'Ask');
  await type(page, 'Title', 'This leek');
  await attach(page, await makePhoto());
  await press(page, 'Post');
  await expect(shown(page, waiting)).toBeVisible();
  await expect(page).toHaveURL(/\/help$/);
  await page.reload();
  await expect(page.getByRole('img', { name: 'Photo' })).toBeVisible();
  await press(page, 'Edit');
  await type(page, 'Title', 'This leak');
  await press(page, 'Save');
  await expect(shown(page, waiting)).toBeVisible();
  expect(await listedTitles(ana, community)).toEqual([]);

  await networkOf(page).restore();
  await expect(card(page, 'This leak')).toBeVisible();
  await expect(shown(page, waiting)).toBeHidden();
  expect(
    (await ana.call('listHelp', { params: community.params })).items,
  ).toMatchObject([
    { title: 'This leak', photoUrl: expect.any(String), editedAt: null },
  ]);
});

test('a request that goes out while it is being edited takes the edit', async ({
  community,
  ana,
  open,
}) => {
  const page = await open(ana, '/help');
  await whenLive(page);
  await networkOf(page).airplaneMode();
  await post(page, 'Dril');
  await press(page, 'Edit');
  await type(page, 'Title', 'Drill');

  await networkOf(page).restore();
  await expect.poll(() => listedTitles(ana, community)).toEqual(['Dril']);
  await press(page, 'Save');
  await expect(card(page, 'Drill')).toContainText('Edited');
  expect(await listedTitles(ana, community)).toEqual(['Drill']);
});

test('on a weak signal, a request whose answer is lost is posted and pushed once', async ({
  community,
  ana,
  open,
}) => {
  const socket = await community.referent.connect();
  const page = await open(ana, '/help');
  let attempts = 0;
  await page.context().route('**/api/v1/communities/*/help', async route => {
    if (route.request().method() !== 'POST' || ++attempts > 1)
      return route.continue();
    await route.fetch();
    await route.abort();
  });
  networkOf(page).lose(frame => frame.type === 'help');

  await post(page, 'Drill');
  await expect.poll(() => attempts).toBe(2);
  await expect(cards(page)).toHaveCount(1);
  await socket.settle();
  expect(socket.framesOf('push')).toHaveLength(1);
  expect(await listedTitles(ana, community)).toEqual(['Drill']);
});

test('an unsubmitted form is kept as a draft, and never sent', async ({
  community,
  ana,
  open,
}) => {
  const page = await open(ana, '/help');
  await press(page, 'Ask');
  await type(page, 'Title', 'Half a thought');
  await press(page, 'Back');
  await expectScreen(page, 'Help');
  await page.reload();

  await press(page, 'Ask');
  await expect(titleField(page)).toHaveValue('Half a thought');
  await press(page, 'Discard draft');
  await expect(titleField(page)).toHaveValue('');
  await type(page, 'Title', 'A whole one');
  await press(page, 'Post');
  await expect(card(page, 'A whole one')).toBeVisible();
  await press(page, 'Ask');
  await expect(titleField(page)).toHaveValue('');
  expect(await listedTitles(ana, community)).toEqual(['A whole one']);
});
