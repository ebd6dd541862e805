import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { filesUnder } from '../../../scripts/build/sources';

/** Every key and value in the browser's storage. A stored file shows as "[file]". */
export function stored(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const found: unknown[] = [
      { ...localStorage },
      { ...sessionStorage },
      document.cookie,
      history.state,
    ];
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name!));
      for (const storeName of Array.from(database.objectStoreNames)) {
        const store = database.transaction(storeName).objectStore(storeName);
        found.push(
          await Promise.all([
            result(store.getAllKeys()),
            result(store.getAll()),
          ]),
        );
      }
      database.close();
    }
    for (const name of await caches.keys()) {
      found.push(
        (await (await caches.open(name)).keys()).map(({ url }) => url),
      );
    }
    return JSON.stringify(found, (_key, value) =>
      value instanceof Blob ? '[file]' : value,
    );
  });
}

export function storedToken(page: Page): Promise<string | null> {
  return page.evaluate(
    () => JSON.parse(localStorage.getItem('doorstep.session') ?? '{}').token,
  );
}

const appWords = new Set<unknown>();
for (const file of filesUnder('app/locales').filter(f => f.endsWith('.json')))
  JSON.parse(readFileSync(file, 'utf8'), (_key, text) => appWords.add(text));

/** Titles in the tab's history, which outlives a sign-out, that are not the app's own words. */
export async function personalTitles(page: Page): Promise<string[]> {
  const session = await page.context().newCDPSession(page);
  const { entries } = await session.send('Page.getNavigationHistory');
  const { origin } = new URL(page.url());
  return entries
    .filter(({ url }) => url.startsWith(origin))
    .flatMap(({ title }) => title.split(' · '))
    .filter(words => words !== '' && !appWords.has(words));
}
