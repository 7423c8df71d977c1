import {
  button,
  choose,
  confirm,
  expect,
  expectVerdict,
  figure,
  fillIn,
  heading,
  launch,
  radio,
  rowsOf,
  screen,
  setStore,
  test,
} from './support/app';
import { enterSampleLift, saveNew, shareImage, startSamplePlan } from './support/lifts';
import { play, spendFreeDay } from './support/quiz';

test('check 1: after 5 free answers the 6th opens the Paywall, and Home shows 0 left', async ({
  page,
}) => {
  await page.goto('/');
  for (const step of ['I understand and accept', 'Continue', 'Continue free'])
    await button(page, step).click();
  await spendFreeDay(page);
  await button(page, 'Start practice').click();
  await expect(heading(page, 'HookReady Pro')).toBeVisible();
  await button(page, 'Back').click();
  await expect(screen(page)).toContainText('0 of 5');

  await page.goto('/progress');
  await expect(screen(page)).toContainText('5Answered');
});

test('check 2: a new local day brings 5 questions again', async ({ page }) => {
  await page.clock.setSystemTime('2027-03-10T23:50:00-08:00');
  await launch(page, '/', { account: 'free' });
  await spendFreeDay(page);
  await page.clock.setSystemTime('2027-03-11T00:00:01-08:00');
  await expect(screen(page)).toContainText('5 of 5');
  await button(page, 'Start practice').click();
  await play(page, [true]);
});

for (const [check, load, percent, color, banner] of [
  [3, '12,000', '62.5%', 'green', 'SAFE — WITHIN CHART CAPACITY'],
  [4, '18,000', '93.75%', 'yellow', 'CAUTION — NEAR CAPACITY'],
  [5, '20,000', '104.17%', 'red', 'OVER CAPACITY — DO NOT LIFT.'],
]) {
  test(`check ${check}: ${load} lb on a net 19,200 lb is ${percent} and ${color}`, async ({
    page,
  }) => {
    await launch(page, '/calculator', { account: 'free' });
    await enterSampleLift(page, load);
    await expect(figure(page, 'Gross capacity')).toHaveText('20,000 lb');
    await expect(figure(page, 'Net capacity')).toHaveText('19,200 lb');
    await expectVerdict(page, color, `${banner}${percent} of net capacity`);
    await expect(screen(page)).toContainText('The manufacturer’s chart always governs.');
  });
}

test('check 6: a radius beyond the chart gives its message and no verdict', async ({ page }) => {
  await launch(page, '/calculator', { account: 'free' });
  await enterSampleLift(page, 12000);
  await fillIn(page, { Radius: 56 });
  await expectVerdict(page, 'none', 'Radius outside chart — no capacity.');
  await expect(screen(page)).not.toContainText('net capacity');
  await expect(button(page, 'Save as lift plan')).toBeDisabled();
});

test('check 7: a lift at 80% saves as a critical plan, and Share makes an image', async ({
  page,
}, testInfo) => {
  await launch(page, '/calculator');
  await enterSampleLift(page, 15360);
  await button(page, 'Save as lift plan').click();
  await fillIn(page, { Title: 'Rooftop unit' });
  await saveNew(page);
  await expectVerdict(page, 'yellow', '80% of net capacity');
  const { image } = await shareImage(page, testInfo.outputPath('summary.png'));
  expect(image.height).toBeGreaterThan(600);

  await page.goto('/plans');
  await expect(button(page, /^Rooftop unit/)).toContainText('CRITICAL');
});

test('check 8: 35 mph is red, and forces a linked plan to no-go', async ({ page }) => {
  await startSamplePlan(page);
  await radio(page, 'Go').click();
  await saveNew(page);
  expect(await rowsOf(page, 'lift_plans')).toMatchObject([{ decision: 'go' }]);

  await page.goto('/wind');
  await fillIn(page, { 'Wind speed': 35 });
  await expectVerdict(page, 'red', /cease operations/i);
  await button(page, 'Apply to a lift plan').click();
  await button(page, /^Rooftop unit/).click();
  await expect(screen(page)).toContainText('Forced to no-go. Wind is above 30 mph.');
  await expect(radio(page, 'Go')).toBeDisabled();
  expect(await rowsOf(page, 'lift_plans')).toMatchObject([{ decision: 'no_go', windMph: 35 }]);
});

test('check 9: 40,000 lb on a 4 × 4 ft pad fails on soft clay', async ({ page }) => {
  await launch(page, '/pad');
  await choose(page, 'Soil type', 'Soft clay');
  await fillIn(page, { 'Maximum outrigger load': '40,000', 'Pad width': 4, 'Pad length': 4 });
  await expectVerdict(page, 'red', 'FAIL');
  await expect(figure(page, 'Bearing pressure')).toHaveText('2,500 psf');
  await expect(figure(page, 'Minimum pad area')).toHaveText('40 ft²');
  await expect(figure(page, 'Side of a square pad')).toHaveText('6.33 ft');
});

test('check 10: 6 broken wires in one lay fail a running rope', async ({ page }) => {
  await launch(page, '/ropes/new');
  await expect(radio(page, 'Running')).toBeChecked();
  await fillIn(page, { 'Broken wires in one lay': 6 });
  await expectVerdict(page, 'red', 'FAIL');
  await expect(page.getByRole('listitem')).toHaveText(['6 or more broken wires in one lay']);
});

test('check 11: deleting the only plan shows the empty list', async ({ page }) => {
  await startSamplePlan(page);
  await saveNew(page);
  await page.goto('/plans');
  await button(page, /^Rooftop unit/).click();
  await button(page, 'Delete').click();
  await confirm(page, 'Cancel');
  expect(await rowsOf(page, 'lift_plans')).toHaveLength(1);
  await button(page, 'Delete').click();
  await confirm(page, 'Delete');
  await expect(screen(page)).toContainText('No lift plans yet.');
});

for (const [account, status] of Object.entries({
  free: 'Free plan',
  trial: 'Trial · 72 hours left',
  pro: 'Pro · lifetime',
})) {
  test(`check 12: Restore with no connection shows the error and leaves ${account} unchanged`, async ({
    page,
  }) => {
    await launch(page, '/settings', { account });
    await expect(button(page, /^Your plan/)).toContainText(status);
    await setStore(page, 'behavior', 'failing');
    await button(page, 'Restore purchases').click();
    await expect(page.getByRole('alert')).toHaveText('Store unreachable — try again');
    await page.reload();
    await expect(button(page, /^Your plan/)).toContainText(status);
  });
}
