import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { seedMembers, seedThread } from './support/bulk';
import { bubble, threadPath } from './support/messages';

/** Scrolls by one step in each frame. Gives the frames that left a gap in the view, and those whose rows moved by another amount. */
function glide(page: Page, ...legs: [step: number, frames: number][]) {
  const steps = legs.flatMap(([step, frames]) => Array(frames).fill(step));
  return page.evaluate(async steps => {
    let list = document.elementFromPoint(innerWidth / 2, innerHeight / 2)!;
    while (getComputedStyle(list).overflowY !== 'auto')
      list = list.parentElement!;
    const view = list.getBoundingClientRect();
    const rowsInView = () =>
      new Map(
        [...list.querySelectorAll('[data-row]')]
          .map(row => [row.textContent, row.getBoundingClientRect()] as const)
          .filter(([, box]) => box.bottom > view.top && box.top < view.bottom),
      );
    const faults = { gaps: [] as string[], jumps: [] as string[] };
    let before = rowsInView();
    for (const step of steps) {
      list.scrollTop += step;
      await new Promise(requestAnimationFrame);
      const rows = rowsInView();
      const filled = [...rows.values()].reduce(
        (sum, { top, bottom }) =>
          sum + Math.min(bottom, view.bottom) - Math.max(top, view.top),
        0,
      );
      const [text, box] = [...rows].find(([text]) => before.has(text)) ?? [];
      if (filled < view.height - rows.size)
        faults.gaps.push(`${view.height - filled} near ${text}`);
      const moved = box ? before.get(text!)!.top - box.top : NaN;
      if (!(Math.abs(moved - step) <= 2)) faults.jumps.push(`${moved} ${text}`);
      before = rows;
    }
    return faults;
  }, steps);
}

const steady = { gaps: [], jumps: [] };

test('a thread stays filled and steady as it is scrolled back over a new page, and forth', async ({
  server,
  community,
  ana,
  ben,
  open,
}) => {
  await seedThread(server, community, [ana, ben], 400);
  const page = await open(ana, threadPath(community, ben));
  await expect(bubble(page, 'Message 400.')).toBeInViewport();
  await expect(bubble(page, 'Message 380.')).toBeAttached();

  // The page lands between two glides: for 100 ms after, FlashList hears no scroll.
  let release!: () => void;
  const held = new Promise<void>(resolve => (release = resolve));
  await page.context().route(/\/messages\?.*before=/, async route => {
    await held;
    await route.fallback();
  });

  expect(await glide(page, [-25, 64])).toEqual(steady);
  await page.waitForTimeout(500);
  const resting = glide(page, [0, 120]);
  const landed = page.waitForResponse(/\/messages\?.*before=/);
  release();
  await landed;
  expect(await resting).toEqual(steady);
  expect(await glide(page, [-25, 100], [25, 40], [-60, 30])).toEqual(steady);

  await expect(bubble(page, 'Message 350.')).not.toBeAttached();
});

test('the directory stays filled at any speed, and its rows end in reading order', async ({
  server,
  community,
  open,
}) => {
  await seedMembers(server, community, 190);
  const page = await open(community.referent, '/directory');
  await expect(page.getByText('Resident 00020')).toBeAttached();

  expect(await glide(page, [25, 60], [120, 40], [-25, 30], [-120, 20])).toEqual(
    steady,
  );

  const names = page.getByText(/^Resident \d+$/);
  await expect(async () => {
    const inPageOrder = await names.allTextContents();
    expect(inPageOrder).toEqual(inPageOrder.toSorted());
  }).toPass({ timeout: 15_000 });
});
