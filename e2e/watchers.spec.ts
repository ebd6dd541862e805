// The watchers that every journey runs under, each shown to fail.
import { planted } from '../server/src/testing/security/secrets';
import { expect, HOUR, test } from './support';
import { expectScreen } from './support/accounts';
import { ask, shown } from './support/help';
import { reach } from './support/keyboard/reach';
import { untilConnected } from './support/messages';
import { personalTitles } from './support/secrets/device';

test.describe(() => {
  test.use({ serverOptions: { mail: true } });

  test('the watch finds a secret in a response, a frame, a mail, the log, storage and history', async ({
    server,
    community,
    ana,
    ben,
    secrets,
    open,
  }) => {
    const { ctx, clock } = server;
    await ctx.db
      .updateTable('memberships')
      .set({ directoryVisible: 1 })
      .execute();
    const page = await open(ana, '/directory');
    await expect(shown(page, planted.hiddenUnit)).toBeVisible();
    await untilConnected(page);
    await ask(ben, community, `${planted.deletedName} ${ben.email}`);
    await expect(page.getByRole('status')).toContainText(planted.deletedName);
    ctx.log.info(planted.doorCode);
    clock.advance(7 * HOUR);
    await server.runJobs();
    await server.mailbox.next(community.referent.email);

    expect(await secrets.leaks()).toEqual(
      expect.arrayContaining([
        expect.stringMatching(/^hiddenUnit reached member through \w*Direc/),
        `${ben.email} reached member through push frame`,
        'deletedName reached outsider through mail',
        'doorCode reached the log',
      ]),
    );

    await page.evaluate(secret => {
      localStorage.setItem('forgotten', secret);
      document.title = 'Ben';
    }, planted.privateMessage);
    expect(await secrets.leaksOn(page)).toContain(
      `${planted.privateMessage} stayed on the device of member`,
    );
    await expect.poll(() => personalTitles(page)).toEqual(['Ben']);
    await page.close();
    secrets.excuse();
  });
});

test('a call to another host is a fault', async ({ server, faults, open }) => {
  const page = await open(null, '/', { bypassCSP: true });
  // The same server, under a name that the app was not given.
  const url = `${server.url.replace('127.0.0.1', 'localhost')}/api/v1/health`;
  await page.evaluate(url => fetch(url).catch(() => {}), url);
  await expect.poll(() => faults.splice(0)).toEqual([`The app called ${url}`]);
});

test(
  'by keyboard, a control that Tab skips or that is covered fails, and so do a pointer and a glide',
  { tag: '@keyboard' },
  async ({ faults, open }) => {
    const page = await open(null);
    await expectScreen(page, 'Doorstep');
    const button = page.getByRole('button', { name: 'Sign in', exact: true });
    await reach(button);

    await page.evaluate(() => {
      const cover = document.body.appendChild(document.createElement('div'));
      cover.style.cssText = 'position: fixed; inset: 0';
      cover.scroll({ behavior: 'smooth' });
    });
    await expect(reach(button, 'control', 2000)).rejects.toThrow(/of sight/);
    await button.evaluate(element => (element.tabIndex = -1));
    await expect(button.click({ timeout: 2000 })).rejects.toThrow(/not stop/);
    await page.mouse.down();
    await expect
      .poll(() => faults)
      .toEqual(['A list glided', 'A pointer was used']);
    faults.length = 0;
  },
);
