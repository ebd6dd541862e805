import { expect, MINUTE, networkOf, test, type TestServer } from './support';
import {
  answer,
  answerAfterSignOut,
  expectScreen,
  password,
  press,
  signIn,
  type,
} from './support/accounts';

const email = 'ana@example.org';

function signUp(server: TestServer, address = email) {
  return server.client().call('signUp', { body: { email: address, password } });
}

test.describe('on a server without mail', () => {
  test('signing up takes a password alone, and explains a bad one beside the field', async ({
    open,
  }) => {
    const page = await open(null);
    await press(page, 'Create account');
    await type(page, 'E-mail', 'ana');
    await type(page, 'Password', 'short');
    await press(page, 'Create account');
    await expect(page.getByRole('alert')).toHaveText([
      /Enter an e-mail address/,
      'Use at least 10 characters.',
    ]);

    await type(page, 'E-mail', email);
    await type(page, 'Password', '1234567890');
    await press(page, 'Create account');
    await expect(page.getByRole('alert')).toHaveText(/too common/);

    await type(page, 'Password', password);
    await page.keyboard.press('Enter');
    await expectScreen(page, 'Join community');
    await page.reload();
    await expectScreen(page, 'Join community');
  });

  test('a wrong password stays on the form', async ({ server, open }) => {
    await signUp(server);
    const page = await open(null);
    await signIn(page, ' Ana@Example.org ', 'not my password');
    await expect(page.getByRole('alert')).toHaveText(
      'The e-mail address or the password is wrong.',
    );
    await expect(
      page.getByRole('button', { name: 'E-mail me a link' }),
    ).toBeHidden();

    await press(page, 'Forgot your password?');
    await expect(page.getByText('give you a recovery link')).toBeVisible();
    await page.goBack();
    await type(page, 'Password', password);
    await press(page, 'Sign in');
    await expectScreen(page, 'Join community');
  });

  test('a slow call shows a spinner, times out after 15 s and can be retried', async ({
    server,
    open,
  }) => {
    await signUp(server);
    const page = await open(null);
    await page.clock.install();
    await page.route('**/auth/sign-in', () => {}, { times: 1 });
    await signIn(page, email);
    const button = page.getByRole('button', { name: 'Sign in' });
    await expect(button).toHaveAttribute('aria-busy', 'true');

    await page.clock.fastForward(15_000);
    await expect(page.getByRole('alert')).toContainText('too long');
    await press(page, 'Retry');
    await expectScreen(page, 'Join community');
  });

  test('a dead session returns to Welcome', async ({ community, open }) => {
    const ana = await community.addMember('Ana');
    const page = await open(ana, '/settings');
    await expectScreen(page, 'Settings');
    await ana.call('signOut');
    await expectScreen(page, 'Doorstep');
    await page.reload();
    await expectScreen(page, 'Doorstep');
  });

  test('after signing out offline, the next person sees nothing of the first', async ({
    server,
    community,
    open,
  }) => {
    await signUp(server, 'ben@example.org');
    const ana = await community.addMember('Ana Silva');
    const page = await open(ana, '/settings');
    await expectScreen(page, 'Settings');
    await networkOf(page).airplaneMode();
    await page.getByRole('switch', { name: 'Community news' }).click();
    await expect(page.getByText('No connection – will retry')).toBeVisible();
    await press(page, /^Sign out/);
    await expect(page.getByRole('dialog')).toContainText(
      '1 item has not been sent yet',
    );
    await answer(page, 'Sign out anyway');
    await expectScreen(page, 'Doorstep');

    await networkOf(page).restore();
    await signIn(page, 'ben@example.org');
    await expectScreen(page, 'Join community');
    await expect(page.locator('body')).not.toContainText(/Ana Silva|Tilleuls/);
    await expect
      .poll(async () => (await ana.fetch('/api/v1/me')).status)
      .toBe(401);
  });
});

