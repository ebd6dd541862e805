// Whoever cannot go on is told why, where they are, and loses nothing.
import { randomUUID } from 'node:crypto';
import { ask, reply } from '../server/src/testing/help';
import { expect, networkOf, test, testFromScratch } from './support';
import { answer, expectScreen, press, type } from './support/accounts';

const leak = community => ({
  params: community.params,
  body: { clientId: randomUUID(), category: 'water_leak', audience: 'all' },
});

test('a block is explained before a reply or a first message is typed', async ({
  community,
  open,
}) => {
  const [ana, ben] = [
    await community.addMember('Ana'),
    await community.addMember('Ben'),
  ];
  const [hers, his] = [
    await ask(ana, community, 'Drill'),
    await ask(ben, community, 'Saw'),
  ];
  await ana.call('block', { params: { userId: ben.id } });

  const blocked = await open(ben, `/help/${hers.id}`);
  await expect(blocked.getByText('Ana is unavailable.')).toBeVisible();
  await expect(blocked.getByRole('textbox')).toHaveCount(0);
  await blocked.goto(`/messages/${community.id}/${ana.id}`);
  await expect(blocked.getByText('Ana is unavailable.')).toBeVisible();
  await expect(blocked.getByRole('textbox')).toHaveCount(0);

  const blocker = await open(ana, `/help/${his.id}`);
  await expect(blocker.getByText('You blocked Ben.')).toBeVisible();
  await press(blocker, 'Unblock');
  await expect(
    blocker.getByRole('textbox', { name: 'Write a reply' }),
  ).toBeVisible();
});

test('someone removed while away reads why, and keeps what they wrote', async ({
  community,
  open,
}) => {
  const ana = await community.addMember('Ana');
  const page = await open(ana, '/help/new');
  await type(page, 'Title', 'A ladder for Saturday');
  await networkOf(page).airplaneMode();
  await press(page, 'Post');
  await expectScreen(page, 'Help');
  await community.referent.call('removeMember', {
    params: { ...community.params, userId: ana.id },
  });

  await networkOf(page).restore();
  const notice = page.getByText(`You were removed from ${community.name}`);
  await expect(notice).toBeVisible();
  await press(page, '1 item could not be sent');
  await expect(page.getByText('A ladder for Saturday')).toBeVisible();
  await expect(
    page.getByText('You are no longer a member of the community'),
  ).toBeVisible();

  await page.goto('/');
  await expect(notice).toBeVisible();
  await press(page, 'Dismiss');
  await expect(notice).toBeHidden();
});

test('a report made offline and refused later is found from any tab', async ({
  community,
  open,
}) => {
  const ben = await community.addMember('Ben');
  const { id: requestId } = await ask(ben, community, 'Cheap watches');
  const page = await open(
    await community.addMember('Ana'),
    `/report/help/${requestId}`,
  );
  await type(page, 'What is wrong with it?', 'An advert');
  await networkOf(page).airplaneMode();
  await press(page, 'Send report');
  await expectScreen(page, 'Feed');
  await ben.call('deleteHelp', { params: { requestId } });

  await networkOf(page).restore();
  await press(page, '1 item could not be sent');
  await expect(page.getByText('An advert')).toBeVisible();
  await press(page, 'Discard');
  await expect(page.getByText('Nothing needs your attention.')).toBeVisible();
});

test("a report's notification leads a referent to it", async ({
  community,
  open,
}) => {
  const { id: targetId } = await ask(
    await community.addMember('Ben'),
    community,
    'Cheap watches',
  );
  const page = await open(community.referent, '/info');
  await expect
    .poll(() => networkOf(page).frames.toApp)
    .toContainEqual(expect.objectContaining({ type: 'ready' }));
  const ana = await community.addMember('Ana');
  await ana.call('createReport', {
    body: {
      clientId: randomUUID(),
      targetType: 'help',
      targetId,
      reason: 'An advert',
    },
  });
  await press(page, /Report at Les Tilleuls/);
  await expect(page.getByText('An advert')).toBeVisible();
});

