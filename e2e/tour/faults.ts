import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function axeFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      node =>
        `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
    ),
  );
}

/** Controls that are too small for a thumb, and text or controls that the screen's edge cuts off. */
export function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const faults: string[] = [];
    const controls =
      'button, input, textarea, [role=radio], [role=switch], [role=checkbox], [role=tab]';
    const layer = document.querySelector('[role=dialog]') ?? document.body;
    const scrolls = (
      element: Element | null,
      way: 'overflowX' | 'overflowY',
    ): boolean =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element)[way]) ||
        scrolls(element.parentElement, way));

    for (const element of layer.querySelectorAll(`${controls}, [dir=auto]`)) {
      const box = element.getBoundingClientRect();
      if (
        box.width <= 1 ||
        element.closest('[aria-hidden=true]') ||
        !element.checkVisibility({ opacityProperty: true })
      )
        continue;
      const name = (element.ariaLabel ?? element.textContent).slice(0, 60);
      if (element.matches(controls) && Math.min(box.width, box.height) < 43.5)
        faults.push(`too small: ${name}`);
      if (
        (box.left < -1 || box.right > innerWidth + 1) &&
        !scrolls(element, 'overflowX')
      )
        faults.push(`cut at the side: ${name}`);
      if (
        (box.top < -1 || box.bottom > innerHeight + 1) &&
        !scrolls(element, 'overflowY')
      )
        faults.push(`out of reach: ${name}`);
    }
    return faults;
  });
}
