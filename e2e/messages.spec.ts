import { expect, makePhoto, networkOf, test } from './support';
import {
  attachPhoto,
  bubble,
  composer,
  conversationRow,
  expectSent,
  pickOption,
  say,
  storedTexts,
  threadPath,
  unreadOnServer,
  write,
} from './support/messages';

test('acceptance 9: a message reaches the other device within 3 seconds, and the unread count updates', async ({
  community,
  ana,
  ben,
  open,
}) => {
  const anas = await open(ana, threadPath(community, ben));
  const bens = await open(ben, threadPath(community, ana));
  await expect(bens.getByText('Say hello to Ana.')).toBeVisible();

  await write(anas, 'Is the lift working?');
  await expect(bubble(bens, 'Is the lift working?')).toBeVisible({
    timeout: 3000,
  });

  await bens.getByRole('button', { name: 'Back' }).click();
  await write(anas, 'Never mind, I walked.');
  await expect(conversationRow(bens, 'Ana')).toHaveAccessibleName(
    /unread.*Never mind, I walked\./,
    { timeout: 3000 },
  );
  await conversationRow(bens, 'Ana').click();
  await expect(
    bens.getByRole('heading', { name: /unread message/ }),
  ).toBeVisible();
  // A thread left in the instant that it opened does not count as read.
  await expect.poll(() => unreadOnServer(ben)).toBe(0);
  await bens.getByRole('button', { name: 'Back' }).click();
  await expect(
    bens.getByRole('tab', { name: 'Messages', exact: true }),
  ).toBeVisible();
});

