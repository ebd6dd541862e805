import type { Page } from '@playwright/test';

import { networkOf, test } from '../support';
import { stops } from './stops';
import { arrive, pathOf, sampleBuilding, setTextSize, settle } from './visit';

const small = { width: 320, height: 640 };
const phone = { width: 390, height: 844 };
const desktop = { width: 1280, height: 800 };

const looks = [
  ['390-light', phone, 'light', 100],
  ['390-dark', phone, 'dark', 100],
  ['desktop-dark', desktop, 'dark', 100],
  ['desktop-light', desktop, 'light', 100],
  ['320-light', small, 'light', 100],
  ['320-dark', small, 'dark', 100],
  ['320-large-text', { width: 320, height: 568 }, 'light', 200],
] as const;
// LOOKS=390-light,390-dark takes only those.
const wanted = process.env.LOOKS?.split(',');

/** Writes screenshots/<look>/<name>.png. */
async function photograph(page: Page, name: string) {
  for (const [look, size, colorScheme, textSize] of looks) {
    if (wanted && !wanted.includes(look)) continue;
    await setTextSize(page, textSize);
    await page.setViewportSize(size);
    await page.emulateMedia({ colorScheme });
    await settle(page);
    await page.screenshot({ path: `screenshots/${look}/${name}.png` });
  }
}

test.use({ serverOptions: { mail: true } });

for (const stop of stops) {
  test(stop.name, async ({ server, open }) => {
    const { viewers, landmarks } = await sampleBuilding(server);
    const page = await open(viewers[stop.viewer], pathOf(stop, landmarks));
    await arrive(page, stop);
    await photograph(page, stop.name);
    if (!stop.isList) return;
    await networkOf(page).airplaneMode();
    await photograph(page, `${stop.name}-offline`);
  });

  if (!stop.isList) continue;

  test(`${stop.name}, empty and failing`, async ({ community, open }) => {
    const viewer =
      stop.viewer === 'referent'
        ? community.referent
        : await community.addMember('Ana');
    const firstVisit = await open(viewer, stop.path, { permissions: [] });
    await photograph(firstVisit, `${stop.name}-empty`);

    const page = await open(viewer, '/manifest.webmanifest');
    await page.route(/\/api\/v1\/(communities\/|conversations)/, route =>
      route.fulfill({ status: 503 }),
    );
    await page.goto(stop.path);
    await photograph(page, `${stop.name}-error`);
  });
}
