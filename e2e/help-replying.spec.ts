import type { Page } from '@playwright/test';

import { expect, networkOf, test } from './support';
import { answer, expectScreen, press, type } from './support/accounts';
import {
  ask,
  at,
  card,
  expectInOrder,
  pushesTo,
  replies,
  reply,
  replyMenu,
  requestMenu,
  shown,
  whenLive,
} from './support/help';

async function write(page: Page, text: string) {
  await type(page, 'Write a reply', text);
  await press(page, 'Send reply');
}

test('replies and counts are live, and notify only those involved who did not mute', async ({
  community,
  ana,
  open,
}) => {
  const request = await ask(ana, community, 'Drill');
  const author = await open(ana, `/help/${request.id}`);
  const replier = await open(
    await community.addMember('Ben'),
    `/help/${request.id}`,
  );
  const bystander = await open(await community.addMember('Cleo'), '/help');
  await whenLive(author, replier, bystander);

  await write(replier, 'I have one');
  await expect(replies(author)).toHaveText([/Ben.*I have one/]);
  await expect(card(bystander, 'Drill')).toContainText('1 reply');

  await requestMenu(author, 'Mute this request');
  await expect
    .poll(async () => (await ana.call('getHelp', at(request))).muted)
    .toBe(true);
  await reply(community.referent, request, 'So do I');
  await expectInOrder(replies(author), ['I have one', 'So do I']);
  await expect(card(bystander, 'Drill')).toContainText('2 replies');
  await expect
    .poll(() =>
      [author, replier, bystander].map(page =>
        pushesTo(page).map(push => push.body),
      ),
    )
    .toEqual([['I have one'], ['So do I'], []]);
});

test('offline, a listed request opens, and replies queue in order', async ({
  community,
  open,
}) => {
  const request = await ask(community.referent, community, 'Drill');
  const page = await open(await community.addMember('Ben'), '/help');
  await expect(card(page, 'Drill')).toBeVisible();
  await networkOf(page).basement();

  await card(page, 'Drill').click();
  for (const text of ['One', 'Tow']) await write(page, text);
  await expect(shown(page, 'No connection – will retry')).toHaveCount(2);
  await replies(page)
    .filter({ hasText: 'Tow' })
    .getByRole('button', { name: 'Edit' })
    .click();
  await type(page, 'Your reply', 'Two');
  await press(page, 'Save');
  await expectInOrder(replies(page), ['One', 'Two']);

  await networkOf(page).restore();
  await expect(shown(page, '2 replies')).toBeVisible();
  await expectInOrder(replies(page), ['One', 'Two']);
  expect(
    (await community.referent.call('listReplies', at(request))).items,
  ).toMatchObject([{ body: 'One' }, { body: 'Two' }]);
});

test('your reply comes into view below a long thread', async ({
  community,
  open,
}) => {
  const request = await ask(community.referent, community, 'Drill');
  for (let count = 1; count <= 40; count++)
    await reply(community.referent, request, `Thought ${count}`);
  const page = await open(
    await community.addMember('Ben'),
    `/help/${request.id}`,
  );
  await expect(shown(page, 'Thought 1')).toBeVisible();
  await write(page, 'I have one');
  await expect(
    replies(page)
      .filter({ hasText: 'I have one' })
      .getByRole('button', { name: 'Options' }),
  ).toBeInViewport();
});

test('links and numbers can be tapped, the text copied, and the rest stays text', async ({
  community,
  open,
}) => {
  const request = await ask(community.referent, community, 'Plumber?');
  const text =
    'Call 06 39 98 12 34 or see example.org/benali <img src=x> [a](javascript:alert(1))';
  await reply(community.referent, request, text);
  const page = await open(
    await community.addMember('Ben'),
    `/help/${request.id}`,
  );

  await expect(replies(page)).toContainText(text);
  expect(
    await replies(page)
      .getByRole('link')
      .evaluateAll(links => links.map(link => link.getAttribute('href'))),
  ).toEqual(['tel:0639981234', 'https://example.org/benali']);
  await replyMenu(page, 'Call', 'Copy text');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(text);
});

