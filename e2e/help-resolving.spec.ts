import { expect, networkOf, test } from './support';
import { answer, press } from './support/accounts';
import {
  ask,
  at,
  card,
  cards,
  expectInOrder,
  pushesTo,
  replies,
  reply,
  shown,
  whenLive,
} from './support/help';
import { scrollTo } from './support/messages';

test.use({ serverOptions: { env: { REQUESTS_PER_DAY: '100' } } });

test('the author picks the reply that helped, its writer is thanked, and it can be reopened', async ({
  community,
  open,
}) => {
  const [ana, ben, cleo] = [
    await community.addMember('Ana'),
    await community.addMember('Ben'),
    await community.addMember('Cleo'),
  ];
  const request = await ask(ana, community, 'Plumber?');
  await reply(cleo, request, 'Try a new washer');
  await reply(ben, request, 'Mrs Benali');
  const author = await open(ana, `/help/${request.id}`);
  const other = await open(cleo, `/help/${request.id}`);
  const helper = await open(ben, '/help');
  await whenLive(author, other, helper);

  await press(author, 'Mark as resolved');
  await answer(author, /Mrs Benali/);
  await expect(
    helper.getByRole('button', { name: 'Ana thanks you for your help' }),
  ).toBeVisible();
  await expect(cards(helper)).toHaveCount(0);
  for (const page of [author, other]) {
    await expectInOrder(replies(page), [
      'This reply helpedMrs Benali',
      'Try a new washer',
    ]);
    await expect(
      shown(page, 'This request is resolved, so it takes no more replies.'),
    ).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(0);
    expect(pushesTo(page)).toEqual([]);
  }

  await press(author, 'Reopen');
  await expect(
    other.getByRole('textbox', { name: 'Write a reply' }),
  ).toBeVisible();
  await expectInOrder(replies(other), ['Try a new washer', 'Mrs Benali']);
  await expect(card(helper, 'Plumber?')).toBeVisible();
});

test('resolving works offline', async ({ community, ana, open }) => {
  const request = await ask(ana, community, 'Drill');
  const page = await open(ana, '/help');
  await card(page, 'Drill').click();
  await networkOf(page).airplaneMode();

  await press(page, 'Mark as resolved');
  await expect(shown(page, 'No connection – will retry')).toBeVisible();
  await press(page, 'Back');
  await expect(cards(page)).toHaveCount(0);
  await networkOf(page).restore();
  await expect
    .poll(async () => (await ana.call('getHelp', at(request))).status)
    .toBe('resolved');
});

test('the list filters by replies, author, status and type', async ({
  community,
  ana,
  open,
}) => {
  await ana.call('resolveHelp', at(await ask(ana, community, 'Dentist')));
  await reply(
    ana,
    await ask(community.referent, community, 'Baker'),
    'On the corner',
  );
  await ask(ana, community, 'Ladder', { type: 'service' });
  const page = await open(ana, '/help');

  for (const [name, titles] of Object.entries({
    Unanswered: ['Ladder'],
    Mine: ['Ladder', 'Dentist'],
    Resolved: ['Dentist'],
    Open: ['Ladder', 'Baker'],
  })) {
    await page.getByRole('radio', { name }).click();
    await expectInOrder(cards(page), titles);
  }
  await press(page, 'Filter by type');
  await answer(page, 'Recommendations only');
  await expectInOrder(cards(page), ['Baker']);
});

test('the list pages without repeats or gaps while requests arrive', async ({
  community,
  open,
}) => {
  const titles = Array.from({ length: 45 }, (_, index) => `Old ${index + 10}`);
  for (const title of titles) await ask(community.referent, community, title);
  const page = await open(
    await community.addMember('Ana', { notifyHelp: false }),
    '/help',
  );
  await expect(card(page, 'Old 54')).toBeVisible();
  await page.mouse.move(150, 500);

  const seen = new Set<string>();
  let arrivals = 0;
  await expect(async () => {
    if (arrivals++ < 8) await ask(community.referent, community, 'New');
    const onScreen = (await cards(page).allTextContents()).flatMap(
      text => /Old \d\d/.exec(text) ?? [],
    );
    onScreen.forEach(title => seen.add(title));
    if (new Set(onScreen).size < onScreen.length) seen.add('a repeat');
    await page.mouse.wheel(0, 500);
    expect([...seen].sort()).toEqual(titles);
  }).toPass({ intervals: [150], timeout: 60_000 });
});

test('a new request shows at the top, and moves nothing for someone reading further down', async ({
  community,
  open,
}) => {
  const old = [];
  for (let count = 10; count < 25; count++)
    old[count] = await ask(community.referent, community, `Old ${count}`);
  const page = await open(
    await community.addMember('Ana', { notifyHelp: false }),
    '/help',
  );
  await expect(card(page, 'Old 24')).toBeVisible();
  await whenLive(page);
  await ask(community.referent, community, 'First');
  await expect(shown(page, 'First')).toBeInViewport({ ratio: 1 });

  await scrollTo(page, card(page, 'Old 19'), 600);
  await card(page, 'Old 20').hover();
  await expect(card(page, 'Old 24')).not.toBeInViewport();
  const topOf = async () =>
    Math.round((await card(page, 'Old 20').boundingBox())!.y);
  const before = await topOf();
  await ask(community.referent, community, 'Second');
  await reply(community.referent, old[20]!, 'Bump');
  await expect(card(page, 'Old 20')).toContainText('1 reply');
  await expect.poll(topOf).toBe(before);
});

test('search finds old answers, whatever the accents, case or order', async ({
  server,
  community,
  ben,
  open,
}) => {
  const old = await ask(ben, community, 'Plumber?');
  await reply(community.referent, old, 'Mrs Benali, 10% off');
  await ben.call('resolveHelp', at(old));
  await ask(ben, community, 'Crèche');
  const elsewhere = await server.createCommunity();
  await ask(elsewhere.referent, elsewhere, 'Plumber elsewhere');
  const page = await open(await community.addMember('Ana'), '/help');
  const search = page.getByRole('searchbox');

  for (const [words, title] of [
    ['plumb', 'Plumber?'],
    ['creche', 'Crèche'],
    ['BENALI mrs', 'Plumber?'],
    ['CRÈ', 'Crèche'],
    ['%', 'Plumber?'],
  ] as const) {
    await search.fill(words);
    await expectInOrder(cards(page), [title]);
  }
  await search.fill('piano');
  await expect(shown(page, 'Nothing found for “piano”')).toBeVisible();
  await press(page, 'Clear');
  await expectInOrder(cards(page), ['Crèche']);
});
