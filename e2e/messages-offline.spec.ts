import { DAY, expect, makePhoto, MINUTE, networkOf, test } from './support';
import { seedThread } from './support/bulk';
import {
  attachPhoto,
  bubble,
  composer,
  conversationRow,
  expectSent,
  numbered,
  say,
  scrollTo,
  setHidden,
  shownTexts,
  storedTexts,
  threadPath,
  unreadOnServer,
  untilInstalled,
  write,
} from './support/messages';

const offlineBar = 'Offline – showing what is saved on this device';

for (const outage of ['airplaneMode', 'basement'] as const) {
  test(`acceptance 10: a message sent offline shows "sending", then arrives exactly once (${outage})`, async ({
    community,
    ana,
    ben,
    open,
  }) => {
    await say(community, ben, ana, 'Hello');
    const anas = await open(ana, threadPath(community, ben));
    const bens = await open(ben, threadPath(community, ana));
    await expect(bubble(anas, 'Hello')).toBeVisible();

    await networkOf(anas)[outage]();
    await write(anas, 'From the cellar');
    await expect(bubble(anas, 'From the cellar')).toContainText('sending');
    await expect(
      anas.getByText(offlineBar).filter({ visible: true }),
    ).toBeVisible();
    await networkOf(anas).restore();

    await expectSent(anas, 'From the cellar');
    await expect(anas.getByText(offlineBar)).toHaveCount(0);
    await expect
      .poll(() => shownTexts(bens))
      .toEqual(['Hello', 'From the cellar']);
    expect(await storedTexts(community, ben, ana)).toEqual([
      'Hello',
      'From the cellar',
    ]);
  });
}

test('a lost confirmation leaves one message and one notification', async ({
  community,
  ana,
  ben,
  open,
}) => {
  const bensSocket = await ben.connect();
  const page = await open(ana, threadPath(community, ben));
  networkOf(page).lose(frame => frame.type === 'message');

  await write(page, 'Just once');
  await bensSocket.next('push');
  await networkOf(page).restore();
  await networkOf(page).closeSockets();

  await expectSent(page, 'Just once');
  await bensSocket.settle();
  expect(bensSocket.framesOf('push')).toHaveLength(1);
  expect(await shownTexts(page)).toEqual(['Just once']);
  expect(await storedTexts(community, ben, ana)).toEqual(['Just once']);
});

test('first messages to someone new, one with a photo, survive a restart of both sides and keep their order', async ({
  server,
  community,
  ana,
  ben,
  open,
}) => {
  const page = await open(ana, '/directory');
  await expect(page.getByRole('button', { name: 'Ben' })).toBeVisible();
  await untilInstalled(page);
  await networkOf(page).airplaneMode();

  await page.getByRole('button', { name: 'Ben' }).click();
  await page.getByRole('button', { name: 'Message', exact: true }).click();
  await attachPhoto(page, await makePhoto(2000, 1500));
  for (const text of ['First', 'Second', 'Third']) await write(page, text);
  await page.goto('/messages');
  await expect(conversationRow(page, 'Ben')).toHaveAccessibleName(
    /Third.*sending/,
  );
  await conversationRow(page, 'Ben').click();
  await expect(bubble(page, 'First').locator('img')).toHaveJSProperty(
    'naturalWidth',
    2000,
  );
  await server.restart();
  await networkOf(page).restore();

  await expectSent(page, 'Third');
  const bens = await open(ben, threadPath(community, ana));
  await expect(
    bubble(bens, 'First').getByRole('button', { name: /Photo from Ana/ }),
  ).toBeVisible();
  expect(await storedTexts(community, ben, ana)).toEqual([
    'First',
    'Second',
    'Third',
  ]);
});

