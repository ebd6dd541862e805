import type { Page } from '@playwright/test';
import sharp from 'sharp';

import {
  DAY,
  expect,
  makePhoto,
  MINUTE,
  networkOf,
  test,
  type TestCommunity,
} from './support';
import {
  answer,
  expectScreen,
  password,
  press,
  type,
} from './support/accounts';

async function invite({ referent, params }: TestCommunity, maxUses = 10) {
  const expiresAt = new Date(Date.now() + DAY).toISOString();
  return (
    await referent.call('createInvite', {
      params,
      body: { maxUses, expiresAt },
    })
  ).code;
}

async function usesOf({ referent, params }: TestCommunity, code: string) {
  const { items } = await referent.call('listInvites', { params });
  return items.find(each => each.code === code)?.uses;
}

async function enterCode(page: Page, code: string) {
  await type(page, 'Invitation code', code);
  await press(page, 'Continue');
}

const picker = (page: Page, name: string) =>
  page.getByRole('button', { name: `Switch community, now ${name}` });

test('acceptance 1: a valid code, once confirmed, opens Feed and counts one use', async ({
  server,
  community,
  open,
}) => {
  const code = await invite(community);
  const page = await open(await server.createPerson(''));
  await expectScreen(page, 'Join community');

  await enterCode(page, ` ${code.slice(0, 4).toLowerCase()}-${code.slice(4)} `);
  await expect(
    page.getByRole('heading', { name: community.name }),
  ).toBeVisible();
  await expect(page.getByText('Co-ownership · Lyon')).toBeVisible();
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(2);
  await press(page, 'Confirm and join');
  await expect(page.getByRole('alert')).toHaveText('This is required.');
  expect(await usesOf(community, code)).toBe(0);

  await type(page, 'Display name', 'Ana Silva');
  await press(page, 'Confirm and join');
  await expectScreen(page, 'Feed');
  await expect(page.getByText('No news yet.')).toBeVisible();
  expect(await usesOf(community, code)).toBe(1);
});

test('acceptance 2: an expired code says so and creates no membership', async ({
  server,
  community,
  open,
}) => {
  const code = await invite(community);
  server.clock.advance(DAY + MINUTE);
  const ana = await server.createPerson('Ana');
  const page = await open(ana);

  await enterCode(page, code);
  await expect(page.getByRole('alert')).toHaveText('Code expired');
  await expect(
    page.getByRole('textbox', { name: 'Invitation code' }),
  ).toHaveValue(code);
  expect((await ana.call('listCommunities')).items).toEqual([]);
});

test('acceptance 3: an exhausted code is no longer valid', async ({
  server,
  community,
  open,
}) => {
  const code = await invite(community, 1);
  await (
    await server.createPerson()
  ).call('redeemInvite', { body: { code, displayName: 'First' } });
  const page = await open(await server.createPerson('Ana'));

  await enterCode(page, code);
  await expect(page.getByRole('alert')).toHaveText('Code no longer valid');
});

test('five wrong codes lock entry for 15 minutes', async ({
  server,
  community,
  open,
}) => {
  const code = await invite(community);
  const page = await open(await server.createPerson('Ana'));
  for (const letter of 'ABCDE') {
    const refusal = page.waitForResponse('**/invites/preview');
    await enterCode(page, letter.repeat(8));
    await refusal;
    await expect(page.getByRole('alert')).toHaveText(/Unknown code|Too many/);
  }
  await enterCode(page, code);
  await expect(page.getByRole('alert')).toHaveText(
    'Too many wrong codes. Try again in 15 min.',
  );

  server.clock.advance(16 * MINUTE);
  await press(page, 'Continue');
  await expect(
    page.getByRole('heading', { name: community.name }),
  ).toBeVisible();
});

