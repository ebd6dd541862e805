import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { DAY, expect, networkOf, test } from './support';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const inSheet = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });
const clipboard = (page: Page) =>
  page.evaluate(() => navigator.clipboard.readText());

test('Admin is for referents only', async ({ community, open }) => {
  const ana = await open(await community.addMember('Ana'));
  await expect(button(ana, 'Settings')).toBeVisible();
  await expect(button(ana, 'Admin')).toBeHidden();
  await ana.goto('/admin/codes');
  await expect(ana.getByText('Only a referent can do this.')).toBeVisible();
});

test('a referent creates a code, shares it, sees it used and revokes it', async ({
  server,
  community,
  open,
}) => {
  const page = await open(community.referent);
  await button(page, 'Admin').click();
  await button(page, /Invitation codes/).click();
  await page.getByRole('textbox', { name: 'Max uses' }).fill('0');
  await button(page, 'Create code').click();
  await expect(
    page.getByText('Enter a whole number from 1 to 10000.'),
  ).toBeVisible();

  await page.getByRole('textbox', { name: 'Max uses' }).fill('10');
  await page.getByRole('textbox', { name: 'Expires after (days)' }).fill('400');
  await button(page, 'Create code').click();
  await expect(page.getByText('0 of 10 used')).toBeVisible();
  const [{ code, expiresAt }] = (
    await community.referent.call('listInvites', { params: community.params })
  ).items;
  expect(Math.round((Date.parse(expiresAt) - Date.now()) / DAY)).toBe(400);

  await button(page, `Copy ${code}`).click();
  await expect.poll(() => clipboard(page)).toBe(code);
  await button(page, `Share ${code}`).click();
  await expect.poll(() => clipboard(page)).toContain('Join Les Tilleuls');
  const newcomer = await server.createPerson();
  const invited = await open(
    newcomer,
    /http\S+/.exec(await clipboard(page))![0],
  );
  await expect(invited.getByText('Les Tilleuls').first()).toBeVisible();
  await newcomer.call('redeemInvite', { body: { code, displayName: 'Noor' } });
  await expect(page.getByText('1 of 10 used')).toBeVisible();

  await button(page, `Revoke ${code}`).click();
  await inSheet(page, 'Revoke').click();
  await expect(page.getByRole('group', { name: code })).toContainText(
    'Revoked',
  );
  const late = await server.createPerson();
  expect((await late.refusal('previewInvite', { body: { code } })).code).toBe(
    'revoked',
  );
});

test('a referent finds a hidden member, writes to them and changes their role', async ({
  community,
  open,
}) => {
  await community.addMember('Ben');
  const helene = await community.addMember('Hélène', {
    directoryVisible: false,
    unitLabel: '4B',
  });
  const socket = await helene.connect();
  const hers = await open(helene);
  const page = await open(community.referent, '/admin/members');
  await page.getByRole('searchbox').fill('helene');
  await expect(button(page, /Ben/)).toBeHidden();
  const row = button(page, /Hélène.*4B · Not in the directory/);

  await row.click();
  await inSheet(page, 'Message').click();
  await page.getByRole('textbox').fill('Would you be a referent?');
  await button(page, 'Send').click();
  await socket.next('message');
  await button(page, 'Back').click();

  await row.click();
  await inSheet(page, 'Make referent').click();
  await expect(page.getByText('Make Hélène a referent?')).toBeVisible();
  await inSheet(page, 'Make referent').click();
  await expect(row).toContainText('Referent');
  await expect(button(hers, 'Admin')).toBeVisible();
});

test('the last referent is warned before stepping down', async ({
  community,
  open,
}) => {
  const page = await open(community.referent, '/admin/members');
  await button(page, /Rita Referent/).click();
  await inSheet(page, 'Step down as referent').click();
  await expect(page.getByText('You are the last referent.')).toBeVisible();
  await inSheet(page, 'Step down as referent').click();
  await expect(page.getByText('Only a referent can do this.')).toBeVisible();
});

test('a referent removes several members, is reminded of the codes, and readmits one', async ({
  community,
  open,
}) => {
  const { params } = community;
  const [ana, ben] = [
    await community.addMember('Ana'),
    await community.addMember('Ben'),
  ];
  await community.addMember('Chloé');
  const page = await open(community.referent, '/admin/members');
  await button(page, 'Select several').click();
  await page.getByRole('checkbox', { name: 'Ana' }).click();
  await page.getByRole('checkbox', { name: 'Ben' }).click();

  await page.route('**/members/*', route => route.abort(), { times: 1 });
  await button(page, 'Remove (2)').click();
  await inSheet(page, 'Remove').click();
  await expect(page.getByText('Not removed: Ana, Ben.')).toBeVisible();

  await button(page, 'Remove (2)').click();
  await inSheet(page, 'Remove').click();
  await expect(
    page.getByText('They may still know the door codes'),
  ).toBeVisible();
  await expect(button(page, /Chloé/)).toBeVisible();
  await expect(button(page, /Ana/)).toBeHidden();

  await page.getByRole('radio', { name: 'Former' }).click();
  await button(page, 'Readmit Ana').click();
  await inSheet(page, 'Readmit').click();
  await expect(button(page, 'Readmit Ana')).toBeHidden();
  await ana.call('getCommunity', { params });
  expect((await ben.refusal('getCommunity', { params })).status).toBe(404);
});

test('a member reports a request offline and a message, and a referent hides one and dismisses the other', async ({
  community,
  open,
}) => {
  const { params } = community;
  const [ana, ben] = [
    await community.addMember('Ana'),
    await community.addMember('Ben'),
  ];
  const request = await ben.call('createHelp', {
    params,
    body: { clientId: randomUUID(), type: 'service', title: 'Cheap watches' },
  });
  const conversation = await ben.call('openConversation', {
    params,
    body: { userId: ana.id },
  });
  const socket = await ben.connect();
  socket.send({
    type: 'send',
    clientId: randomUUID(),
    conversationId: conversation.id,
    text: 'Want a watch?',
  });
  const { message } = await socket.next('message');
  const rita = await open(community.referent, '/admin/reports');
  await expect(rita.getByText('Nothing to review.')).toBeVisible();

  const page = await open(ana, `/report/help/${request.id}`);
  await page
    .getByRole('textbox', { name: 'What is wrong with it?' })
    .fill('Advertising');
  await networkOf(page).airplaneMode();
  await button(page, 'Send report').click();
  await expect(
    page.getByText('No connection – will retry').first(),
  ).toBeVisible();
  await networkOf(page).restore();
  await expect(
    rita.getByText('Cheap watches').filter({ visible: true }),
  ).toBeVisible();
  await button(rita, 'Hide').click();
  await inSheet(rita, 'Hide').click();
  await expect(rita.getByText('Nothing to review.')).toBeVisible();
  expect((await ana.call('listHelp', { params })).items).toEqual([]);

  await page.goto(`/report/message/${message.id}`);
  await expect(
    page.getByText('The referents will see this one message'),
  ).toBeVisible();
  await page
    .getByRole('textbox', { name: 'What is wrong with it?' })
    .fill('More advertising');
  await button(page, 'Send report').click();
  await expect(rita.getByText('Want a watch?')).toBeVisible();
  await button(rita, 'Dismiss').click();
  await rita.getByRole('radio', { name: 'Handled' }).click();
  await expect(rita.getByText('Dismissed', { exact: true })).toBeVisible();
  await expect(rita.getByText('Hidden', { exact: true })).toBeVisible();
});
