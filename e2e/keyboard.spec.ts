import { expect, makePhoto, test } from './support';
import { expectScreen, password, press, type } from './support/accounts';
import { ask, card, cards } from './support/help';
import { reach } from './support/keyboard/reach';
import { composer } from './support/messages';

const sixLines = 'one\ntwo\nthree\nfour\nfive\nsix';

test(
  'sign up, join, ask for help, write to a neighbour and raise an alert',
  { tag: '@keyboard' },
  async ({ community: { referent, params }, open }) => {
    const { code } = await referent.call('createInvite', { params, body: {} });
    const page = await open(null);

    await press(page, 'Create account');
    await type(page, 'E-mail', 'odile@example.org');
    await type(page, 'Password', password);
    await page.keyboard.press('Enter');
    await type(page, 'Invitation code', code);
    await page.keyboard.press('Enter');
    await type(page, 'Display name', 'Odile');
    const helpToggle = page.getByRole('switch', { name: 'Tell me when' });
    await helpToggle.click();
    await expect(helpToggle).not.toBeChecked();
    await press(page, 'Confirm and join');

    await page.getByRole('tab', { name: /^Help/ }).click();
    await press(page, 'Ask');
    await type(page, 'Title', 'A light bulb to change');
    await page.getByRole('radio', { name: /^Service/ }).click();
    await press(page, 'Post');
    await expect
      .poll(async () => (await referent.call('listHelp', { params })).items)
      .toMatchObject([{ type: 'service' }]);

    await page.getByRole('tab', { name: /^Messages/ }).click();
    await press(page, /^Directory/);
    await press(page, /Rita Referent/);
    await press(page, /^Message/);
    await composer(page).fill(sixLines);
    await press(page, 'Send');
    await expect
      .poll(async () => (await referent.call('listConversations')).items)
      .toMatchObject([{ lastText: expect.stringContaining('six') }]);

    await page.goto('/alerts/new');
    await page.getByRole('radio', { name: 'Water leak' }).click();
    await type(page, 'Description', sixLines);
    await page.getByRole('radio', { name: 'All members' }).click();
    await press(page, 'Continue');
    await press(page, 'Send alert');
    await expect
      .poll(async () => (await referent.call('listAlerts', { params })).items)
      .toMatchObject([{ description: sixLines }]);
  },
);

test.describe(() => {
  test.use({ serverOptions: { env: { REQUESTS_PER_DAY: '100' } } });

  test('Tab and a screen reader meet the rows of a long list in the order that the eye does', async ({
    community,
    open,
  }) => {
    const { referent } = community;
    const titles = Array.from({ length: 36 }, (_, at) => `Task ${at + 10}`);
    for (const title of titles) await ask(referent, community, title);
    const page = await open(referent, '/help');
    await reach(card(page, titles.pop()!));

    for (const title of titles.toReversed()) {
      await card(page, title).waitFor();
      await page.keyboard.press('Tab');
      await expect(card(page, title)).toBeFocused();
    }
    for (const title of titles.slice(1, 20)) {
      await card(page, title).waitFor();
      await page.keyboard.press('Shift+Tab');
      await expect(card(page, title)).toBeFocused();
    }

    await ask(referent, community, 'Newest');
    await page.getByRole('tab', { name: /^Help/ }).click();
    await expect(cards(page).first()).toContainText('Newest');
    const tops = () =>
      cards(page).evaluateAll(rows =>
        rows.map(row => row.getBoundingClientRect().top),
      );
    await expect
      .poll(async () =>
        (await tops()).every((top, at, all) => at === 0 || top > all[at - 1]),
      )
      .toBe(true);
  });
});

test('a sheet holds the focus, closes on Escape and gives the focus back', async ({
  community,
  open,
}) => {
  const page = await open(await community.addMember('Ana'));
  await page.getByRole('button', { name: /^Switch community/ }).press('Enter');
  const sheet = page.getByRole('dialog', { name: 'Your communities' });
  for (let presses = 0; presses < 5; presses++) {
    await expect(sheet.locator(':focus')).toHaveCount(1);
    await page.keyboard.press('Tab');
  }
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(
    page.getByRole('button', { name: /^Switch community/ }),
  ).toBeFocused();
});

test(
  'a photo opens full screen, zooms and closes by keyboard',
  { tag: '@keyboard' },
  async ({ community, open }) => {
    const { referent, params } = community;
    const { url } = await referent.upload(await makePhoto(800, 600));
    const body = {
      clientId: crypto.randomUUID(),
      type: 'service',
      title: 'Whose bike?',
      photoUrl: url,
    } as const;
    const request = await referent.call('createHelp', { params, body });
    const page = await open(referent, `/help/${request.id}`);
    await press(page, /^Enlarge/);
    const width = async () =>
      (await page.getByRole('dialog').getByRole('img').last().boundingBox())
        ?.width;
    await expect.poll(width).toBe(320);
    await press(page, 'Zoom in or out');
    await expect.poll(width).toBe(800);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  },
);

test('with reduced motion, a sheet appears without sliding', async ({
  community,
  open,
}) => {
  const page = await open(await community.addMember('Ana'), '/', {
    reducedMotion: 'reduce',
  });
  await expectScreen(page, 'Feed');
  await page.evaluate(() => {
    const tops = new Set<number>();
    Object.assign(window, { tops });
    new MutationObserver(() => {
      const top = document
        .querySelector('[role=dialog] h2')
        ?.getBoundingClientRect().top;
      if (top && top < innerHeight) tops.add(Math.round(top));
    }).observe(document.body, { attributes: true, subtree: true });
  });
  await page.getByRole('button', { name: /^Switch community/ }).click();
  await page.getByRole('button', { name: 'Cancel' }).click({ trial: true });
  expect(await page.evaluate('tops.size')).toBe(1);
});
