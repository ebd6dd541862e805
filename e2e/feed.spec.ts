import type { EditorItemInput, NewsInput } from '@doorstep/contract';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { issueEditorToken } from '../server/src/modules/editor';
import {
  expect,
  makePhoto,
  networkOf,
  test,
  type TestCommunity,
  type TestServer,
} from './support';
import { answer, expectScreen, press, type } from './support/accounts';
import {
  attachPhoto,
  setHidden,
  untilConnected,
  untilInstalled,
} from './support/messages';

const post = ({ referent, params }: TestCommunity, news: NewsInput) =>
  referent.call('createNews', {
    params,
    body: { ...news, clientId: randomUUID() },
  });

async function publish(
  server: TestServer,
  item: Partial<EditorItemInput> & { title: string },
) {
  await server
    .client(await issueEditorToken(server.ctx))
    .call('saveEditorItem', {
      params: { id: randomUUID() },
      body: {
        scope: 'city',
        city: 'Lyon',
        neighbourhood: 'Croix-Rousse',
        kind: 'news',
        ...item,
      },
    });
}

/** A card's name begins with its author, which tells it from its options button. */
const card = (page: Page, title: string) =>
  page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) });

const titlesFromTop = (page: Page, titles: RegExp) =>
  page
    .getByText(titles)
    .evaluateAll(found =>
      found
        .sort(
          (a, b) =>
            a.getBoundingClientRect().top - b.getBoundingClientRect().top,
        )
        .map(title => title.textContent),
    );

const tall = { viewport: { width: 390, height: 2000 } };

test('an empty feed says so, offers Raise alert, and has no + for a member', async ({
  community,
  open,
}) => {
  const page = await open(await community.addMember('Ana'));
  await expect(page.getByText('No news yet.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Post news' })).toHaveCount(0);
  await press(page, 'Raise alert');
  await expectScreen(page, 'Raise alert');
});

test('the feed merges every scope, newest first, under six chips', async ({
  server,
  community,
  open,
}) => {
  await publish(server, { title: 'Item tram' });
  await publish(server, {
    title: 'Item fair',
    kind: 'event',
    eventStart: '2099-03-28T18:00',
    place: 'Town hall',
  });
  await publish(server, {
    title: 'Item choir',
    scope: 'neighbourhood',
    kind: 'association',
    category: 'Music',
  });
  await publish(server, {
    title: 'Item bread',
    scope: 'neighbourhood',
    kind: 'shop',
    category: 'Bakery',
  });
  await community.referent.call('createHelp', {
    params: community.params,
    body: { clientId: randomUUID(), type: 'service', title: 'Item drill' },
  });
  await post(community, {
    title: 'Item party',
    eventStart: '2020-06-01T00:00',
  });
  const page = await open(await community.addMember('Ana'), '/', {
    ...tall,
    timezoneId: 'Asia/Tokyo',
  });

  await expect(card(page, 'Item fair')).toContainText(
    /Event.*28 Mar 2099, 18:00.*Town hall/,
  );
  await expect(card(page, 'Item party')).toContainText(
    /Past event.*1 Jun 2020$/,
  );
  await expect(card(page, 'Item choir')).toContainText('Music');
  await expect(card(page, 'Item bread')).toContainText('Bakery');
  for (const [name, titles] of Object.entries({
    Community: 'party',
    Neighbourhood: 'bread choir',
    City: 'fair tram',
    Events: 'party fair',
    Help: 'drill',
    All: 'party drill bread choir fair tram',
  })) {
    await page.getByRole('radio', { name }).click();
    await expect
      .poll(() => titlesFromTop(page, /^Item \w+$/))
      .toEqual(titles.split(' ').map(title => `Item ${title}`));
  }
  await card(page, 'Item drill').click();
  await expect(page).toHaveURL(/\/help\/[\w-]+/);
});