test.describe('on a server with mail', () => {
  test.use({ serverOptions: { mail: true } });

  test('signing up takes the mailed code together with the password', async ({
    server,
    open,
  }) => {
    const page = await open(null);
    await press(page, 'Create account');
    await type(page, 'E-mail', email);
    await type(page, 'Password', password);
    await press(page, 'Continue');
    const { code } = await server.mailbox.next(email);

    await type(
      page,
      'Code from the e-mail',
      code.replace(/^./, digit => String((Number(digit) + 1) % 10)),
    );
    await press(page, 'Create account');
    await expect(
      page.getByText('This code is wrong or has expired.'),
    ).toBeVisible();
    await type(page, 'Code from the e-mail', code);
    await press(page, 'Create account');
    await expectScreen(page, 'Join community');
    await server.client().call('signIn', { body: { email, password } });
  });

  test('a typed code signs a member in, and the link they had opened carries on', async ({
    server,
    community,
    open,
  }) => {
    await community.addMember('Ana', { email });
    const page = await open(null, '/settings/profile');
    await press(page, 'Sign in');
    await type(page, 'E-mail', email);
    await press(page, 'E-mail me a link');
    await press(page, 'Send the link');
    await type(
      page,
      'Code from the e-mail',
      (await server.mailbox.next(email)).code,
    );
    await press(page, 'Sign in');
    await expectScreen(page, 'Profile');
    await press(page, 'Back');
    await expectScreen(page, 'Feed');
  });

  test('opening a link spends nothing, and its button creates the account in a new tab', async ({
    server,
    community,
    open,
  }) => {
    const { code } = await community.referent.call('createInvite', {
      params: community.params,
      body: {},
    });
    const first = await open(null, `/join?code=${code}`);
    await press(first, 'Create account');
    await press(first, 'Use an e-mail link instead');
    await type(first, 'E-mail', email);
    await press(first, 'Send the link');
    const { link } = await server.mailbox.next(email);
    const scanner = await open(null, link);
    await expectScreen(scanner, 'Sign in');

    const page = await first.context().newPage();
    await page.goto(link);
    await press(page, 'Continue to Doorstep');
    await expect(
      page.getByRole('heading', { name: community.name }),
    ).toBeVisible();

    await press(scanner, 'Continue to Doorstep');
    await expect(scanner.getByRole('alert')).toContainText(
      'expired or was already used',
    );
  });

  test('a link sets a new password and ends the other sessions', async ({
    server,
    community,
    open,
  }) => {
    const elsewhere = await open(await community.addMember('Ana', { email }));
    await expectScreen(elsewhere, 'Feed');
    const page = await open(null, '/sign-in');
    await type(page, 'E-mail', email);
    await press(page, 'Forgot your password?');
    await press(page, 'Send the link');
    await page.goto((await server.mailbox.next(email)).link);
    await type(page, 'New password', password);
    await press(page, 'Save password');

    await expectScreen(page, 'Feed');
    await expectScreen(elsewhere, 'Doorstep');
    await signIn(elsewhere, email);
    await expectScreen(elsewhere, 'Feed');
  });

  test('someone without a password sets one from Settings with a code', async ({
    server,
    community,
    open,
  }) => {
    const page = await open(
      await community.addMember('Ana', { email }),
      '/settings',
    );
    await press(page, 'Set a password');
    await press(page, 'Send the link');
    await type(
      page,
      'Code from the e-mail',
      (await server.mailbox.next(email)).code,
    );
    await type(page, 'New password', password);
    await answerAfterSignOut(page, '**/auth/new-password', 'POST');
    await press(page, 'Save password');

    await expectScreen(page, 'Feed');
    await press(page, 'Settings');
    await expect(
      page.getByRole('button', { name: 'Change password' }),
    ).toBeVisible();
  });

  test('an address is confirmed from Settings, after a first link has expired', async ({
    server,
    community,
    open,
  }) => {
    const ana = await community.addMember('Ana', {
      email,
      emailConfirmed: false,
    });
    const page = await open(ana, '/settings');
    await press(page, /^Confirm your address/);
    await press(page, 'Send the link');
    const { link } = await server.mailbox.next(email);
    server.clock.advance(11 * MINUTE);
    await page.goto(link);
    await press(page, 'Confirm address');
    await expect(page.getByRole('alert')).toContainText('expired');

    await press(page, 'Ask for a new link');
    await type(
      page,
      'Code from the e-mail',
      (await server.mailbox.next(email)).code,
    );
    await press(page, 'Confirm address');
    await expect(page.getByText('Your address is confirmed')).toBeVisible();
    expect((await ana.call('getMe')).emailConfirmed).toBe(true);
  });
});
