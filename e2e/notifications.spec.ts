import { randomUUID } from 'node:crypto';

import { expect, MINUTE, test } from './support';
import {
  bubble,
  say,
  setHidden,
  threadPath,
  untilConnected,
  untilInstalled,
} from './support/messages';

test('a push names the sender but not the text, and opens the thread in its community', async ({
  server,
  community,
  ana,
  open,
}) => {
  const elsewhere = await server.createCommunity({ name: 'Quai Perrache' });
  await elsewhere.addMember(ana);
  const ben = await elsewhere.addMember('Ben');
  const page = await open(ana, `/messages?community=${community.id}`);
  await untilConnected(page);

  await say(elsewhere, ben, ana, 'The code is 4521B');
  const notice = page.getByRole('status').getByRole('button').first();
  await expect(notice).toContainText('Ben');
  await expect(notice).not.toContainText('4521B');
  await notice.click();

  await expect(bubble(page, 'The code is 4521B')).toBeVisible();
  await say(elsewhere, ben, ana, 'Already on screen');
  await expect(bubble(page, 'Already on screen')).toBeVisible();
  await expect(notice).toHaveCount(0);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(
    page.getByText('Quai Perrache').filter({ visible: true }),
  ).toBeVisible();
});

test('a tab in the background shows a system notification, even for the open thread', async ({
  community,
  ana,
  ben,
  open,
}) => {
  const page = await open(ana, threadPath(community, ben));
  await untilConnected(page);
  await untilInstalled(page);
  const shown = () =>
    page.evaluate(async () => {
      const notifications = await (
        await navigator.serviceWorker.ready
      ).getNotifications();
      return notifications.map(({ title, body }) => `${title} ${body}`).join();
    });
  await setHidden(page, true);

  await say(community, ben, ana, 'Private words');

  await expect.poll(shown).toContain('Ben');
  expect(await shown()).not.toContain('Private');
});

test('an alert stays over any screen until it is opened', async ({
  community,
  ana,
  open,
}) => {
  const page = await open(ana, threadPath(community, community.referent));
  await untilConnected(page);

  const alert = await community.referent.call('raiseAlert', {
    params: community.params,
    body: { clientId: randomUUID(), category: 'water_leak', audience: 'all' },
  });
  await page
    .getByRole('button', { name: /^Open the alert.*Les Tilleuls/ })
    .click();

  await expect(page).toHaveURL(`/alerts/${alert.id}`);
  await expect(
    page.getByRole('button', { name: /^Open the alert/ }),
  ).toHaveCount(0);
});

test('banners say when notifications are refused, and when no mail can come', async ({
  community,
  open,
}) => {
  const page = await open(community.referent, '/feed', { permissions: [] });

  await expect(page.getByText('alerts will not reach you')).toBeVisible();
  await expect(
    page.getByText('Alerts reach you only while Doorstep is open'),
  ).toBeVisible();
});

test.describe('with mail', () => {
  test.use({ serverOptions: { mail: true } });

  test('an unread message is mailed once, without its text, and the link turns that off', async ({
    server,
    community,
    ana,
    open,
  }) => {
    const toggle = async () =>
      (await ana.call('listCommunities')).items[0]?.membership.notifyMessages;
    await say(community, community.referent, ana, 'Private words');
    server.clock.advance(11 * MINUTE);
    await server.runJobs();
    await server.runJobs();
    const [mail, ...more] = server.mailbox.to(ana.email);
    expect(more).toEqual([]);
    expect(mail!.text).not.toContain('Private');

    const page = await open(null, /\/unsubscribe#\S+/.exec(mail!.text)![0]);
    const turnOff = page.getByRole('button', { name: 'Turn off' });
    await expect(turnOff).toBeVisible();
    expect(await toggle()).toBe(true);
    await turnOff.click();

    await expect(
      page.getByText('You can turn them on again in Settings.'),
    ).toBeVisible();
    expect(await toggle()).toBe(false);
  });
});
