import type { Locator, Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import type { Building } from './visit';

/** The text of `feature:key.path` in the page's language, with anything in place of its values. */
async function wording(page: Page, key: string): Promise<RegExp> {
  const [feature, path] = key.split(':');
  const language = await page.locator('html').getAttribute('lang');
  const texts = readFileSync(`app/locales/${language}/${feature}.json`, 'utf8');
  const text: string = path
    .split('.')
    .reduce((node, name) => node[name], JSON.parse(texts));
  const parts = text
    .split(/{{\w+}}/)
    .map(part => part.replace(/[$()*+.?[\]^|]/g, '\\$&').replace(/\s/g, '\\s'));
  return new RegExp(`^${parts.join('.*')}`);
}

async function control(
  page: Page,
  role: 'button' | 'radio' | 'switch' | 'textbox' | 'searchbox',
  key: string,
): Promise<Locator> {
  return page.getByRole(role, { name: await wording(page, key) }).last();
}

export type Step = (page: Page, building?: Building) => Promise<unknown>;

export const tap =
  (key: string, role: 'button' | 'radio' | 'switch' = 'button'): Step =>
  async page =>
    (await control(page, role, key)).click();

export const fill =
  (
    key: string,
    text: string,
    role: 'textbox' | 'searchbox' = 'textbox',
  ): Step =>
  async page =>
    (await control(page, role, key)).fill(text);

export const see =
  (key: string): Step =>
  async page =>
    page
      .getByText(await wording(page, key))
      .filter({ visible: true })
      .first()
      .waitFor();

/** Scrolls whatever is in the middle of the screen to its end. */
export const scrollDown: Step = async page => {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 5000);
};
