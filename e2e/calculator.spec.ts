import {
  button,
  checkbox,
  choose,
  expect,
  expectVerdict,
  field,
  figure,
  fillIn,
  launch,
  picker,
  screen,
  test,
  verdict,
} from './support/app';
import { enterSampleLift, markedCell } from './support/lifts';

test.beforeEach(async ({ page }) => {
  await launch(page, '/calculator');
  await enterSampleLift(page, 12000);
});

test('it shows its work between rows, and answers the next two questions', async ({ page }) => {
  await fillIn(page, { Radius: "40,01'" });
  await expect(screen(page)).toContainText('40.01 ft is between rows, so the 45 ft row applies');
  await expect(markedCell(page)).toHaveAccessibleName(/^65 ft boom at 45 ft: 20,000 lb/);
  await expect(screen(page)).toContainText('65 ft boom · 40.01 ft radius');
  await expect(figure(page, 'Heaviest green load here')).toHaveText('14,399 lb');
  await expect(figure(page, 'Farthest listed radius for this load')).toHaveText('55 ft');
});

test('a half-typed or foreign load names its fault and clears the result', async ({ page }) => {
  for (const [typed, message] of [
    ['20,00', 'A comma marks thousands'],
    ['12.000', 'Type 12000 or 12'],
    ['6 tons', 'pounds only'],
    ['', 'Load is required'],
  ]) {
    await fillIn(page, { Load: typed });
    await expect(page.getByRole('alert')).toContainText(message);
    await expectVerdict(page, 'none', /No verdict|Enter a load/);
    await expect(screen(page)).not.toContainText(/of net capacity|to spare/);
  }
});

test('a lift that is critical only by the gross method says so', async ({ page }) => {
  await fillIn(page, { Load: 14300 });
  await expectVerdict(page, 'green', '74.48%');
  await expect(screen(page)).toContainText(
    '75.5% of gross. Many sites class this as a critical lift.',
  );
  await expect(verdict(page)).toContainText('critical');
});

test('another crane brings its own boom lengths, deductions and result', async ({ page }) => {
  await checkbox(page, /^Main block/).click();
  await expect(figure(page, 'Net capacity')).toHaveText('18,150 lb');
  await choose(page, 'Crane type', 'Telescopic fixed cab (TSS)');
  await expect(picker(page, 'Boom length')).toHaveText('Choose');
  await expectVerdict(page, 'none', 'Choose a boom length');
  await choose(page, 'Boom length', '64 ft');
  await expect(field(page, 'Hook block')).toHaveValue('860');
  await expectVerdict(page, 'red', 'OVER CAPACITY');
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the headers stay pinned beside the marked cell', async ({ page }) => {
    await choose(page, 'Boom length', '110 ft');
    await fillIn(page, { Radius: 88 });
    await button(page, 'Notes').scrollIntoViewIfNeeded();
    await expect(markedCell(page)).toBeInViewport({ ratio: 0.95 });
    const cell = await markedCell(page).boundingBox();
    await expect
      .poll(async () => (await page.getByText('110 ft boom', { exact: true }).boundingBox()).x)
      .toBeCloseTo(cell.x, 0);
    expect((await page.getByText('90 ft', { exact: true }).boundingBox()).y).toBeCloseTo(
      cell.y,
      -1,
    );
  });

  test('field, verdict and button stay in view in the room that a keyboard leaves', async ({
    page,
  }) => {
    await field(page, 'Jib').click();
    await page.setViewportSize({ width: 320, height: 310 });
    for (const part of [field(page, 'Jib'), verdict(page), button(page, 'Save as lift plan')]) {
      await expect(part).toBeInViewport({ ratio: 0.95 });
    }
  });
});
