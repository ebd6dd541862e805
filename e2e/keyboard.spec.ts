import type { Locator, Page } from '@playwright/test';

import { expect, makePhoto, test } from './support';
import { expectScreen, password } from './support/accounts';
import { layoutFaults } from './tour/faults';
import { setTextSize } from './tour/visit';

/** Presses Tab until the control has the focus, which must never rest on anything hidden. */
async function tabTo(control: Locator) {
  const page = control.page();
  await control.waitFor();
  for (let presses = 0; presses < 60; presses++) {
    if (await control.evaluate(element => element === document.activeElement))
      return;
    await page.keyboard.press('Tab');
    const isHidden = await page.evaluate(() =>
      Boolean(document.activeElement?.closest('[aria-hidden=true]')),
    );
    expect(isHidden, 'the focus is on something hidden').toBe(false);
  }
  throw new Error(`Tab never reaches ${control}`);
}

function keyboardOf(page: Page) {
  return {
    async use(
      role: Parameters<Page['getByRole']>[0],
      name: string | RegExp,
      key = 'Enter',
    ) {
      await tabTo(page.getByRole(role, { name, exact: true }));
      await page.keyboard.press(key);
    },
    async write(name: string | RegExp, text: string) {
      await tabTo(page.getByRole('textbox', { name, exact: true }));
      await page.keyboard.insertText(text);
    },
  };
}

test('by keyboard alone, at 200% text on a small screen: sign up, join, ask for help and write to a neighbour', async ({
  community,
  open,
}) => {
  test.slow();
  const { code } = await community.referent.call('createInvite', {
    params: community.params,
    body: {},
  });
  const page = await open(null, '/', { viewport: { width: 320, height: 568 } });
  await setTextSize(page, 200);
  const { use, write } = keyboardOf(page);

  await use('button', 'Create account');
  await write('E-mail', 'odile@example.org');
  await write('Password', password);
  await page.keyboard.press('Enter');
  await write('Invitation code', code);
  await page.keyboard.press('Enter');
  await write('Display name', 'Odile');
  await use('switch', /^Tell me when/, 'Space');
  await expect(
    page.getByRole('switch', { name: 'Tell me when' }),
  ).not.toBeChecked();
  await use('button', 'Confirm and join');

  await use('tab', /^Help/);
  await use('button', 'Ask');
  await write('Title', 'A light bulb to change');
  await use('radio', /^Service/, 'Space');
  await use('button', 'Post');
  await expect
    .poll(
      async () =>
        (
          await community.referent.call('listHelp', {
            params: community.params,
          })
        ).items,
    )
    .toMatchObject([{ type: 'service' }]);

  await use('tab', /^Messages/);
  await use('button', /^Directory/);
  await use('button', /Rita Referent/);
  await use('button', /^Message/);
  await write('Message', 'one\ntwo\nthree\nfour\nfive\nsix');
  expect(await layoutFaults(page)).toEqual([]);
  await use('button', 'Send');
  await expect
    .poll(
      async () => (await community.referent.call('listConversations')).items,
    )
    .toMatchObject([{ lastText: expect.stringContaining('six') }]);
});

test('a sheet holds the focus, closes on Escape and gives the focus back', async ({
  community,
  open,
}) => {
  const page = await open(await community.addMember('Ana'));
  await keyboardOf(page).use('button', /^Switch community/);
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

test('a photo opens full screen, zooms and closes by keyboard', async ({
  community,
  open,
}) => {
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
  const { use } = keyboardOf(page);
  await use('button', /^Enlarge/);
  const width = async () =>
    (await page.getByRole('dialog').getByRole('img').last().boundingBox())
      ?.width;
  await expect.poll(width).toBe(390);
  await use('button', 'Zoom in or out');
  await expect.poll(width).toBe(975);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
});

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