test('an invitation link leads a stranger through sign-up to a profile with a square photo', async ({
  community,
  open,
}) => {
  const page = await open(null, `/join?code=${await invite(community)}`);
  await expect(page.getByText('You are invited')).toBeVisible();
  await press(page, 'Create account');
  await type(page, 'E-mail', 'ana@example.org');
  await type(page, 'Password', password);
  await press(page, 'Create account');

  await expect(
    page.getByRole('heading', { name: community.name }),
  ).toBeVisible();
  await press(page, 'Add a photo');
  const chooser = page.waitForEvent('filechooser');
  await answer(page, 'Choose from library');
  await (
    await chooser
  ).setFiles({
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await makePhoto(600, 400),
  });
  await expect(
    page.getByRole('button', { name: 'Change photo' }),
  ).toBeVisible();
  await type(page, 'Display name', 'Ana Silva');
  await type(page, 'Flat or unit', '3B');
  await page.getByRole('switch', { name: 'Show me in the directory' }).click();
  await press(page, 'Confirm and join');
  await expectScreen(page, 'Feed');

  const { items } = await community.referent.call('listMembers', {
    params: community.params,
    query: { q: 'ana' },
  });
  expect(items).toMatchObject([
    {
      displayName: 'Ana Silva',
      unitLabel: '3B',
      directoryVisible: false,
      role: 'member',
    },
  ]);
  const photo = await community.referent.fetch(items[0]!.photoUrl!);
  const { width, height } = await sharp(await photo.arrayBuffer()).metadata();
  expect(width).toBe(height);
});

test('a member joins a second community, switches in the header, and links switch too', async ({
  server,
  community,
  open,
}) => {
  const other = await server.createCommunity({
    name: 'Cité Jardin',
    type: 'student',
  });
  const page = await open(await community.addMember('Ana'));

  await picker(page, community.name).click();
  await answer(page, 'Join another community');
  await enterCode(page, await invite(other));
  await press(page, 'Confirm and join');
  await expect(picker(page, other.name)).toBeVisible();
  await page.reload();

  await picker(page, other.name).click();
  await answer(page, community.name);
  await expect(picker(page, community.name)).toBeVisible();

  await page.goto(`/info?community=${other.id}`);
  await expectScreen(page, 'Info');
  await picker(page, other.name).click();
  await answer(page, community.name);
  await expect(picker(page, community.name)).toBeVisible();
});

test('a code for your own community spends nothing and opens Feed', async ({
  community,
  open,
}) => {
  const code = await invite(community);
  const page = await open(
    await community.addMember('Ana'),
    `/join?code=${code}`,
  );
  await expect(
    page.getByText(`You are already a member of ${community.name}.`),
  ).toBeVisible();
  await expectScreen(page, 'Feed');
  expect(await usesOf(community, code)).toBe(0);
});

test('joining without a connection says so and keeps the code', async ({
  server,
  community,
  open,
}) => {
  const code = await invite(community);
  const page = await open(await server.createPerson('Ana'));
  await expectScreen(page, 'Join community');
  await networkOf(page).airplaneMode();
  await enterCode(page, code);
  await expect(page.getByRole('alert')).toContainText('No connection');

  await networkOf(page).restore();
  await press(page, 'Retry');
  await expect(
    page.getByRole('heading', { name: community.name }),
  ).toBeVisible();
});

test('someone who is removed lands on Join, still signed in, and is told why a code fails', async ({
  community,
  open,
}) => {
  const ana = await community.addMember('Ana');
  const page = await open(ana, '/settings');
  await expectScreen(page, 'Settings');
  await community.referent.call('removeMember', {
    params: { ...community.params, userId: ana.id },
  });

  await expect(
    page.getByText(`You are no longer a member of ${community.name}.`),
  ).toBeVisible();
  await expectScreen(page, 'Join community');
  await enterCode(page, await invite(community));
  await expect(page.getByRole('alert')).toContainText(
    'Only a referent can readmit you',
  );
  for (const name of ['Past conversations', 'Sign out', 'Delete account']) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
});
