import type { BrowserContext, Page, Request } from '@playwright/test';

/** A link that the person opens, in a tab of its own, is theirs to follow. */
function isInOpenedLink(request: Request, isOurs: (url: string) => boolean) {
  if (request.serviceWorker()) return false;
  let page: Page;
  try {
    page = request.frame().page();
  } catch {
    // A new tab's first request comes before its frame.
    return true;
  }
  return !isOurs(page.url());
}

/** No journey may crash, break the content security policy or call a host other than these. */
export function watchForFaults(
  context: BrowserContext,
  hosts: string[],
  faults: string[],
): void {
  const isOurs = (url: string) => hosts.includes(new URL(url).host);
  context.on('weberror', error => faults.push(String(error.error().stack)));
  context.on('console', message => {
    const text = message.text();
    if (/Content Security Policy/i.test(text)) faults.push(text);
  });
  context.on('request', request => {
    const url = request.url();
    if (/^http/.test(url) && !isOurs(url) && !isInOpenedLink(request, isOurs))
      faults.push(`The app called ${url}`);
  });
}
