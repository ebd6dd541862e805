import { expect, type Locator } from '@playwright/test';

import { layoutFaults } from '../../tour/faults';

const PATIENCE_MS = 20_000;

/** Whether Tab must stop on the element or its control, or anywhere inside it. */
type Goal = 'control' | 'inside';

/** Runs in the page. The keys that lead towards the goal, or why there is no way yet. */
function keysTo(element: Element, goal: Goal): string[] | string {
  const stops = [
    ...(
      [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document
    ).querySelectorAll<HTMLElement>(
      'a[href], button, input, textarea, select, iframe, [tabindex]',
    ),
  ].filter(
    stop =>
      stop.tabIndex >= 0 &&
      !stop.matches(':disabled') &&
      !stop.closest('[inert]') &&
      stop.checkVisibility({ visibilityProperty: true }),
  );
  const focused = document.hasFocus() ? document.activeElement : null;
  const control = stops.findLast(stop => stop.contains(element));
  const inner = stops.filter(stop => element.contains(stop));
  const targets = control ? [control] : goal === 'inside' ? inner : [];
  if (targets.length === 0) return 'Tab does not stop on it';
  if (control?.ariaDisabled === 'true') return 'it is disabled';
  if (targets.some(target => target === focused)) return [];
  if (!focused || focused === document.body) return ['Tab'];

  /** How far a list that does not hold the goal runs on, in screens. */
  const runOf = (stop: Element, way: 'top' | 'bottom') => {
    const list = stop.closest('[data-row]')?.parentElement;
    if (!list || list.contains(targets[0])) return 0;
    return Math.abs(list.getBoundingClientRect()[way]) / innerHeight;
  };
  const isAhead = (stop: Element) =>
    focused.compareDocumentPosition(stop) & Node.DOCUMENT_POSITION_FOLLOWING;
  const ahead = stops.filter(isAhead);
  const behind = stops.filter(stop => stop !== focused && !isAhead(stop));

  const wayBack = behind.slice(behind.indexOf(targets.at(-1)!));
  const isBehind = behind.includes(targets.at(-1)!);
  if (isBehind && wayBack.every(stop => runOf(stop, 'top') < 4))
    return wayBack.map(() => 'Shift+Tab');
  if (runOf(focused, 'bottom') > 4) return ['Escape'];
  const next = [...ahead, ...behind].findIndex(
    stop => stop === targets[0] || runOf(stop, 'bottom') > 4,
  );
  return Array(next + 1).fill('Tab');
}

/** Runs in the page. Whether the focused control is on screen, and not under something else. */
function isFocusInSight(): boolean {
  const control = document.activeElement!;
  return (
    control.checkVisibility({ opacityProperty: true }) &&
    [...control.getClientRects()].some(box => {
      const top = Math.max(box.top, 0);
      const height = Math.min(box.bottom, innerHeight) - top;
      return [0.25, 0.5, 0.75].some(share =>
        control.contains(
          document.elementFromPoint(
            box.left + box.width / 2,
            top + height * share,
          ),
        ),
      );
    })
  );
}

/** Presses Tab until the element has the focus. Fails unless it then shows, on a screen that fits. */
export async function reach(
  element: Locator,
  goal: Goal = 'control',
  timeout = PATIENCE_MS,
): Promise<void> {
  const page = element.page();
  async function advance(): Promise<string> {
    const keys = await element.evaluate(keysTo, goal, { timeout });
    if (typeof keys === 'string') return keys;
    for (const key of keys) await page.keyboard.press(key);
    if (keys.length > 0) return 'Tab keeps missing it';
    const [misfit] = await layoutFaults(page);
    if (misfit) return misfit;
    if (!(await element.evaluate(isFocusInSight))) return 'it is out of sight';
    return (await element.evaluate(keysTo, goal)).length === 0
      ? 'reached'
      : 'it loses the focus';
  }
  await element.waitFor({ timeout });
  await expect
    .poll(advance, {
      message: `reaching ${element} by keyboard`,
      intervals: [0, 0, 0, 50],
      timeout,
    })
    .toBe('reached');
}