test('an alert with no referent says how the community gets one', async ({
  community,
  open,
}) => {
  const ana = await community.addMember('Ana');
  const { id } = await ana.call('raiseAlert', leak(community));
  const page = await open(ana, `/alerts/${id}`);
  await expect(page.getByText('Water leak').last()).toBeVisible();
  const advice = page.getByText('Ask whoever runs Doorstep for your building');
  await expect(advice).toBeHidden();
  await community.referent.call('removeMember', {
    params: { ...community.params, userId: community.referent.id },
  });
  await expect(advice).toBeVisible();
});

test('a manager who opens the app sees the alert of another building', async ({
  server,
  community,
  open,
}) => {
  const other = await server.createCommunity({ name: 'Les Roses' });
  await other.addMember(community.referent, { role: 'referent' });
  await other.referent.call('raiseAlert', leak(other));

  const page = await open(community.referent, '/feed');
  await press(page, /Les Roses.*1 active alert/);
  await expectScreen(page, 'Alerts');
  await expect(page.getByRole('button', { name: /Water leak/ })).toBeVisible();
});

testFromScratch(
  'a founder is led to invite, and the whole invitation can be pasted as the code',
  async ({ server, community, open }) => {
    const founder = await open(community.referent, '/feed');
    await press(founder, /Invite your neighbours/);
    await press(founder, 'Create code');
    await press(founder, /^Share /);
    await expect(
      founder.getByText('Invitation link copied').first(),
    ).toBeVisible();
    const invitation = await founder.evaluate(() =>
      navigator.clipboard.readText(),
    );
    await press(founder, 'Back');

    const page = await open(await server.createPerson('Ana'));
    await type(page, 'Invitation code', invitation);
    await press(page, 'Continue');
    await press(page, 'Confirm and join');
    await expectScreen(page, 'Feed');
    await expect(founder.getByText('Invite your neighbours')).toBeHidden();
  },
);

test('someone pestered by a hidden neighbour blocks them from the reply, and a referent can write to both', async ({
  community,
  open,
}) => {
  const ana = await community.addMember('Ana');
  const ben = await community.addMember('Ben', { directoryVisible: false });
  const request = await ask(ana, community, 'Drill');
  const { id: targetId } = await reply(ben, request, 'Only for a drink');
  const page = await open(ana, `/help/${request.id}`);
  await press(page, 'Options for the reply from Ben');
  await answer(page, 'Block');
  await expect(page.getByText('Block Ben?')).toBeVisible();
  await answer(page, 'Block');
  await expect
    .poll(async () => (await ana.call('listBlocks')).items)
    .toMatchObject([{ id: ben.id }]);

  await ana.call('createReport', {
    body: {
      clientId: randomUUID(),
      targetType: 'reply',
      targetId,
      reason: 'Again',
    },
  });
  const admin = await open(community.referent, '/admin/reports');
  await expect(
    admin.getByRole('button', { name: 'Message Ana' }),
  ).toBeVisible();
  await press(admin, 'Message Ben');
  await expect(admin.getByText('Say hello to Ben.')).toBeVisible();
});

test.describe('with mail', () => {
  test.use({ serverOptions: { mail: true } });

  test('an invitation follows the mailed link into another browser', async ({
    server,
    community,
    open,
  }) => {
    const { code } = await community.referent.call('createInvite', {
      params: community.params,
    });
    const first = await open(null, `/join#code=${code}`);
    await press(first, 'Create account');
    await press(first, 'Use an e-mail link instead');
    await expectScreen(first, 'Sign in by e-mail');
    await type(first, 'E-mail', 'odette@example.org');
    await press(first, 'Send the link');

    const other = await open(
      null,
      (await server.mailbox.next('odette@example.org')).link,
    );
    await press(other, 'Continue to Doorstep');
    await type(other, 'Display name', 'Odette');
    await press(other, 'Confirm and join');
    await expectScreen(other, 'Feed');
  });
});

test("an alert's link, opened while signed out, says that it is waiting", async ({
  open,
}) => {
  const page = await open(null, '/alerts/any');
  await expect(
    page.getByText('Sign in, and the link that you followed will open.'),
  ).toBeVisible();
});
