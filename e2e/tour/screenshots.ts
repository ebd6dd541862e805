import type { Page } from '@playwright/test';

import { networkOf, test } from '../support';
import { stops } from './stops';
import { arrive, pathOf, sampleBuilding, setTextSize, settle } from './visit';

const sizes = {
  390: { width: 390, height: 844 },
  320: { width: 320, height: 640 },
  desktop: { width: 1280, height: 800 },
};

/** Writes screenshots/<width>-<scheme>/<name>.png, and one more at 200% text. */
async function photograph(page: Page, name: string) {
  const shoot = async (look: string) => {
    await settle(page);
    await page.screenshot({ path: `screenshots/${look}/${name}.png` });
  };
  for (const [width, size] of Object.entries(sizes)) {
    await page.setViewportSize(size);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await shoot(`${width}-${colorScheme}`);
    }
  }
  await page.setViewportSize(sizes[320]);
  await setTextSize(page, 200);
  await shoot('320-large-text');
}

test.use({ serverOptions: { mail: true } });

for (const stop of stops) {
  test(stop.name, async ({ server, open }) => {
    const { viewers, landmarks } = await sampleBuilding(server);
    const page = await open(viewers[stop.viewer], pathOf(stop, landmarks));
    await arrive(page, stop);
    await photograph(page, stop.name);
    if (!stop.isList) return;
    await setTextSize(page, 100);
    await networkOf(page).airplaneMode();
    await photograph(page, `${stop.name}-offline`);
  });

  if (!stop.isList) continue;

  test(`${stop.name}, empty and failing`, async ({ community, open }) => {
    const viewer =
      stop.viewer === 'referent'
        ? community.referent
        : await community.addMember('Ana');
    await photograph(await open(viewer, stop.path), `${stop.name}-empty`);

    const page = await open(viewer, '/manifest.webmanifest');
    await page.route(/\/api\/v1\/(communities\/|conversations)/, route =>
      route.fulfill({ status: 503 }),
    );
    await page.goto(stop.path);
    await photograph(page, `${stop.name}-error`);
  });
}
