import { expect, type Page } from '@playwright/test';

export const password = 'three green balconies';

export async function press(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Presses a button of the open sheet. */
export async function answer(page: Page, name: string | RegExp): Promise<void> {
  await page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .click();
}

export async function type(
  page: Page,
  label: string,
  text: string,
): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function expectScreen(page: Page, name: string): Promise<void> {
  await expect(
    page.getByRole('heading', { name, level: 1, exact: true }),
  ).toBeVisible();
}

/** From Welcome. */
export async function signIn(
  page: Page,
  email: string,
  typed = password,
): Promise<void> {
  await press(page, 'Sign in');
  await type(page, 'E-mail', email);
  await type(page, 'Password', typed);
  await press(page, 'Sign in');
}

/** Holds back the answer to a call that ends the session until the app has heard so from its socket. */
export async function answerAfterSignOut(
  page: Page,
  url: string,
  method: string,
): Promise<void> {
  await page.route(url, async route => {
    if (route.request().method() !== method) return route.fallback();
    const response = await route.fetch();
    await expectScreen(page, 'Doorstep');
    await route.fulfill({ response });
  });
}
