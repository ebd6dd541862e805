import { expect, test, TestPerson } from './support';
import {
  answer,
  expectScreen,
  password,
  press,
  signIn,
} from './support/accounts';
import { conversationRow, say } from './support/messages';

test("each screen has its URL, and the browser's Back and Forward follow them", async ({
  community,
  open,
}) => {
  const page = await open(await community.addMember('Ana'));
  await expect(page).toHaveURL('/feed');
  await page.getByRole('tab', { name: 'Info' }).click();
  await expect(page).toHaveTitle('Info · Doorstep');
  await press(page, 'Settings');
  await expect(page).toHaveURL('/settings');

  await page.goBack();
  await expectScreen(page, 'Info');
  await page.goBack();
  await expectScreen(page, 'Feed');
  await page.goForward();
  await page.goForward();
  await expectScreen(page, 'Settings');
});

test('a link opens with its tab behind it, and an unknown one opens Feed', async ({
  community,
  open,
}) => {
  const page = await open(await community.addMember('Ana'), '/help/new');
  await press(page, 'Back');
  await expectScreen(page, 'Help');
  await page.goto('/no/such/place');
  await expectScreen(page, 'Feed');
});

test("a neighbour's name stays out of the browser's history", async ({
  community,
  ana,
  ben,
  open,
}) => {
  await say(community, ben, ana, 'Hello');
  const page = await open(ana, '/messages');
  await conversationRow(page, 'Ben').click();
  await expectScreen(page, 'Ben');
  await expect(page).toHaveTitle('Messages · Doorstep');
});

test('Admin is for referents only', async ({ community, open }) => {
  const referent = await open(community.referent);
  await press(referent, 'Admin');
  await expectScreen(referent, 'Admin');

  const member = await open(await community.addMember('Ana'), '/admin');
  await expect(member.getByText('Only a referent can do this.')).toBeVisible();
  await press(member, 'Back');
  await expectScreen(member, 'Feed');
  await expect(member.getByRole('button', { name: 'Admin' })).toBeHidden();
});

test(
  'a wide screen shows one centred column',
  { tag: '@wide' },
  async ({ community, open }) => {
    const page = await open(await community.addMember('Ana'), '/', {
      viewport: { width: 1280, height: 800 },
    });
    await expectScreen(page, 'Feed');
    expect(await page.getByRole('main').boundingBox()).toMatchObject({
      x: 300,
      width: 680,
    });
  },
);

test('the focus goes to each new screen and comes back, but a field keeps its own', async ({
  community,
  open,
}) => {
  const { referent, params } = community;
  const body = {
    clientId: crypto.randomUUID(),
    type: 'service',
    title: 'Whose bike?',
  } as const;
  const request = await referent.call('createHelp', { params, body });
  const page = await open(await community.addMember('Ana'));
  const title = page.getByRole('heading', { level: 1 });
  await press(page, 'Settings');
  await expect(title).toHaveText('Settings');
  await expect(title).toBeFocused();
  await page.goBack();
  await expect(page.getByRole('button', { name: 'Settings' })).toBeFocused();

  await page.getByRole('tab', { name: 'Help' }).click();
  await expect(title).toBeFocused();
  await press(page, 'Ask');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();

  await page.goto(`/help/${request.id}`);
  await press(page, 'Request options');
  await answer(page, /^Report/);
  await expect(title).toHaveText(/^Report/);
  await expect(title).toBeFocused();
});

test('a link opened on a session that has ended opens after signing in', async ({
  server,
  community,
  open,
}) => {
  const email = 'ana@example.org';
  const { token, user } = await server
    .client()
    .call('signUp', { body: { email, password } });
  const ana = await community.addMember(
    new TestPerson(server.url, token, user.id, email, 'Ana'),
  );
  const page = await open(ana, '/settings');
  await expectScreen(page, 'Settings');
  await page.goto('/manifest.webmanifest');
  await ana.call('signOut');

  // The saved session is on screen before the server can say that it has ended.
  await page.routeWebSocket(/./, () => {});
  await page.route('**/api/v1/**', async route => {
    await page.waitForFunction(() => document.querySelector('h1'));
    await route.fallback();
  });
  await page.goto('/directory');
  await signIn(page, email);
  await expectScreen(page, 'Directory');
});