for (const kind of ['request', 'reply']) {
  test(`"Message privately" on a ${kind} quotes it, and reaches a hidden author`, async ({
    community,
    open,
  }) => {
    const hidden = await community.addMember('Hana', {
      directoryVisible: false,
    });
    const request = await ask(hidden, community, 'A cot to lend?');
    await reply(hidden, request, 'Or a high chair');
    const socket = await hidden.connect();
    const page = await open(
      await community.addMember('Ben'),
      `/help/${request.id}`,
    );

    if (kind === 'request') await press(page, 'Message privately');
    else await replyMenu(page, 'high chair', 'Message privately');
    await expectScreen(page, 'Hana');
    await expect(shown(page, `About a ${kind}`)).toBeVisible();
    await type(page, 'Message', 'I have both');
    await press(page, 'Send');

    expect((await socket.next('message')).message).toMatchObject({
      text: 'I have both',
      about: {
        excerpt: kind === 'request' ? 'A cot to lend?' : 'Or a high chair',
      },
    });
  });
}

test('authors edit and delete what they wrote, and edits are marked', async ({
  community,
  ana,
  open,
}) => {
  const request = await ask(ana, community, 'Dril');
  await reply(ana, request, 'Any sise');
  const author = await open(ana, `/help/${request.id}`);
  const reader = await open(
    await community.addMember('Ben'),
    `/help/${request.id}`,
  );
  await whenLive(author, reader);

  await requestMenu(author, 'Edit');
  await type(author, 'Title', 'Drill');
  await press(author, 'Save');
  await expect(reader.getByRole('heading', { name: 'Drill' })).toBeVisible();
  await expect(shown(reader, /Recommendation · Edited/)).toBeVisible();

  await replyMenu(author, 'Any sise', 'Edit');
  await type(author, 'Your reply', 'Any size');
  await press(author, 'Save');
  await expect(replies(reader)).toHaveText([/Edited.*Any size/]);

  await replyMenu(author, 'Any size', 'Delete');
  await answer(author, 'Delete');
  await expect(shown(reader, '0 replies')).toBeVisible();

  await type(reader, 'Write a reply', 'I have one');
  await requestMenu(author, 'Delete');
  await answer(author, 'Delete');
  await expect(
    shown(author, 'No requests – ask your neighbours.'),
  ).toBeVisible();
  await expect(shown(reader, 'This request was deleted.')).toBeVisible();
  await expect(replies(reader)).toContainText('I have one');
});

test('a reply to a request resolved meanwhile says why, and keeps its text', async ({
  community,
  open,
}) => {
  const request = await ask(community.referent, community, 'Drill');
  const page = await open(
    await community.addMember('Ben'),
    `/help/${request.id}`,
  );
  await expect(shown(page, 'No replies yet. Can you help?')).toBeVisible();
  await networkOf(page).airplaneMode();
  await write(page, 'I have one');
  await press(page, 'Back');
  await community.referent.call('resolveHelp', at(request));

  await networkOf(page).restore();
  await page.getByRole('button', { name: '1 item could not be sent' }).click();
  await page.getByRole('button', { name: 'Open', exact: true }).click();
  await expect(replies(page)).toHaveText([
    /I have one.*This request is resolved, so it takes no more replies/,
  ]);

  await community.referent.call('reopenHelp', at(request));
  await press(page, 'Retry');
  await expect(shown(page, '1 reply')).toBeVisible();
});

test('a request and a reply can be reported', async ({
  community,
  ana,
  open,
}) => {
  const request = await ask(ana, community, 'Cheap watches');
  await reply(ana, request, 'Very cheap');
  const page = await open(
    await community.addMember('Ben'),
    `/help/${request.id}`,
  );

  for (const start of [
    () => requestMenu(page, 'Report'),
    () => replyMenu(page, 'Very cheap', 'Report'),
  ]) {
    await start();
    await type(page, 'What is wrong with it?', 'Advertising');
    await press(page, 'Send report');
    await expectScreen(page, 'Request');
  }
  const targets = async () =>
    (
      await community.referent.call('listReports', { params: community.params })
    ).items
      .map(report => report.targetType)
      .sort();
  await expect.poll(targets).toEqual(['help', 'reply']);
});
