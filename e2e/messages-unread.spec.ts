import { DAY, expect, test } from './support';
import { seedThread } from './support/bulk';
import {
  bubble,
  conversationRow,
  numbered,
  say,
  scrollTo,
  setHidden,
  shownTexts,
  threadPath,
  topDown,
  unreadOnServer,
  write,
} from './support/messages';

test('the list reorders live, and row, tab, picker and a second device agree on counts', async ({
  server,
  community,
  open,
}) => {
  const me = await community.addMember('Me');
  const ana = await community.addMember('Ana');
  const ben = await community.addMember('Ben');
  const elsewhere = await server.createCommunity({ name: 'Quai Perrache' });
  await elsewhere.addMember(me);
  await say(community, me, ana, 'Hello Ana');
  await say(community, me, ben, 'Hello Ben');
  const phone = await open(me, `/messages?community=${community.id}`);
  const tablet = await open(me, `/messages?community=${community.id}`);
  const order = () => topDown(conversationRow(phone, '(Ana|Ben)'));
  await expect.poll(order).toEqual(['Ben', 'Ana']);

  await say(community, ana, me, 'One', 'Two');
  await say(elsewhere, elsewhere.referent, me, 'A', 'B', 'C');

  await expect.poll(order).toEqual(['Ana', 'Ben']);
  for (const page of [phone, tablet]) {
    await expect(conversationRow(page, 'Ana')).toHaveAccessibleName(/2 unread/);
    await expect(
      page.getByRole('tab', { name: 'Messages, 2 unread' }),
    ).toBeVisible();
  }
  await conversationRow(phone, 'Ana').click();
  await expect(
    tablet.getByRole('tab', { name: 'Messages', exact: true }),
  ).toBeVisible();
  await expect(conversationRow(tablet, 'Ana')).not.toHaveAccessibleName(
    /unread/,
  );
  await tablet
    .getByRole('button', {
      name: /^Switch community.*3/,
    })
    .click();
  await expect(
    tablet.getByRole('button', { name: /^Quai Perrache.*3/ }),
  ).toBeVisible();
});

test('a thread in a background tab, or under another screen, clears no count', async ({
  community,
  ana,
  ben,
  open,
}) => {
  await say(community, ana, ben, 'Hello');
  const page = await open(ana, threadPath(community, ben));
  const otherDevice = await open(ana, '/messages');
  await expect(bubble(page, 'Hello')).toBeVisible();

  await setHidden(page, true);
  await say(community, ben, ana, 'While hidden');
  await expect(bubble(page, 'While hidden')).toBeVisible();
  await page.getByRole('button', { name: 'Profile of Ben' }).click();
  await setHidden(page, false);
  await say(community, ben, ana, 'While covered');
  await expect(page.getByRole('status')).toContainText('Ben');
  await expect(conversationRow(otherDevice, 'Ben')).toHaveAccessibleName(
    /2 unread/,
  );
  expect(await unreadOnServer(ana)).toBe(2);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(
    page.getByRole('heading', { name: '2 unread messages' }),
  ).toBeInViewport();
  await expect.poll(() => unreadOnServer(ana)).toBe(0);
});

test('a thread opens at the first unread message, and only what was seen is read', async ({
  server,
  community,
  ana,
  ben,
  open,
}) => {
  server.clock.advance(-DAY);
  await say(community, ana, ben, ...numbered('Earlier', 30));
  server.clock.advance(DAY);
  await say(community, ben, ana, ...numbered('Unread', 110));

  const page = await open(ana, threadPath(community, ben));

  await expect(
    page.getByRole('heading', { name: '110 unread messages' }),
  ).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeInViewport();
  await expect(bubble(page, 'Unread 1.')).toBeInViewport();
  await expect.poll(() => unreadOnServer(ana)).toBeLessThan(110);
  expect(await unreadOnServer(ana)).toBeGreaterThan(85);

  await scrollTo(page, page.getByRole('heading', { name: 'Yesterday' }), -400);
  await page.getByRole('button', { name: /\d+ new messages/ }).click();
  await expect(bubble(page, 'Unread 110.')).toBeInViewport();
  await expect.poll(() => unreadOnServer(ana)).toBe(0);
});

test('an arrival never moves what you are reading', async ({
  community,
  ana,
  ben,
  open,
}) => {
  await say(community, ana, ben, ...numbered('Old', 45));
  const page = await open(ana, threadPath(community, ben));
  await expect(bubble(page, 'Old 45.')).toBeInViewport();
  await say(community, ben, ana, 'Followed at the end');
  await expect(bubble(page, 'Followed at the end')).toBeInViewport({
    ratio: 1,
  });
  await expect.poll(() => unreadOnServer(ana)).toBe(0);

  const reading = bubble(page, 'Old 10.');
  await scrollTo(page, reading, -300);
  await reading.hover();
  const place = await reading.boundingBox();
  await say(community, ben, ana, 'New one', 'New two');

  await expect(
    page.getByRole('button', { name: '2 new messages' }),
  ).toBeVisible();
  expect(await reading.boundingBox()).toEqual(place);
  expect(await unreadOnServer(ana)).toBe(2);

  await write(page, 'Writing goes to the end');
  await expect(bubble(page, 'Writing goes to the end')).toBeInViewport({
    ratio: 1,
  });
  await expect(page.getByRole('button', { name: /new message/ })).toHaveCount(
    0,
  );
});

test('a thread of 50,000 messages opens at its end and pages back without a gap', async ({
  server,
  community,
  ana,
  ben,
  open,
}) => {
  await seedThread(server, community, [ana, ben], 50_000);
  const page = await open(ana, threadPath(community, ben));
  await expect(bubble(page, 'Message 50000.')).toBeInViewport();

  await scrollTo(page, bubble(page, 'Message 49700.'), -600);

  const numbers = (await shownTexts(page)).map(text =>
    Number(/\d+/.exec(text)),
  );
  const around = numbers.slice(numbers.indexOf(49_700)).slice(0, 4);
  expect(around).toEqual(around.map((_, index) => 49_700 + index));
  expect(numbers.length).toBeLessThan(80);
  await page.getByRole('button', { name: 'Go to the latest message' }).click();
  await expect(bubble(page, 'Message 50000.')).toBeInViewport();
});

test('a thread under another screen keeps its place, and loads no more', async ({
  server,
  community,
  ana,
  ben,
  open,
}) => {
  await seedThread(server, community, [ana, ben], 300);
  const page = await open(ana, threadPath(community, ben));
  const reading = bubble(page, 'Message 280.');
  await scrollTo(page, reading, -200);
  await reading.hover();
  const place = await reading.boundingBox();

  await page.getByRole('button', { name: 'Profile of Ben' }).click();
  await page.getByRole('button', { name: 'Block' }).hover();
  expect(
    await page.getByRole('article', { includeHidden: true }).count(),
  ).toBeLessThan(45);
  await page.getByRole('button', { name: 'Back' }).click();

  expect(await reading.boundingBox()).toEqual(place);
});

test('a thread that just fits the screen shows all its messages', async ({
  community,
  ana,
  open,
}) => {
  const texts = numbered('Short', 15);
  await say(community, ana, community.referent, ...texts);

  const page = await open(ana, threadPath(community, community.referent));

  await expect.poll(() => shownTexts(page)).toEqual(texts);
});
