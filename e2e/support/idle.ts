import type { BrowserContext, Page } from '@playwright/test';

/** What the app does in idle moments waits for `grantIdleMoment`, so that no journey depends on the machine's load. */
export async function holdIdleWork(context: BrowserContext): Promise<void> {
  await context.addInitScript(
    `requestIdleCallback = run => addEventListener('idle', run, { once: true })`,
  );
}

export async function grantIdleMoment(page: Page): Promise<void> {
  await page.evaluate(() => dispatchEvent(new Event('idle')));
}
