import type { Page } from '@playwright/test';

import { expect, networkOf, test } from './support';
import { press, signIn } from './support/accounts';
import { ask, reply, shown } from './support/help';
import {
  bubble,
  say,
  threadPath,
  untilConnected,
  write,
} from './support/messages';

/** What a screen reader speaks unasked: an alert that appears, and changes to a live region that was already there. */
async function listenTo(page: Page) {
  const speech = await page.evaluateHandle(() => {
    const spoken: string[] = [];
    let known = new Map<Element, string>();
    function look(isFirstLook: boolean) {
      const regions = [
        ...document.querySelectorAll('[aria-live], [role=alert]'),
      ].filter(region => !region.closest('[aria-hidden=true], [inert]'));
      for (const region of isFirstLook ? [] : regions) {
        const text = region.textContent;
        const before = known.get(region);
        if (before === undefined ? region.role === 'alert' : before !== text)
          spoken.push(text);
      }
      known = new Map(regions.map(region => [region, region.textContent]));
    }
    look(true);
    new MutationObserver(() => look(false)).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return spoken;
  });
  return (words: string | RegExp) =>
    expect
      .poll(() => speech.evaluate(spoken => spoken.splice(0).join('\n')))
      .toMatch(words);
}

test('a new message is spoken, in its thread and elsewhere', async ({
  community,
  ana,
  ben,
  open,
}) => {
  await say(community, ana, ben, 'Hello');
  const page = await open(ana, threadPath(community, ben));
  await expect(bubble(page, 'Hello')).toBeVisible();
  await untilConnected(page);
  const hears = await listenTo(page);

  await say(community, ben, ana, 'The lift works again');
  await hears(/Ben.*The lift works again/);
  await say(community, ben, ana, 'The lift works again');
  await hears(/Ben.*The lift works again/);

  await press(page, 'Back');
  await say(community, ben, ana, 'Or not');
  await hears(/Ben/);
});

test('a reply to the open request and an alert are spoken', async ({
  community,
  ana,
  ben,
  open,
}) => {
  const request = await ask(ana, community, 'A ladder?');
  const page = await open(ana, `/help/${request.id}`);
  await expect(shown(page, 'A ladder?')).toBeVisible();
  await untilConnected(page);
  const hears = await listenTo(page);

  await reply(ben, request, 'Mine is in the hall');
  await hears(/Ben.*Mine is in the hall/);

  await ben.call('raiseAlert', {
    params: community.params,
    body: { clientId: crypto.randomUUID(), category: 'lift', audience: 'all' },
  });
  await hears(/Lift/);
});

test("a field's error and the server's refusal are spoken", async ({
  ana,
  open,
}) => {
  const page = await open(null, '/welcome');
  const hears = await listenTo(page);
  await signIn(page, ana.email, '');
  await hears('This is required.');

  await page.getByRole('textbox', { name: 'Password' }).fill('not the one');
  await press(page, 'Sign in');
  await hears(/password/i);
});

test('going offline and a message that was refused are spoken', async ({
  community,
  ana,
  ben,
  open,
}) => {
  await say(community, ben, ana, 'Hello');
  const page = await open(ana, threadPath(community, ben));
  await expect(bubble(page, 'Hello')).toBeVisible();
  const hears = await listenTo(page);

  await networkOf(page).airplaneMode();
  await hears('Offline');
  await write(page, 'Are you in?');
  await ben.call('block', { params: { userId: ana.id } });
  await networkOf(page).restore();
  await hears('This person is unavailable.');
});
