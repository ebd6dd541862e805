import type { Page } from '@playwright/test';

import { networkOf, test } from '../support';
import { scenes } from './scenes';
import { stops } from './stops';
import { arrive, pathOf, sampleBuilding, setTextSize, settle } from './visit';

const small = { width: 320, height: 640 };
const phone = { width: 390, height: 844 };
const desktop = { width: 1280, height: 800 };

const looksByLocale = {
  'en-GB': [
    ['390-light', phone, 'light', 100],
    ['390-dark', phone, 'dark', 100],
    ['desktop-dark', desktop, 'dark', 100],
    ['desktop-light', desktop, 'light', 100],
    ['320-light', small, 'light', 100],
    ['320-dark', small, 'dark', 100],
    ['320-large-text', { width: 320, height: 568 }, 'light', 200],
  ],
  'fr-FR': [['320-french', small, 'light', 100]],
} as const;
// LOOKS=390-light,390-dark takes only those.
const wanted = process.env.LOOKS?.split(',');

test.use({ serverOptions: { mail: true }, plantAtHome: false });

for (const [locale, everyLook] of Object.entries(looksByLocale)) {
  const looks = everyLook.filter(([look]) => wanted?.includes(look) ?? true);
  if (looks.length === 0) continue;

  /** Writes screenshots/<look>/<name>.png. */
  const photograph = async (page: Page, name: string) => {
    for (const [look, size, colorScheme, textSize] of looks) {
      await setTextSize(page, textSize);
      await page.setViewportSize(size);
      await page.emulateMedia({ colorScheme });
      await settle(page);
      await page.screenshot({ path: `screenshots/${look}/${name}.png` });
    }
  };

  for (const stop of [...stops, ...scenes]) {
    test(`${locale} ${stop.name}`, async ({ server, open }) => {
      const building = await sampleBuilding(server);
      await stop.prepare?.(building);
      const path = pathOf(stop, building.landmarks);
      const page = await open(building.viewers[stop.viewer], path, { locale });
      await arrive(page, stop, building);
      await photograph(page, stop.name);
      if (!stop.isList) return;
      await networkOf(page).airplaneMode();
      await photograph(page, `${stop.name}-offline`);
    });

    if (!stop.isList) continue;

    test(`${locale} ${stop.name}, empty and failing`, async ({
      community,
      open,
    }) => {
      const viewer =
        stop.viewer === 'referent'
          ? community.referent
          : await community.addMember('Ana');
      const firstVisit = await open(viewer, stop.path, {
        locale,
        permissions: [],
      });
      await photograph(firstVisit, `${stop.name}-empty`);

      const page = await open(viewer, '/manifest.webmanifest', { locale });
      await page.route(/\/api\/v1\/(communities\/|conversations)/, route =>
        route.fulfill({ status: 503 }),
      );
      await page.goto(stop.path);
      await photograph(page, `${stop.name}-error`);
    });
  }
}
