import {
  button,
  databaseReady,
  expect,
  heading,
  launch,
  presetStorage,
  rowsOf,
  screen,
  test,
} from './support/app';
import { saveNew, startSamplePlan } from './support/lifts';

test('a second tab says why it cannot open, and opens once the first is closed', async ({
  page,
  context,
}) => {
  await launch(page, '/');
  await databaseReady(page);
  const second = await context.newPage();
  await second.goto('/plans');
  await expect(screen(second)).toContainText('HookReady is open in another tab');
  await page.close();
  await button(second, 'Try again').click();
  await expect(screen(second)).toContainText('No lift plans yet.');
});

test('being killed in the middle of a write loses nothing that was saved', async ({ page }) => {
  await startSamplePlan(page);
  await saveNew(page);
  await page.evaluate(() => globalThis.previewSql.execAsync('BEGIN; DELETE FROM lift_plans;'));
  await page.goto('/plans');
  await expect(button(page, /^Rooftop unit/)).toBeVisible();
});

test('a database from a newer version is reported and left whole', async ({ page }) => {
  await startSamplePlan(page);
  await saveNew(page);
  await page.evaluate(() => globalThis.previewSql.execAsync('PRAGMA user_version = 99'));
  await page.goto('/');
  await expect(screen(page)).toContainText('saved by a newer version of HookReady');
  expect(await rowsOf(page, 'lift_plans')).toHaveLength(1);
});

test('damaged settings ask again only for what was lost, and Pro comes back', async ({ page }) => {
  await presetStorage(page, {
    'hookready.disclaimerAccepted': 'true',
    'hookready.targetExams': '["co',
    'hookready.latestDateSeen': '{}',
    'hookready.entitlement': '\u0000',
    'dev.store': '{"account":"pro"}',
  });
  await page.goto('/');
  await button(page, 'Continue').click();
  await expect(screen(page)).toContainText('Pro · lifetime');
});

test('a screen that fails offers another try and a way Home', async ({ page, complaints }) => {
  const rename = (from, to) =>
    page.evaluate(
      (sql) => globalThis.previewSql.execAsync(sql),
      `ALTER TABLE ${from} RENAME TO ${to}`,
    );
  await launch(page, '/calculators');
  await databaseReady(page);
  await rename('lift_plans', 'hidden');
  await button(page, /^Lift plans/).click();
  await button(page, 'Go to Home').click();
  await expect(heading(page, 'HookReady')).toBeVisible();

  await page.goto('/plans');
  await expect(screen(page)).toContainText('This screen could not be shown');
  await rename('hidden', 'lift_plans');
  await button(page, 'Try again').click();
  await expect(screen(page)).toContainText('No lift plans yet.');
  expect(complaints.splice(0).join()).toContain('no such table');
});
