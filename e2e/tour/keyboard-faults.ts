import type { Page } from '@playwright/test';

const PRESSES_PER_BATCH = 8;
const MOST_BATCHES = 25;

/** Notes, inside the page, where each press of Tab finds the focus. */
function watchTabs() {
  const controls =
    'a[href], button, input, textarea, [role=button], [role=link], [role=radio], [role=switch], [role=checkbox], [role=tab]';
  const front = document.querySelector('[role=dialog]') ?? document.body;
  const isInFront = (element: Element) =>
    front.contains(element) &&
    !element.closest('[aria-hidden=true]') &&
    element.checkVisibility({ visibilityProperty: true });
  const nameOf = (element: Element) =>
    (element.ariaLabel ?? element.textContent).slice(0, 60);
  const expected = [...front.querySelectorAll(controls)].filter(isInFront);
  const reached = new Map<Element, string | undefined>();
  const faults: string[] = [];
  let hasGoneRound = false;

  function onTab() {
    const element = document.activeElement;
    if (!element || element === document.body) return;
    // A sheet's frame and a screen's title take the focus, but not from Tab.
    if (element.matches('[tabindex="-1"]')) return;
    // A list uses the same element again for another row.
    const row = element.closest('[data-row]')?.textContent;
    hasGoneRound ||= reached.has(element) && reached.get(element) === row;
    reached.set(element, row);
    const name = nameOf(element);
    if (!isInFront(element)) faults.push(`reached behind the screen: ${name}`);

    const { outlineStyle, outlineWidth } = getComputedStyle(element);
    if (outlineStyle !== 'none' && parseFloat(outlineWidth) > 0) return;
    // A field has no ring: its frame must change as the focus leaves.
    const frame = () => element.parentElement?.parentElement?.innerHTML;
    const whileFocused = frame();
    const compare = () => {
      if (frame() === whileFocused) faults.push(`focus not shown: ${name}`);
    };
    addEventListener('keyup', compare, { capture: true, once: true });
  }
  addEventListener('keydown', onTab, true);

  return {
    hasGoneRound: () => hasGoneRound,
    faults: () => [
      ...faults,
      ...expected
        .filter(element => !reached.has(element) && isInFront(element))
        .filter(element => !element.matches(':disabled, [aria-disabled=true]'))
        .map(element => `not reached by Tab: ${nameOf(element)}`),
    ],
  };
}

/** Tabs once round the page: controls that it misses, focus that does not show, and stops behind the screen. */
export async function keyboardFaults(page: Page): Promise<string[]> {
  const watch = await page.evaluateHandle(watchTabs);
  for (let batch = 0; batch < MOST_BATCHES; batch++) {
    for (let press = 0; press < PRESSES_PER_BATCH; press++)
      await page.keyboard.press('Tab');
    if (await watch.evaluate(tabs => tabs.hasGoneRound())) break;
  }
  return [...new Set(await watch.evaluate(tabs => tabs.faults()))];
}
