import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const CONTROLS =
  'button, a[href], input, select, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=link]';

/** axe finds nothing serious, every control has a 44-point target, and nothing spills out sideways. */
export async function expectAccessible(page, label = page.url()) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.any[0]?.message ?? ''}`),
    );
  const misfits = await page.locator(CONTROLS).evaluateAll((controls) =>
    controls
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
      .map((control) => [control, (control.closest('label') ?? control).getBoundingClientRect()])
      .filter(([, box]) => box.width < 43.5 || box.height < 43.5)
      .map(
        ([control, box]) =>
          `${Math.round(box.width)}×${Math.round(box.height)}: ${control.ariaLabel ?? control.textContent}`,
      ),
  );
  const spill = await page.evaluate(() => document.documentElement.scrollWidth - innerWidth);
  expect.soft({ serious, misfits, spill }, label).toEqual({ serious: [], misfits: [], spill: 0 });
}