test('a message shows at once as "sending", then as sent', async ({
  community,
  ana,
  open,
}) => {
  const page = await open(ana, threadPath(community, community.referent));
  networkOf(page).lose(frame => frame.type === 'send');

  await write(page, 'Good morning');
  await expect(bubble(page, 'Good morning')).toContainText('sending');
  await expect(composer(page)).toHaveValue('');

  await networkOf(page).restore();
  await networkOf(page).closeSockets();
  await expectSent(page, 'Good morning');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('2000 characters go, and one more is refused with the text kept', async ({
  community,
  ana,
  open,
}) => {
  const page = await open(ana, threadPath(community, community.referent));
  const longest = `${'a'.repeat(1999)}🏳️‍🌈`;

  await composer(page).fill(`${longest}!`);
  await composer(page).press('Enter');
  await expect(page.getByText('Use at most 2000 characters.')).toBeVisible();
  await expect(composer(page)).toHaveValue(`${longest}!`);

  await write(page, longest);
  await expect
    .poll(() => storedTexts(community, ana, community.referent))
    .toEqual([longest]);
});

test('a photo shows its progress, arrives with its text, and opens full screen', async ({
  community,
  ana,
  ben,
  open,
}) => {
  const anas = await open(ana, threadPath(community, ben), {
    serviceWorkers: 'block',
  });
  const bens = await open(ben, threadPath(community, ana));
  let releaseUpload = () => {};
  const held = new Promise<void>(resolve => (releaseUpload = resolve));
  await anas.route('**/uploads', route => held.then(() => route.continue()));

  await attachPhoto(anas, await makePhoto(1200, 900));
  await write(anas, 'Is this your parcel?');
  await expect(bubble(anas, 'parcel')).toContainText(/sending, \d+%/);
  releaseUpload();

  await bubble(bens, 'Is this your parcel?')
    .getByRole('button', { name: /Photo from Ana/ })
    .click();
  const picture = bens.getByRole('dialog').getByRole('img').last();
  await expect(picture).toHaveJSProperty('naturalWidth', 1200);
  const before = (await picture.boundingBox())!.width;
  await bens.getByRole('button', { name: 'Zoom in or out' }).click();
  await expect
    .poll(async () => (await picture.boundingBox())!.width)
    .toBeGreaterThan(before * 1.5);
});

test('links open, markup stays text, and text can be copied', async ({
  server,
  community,
  ana,
  byKeyboard,
  open,
}) => {
  const address = `${server.url}/api/v1/health`;
  const text = `<b>See</b> ${address} please`;
  await say(community, community.referent, ana, text);
  const page = await open(ana, threadPath(community, community.referent));

  if (byKeyboard) {
    await pickOption(page, text, 'Copy text');
  } else {
    await bubble(page, text)
      .getByText('<b>See</b>')
      .click({ delay: 700, position: { x: 8, y: 8 } });
    await page.getByRole('button', { name: 'Copy text' }).click();
  }
  await expect(page.getByText('Copied.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(text);

  const opened = page.context().waitForEvent('page');
  await page.getByRole('link', { name: address }).click();
  await expect(await opened).toHaveURL(address);
});

test('the composer grows, Enter sends, and Shift+Enter breaks the line', async ({
  community,
  ana,
  open,
}) => {
  const page = await open(ana, threadPath(community, community.referent));
  await composer(page).pressSequentially('Milk');
  const oneLine = (await composer(page).boundingBox())!.height;

  await composer(page).press('Shift+Enter');
  await composer(page).pressSequentially('Eggs');
  expect((await composer(page).boundingBox())!.height).toBeGreaterThan(oneLine);

  await composer(page).press('Enter');
  await expectSent(page, 'Milk');
  expect(await storedTexts(community, ana, community.referent)).toEqual([
    'Milk\nEggs',
  ]);
  expect((await composer(page).boundingBox())!.height).toBe(oneLine);
});

test('a draft stays with its own thread, also after a restart', async ({
  community,
  open,
}) => {
  const me = await community.addMember('Me');
  await say(community, await community.addMember('Ana'), me, 'Hello');
  await say(community, await community.addMember('Ben'), me, 'Hi');
  const page = await open(me, '/messages');
  const back = page.getByRole('button', { name: 'Back' });

  await conversationRow(page, 'Ana').click();
  await composer(page).fill('For Ana alone');
  await back.click();
  await conversationRow(page, 'Ben').click();
  await expect(composer(page)).toHaveValue('');
  await back.click();
  await expect(conversationRow(page, 'Ana')).toContainText(
    'Draft: For Ana alone',
  );

  await page.reload();
  await conversationRow(page, 'Ana').click();
  await expect(composer(page)).toHaveValue('For Ana alone');
});

test('opening an empty thread shows the other person nothing', async ({
  community,
  ana,
  ben,
  open,
}) => {
  const bens = await open(ben, '/messages');
  const anas = await open(ana, threadPath(community, ben));
  await expect(anas.getByText('Say hello to Ben.')).toBeVisible();
  await composer(anas).fill('Never sent');

  await say(community, community.referent, ben, 'Welcome');
  await expect(conversationRow(bens, 'Rita Referent')).toBeVisible();
  await expect(conversationRow(bens, 'Ana')).toHaveCount(0);
  expect((await ben.call('listConversations')).items).toHaveLength(1);
});

test('Send stays in reach at 320 wide, with 200% text and six typed lines', async ({
  community,
  ana,
  open,
}) => {
  const other = await community.addMember(
    'Marie-Antoinette de la Rochefoucauld',
  );
  await say(community, other, ana, 'Anticonstitutionnellement');
  const page = await open(ana, threadPath(community, other), {
    viewport: { width: 320, height: 568 },
  });
  await expect(composer(page)).toBeVisible();
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));

  await composer(page).fill('one\ntwo\nthree\nfour\nfive\nsix');
  const send = page.getByRole('button', { name: 'Send', exact: true });
  await expect(send).toBeInViewport({ ratio: 1 });
  await send.click();
  await expect(page.getByRole('img', { name: 'Sent' })).toBeInViewport();
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(
    320,
  );

  await pickOption(page, 'six', 'Delete for both');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('This message was deleted.')).toBeVisible();
});
