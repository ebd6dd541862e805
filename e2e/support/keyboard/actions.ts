import type { BrowserContext, Locator, Page } from '@playwright/test';

import { reach } from './reach';
import { watchForMotion } from './stillness';

/** Longer text is pasted, to save time. */
const MOST_KEYS_TYPED = 20;
/** A turn of the wheel this long means "as far as it goes". */
const FLING = 2000;

/** The list or page that scrolls on the screen in front. */
function scroller(page: Page): Locator {
  return page.locator('scroller=front');
}

/** Runs in the page, as a selector engine. */
export function scrollerEngine() {
  const queryAll = (root: Element) =>
    [...root.querySelectorAll('div')]
      .filter(
        view =>
          view.scrollHeight > view.clientHeight &&
          /auto|scroll/.test(getComputedStyle(view).overflowY) &&
          view.checkVisibility({ visibilityProperty: true }),
      )
      .sort((a, b) => b.clientHeight - a.clientHeight)
      .slice(0, 1);
  return { queryAll, query: (root: Element) => queryAll(root)[0] };
}

async function activate(
  this: Locator,
  { trial, timeout }: { trial?: boolean; timeout?: number } = {},
): Promise<void> {
  await reach(this, 'control', timeout);
  if (trial) return;
  const key = await this.evaluate(() => {
    const { role, localName } = document.activeElement!;
    if (/switch|checkbox|radio/.test(role ?? '')) return 'Space';
    return /input|textarea/.test(localName) ? null : 'Enter';
  });
  if (key) await this.page().keyboard.press(key);
}

/** The browser's own field, whose parts come in the order of its language: the British one, or the American. */
async function typeMoment(field: Locator, moment: string): Promise<void> {
  const { keyboard } = field.page();
  const [year, month, day, hour, minute] = moment.split(/\D/);
  const halfDayHour = String(Number(hour) % 12 || 12).padStart(2, '0');
  for (const parts of [
    [day, month, year, hour, minute],
    [month, day, year, halfDayHour, minute, Number(hour) < 12 ? 'A' : 'P'],
  ]) {
    for (const [place, part] of parts.entries()) {
      while (await field.evaluate(input => input.matches(':focus-within')))
        await keyboard.press('Shift+Tab');
      for (let tab = 0; tab <= place; tab++) await keyboard.press('Tab');
      await keyboard.type(part);
    }
    if ((await field.inputValue()) === moment) return;
  }
  throw new Error(`${field} does not take ${moment} from the keyboard`);
}

async function retype(this: Locator, text = ''): Promise<void> {
  const { keyboard } = this.page();
  await reach(this);
  if ((await this.getAttribute('type')) === 'datetime-local')
    return typeMoment(this, text);
  await keyboard.press('ControlOrMeta+a');
  if (text === '') await keyboard.press('Delete');
  else if (text.length > MOST_KEYS_TYPED || text.includes('\n'))
    await keyboard.insertText(text);
  else await keyboard.type(text);
}

async function setChecked(this: Locator, wanted: boolean): Promise<void> {
  if ((await this.isChecked()) !== wanted) await this.click();
}

const locatorActions: Partial<Locator> & ThisType<Locator> = {
  click: activate,
  fill: retype,
  clear() {
    return this.fill('');
  },
  setChecked,
  check() {
    return setChecked.call(this, true);
  },
  uncheck() {
    return setChecked.call(this, false);
  },
  focus() {
    return reach(this);
  },
  hover() {
    return reach(this, 'inside');
  },
  async press(key) {
    await reach(this);
    await this.page().keyboard.press(key);
  },
  async pressSequentially(text) {
    await reach(this);
    await this.page().keyboard.type(text);
  },
};

async function turnPage(page: Page, distance: number): Promise<void> {
  const list = scroller(page);
  await list.waitFor();
  if (!(await list.evaluate(view => view.contains(document.activeElement))))
    await reach(list, 'inside');
  const [back, forth] =
    Math.abs(distance) < FLING ? ['PageUp', 'PageDown'] : ['Home', 'End'];
  await page.keyboard.press(distance < 0 ? back : forth);
}

/**
 * Turns each click, fill and scroll on this device into key presses.
 * Locators share their methods, so it holds for the rest of the worker, which serves one project.
 */
export async function unplugPointer(
  context: BrowserContext,
  faults: string[],
): Promise<void> {
  context.on('page', page => {
    Object.assign(Object.getPrototypeOf(page.locator('html')), locatorActions);
    page.mouse.move = async () => {};
    page.mouse.wheel = (_across, down) => turnPage(page, down);
  });
  await context.exposeFunction('reportFault', (fault: string) =>
    faults.push(fault),
  );
  await context.addInitScript(`
    for (const type of ['pointerdown', 'wheel'])
      addEventListener(type, () => reportFault('A pointer was used'), true);
  `);
  await context.addInitScript(watchForMotion);
}
