import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/app';
import { tour } from './support/tour';

function smallTargets() {
  const controls =
    'main :is(button, input, textarea, [role=radio], [role=checkbox], [role=combobox])';
  return [...document.querySelectorAll(controls)]
    .filter(
      ({ offsetWidth, offsetHeight }) =>
        offsetHeight > 0 && Math.min(offsetWidth, offsetHeight) < 48,
    )
    .map((control) => control.ariaLabel ?? control.textContent);
}

for (const [width, height, colorScheme] of [
  [320, 568, 'light'],
  [820, 1180, 'dark'],
]) {
  test.describe(`${width} × ${height}, ${colorScheme}`, () => {
    test.use({ viewport: { width, height }, colorScheme });

    test('every screen passes axe and has targets of 48 points or more', async ({ page }) => {
      test.setTimeout(600_000);
      await tour(page, async (stop) => {
        // The dropdown library gives no way to name its list's dialog.
        const excused = stop === 'calculator-picker' ? ['aria-dialog-name'] : [];
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .disableRules(excused)
          .analyze();
        const serious = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
        expect.soft(serious, stop).toEqual([]);
        expect.soft(await page.evaluate(smallTargets), stop).toEqual([]);
      });
    });
  });
}
