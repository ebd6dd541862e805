import { expect, test } from './support';
import { expectScreen, press } from './support/accounts';

test("each screen has its URL, and the browser's Back and Forward follow them", async ({
  community,
  open,
}) => {
  const page = await open(await community.addMember('Ana'));
  await expect(page).toHaveURL('/feed');
  await page.getByRole('tab', { name: 'Info' }).click();
  await expect(page).toHaveTitle('Info · Doorstep');
  await press(page, 'Settings');
  await expect(page).toHaveURL('/settings');

  await page.goBack();
  await expectScreen(page, 'Info');
  await page.goBack();
  await expectScreen(page, 'Feed');
  await page.goForward();
  await page.goForward();
  await expectScreen(page, 'Settings');
});

test('a link opens with its tab behind it, and an unknown one opens Feed', async ({
  community,
  open,
}) => {
  const page = await open(await community.addMember('Ana'), '/help/new');
  await press(page, 'Back');
  await expectScreen(page, 'Help');
  await page.goto('/no/such/place');
  await expectScreen(page, 'Feed');
});

test('Admin is for referents only', async ({ community, open }) => {
  const referent = await open(community.referent);
  await press(referent, 'Admin');
  await expectScreen(referent, 'Admin');

  const member = await open(await community.addMember('Ana'), '/admin');
  await expect(member.getByText('Only a referent can do this.')).toBeVisible();
  await press(member, 'Back');
  await expectScreen(member, 'Feed');
  await expect(member.getByRole('button', { name: 'Admin' })).toBeHidden();
});

test('a wide screen shows one centred column', async ({ community, open }) => {
  const page = await open(await community.addMember('Ana'), '/', {
    viewport: { width: 1280, height: 800 },
  });
  await expectScreen(page, 'Feed');
  expect(await page.getByRole('main').boundingBox()).toMatchObject({
    x: 300,
    width: 680,
  });
});
