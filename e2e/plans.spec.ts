import { AWKWARD_TEXT } from '../test/support/records';
import {
  button,
  choose,
  confirm,
  expect,
  expectVerdict,
  field,
  fillIn,
  heading,
  launch,
  picker,
  radio,
  rejectWrites,
  rowsOf,
  screen,
  test,
} from './support/app';
import { enterSampleLift, pixelsOf, saveNew, shareImage, startSamplePlan } from './support/lifts';

test('a plan is made from nothing, reopened, edited and listed with its new figures', async ({
  page,
}) => {
  await launch(page, '/plans');
  await button(page, 'New lift plan').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText([
    'Title is required',
    'Radius is required',
    'Load is required',
  ]);
  await enterSampleLift(page, 12000);
  await fillIn(page, { Title: AWKWARD_TEXT, Notes: `${AWKWARD_TEXT}\nSecond line` });
  await button(page, 'Save').dblclick();
  await expect(button(page, 'Delete')).toBeVisible();
  await expect(page).not.toHaveURL(/plans\/new/);

  await page.goto('/plans');
  await button(page, /O'Neil/).click();
  await expect(field(page, 'Title')).toHaveValue(AWKWARD_TEXT);
  await expect(field(page, 'Notes')).toHaveValue(`${AWKWARD_TEXT}\nSecond line`);
  await fillIn(page, { Load: 18000 });
  await button(page, 'Save').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /O'Neil/)).toContainText('93.75%');
});

test('an overload forces no-go, which stays until Go is picked again', async ({ page }) => {
  await startSamplePlan(page);
  await expect(radio(page, 'No-go')).toBeChecked();
  await radio(page, 'Go').click();
  await fillIn(page, { Load: 19201 });
  await expect(screen(page)).toContainText('Forced to no-go. The load is 1 lb over net capacity.');
  await fillIn(page, { Load: 12000 });
  await expectVerdict(page, 'green', '62.5%');
  await expect(radio(page, 'No-go')).toBeChecked();
});

test('leaving with unsaved changes asks first, but deleting asks only once', async ({ page }) => {
  await startSamplePlan(page);
  await button(page, 'Back').click();
  await confirm(page, 'Keep editing');
  await saveNew(page);
  await fillIn(page, { Title: 'Changed' });
  await button(page, 'Back').click();
  await confirm(page, 'Discard changes');
  await expect(heading(page, 'HookReady')).toBeVisible();

  await page.goto('/plans');
  await button(page, /^Rooftop unit/).click();
  await fillIn(page, { Title: 'Changed again' });
  await button(page, 'Delete').click();
  await confirm(page, 'Delete');
  await expect(screen(page)).toContainText('No lift plans yet.');
});

test('a rejected write shows an error, keeps the form and does not say Saved', async ({ page }) => {
  await startSamplePlan(page);
  await rejectWrites(page, true);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Could not store');
  await expect(page.getByText('Saved', { exact: true })).toHaveCount(0);
  await rejectWrites(page, false);
  await saveNew(page);
  expect(await rowsOf(page, 'lift_plans')).toMatchObject([
    { title: 'Rooftop unit', loadLb: 12000 },
  ]);
});

test('the last boom length can be chosen at the bottom of a small screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await startSamplePlan(page);
  await picker(page, 'Boom length').evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await choose(page, 'Boom length', '110 ft');
  await expect(picker(page, 'Boom length')).toHaveText('110 ft');
});

for (const time of ['00:30', '23:30']) {
  test(`March 10 picked at ${time} Pacific is March 10 in the form, image and list`, async ({
    page,
  }, testInfo) => {
    await page.clock.setSystemTime(`2027-03-01T${time}:00-08:00`);
    await startSamplePlan(page);
    await picker(page, 'Date').click();
    await page.getByLabel('Pick a date').fill('2027-03-10');
    await expect(picker(page, 'Date')).toHaveText('March 10, 2027');
    await saveNew(page);
    const { words } = await shareImage(page, testInfo.outputPath('summary.png'));
    expect(words).toMatch(/March 10, 2027.*Wind not checked/s);
    await page.goto('/plans');
    await expect(button(page, /^Rooftop unit/)).toContainText('March 10, 2027');
  });
}

test.describe('in dark mode on a small phone', () => {
  test.use({ colorScheme: 'dark', viewport: { width: 320, height: 568 } });

  test('the image of the longest plan is current, opaque and whole', async ({ page }, testInfo) => {
    const title = 'W'.repeat(80);
    const notes =
      'Barricade the swing radius and keep two tag lines on the load. '.repeat(16).slice(0, 997) +
      'END';
    await startSamplePlan(page);
    await saveNew(page);
    await fillIn(page, {
      Title: title,
      Notes: notes,
      Load: 18000,
      'Wind speed': 35,
      'Sail area': 200,
    });
    const { image, words } = await shareImage(page, testInfo.outputPath('summary.png'));

    for (const text of [
      title,
      notes,
      '93.75%',
      'CAUTION',
      'CRITICAL LIFT',
      'NO-GO',
      'Wind is above 30 mph',
      'For training only',
    ]) {
      expect(words).toContain(text);
    }
    const { width, height, data } = image;
    expect(height / width).toBeLessThan(1.6);
    expect(data.every((byte, index) => index % 4 < 3 || byte === 255)).toBe(true);
    const [white, red, yellow, disclaimerPanel] = [0xffffffff, 0xb42323ff, 0xffc933ff, 0xeef2f7ff];
    expect(pixelsOf(image, red)).toBeGreaterThan(20_000);
    expect(pixelsOf(image, yellow)).toBeGreaterThan(10_000);
    expect(pixelsOf(image, disclaimerPanel, height - 80)).toBeGreaterThan(15_000);
    expect(pixelsOf(image, white, height - 20)).toBe(20 * width);
  });
});
