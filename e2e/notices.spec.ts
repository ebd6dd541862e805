import { expect, test, testFromScratch } from './support';
import { press } from './support/accounts';
import { say, untilConnected } from './support/messages';

test('a toast leaves Raise alert clear, and can be closed', async ({
  community,
  open,
}) => {
  const ana = await community.addMember('Ana');
  const page = await open(ana, '/feed', {
    viewport: { width: 320, height: 640 },
  });
  await untilConnected(page);
  await say(community, community.referent, ana, 'Hello');

  const toast = page.getByRole('status').filter({ hasText: 'Sent you' });
  const above = (await toast.boundingBox())!;
  const below = (await page
    .getByRole('button', { name: 'Raise alert' })
    .boundingBox())!;
  expect(above.y + above.height).toBeLessThanOrEqual(below.y);
  await press(page, 'Close');
  await expect(toast).toBeHidden();
});

test('a toast leaves Back free to press', async ({ community, open }) => {
  const ana = await community.addMember('Ana');
  const page = await open(ana, '/directory', {
    viewport: { width: 320, height: 640 },
  });
  await untilConnected(page);
  await say(community, community.referent, ana, 'Hello');

  const toast = (await page
    .getByRole('button', { name: /Sent you/ })
    .boundingBox())!;
  const back = (await page
    .getByRole('button', { name: 'Back' })
    .boundingBox())!;
  expect(toast.x).toBeGreaterThan(back.x + back.width);
});

testFromScratch(
  'an alert’s question and Admin count those who joined since the app opened',
  async ({ community, open }) => {
    const page = await open(community.referent);
    await untilConnected(page);
    await press(page, 'Admin');
    await expect(page.getByText('1 member')).toBeVisible();
    await press(page, 'Back');
    await community.addMember('Ana');
    await press(page, 'Admin');
    await expect(page.getByText('2 members')).toBeVisible();

    await press(page, 'Back');
    await community.addMember('Ben');
    const counted = page.waitForResponse(/\/communities$/);
    await press(page, 'Raise alert');
    await counted;
    await page.getByRole('radio', { name: 'Lift' }).click();
    await press(page, 'Continue');
    await expect(page.getByText('All 2 other members')).toBeVisible();
  },
);