test('with no connection the app starts, and shows the list and the last 500 messages', async ({
  server,
  community,
  ana,
  ben,
  open,
}) => {
  await seedThread(server, community, [ana, ben], 520);
  const page = await open(ana, '/messages');
  await conversationRow(page, 'Ben').click();
  await scrollTo(page, bubble(page, 'Message 1.'), -4000);
  await untilInstalled(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await setHidden(page, true);
  await networkOf(page).airplaneMode();
  await server.stop();

  const restarted = await page.context().newPage();
  await restarted.goto('/messages');

  await conversationRow(restarted, 'Ben').click();
  await expect(bubble(restarted, 'Message 520.')).toBeInViewport();
  await scrollTo(restarted, bubble(restarted, 'Message 21.'), -4000);
});

test('two tabs share one outbox, and each message goes once', async ({
  community,
  ana,
  ben,
  open,
}) => {
  await say(community, ben, ana, 'Hello');
  const first = await open(ana, threadPath(community, ben));
  await expect(bubble(first, 'Hello')).toBeVisible();
  const second = await first.context().newPage();
  await second.goto(threadPath(community, ben));
  await expect(bubble(second, 'Hello')).toBeVisible();
  await networkOf(first).airplaneMode();

  await write(first, 'One');
  await write(second, 'Two');
  await write(first, 'Three');
  await expect(bubble(second, 'Three')).toContainText('sending');
  await networkOf(first).restore();

  const all = ['Hello', 'One', 'Two', 'Three'];
  for (const tab of [first, second]) {
    await expectSent(tab, 'Three');
    expect(await shownTexts(tab)).toEqual(all);
  }
  expect(await storedTexts(community, ben, ana)).toEqual(all);
});

test('a reconnect catches up on 120 messages, a deletion, a new conversation and the counts', async ({
  server,
  community,
  ana,
  ben,
  open,
}) => {
  const [regretted] = await say(community, ben, ana, 'Regretted');
  const page = await open(ana, threadPath(community, ben));
  await expect(bubble(page, 'Regretted')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(conversationRow(page, 'Ben')).toBeVisible();
  await networkOf(page).airplaneMode();
  await ben.call('deleteMessage', { params: { messageId: regretted!.id } });
  await say(community, ben, ana, ...numbered('Missed', 119));
  await say(community, community.referent, ana, 'Welcome');
  server.clock.advance(MINUTE);

  await networkOf(page).restore();
  await say(community, ben, ana, 'Missed 120.');

  await expect(conversationRow(page, 'Rita Referent')).toHaveAccessibleName(
    /1 unread/,
  );
  await expect(conversationRow(page, 'Ben')).toHaveAccessibleName(/120 unread/);
  await conversationRow(page, 'Ben').click();
  await expect(
    page.getByRole('heading', { name: '120 unread messages' }),
  ).toBeInViewport();
  await scrollTo(page, bubble(page, 'This message was deleted.'), -200);
  await page.getByRole('button', { name: /new messages/ }).click();
  await expect(bubble(page, 'Missed 120.')).toBeInViewport();
});

test('after a socket died silently in the background, coming back shows what was sent', async ({
  community,
  ana,
  ben,
  open,
}) => {
  await say(community, ben, ana, 'Hello');
  const page = await open(ana, threadPath(community, ben));
  await expect(bubble(page, 'Hello')).toBeVisible();
  await setHidden(page, true);
  networkOf(page).lose(() => true);
  await say(community, ben, ana, 'Are you there?');

  await setHidden(page, false);

  await expect(bubble(page, 'Are you there?')).toBeVisible({ timeout: 3000 });
});

test("a phone whose clock is a day behind shows the server's order", async ({
  community,
  ana,
  ben,
  open,
}) => {
  await say(community, ben, ana, 'Hello');
  const page = await open(ana, '/messages');
  await page.clock.setSystemTime(Date.now() - DAY);
  await page.goto(threadPath(community, ben));

  await write(page, 'Late clock');
  await expectSent(page, 'Late clock');
  await say(community, ben, ana, 'Answer');

  await expect
    .poll(() => shownTexts(page))
    .toEqual(['Hello', 'Late clock', 'Answer']);
});

test('a device that cannot store a message says so, and keeps the text', async ({
  community,
  ana,
  open,
}) => {
  const page = await open(ana, threadPath(community, community.referent));
  await composer(page).fill('No room for this');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });

  await composer(page).press('Enter');

  await expect(page.getByRole('status')).toContainText(/device/);
  await expect(composer(page)).toHaveValue('No room for this');
  await expect(page.getByRole('article')).toHaveCount(0);
});

test('what an open thread missed while offline starts at a marker, and is not all marked read', async ({
  community,
  ana,
  ben,
  open,
}) => {
  await say(community, ana, ben, 'Hello');
  const page = await open(ana, threadPath(community, ben));
  await expect(bubble(page, 'Hello')).toBeVisible();
  await networkOf(page).airplaneMode();
  await say(community, ben, ana, ...numbered('Missed', 60));

  await networkOf(page).restore();

  await expect(
    page.getByRole('heading', { name: /unread messages/ }),
  ).toBeInViewport();
  await expect(bubble(page, 'Missed 1.')).toBeInViewport();
  await expect.poll(() => unreadOnServer(ana)).toBeLessThan(60);
  expect(await unreadOnServer(ana)).toBeGreaterThan(30);
});
