import type { PushNotification } from '@doorstep/contract';
import { expect, type Locator, type Page } from '@playwright/test';

import { answer, press } from './accounts';
import { networkOf } from './network';

export { ask, at, listedTitles, reply } from '../../server/src/testing/help';

/** The requests on screen, from the top. */
export function cards(page: Page): Locator {
  return page.getByRole('button', { name: /(Open|Resolved) \d+ repl/ });
}

export function card(page: Page, title: string): Locator {
  return cards(page).filter({ has: page.getByText(title, { exact: true }) });
}

export function replies(page: Page): Locator {
  return page.getByRole('article');
}

/** In the order that the eye meets them. */
export async function expectInOrder(
  rows: Locator,
  texts: string[],
): Promise<void> {
  const fromTheTop = () =>
    rows.evaluateAll(elements =>
      elements
        .map(element => ({
          top: element.getBoundingClientRect().top,
          text: element.textContent,
        }))
        .sort((a, b) => a.top - b.top)
        .map(({ text }) => text),
    );
  await expect
    .poll(fromTheTop)
    .toEqual(texts.map(text => expect.stringContaining(text)));
}

/** Text on the screen in front: those behind it stay in the page. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function pushesTo(page: Page): PushNotification[] {
  return networkOf(page).frames.toApp.flatMap(frame =>
    'notification' in frame ? [frame.notification as PushNotification] : [],
  );
}

export async function whenLive(...pages: Page[]): Promise<void> {
  for (const page of pages) {
    await expect
      .poll(() => networkOf(page).frames.toApp)
      .toContainEqual({ type: 'ready' });
  }
}

export async function requestMenu(page: Page, action: string): Promise<void> {
  await press(page, 'Request options');
  await answer(page, action);
}

export async function replyMenu(
  page: Page,
  text: string,
  action: string,
): Promise<void> {
  await replies(page)
    .filter({ hasText: text })
    .getByRole('button', { name: 'Options' })
    .click();
  await answer(page, action);
}
