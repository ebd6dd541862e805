import type { Page } from '@playwright/test';

import {
  expect,
  makePhoto,
  networkOf,
  test,
  type TestCommunity,
} from './support';
import { seedMembers } from './support/bulk';
import {
  composer,
  scrollTo,
  topDown,
  untilInstalled,
} from './support/messages';

const search = (page: Page) => page.getByRole('searchbox');
const names = (page: Page) =>
  topDown(page.getByRole('button', { name: /, (Referent|Flat)/ }));

async function moveIn(community: TestCommunity) {
  await community.addMember('Zoé Adam', { unitLabel: 'Flat 12' });
  await community.addMember('Hélène Petit', { unitLabel: 'Flat 4B' });
  await community.addMember('émile Roux', { unitLabel: 'Flat 7' });
  return community.addMember('Fred', { unitLabel: 'Flat 1' });
}

test('acceptance 8: a member whose directory toggle is off is not found', async ({
  community,
  open,
}) => {
  const hidden = await community.addMember('Hugo Hidden', {
    directoryVisible: false,
  });
  const page = await open(await moveIn(community), '/messages');
  await page.getByRole('button', { name: /^Directory/ }).click();
  await expect(page.getByText('Zoé Adam')).toBeVisible();

  await search(page).fill('Hugo');

  await expect(page.getByText('No neighbour found.')).toBeVisible();
  await page.goto(`/directory/${hidden.id}`);
  await expect(
    page.getByText('This profile is not in the directory.'),
  ).toBeVisible();
  await expect(page.getByText('Hugo')).toHaveCount(0);
});

for (const connection of ['online', 'offline']) {
  test(`the directory is sorted, and searched as typed on a plain keyboard, ${connection}`, async ({
    community,
    open,
  }) => {
    await community.addMember('Дмитрий', { unitLabel: 'Flat 9' });
    const page = await open(await moveIn(community), '/directory');
    await expect(page.getByText('Zoé Adam')).toBeVisible();
    expect((await names(page)).filter(name => name !== 'Дмитрий')).toEqual([
      'émile Roux',
      'Fred (you)',
      'Hélène Petit',
      'Rita Referent',
      'Zoé Adam',
    ]);
    if (connection === 'offline') {
      await untilInstalled(page);
      await networkOf(page).airplaneMode();
    }

    for (const [typed, found] of [
      ['helene', 'Hélène Petit'],
      ['dmit', 'Дмитрий'],
      ['4b', 'Hélène Petit'],
      [' ROUX em', 'émile Roux'],
    ] as const) {
      await search(page).fill(typed);
      await expect.poll(() => names(page)).toEqual([found]);
    }
    await page.getByRole('button', { name: 'Clear' }).click();
    await page.getByRole('radio', { name: 'Referents' }).click();
    await expect.poll(() => names(page)).toEqual(['Rita Referent']);
  });
}

test('what you can help with is listed on your profile, and found by search', async ({
  community,
  open,
}) => {
  const ana = await community.addMember('Ana', { unitLabel: 'Flat 2' });
  const anas = await open(ana, `/directory/${ana.id}`);
  await anas
    .getByRole('button', { name: 'Edit what you can help with' })
    .click();
  const field = anas.getByRole('textbox', {
    name: 'Something you can help with',
  });
  for (const skill of ['Crèche runs', 'Plumbing']) {
    await field.fill(skill);
    await field.press('Enter');
    await expect(field).toHaveValue('');
  }
  await anas.getByRole('button', { name: 'Remove Plumbing' }).click();
  await expect(
    anas.getByRole('button', { name: 'Remove Plumbing' }),
  ).toHaveCount(0);

  const page = await open(community.referent, '/directory');
  await search(page).fill('creche');
  await expect.poll(() => names(page)).toEqual(['Ana']);
  await page
    .getByRole('button', { name: 'Ana, Flat 2 · Crèche runs', exact: true })
    .click();
  await expect(
    page.getByRole('heading', { name: 'Can help with' }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Message', exact: true }).click();
  await expect(composer(page)).toBeVisible();
});

test('your own profile leads to its form, and the directory follows the change', async ({
  community,
  open,
}) => {
  const page = await open(await moveIn(community), '/directory');
  await page.getByRole('button', { name: /^Fred \(you\)/ }).click();
  await expect(page.getByRole('button', { name: 'Block' })).toHaveCount(0);

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: /name/i }).fill('Alfred');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Alfred' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect.poll(async () => (await names(page))[0]).toBe('Alfred (you)');
});

test('someone blocked from their profile, even offline, is unblocked from Settings', async ({
  ana,
  ben,
  open,
}) => {
  const blocked = async () => (await ana.call('listBlocks')).items.length;
  const page = await open(ana, `/directory/${ben.id}`);
  await expect(page.getByRole('heading', { name: 'Ben' })).toBeVisible();
  await networkOf(page).airplaneMode();

  await page.getByRole('button', { name: 'Block' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Block' }).click();
  await expect(page.getByText('You blocked this person.')).toBeVisible();
  await networkOf(page).restore();
  await expect.poll(blocked).toBe(1);

  await page.goto('/settings');
  await page.getByRole('button', { name: /^Blocked/ }).click();
  await page.getByRole('button', { name: 'Unblock Ben' }).click();
  await expect(page.getByText('You have blocked nobody.')).toBeVisible();
  await expect.poll(blocked).toBe(0);
});

test('a directory of 10,000 pages as it scrolls, and finds its last member', async ({
  server,
  community,
  open,
}) => {
  await seedMembers(server, community, 9999);
  const page = await open(community.referent, '/directory');

  await scrollTo(page, page.getByText('Resident 00450'), 700);
  expect((await names(page)).length).toBeLessThan(60);
  await search(page).fill('09999');

  await expect(page.getByText('Resident 09999')).toBeInViewport();
});

test('you can remove your photo', async ({ ana, open }) => {
  const { url } = await ana.upload(await makePhoto());
  await ana.call('updateMe', { body: { photoUrl: url } });
  const page = await open(ana, '/directory');

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('button', { name: 'Remove photo' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect.poll(async () => (await ana.call('getMe')).photoUrl).toBeNull();
});