test('requests come and go live, and an active alert raises a banner', async ({
  community,
  open,
}) => {
  const { referent, params } = community;
  const page = await open(
    await community.addMember('Ana', { notifyHelp: false }),
  );
  await expect(page.getByText('No news yet.')).toBeVisible();
  const { id: requestId } = await referent.call('createHelp', {
    params,
    body: { clientId: randomUUID(), type: 'service', title: 'A ladder?' },
  });
  await expect(card(page, 'A ladder?')).toContainText('0 replies');
  await referent.call('createReply', {
    params: { requestId },
    body: { clientId: randomUUID(), body: 'Tall, please' },
  });
  await expect(card(page, 'A ladder?')).toContainText('1 reply');
  await referent.call('resolveHelp', { params: { requestId } });
  await expect(page.getByText('No news yet.')).toBeVisible();

  await referent.call('raiseAlert', {
    params,
    body: { clientId: randomUUID(), category: 'water_leak', audience: 'all' },
  });
  await expect(
    page.getByRole('button', { name: /^Alert: Water leak/ }).first(),
  ).toBeVisible();
});

test('older items load as the list is scrolled, and the tab leads back to the top', async ({
  community,
  open,
}) => {
  for (let number = 1; number <= 45; number++)
    await post(community, { title: `Notice ${number}` });
  const page = await open(community.referent);
  await card(page, 'Notice 45').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(card(page, 'Notice 1')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(
    page.getByRole('button', { name: 'Raise alert' }),
  ).toBeInViewport();
});

test('a referent posts news with a photo, edits it and hides it, as a member watches', async ({
  community,
  open,
}) => {
  const member = await open(
    await community.addMember('Ana', { notifyNews: false }),
  );
  const page = await open(community.referent);
  await press(page, 'Post news');
  await press(page, 'Post');
  await expect(page.getByText('This is required.')).toBeVisible();
  await type(page, 'Title', 'Water off');
  await type(page, 'Text', 'From 9 to 11');
  await attachPhoto(page, await makePhoto());
  await press(page, 'Post');
  await expect(
    card(member, 'Water off').getByRole('img', { name: 'Photo' }),
  ).toBeVisible();

  await press(page, 'Options for Water off');
  await answer(page, 'Edit');
  await type(page, 'Text', 'From 9 to noon');
  await press(page, 'Save');
  await expect(card(member, 'Water off')).toContainText('From 9 to noon');
  await card(member, 'Water off').click();
  await expect(
    member.getByRole('button', { name: 'Enlarge: Photo' }),
  ).toBeVisible();

  await press(page, 'Options for Water off');
  await answer(page, 'Hide');
  await expect(page.getByText('Hide “Water off”?')).toBeVisible();
  await answer(page, 'Hide');
  await expect(page.getByText('No news yet.')).toBeVisible();
  await expect(member.getByText('No longer available')).toBeVisible();
});

test('an event in Paris on 28 March at 18:00 is still at 18:00 after three saves from abroad', async ({
  community,
  open,
}) => {
  const page = await open(community.referent, '/', {
    timezoneId: 'America/New_York',
  });
  await press(page, 'Post news');
  await type(page, 'Title', 'Meeting 0');
  await page.getByRole('switch', { name: 'This is an event' }).click();
  await press(page, 'Post');
  await expect(page.getByText('Choose the date and the time.')).toBeVisible();
  await page.getByLabel('Date and time').fill('2027-03-28T18:00');
  await press(page, 'Post');

  for (const save of [1, 2, 3]) {
    await press(page, `Options for Meeting ${save - 1}`);
    await answer(page, 'Edit');
    await expect(page.getByLabel('Date and time')).toHaveValue(
      '2027-03-28T18:00',
    );
    await type(page, 'Title', `Meeting ${save}`);
    await press(page, 'Save');
    await expect(card(page, `Meeting ${save}`)).toContainText(
      '28 Mar 2027, 18:00',
    );
  }
});

test('a news notification opens its item', async ({ community, open }) => {
  const page = await open(await community.addMember('Ana'), '/info');
  await untilConnected(page);
  await post(community, { title: 'Water off', body: 'From 9 to 11' });
  await page
    .getByRole('status')
    .getByRole('button', { name: /Water off/ })
    .click();
  await expectScreen(page, 'News');
  await expect(page.getByRole('heading', { name: 'Water off' })).toBeVisible();
});

test('the detail shows the whole text, and leads to Message and Report', async ({
  community,
  open,
}) => {
  const { referent, params } = community;
  await referent.call('createInfo', {
    params,
    body: {
      clientId: randomUUID(),
      section: 'codes',
      title: 'Gate',
      body: '4521B',
    },
  });
  await referent.call('updateMembership', {
    params,
    body: { directoryVisible: false },
  });
  await post(community, { title: 'New gate', body: 'Dial 4521B to enter' });
  const page = await open(await community.addMember('Ana'));
  await expect(card(page, 'New gate')).toContainText('to enter');
  await expect(card(page, 'New gate')).not.toContainText('4521B');
  await card(page, 'New gate').click();
  await expect(page.getByText('Dial 4521B to enter')).toBeVisible();

  await press(page, 'Message Rita Referent');
  await page.getByRole('textbox').fill('Thank you');
  await press(page, 'Send');
  await expect
    .poll(
      async () => (await referent.call('listConversations')).items[0]?.lastText,
    )
    .toBe('Thank you');
  await press(page, 'Back');
  await press(page, 'Options for New gate');
  await answer(page, 'Report');
  await type(page, 'What is wrong with it?', 'It shows the code');
  await press(page, 'Send report');
  await expect(page.getByText('Report sent. Thank you.')).toBeVisible();
});

test('offline, the feed stays readable, and news waits and arrives once', async ({
  community,
  open,
}) => {
  await post(community, { title: 'Roof', body: 'Slates. '.repeat(100) });
  const page = await open(community.referent);
  await expect(card(page, 'Roof')).toBeVisible();
  await networkOf(page).airplaneMode();
  await card(page, 'Roof').click();
  await expect(
    page.getByText('Only the beginning is saved on this device.'),
  ).toBeVisible();
  await press(page, 'Back');

  await press(page, 'Post news');
  await type(page, 'Title', 'Lift mnded');
  await press(page, 'Post');
  await expect(page.getByText('No connection – will retry')).toBeVisible();
  await press(page, 'Edit');
  await type(page, 'Title', 'Lift mended');
  await press(page, 'Save');
  await networkOf(page).restore();
  await expect(card(page, 'Lift mended')).toBeVisible();
  const { items } = await community.referent.call('listFeed', {
    params: community.params,
  });
  expect(items.map(item => item.title)).toEqual(['Lift mended', 'Roof']);
});

test('a feed that cannot be loaded offers Retry, and still offers Raise alert', async ({
  community,
  open,
}) => {
  const page = await open(community.referent);
  await expect(page.getByText('No news yet.')).toBeVisible();
  let broken = true;
  await page.context().route('**/feed?*', route =>
    broken
      ? route.fulfill({
          status: 500,
          json: { code: 'internal', message: 'Broken' },
        })
      : route.continue(),
  );
  await page.getByRole('radio', { name: 'City' }).click();
  await expect(page.getByText('This could not be loaded')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Raise alert' })).toBeVisible();
  // The app also retries by itself, so the server mends only at the press.
  await page.exposeFunction('mend', () => (broken = false));
  await page.evaluate(`
    addEventListener('pointerdown', mend, true);
    addEventListener('keydown', ({ key }) => key === 'Enter' && mend(), true);
  `);
  await page.getByRole('button', { name: 'Retry' }).click({ delay: 200 });
  await expect(page.getByText('No news yet.')).toBeVisible();
});

test('the app reopens offline on its feed, and on Info though that was never opened', async ({
  server,
  community,
  open,
}) => {
  const { referent, params } = community;
  await post(community, { title: 'Roof' });
  const page = await open(await community.addMember('Ana'));
  await untilConnected(page);
  await untilInstalled(page);
  await expect(card(page, 'Roof')).toBeVisible();
  const fetched = page.waitForResponse(
    async answer =>
      answer.url().includes('/info?') &&
      (await answer.text()).includes('K4521B'),
  );
  await referent.call('createInfo', {
    params,
    body: {
      clientId: randomUUID(),
      section: 'codes',
      title: 'Gate',
      body: 'K4521B',
    },
  });
  await fetched;
  await card(page, 'Roof').click();
  await expectScreen(page, 'News');
  await setHidden(page, true);
  await networkOf(page).airplaneMode();
  await server.stop();

  const reopened = await page.context().newPage();
  await reopened.goto('/');
  await expect(card(reopened, 'Roof')).toBeVisible();
  await reopened.getByRole('tab', { name: 'Info' }).click();
  await press(reopened, 'Show code: Gate');
  await expect(reopened.getByText('K4521B')).toBeVisible();
});
