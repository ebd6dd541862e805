// A link's secret must reach no server's or proxy's log.
import { expectScreen, press, type } from './support/accounts';
import { expect, test } from './support';

const email = 'ana@example.org';

test.use({ serverOptions: { mail: true } });

async function mailedLink(server) {
  await server.client().call('requestLink', {
    body: { email, purpose: 'sign_in' },
  });
  return server.mailbox.next(email);
}

/** What a proxy would log: each request's address, which has no fragment. */
function watchAddresses(page) {
  const asked: string[] = [];
  page.context().on('request', request => {
    asked.push(request.url().replace(/#.*/, ''));
  });
  return asked;
}

test('an invitation and a mailed link survive reloads, and neither is sent in an address', async ({
  server,
  community,
  open,
}) => {
  const { code } = await community.referent.call('createInvite', {
    params: community.params,
    body: {},
  });
  const page = await open(null);
  const asked = watchAddresses(page);
  await page.goto(`/join#code=${code}`);
  await expectScreen(page, 'Doorstep');
  await page.reload();
  await press(page, 'Create account');
  await press(page, 'Use an e-mail link instead');
  await type(page, 'E-mail', email);
  await press(page, 'Send the link');

  const { link, token } = await server.mailbox.next(email);
  await page.goto(link);
  await expectScreen(page, 'Sign in');
  await page.reload();
  await press(page, 'Continue to Doorstep');
  await expect(page).toHaveURL(`/join#code=${code}`);
  await page.reload();
  await expect(
    page.getByRole('heading', { name: community.name }),
  ).toBeVisible();

  expect(asked).toContain(`${server.url}/link`);
  expect(asked.join()).not.toMatch(new RegExp(`${token}|${code}`));
});

test('a link that 1.0.0 mailed still signs in, and leaves the query', async ({
  server,
  community,
  open,
}) => {
  await community.addMember('Ana', { email });
  const { token } = await mailedLink(server);
  const page = await open(null, `/link?token=${token}`);
  await expect(page).toHaveURL(`/link#token=${token}`);
  await press(page, 'Continue to Doorstep');
  await expect(page).toHaveURL('/feed');
});

test('a newer link pasted over a dead one is the one used', async ({
  server,
  community,
  open,
}) => {
  await community.addMember('Ana', { email });
  const page = await open(null, '/link#token=dead');
  await expectScreen(page, 'Sign in');
  const { link } = await mailedLink(server);
  await Promise.all([page.waitForEvent('load'), page.goto(link)]);
  await press(page, 'Continue to Doorstep');
  await expectScreen(page, 'Feed');
});
