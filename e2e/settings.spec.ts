import { readFile } from 'node:fs/promises';

import { expect, networkOf, test, type TestPerson } from './support';
import {
  answer,
  answerAfterSignOut,
  expectScreen,
  password,
  press,
  signIn,
  type,
} from './support/accounts';

async function membershipOf(person: TestPerson) {
  return (await person.call('listCommunities')).items[0]?.membership;
}

test('toggles are saved, offline too, and alerts stay on', async ({
  community,
  open,
}) => {
  const ana = await community.addMember('Ana');
  const page = await open(ana);
  await press(page, 'Settings');
  const toggle = (name: string) => page.getByRole('switch', { name });
  await expect(toggle('Alerts')).toBeChecked();
  await expect(toggle('Alerts')).toBeDisabled();

  await toggle('Help requests').click();
  await expect
    .poll(() => membershipOf(ana))
    .toMatchObject({ notifyHelp: false, notifyNews: true });

  await networkOf(page).airplaneMode();
  await toggle('Show me in the directory').click();
  await expect(toggle('Show me in the directory')).not.toBeChecked();
  await expect(
    page.getByText('No connection – will retry').first(),
  ).toBeVisible();
  await networkOf(page).restore();
  await expect
    .poll(() => membershipOf(ana))
    .toMatchObject({ directoryVisible: false });
  await page.reload();
  await expect(toggle('Help requests')).not.toBeChecked();
  await expect(toggle('Show me in the directory')).not.toBeChecked();
});

test('the test button fires a notification', async ({ community, open }) => {
  const page = await open(await community.addMember('Ana'), '/settings');
  await press(page, 'Send a test notification');
  await expect(
    page.getByText('Notifications work on this device.'),
  ).toBeVisible();
});

test('the language follows the device until one is chosen', async ({
  community,
  open,
}) => {
  const ana = await community.addMember('Ana', { language: 'fr' });
  const page = await open(ana, '/settings', { locale: 'fr-FR' });
  await expectScreen(page, 'Réglages');
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');

  await press(page, /^Langue/);
  await answer(page, 'English');
  await expectScreen(page, 'Settings');
  await expect.poll(async () => (await ana.call('getMe')).language).toBe('en');
  await page.reload();
  await expectScreen(page, 'Settings');
});

test('a profile is edited, and Back asks before losing a change', async ({
  community,
  open,
}) => {
  const ana = await community.addMember('Ana', { unitLabel: '3B' });
  const page = await open(ana, '/settings');
  await press(page, /Edit profile/);
  await type(page, 'Display name', 'Ana Silva');
  await type(page, 'Flat or unit', '');
  await press(page, 'Back');
  await answer(page, 'Keep editing');
  await press(page, 'Save');

  await expect(
    page.getByRole('button', { name: 'Ana Silva Edit profile' }),
  ).toBeVisible();
  expect(await membershipOf(ana)).toMatchObject({ unitLabel: null });
});

test('a password is changed with the current one', async ({ server, open }) => {
  const email = 'ana@example.org';
  await server.client().call('signUp', { body: { email, password } });
  const page = await open(null);
  await signIn(page, email);
  await press(page, 'Settings');
  await press(page, 'Change password');
  await type(page, 'Current password', 'something else');
  await type(page, 'New password', 'four blue shutters');
  await press(page, 'Save password');
  await expect(page.getByRole('alert')).toContainText('wrong');

  await type(page, 'Current password', password);
  await press(page, 'Save password');
  await expectScreen(page, 'Settings');
  await server
    .client()
    .call('signIn', { body: { email, password: 'four blue shutters' } });
});

test('my data downloads as JSON', async ({ community, open }) => {
  const ana = await community.addMember('Ana');
  const page = await open(ana, '/settings');
  const download = page.waitForEvent('download');
  await press(page, 'Download my data');
  const saved = JSON.parse(
    await readFile(await (await download).path(), 'utf8'),
  );
  expect(JSON.stringify(saved)).toContain(ana.email);
});

test('leaving one of two communities opens the other, and leaving the last opens Join', async ({
  server,
  community,
  open,
}) => {
  const other = await server.createCommunity({ name: 'Cité Jardin' });
  const ana = await other.addMember(await community.addMember('Ana'));
  const page = await open(ana, `/settings?community=${community.id}`);
  await press(page, /^Leave community/);
  await answer(page, 'Leave');
  await expect(
    page.getByRole('button', { name: `now ${other.name}` }),
  ).toBeVisible();

  await press(page, 'Settings');
  await press(page, /^Leave community/);
  await answer(page, 'Leave');
  await expectScreen(page, 'Join community');
  expect(await membershipOf(ana)).toBeUndefined();
});

test('the last referent is warned, and hands over before leaving', async ({
  community,
  open,
}) => {
  const ana = await community.addMember('Ana');
  const page = await open(community.referent, '/settings');
  await press(page, /^Leave community/);
  await expect(page.getByRole('dialog')).toContainText(
    'You are the last referent',
  );
  await answer(page, 'Choose a new referent');
  await press(page, 'Ana');
  await answer(page, 'Make referent');

  await press(page, /^Leave community/);
  await answer(page, 'Leave');
  await expectScreen(page, 'Join community');
  expect(await membershipOf(ana)).toMatchObject({ role: 'referent' });
});

test('deleting an account asks first, then returns to Welcome', async ({
  community,
  open,
}) => {
  const ana = await community.addMember('Ana');
  const page = await open(ana, '/settings');
  await press(page, 'Delete account');
  await press(page, 'Delete my account');
  await answer(page, 'Cancel');
  await ana.call('getMe');

  await answerAfterSignOut(page, '**/api/v1/me', 'DELETE');
  await press(page, 'Delete my account');
  await answer(page, 'Delete for good');
  await expectScreen(page, 'Doorstep');
  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  expect(await ana.refusal('getMe')).toMatchObject({ status: 401 });
});
