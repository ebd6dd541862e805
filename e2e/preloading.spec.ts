import { randomUUID } from 'node:crypto';

import { expect, test } from './support';
import { expectScreen } from './support/accounts';
import { grantIdleMoment } from './support/idle';

test('the other tabs are drawn while idle, unseen, and leave no trace until they are opened', async ({
  community,
  open,
}) => {
  const member = await community.addMember('Chloé');
  await community.referent.call('createHelp', {
    params: community.params,
    body: { clientId: randomUUID(), type: 'service', title: 'A ladder?' },
  });
  const page = await open(member, '/info');
  await expectScreen(page, 'Info');
  const steps = await page.evaluate(() => history.length);

  await expect(async () => {
    await grantIdleMoment(page);
    expect(await page.locator('h1').count()).toBe(4);
  }).toPass({ intervals: [100] });
  const cards = page.getByText('A ladder?');
  await expect(cards).toHaveCount(2);

  await expect(cards.filter({ visible: true })).toHaveCount(0);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(['Info']);
  await expect(page).toHaveURL('/info');
  expect(await page.evaluate(() => history.length)).toBe(steps);
  await page.getByRole('tab', { name: /^Help, 1/ }).click();
  await expect(cards.filter({ visible: true })).toHaveCount(1);
  await expect(
    page.getByRole('tab', { name: 'Help', exact: true }),
  ).toBeVisible();
  await page.goBack();
  await expectScreen(page, 'Info');
});
