import { randomUUID } from 'node:crypto';

import { expect, networkOf, test } from './support';
import {
  bubble,
  composer,
  conversationRow,
  expectSent,
  pickOption,
  say,
  storedTexts,
  threadPath,
  write,
} from './support/messages';

test('you delete your own message for both, and cannot delete theirs', async ({
  community,
  ana,
  ben,
  open,
}) => {
  await say(community, ben, ana, 'Hello');
  await say(community, ana, ben, 'Wrong thread');
  const anas = await open(ana, threadPath(community, ben));
  const bens = await open(ben, threadPath(community, ana));
  await expect(bubble(bens, 'Wrong thread')).toBeVisible();

  await pickOption(anas, 'Wrong thread', 'Delete for both');
  await anas.getByRole('button', { name: 'Delete', exact: true }).click();

  for (const page of [anas, bens]) {
    await expect(bubble(page, 'This message was deleted.')).toBeVisible();
    await expect(bubble(page, 'Wrong thread')).toHaveCount(0);
  }
  await bens.getByRole('button', { name: 'Back' }).click();
  await expect(conversationRow(bens, 'Ana')).toContainText('Message deleted');
  await bubble(anas, 'Hello')
    .getByRole('button', { name: /^Options/ })
    .click();
  await expect(anas.getByRole('button', { name: 'Report' })).toBeVisible();
  await expect(anas.getByRole('button', { name: /Delete/ })).toHaveCount(0);
});

test('a muted thread counts its messages and sends no push', async ({
  community,
  ana,
  ben,
  open,
}) => {
  await say(community, ana, ben, 'Hello');
  const page = await open(ana, threadPath(community, ben));
  await expect(bubble(page, 'Hello')).toBeVisible();

  await page.getByRole('button', { name: 'Conversation options' }).click();
  await page.getByRole('button', { name: /^Mute/ }).click();
  await expect
    .poll(async () => (await ana.call('listConversations')).items[0]?.muted)
    .toBe(true);
  await page.getByRole('button', { name: 'Back' }).click();
  await say(community, ben, ana, 'Still there?');

  await expect(conversationRow(page, 'Ben')).toHaveAccessibleName(
    /1 unread.*Muted/,
  );
  expect(networkOf(page).frames.toApp.map(({ type }) => type)).not.toContain(
    'push',
  );
});

test('blocking closes a thread on both sides, and unblocking opens it', async ({
  community,
  ana,
  ben,
  open,
}) => {
  await say(community, ben, ana, 'Hello');
  const anas = await open(ana, threadPath(community, ben));
  const bens = await open(ben, threadPath(community, ana));
  await expect(bubble(bens, 'Hello')).toBeVisible();

  await anas.getByRole('button', { name: 'Conversation options' }).click();
  await anas.getByRole('button', { name: 'Block' }).click();
  await anas
    .getByRole('dialog', { name: 'Block Ben?' })
    .getByRole('button', { name: 'Block' })
    .click();

  await expect(anas.getByText('You blocked Ben.')).toBeVisible();
  await expect(bens.getByText('Ana is unavailable.')).toBeVisible();
  await expect(bens.getByText(/block/i)).toHaveCount(0);
  await expect(composer(bens)).toHaveCount(0);

  await anas.getByRole('button', { name: 'Unblock' }).click();
  await write(bens, 'Sorry');
  await expect(bubble(anas, 'Sorry')).toBeVisible();
});

test('a message can be reported', async ({ community, ana, ben, open }) => {
  const [message] = await say(community, ben, ana, 'Something rude');
  const page = await open(ana, threadPath(community, ben));

  await pickOption(page, 'Something rude', 'Report');

  await expect(page).toHaveURL(`/report/message/${message!.id}`);
});

test('a thread turns read-only at once when the other is removed, and both keep it', async ({
  community,
  ana,
  ben,
  open,
}) => {
  await say(community, ben, ana, 'I am moving out');
  const anas = await open(ana, threadPath(community, ben));
  const bens = await open(ben, '/messages');
  await expect(bubble(anas, 'moving out')).toBeVisible();
  await expect(conversationRow(bens, 'Ana')).toBeVisible();

  await community.referent.call('removeMember', {
    params: { ...community.params, userId: ben.id },
  });

  await expect(
    anas.getByText('Ben is no longer in the community'),
  ).toBeVisible();
  await expect(composer(anas)).toHaveCount(0);
  await bens.getByRole('button', { name: /^Past/ }).click();
  await conversationRow(bens, 'Ana').click();
  await expect(bubble(bens, 'I am moving out')).toBeVisible();
  await expect(
    bens.getByText('You are no longer in Les Tilleuls'),
  ).toBeVisible();
});

test('a thread with a deleted account says so, and keeps its text', async ({
  community,
  ana,
  ben,
  open,
}) => {
  await say(community, ben, ana, 'Goodbye');
  const page = await open(ana, threadPath(community, ben));
  await expect(bubble(page, 'Goodbye')).toBeVisible();

  await ben.call('deleteMe');

  await expect(
    page.getByText('This person deleted their account'),
  ).toBeVisible();
  await expect(
    page.getByRole('heading', { name: 'Former resident' }),
  ).toBeVisible();
  await expect(bubble(page, 'Goodbye')).toBeVisible();
});

test('a refused message stays with its reason, to be retried or discarded', async ({
  community,
  ana,
  ben,
  open,
}) => {
  await say(community, ben, ana, 'Hello');
  const page = await open(ana, threadPath(community, ben));
  await expect(bubble(page, 'Hello')).toBeVisible();
  await networkOf(page).airplaneMode();
  await write(page, 'Keep this');
  await write(page, 'Drop this');
  const params = { userId: ana.id };
  await ben.call('block', { params });

  await networkOf(page).restore();
  await expect(page.getByText('This person is unavailable.')).toHaveCount(2);
  await page.reload();
  await expect(bubble(page, 'Keep this')).toContainText('Not sent');

  await ben.call('unblock', { params });
  await bubble(page, 'Drop this')
    .getByRole('button', { name: 'Discard' })
    .click();
  await expect(bubble(page, 'Drop this')).toHaveCount(0);
  await bubble(page, 'Keep this')
    .getByRole('button', { name: 'Retry' })
    .click();
  await expectSent(page, 'Keep this');
  expect(await storedTexts(community, ben, ana)).toEqual([
    'Hello',
    'Keep this',
  ]);
});

test('a hidden member is reached from their request, which the message quotes', async ({
  community,
  ana,
  open,
}) => {
  const hidden = await community.addMember('Hugo', { directoryVisible: false });
  const request = await hidden.call('createHelp', {
    params: community.params,
    body: {
      clientId: randomUUID(),
      type: 'service',
      title: 'A ladder to lend?',
    },
  });
  const anas = await open(ana, `/help/${request.id}`);

  await anas
    .getByRole('button', { name: /Message/ })
    .first()
    .click();
  await expect(anas.getByText('About a request')).toBeVisible();
  await write(anas, 'I have one');
  await write(anas, 'Come any time');

  const hugos = await open(hidden, threadPath(community, ana));
  await expect(bubble(hugos, 'Come any time')).not.toContainText('ladder');
  await bubble(hugos, 'I have one')
    .getByRole('button', { name: /A ladder to lend\?/ })
    .click();
  await expect(hugos).toHaveURL(`/help/${request.id}`);
});
