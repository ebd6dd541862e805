import { createRequire } from 'node:module';

import { expect, test } from './support';
import { axeFaults, layoutFaults } from './tour/faults';
import { keyboardFaults } from './tour/keyboard-faults';
import { stops } from './tour/stops';
import {
  arrive,
  pathOf,
  sampleBuilding,
  setTextSize,
  settle,
} from './tour/visit';

// The app's workspace is CommonJS to Node.
const { places }: typeof import('../app/src/navigation/places') = createRequire(
  import.meta.url,
)('../app/src/navigation/places');

test.use({ serverOptions: { mail: true } });

test('the tour stops at every screen', () => {
  const missed = Object.values(places).filter(({ path }) => {
    const pattern = new RegExp(`^/${path.replace(/:\w+/g, '[^/]+')}(\\?|$)`);
    return path !== '' && !stops.some(stop => pattern.test(stop.path));
  });
  expect(missed).toEqual([]);
});

test('the checks find the faults that they look for', async ({ open }) => {
  const page = await open(null);
  await settle(page);
  await page.evaluate(() => {
    const button = document.body.appendChild(document.createElement('button'));
    button.style.cssText =
      'position: fixed; left: 380px; top: 830px; width: 30px; height: 30px';
  });
  expect(await axeFaults(page)).toContainEqual(
    expect.stringMatching(/^button-name/),
  );
  expect(await layoutFaults(page)).toEqual([
    'too small: ',
    'cut at the side: ',
    'out of reach: ',
  ]);

  await page.evaluate(() =>
    document.body.insertAdjacentHTML(
      'afterbegin',
      '<button aria-hidden="true">behind</button><button id="bare">bare</button><button tabindex="-1">skipped</button>',
    ),
  );
  await page.locator('#bare').evaluate(button => {
    button.style.outline = 'none';
  });
  expect((await keyboardFaults(page)).sort()).toEqual([
    'focus not shown: bare',
    'not reached by Tab: skipped',
    'reached behind the screen: behind',
  ]);
});

for (const stop of stops) {
  test(`${stop.name} passes axe in light and dark, fits 320 points at 200% text and works by Tab`, async ({
    server,
    open,
  }) => {
    const { viewers, landmarks } = await sampleBuilding(server);
    const page = await open(viewers[stop.viewer], pathOf(stop, landmarks));
    await arrive(page, stop);
    const faults = [...(await axeFaults(page)), ...(await layoutFaults(page))];

    await page.emulateMedia({ colorScheme: 'dark' });
    await setTextSize(page, 200);
    await page.setViewportSize({ width: 320, height: 568 });
    await settle(page);
    faults.push(...(await axeFaults(page)), ...(await layoutFaults(page)));
    faults.push(...(await keyboardFaults(page)));
    expect([...new Set(faults)]).toEqual([]);
  });
}
