import type { Page } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { modules } from '../server/src/module-list';
import { closeContext, openContext } from '../server/src/platform/open';
import { readSettings } from '../server/src/platform/settings';
import { makeCommunity } from '../server/src/testing/makers';
import { expect, Mailbox, networkOf, test } from './support';
import {
  answer,
  expectScreen,
  password,
  press,
  signIn,
  type,
} from './support/accounts';
import { card, shown } from './support/help';
import {
  bubble,
  conversationRow,
  expectSent,
  shownTexts,
  write,
} from './support/messages';
import { plantSecrets } from './support/secrets/plant';
import { tapPage } from './support/secrets/responses';
import { SecretWatch } from './support/secrets/watch';

// The package check points this at the command that it installed.
const command = process.env.DOORSTEP_COMMAND ?? resolve('dist/doorstep.js');

/** `doorstep demo` as a process of its own, and what it prints. */
class Demo {
  url = '';
  printed = '';
  readonly logs: string[] = [];
  stop = async () => {};

  constructor(readonly folder: string) {}

  async start() {
    const port = this.url ? new URL(this.url).port : '0';
    const child = spawn(process.execPath, [command, 'demo', '--port', port], {
      cwd: this.folder,
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    const exited = once(child, 'exit');
    this.printed = '';
    child.stdout.on('data', text => (this.printed += text));
    child.stderr.on('data', line => this.logs.push(String(line)));
    child.stderr.pipe(process.stderr);
    this.stop = async () => {
      child.kill();
      await exited;
    };
    this.url = await this.read(/running at (\S+)/);
  }

  async read(pattern: RegExp): Promise<string> {
    await expect.poll(() => this.printed, { timeout: 60_000 }).toMatch(pattern);
    return pattern.exec(this.printed)![1]!;
  }
}

const demoTest = test.extend<{ demo: Demo }>({
  // eslint-disable-next-line no-empty-pattern
  async demo({}, use) {
    const folder = await mkdtemp(join(tmpdir(), 'doorstep-demo-'));
    const demo = new Demo(folder);
    await demo.start();
    await use(demo);
    await demo.stop();
    await rm(folder, { recursive: true });
  },
  origin: ({ demo }, use) => use(demo.url),
  // Planted next door, through the database as a command would.
  async secrets({ demo: { folder, url, logs } }, use) {
    const settings = readSettings({}, join(folder, 'demo-data'));
    const ctx = await openContext(modules, { settings, isDemo: true });
    const nextDoor = await makeCommunity({ ctx, url }, {});
    await plantSecrets(nextDoor);
    const mailbox = new Mailbox();
    const watch = new SecretWatch({ url, ctx, mailbox, logs });
    await use(watch);
    watch.stop();
    const leaks = await watch.leaks();
    await closeContext(ctx);
    expect(leaks).toEqual([]);
  },
});

async function moveIn(page: Page, demo: Demo, name: string, email: string) {
  await press(page, 'Create account');
  await type(page, 'E-mail', email);
  await type(page, 'Password', password);
  await press(page, 'Create account');

  const invitation = await demo.read(/join with the code (\w+)/);
  await type(page, 'Invitation code', invitation);
  await press(page, 'Continue');
  await type(page, 'Display name', name);
  await press(page, 'Confirm and join');
  await expectScreen(page, 'Feed');
}

const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).click();

demoTest(
  'two newcomers join the demo, help and message each other, and a restart loses nothing',
  async ({ demo, secrets, open }) => {
    const title = 'A ladder for an hour';
    const zoe = await open(null);
    const yann = await open(null);
    for (const page of [zoe, yann])
      tapPage(page, call => secrets.hearCall(call));
    await moveIn(zoe, demo, 'Zoé Marchand', 'zoe@example.org');
    await moveIn(yann, demo, 'Yann Keller', 'yann@example.org');

    await openTab(zoe, 'Help');
    await openTab(yann, 'Help');
    await press(zoe, 'Ask');
    await type(zoe, 'Title', title);
    await press(zoe, 'Post');
    await card(zoe, title).click();
    await card(yann, title).click();
    await type(yann, 'Write a reply', 'Mine is in the hall.');
    await press(yann, 'Send reply');
    await expect(zoe.getByRole('article')).toContainText('in the hall');
    await press(zoe, 'Mark as resolved');
    await answer(zoe, 'Resolve without picking one');
    await expect(shown(yann, /This request is resolved/)).toBeVisible();

    await zoe.goto('/messages');
    await zoe.getByRole('button', { name: /^Directory/ }).click();
    await zoe.getByLabel('Search by name, unit or skill').fill('yann');
    await zoe.getByRole('button', { name: /^Yann Keller/ }).click();
    await press(zoe, 'Message');
    await write(zoe, 'Thank you!');
    await yann.goto('/messages');
    await conversationRow(yann, 'Zoé Marchand').click();
    await expect(bubble(yann, 'Thank you!')).toBeVisible();

    await networkOf(yann).airplaneMode();
    await write(yann, 'Any time.');
    await expect(bubble(yann, 'Any time.')).toContainText('sending');
    await networkOf(yann).restore();
    await expectSent(yann, 'Any time.');
    await expect(bubble(zoe, 'Any time.')).toBeVisible();

    await demo.stop();
    await demo.start();
    // A new device has no cache to answer from.
    const laptop = await open(null, '/messages');
    tapPage(laptop, call => secrets.hearCall(call));
    await signIn(laptop, 'zoe@example.org');
    await conversationRow(laptop, 'Yann Keller').click();
    await expect
      .poll(() => shownTexts(laptop))
      .toEqual(['Thank you!', 'Any time.']);
    await laptop.goto('/help');
    await shown(laptop, 'Mine').click();
    await expect(card(laptop, title)).toContainText(/Resolved.*1 reply/);
  },
);
