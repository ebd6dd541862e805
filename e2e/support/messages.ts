import type { Message } from '@doorstep/contract';
import { expect, type Locator, type Page } from '@playwright/test';

import {
  TestChat,
  type TestCommunity,
  type TestPerson,
} from '../../server/src/testing';
import { networkOf } from './network';

export function threadPath(
  community: TestCommunity,
  other: TestPerson,
): string {
  return `/messages/${community.id}/${other.id}`;
}

/** Sends messages from a device that the journey does not look at. */
export async function say(
  community: TestCommunity,
  from: TestPerson,
  to: TestPerson,
  ...texts: string[]
): Promise<Message[]> {
  const chat = await TestChat.open(community.id, from, to);
  const sent: Message[] = [];
  for (const text of texts) sent.push(await chat.say(text));
  await chat.socket.close();
  return sent;
}

/** What the server holds of a thread, oldest first. */
export async function storedTexts(
  community: TestCommunity,
  person: TestPerson,
  other: TestPerson,
): Promise<(string | null)[]> {
  const chat = await TestChat.open(community.id, person, other);
  await chat.socket.close();
  return (await chat.history()).map(message => message.text);
}

export async function unreadOnServer(person: TestPerson): Promise<number> {
  const { items } = await person.call('listUnread');
  return items.reduce((sum, { count }) => sum + count, 0);
}

export function numbered(label: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => `${label} ${index + 1}.`);
}

export function composer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export function bubble(page: Page, text: string): Locator {
  return page.getByRole('article').filter({ hasText: text });
}

export function conversationRow(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name},`) });
}

export async function write(page: Page, text: string): Promise<void> {
  await composer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(bubble(page, text)).toBeVisible();
}

export async function expectSent(page: Page, text: string): Promise<void> {
  await expect(
    bubble(page, text).getByRole('img', { name: 'Sent' }),
  ).toBeVisible();
}

export async function pickOption(
  page: Page,
  text: string,
  option: string,
): Promise<void> {
  await bubble(page, text)
    .getByRole('button', { name: /^Options/ })
    .click();
  await page.getByRole('dialog').getByRole('button', { name: option }).click();
}

export async function attachPhoto(page: Page, buffer: Buffer): Promise<void> {
  await page.getByRole('button', { name: 'Add a photo' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (
    await chooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await expect(
    page.getByRole('button', { name: 'Remove photo' }),
  ).toBeVisible();
}

/** The first line of each, from the top of the screen down. */
export function topDown(rows: Locator): Promise<string[]> {
  return rows.evaluateAll(elements =>
    elements
      .map(element => ({ top: element.getBoundingClientRect().top, element }))
      .sort((a, b) => a.top - b.top)
      .map(
        ({ element }) =>
          (element.role === 'article'
            ? (element as HTMLElement).innerText
            : element.ariaLabel)!
            .trim()
            .split(/\n|, /)[0]!,
      ),
  );
}

export function shownTexts(page: Page): Promise<string[]> {
  return topDown(page.getByRole('article'));
}

/** Turns the wheel over the middle of the screen until something is in view. */
export async function scrollTo(
  page: Page,
  target: Locator,
  step: number,
): Promise<void> {
  await page.mouse.move(190, 400);
  async function turn(): Promise<boolean> {
    await page.mouse.wheel(0, step);
    // By frames, not by the clock: a busy machine must not scroll past it.
    await page.evaluate(async () => {
      for (let frame = 0; frame < 4; frame++)
        await new Promise(requestAnimationFrame);
    });
    return target.evaluateAll(
      ([element]) =>
        element !== undefined &&
        new Promise<boolean>(resolve =>
          new IntersectionObserver(([{ isIntersecting }], observer) => {
            observer.disconnect();
            resolve(isIntersecting);
          }).observe(element),
        ),
    );
  }
  await expect
    .poll(turn, {
      message: `scrolling to ${target}`,
      intervals: [0],
      timeout: 90_000,
    })
    .toBe(true);
}

/** Sends the tab to the background, or brings it back. */
export async function setHidden(page: Page, hidden: boolean): Promise<void> {
  await page.evaluate(hidden => {
    Object.defineProperties(document, {
      hidden: { value: hidden, configurable: true },
      visibilityState: {
        value: hidden ? 'hidden' : 'visible',
        configurable: true,
      },
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);
}

export async function untilInstalled(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

/** Only an open socket carries pushes. */
export async function untilConnected(page: Page): Promise<void> {
  await expect
    .poll(() => networkOf(page).frames.toApp)
    .toContainEqual({ type: 'ready' });
}
