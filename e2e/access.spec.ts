import {
  button,
  choose,
  confirm,
  expect,
  expectVerdict,
  field,
  figure,
  fillIn,
  heading,
  launch,
  radio,
  rowsOf,
  screen,
  setStore,
  test,
  verdict,
} from './support/app';
import { saveNew, shareImage, startSamplePlan } from './support/lifts';
import { enterAnswer, play, shownQuestion, spendFreeDay } from './support/quiz';

const FREE = { account: 'free' };
const paywall = (page) => heading(page, 'HookReady Pro');

test('no address gets past the disclaimer, and the trial ends onboarding', async ({ page }) => {
  await page.goto('/wind');
  await button(page, 'I understand and accept').click();
  await button(page, 'Continue').click();
  await button(page, 'Start 3-day trial').click();
  await expect(heading(page, 'Wind derator')).toBeVisible();
});

test('a free user reaches no locked feature by its address', async ({ page }) => {
  await launch(page, '/', FREE);
  for (const address of [
    '/wind',
    '/pad',
    '/ropes/new',
    '/checklists/new',
    '/plans/new',
    '/plans/new?radiusFt=20&loadLb=5',
    '/flashcards',
  ]) {
    await page.goto(address);
    await expect(paywall(page)).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(0);
  }
  for (const address of ['/plans/x', '/ropes/x', '/checklists/x', '/quiz/x', '/results/x']) {
    await page.goto(address);
    await expect(screen(page)).toContainText('Not found');
  }
  await page.goto('/practice');
  await radio(page, 'Mock exam').click();
  await button(page, 'Start mock exam').click();
  await expect(paywall(page)).toBeVisible();
});

test('no locked value is under the blur', async ({ page }) => {
  await launch(page, '/rigging', FREE);
  await expect(button(page, 'Unlock with Pro')).toHaveCount(3);
  await expect(screen(page)).toContainText('1.414');
  const lockedValues = [/19,600/, /4\.75/, /75% of vertical/];
  for (const value of lockedValues)
    expect(await page.locator('#root').innerHTML()).not.toMatch(value);
  await setStore(page, 'account', 'pro');
  for (const value of lockedValues) await expect(screen(page)).toContainText(value);
});

test('a Pro chart gives a free user gross capacity, and its verdict right after buying', async ({
  page,
}) => {
  await launch(page, '/calculator?boomLengthFt=65&radiusFt=30&loadLb=1000', FREE);
  await choose(page, 'Configuration', 'On rubber, 360° (Pro)');
  await expectVerdict(page, 'none', 'need Pro');
  await expect(figure(page, 'Gross capacity')).toContainText('lb');
  await expect(screen(page)).not.toContainText('Net capacity');
  await button(page, 'Unlock with Pro').click();
  await button(page, 'Buy lifetime · $29.99').click();
  await expectVerdict(page, 'green', 'SAFE');
});

test('the sixth drill answer opens the Paywall, and is kept for after the trial starts', async ({
  page,
}) => {
  await launch(page, '/practice', FREE);
  await radio(page, 'Chart drills').click();
  await button(page, 'Start drill').click();
  await play(page, Array(5).fill(true));
  await enterAnswer(page, await shownQuestion(page, 6), true);
  await button(page, 'Submit').click();
  await expect(paywall(page)).toBeVisible();
  expect(await rowsOf(page, 'attempts')).toHaveLength(5);
  await button(page, 'Start 3-day trial').click();
  await button(page, 'Submit').click();
  await expect(verdict(page)).toHaveText('Correct');
});

test('a clock a year ahead, then corrected, gives five again the next day', async ({ page }) => {
  await page.clock.setSystemTime('2028-03-10T12:00:00-08:00');
  await launch(page, '/', FREE);
  await spendFreeDay(page);
  await page.clock.setSystemTime('2027-03-10T12:00:00-08:00');
  await expect
    .poll(() => rowsOf(page, 'daily_usage'))
    .toMatchObject([{ date: '2027-03-10', answered: 5 }]);
  await page.clock.setSystemTime('2027-03-09T12:00:00-08:00');
  await page.reload();
  await expect(screen(page)).toContainText('0 of 5');
  await page.clock.setSystemTime('2027-03-11T12:00:00-08:00');
  await expect(screen(page)).toContainText('5 of 5');
});

for (const [timezoneId, midnight] of Object.entries({
  'Pacific/Kiritimati': '2027-03-10T10:00:00Z',
  'Pacific/Pago_Pago': '2027-03-11T11:00:00Z',
})) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('the free day turns at local midnight, not at UTC’s', async ({ page }) => {
      await page.clock.setFixedTime(Date.parse(midnight) - 23 * 3_600_000);
      await launch(page, '/', FREE);
      await spendFreeDay(page);
      await page.clock.setFixedTime(Date.parse(midnight) - 1);
      await page.reload();
      await expect(screen(page)).toContainText('0 of 5');
      await page.clock.setFixedTime(midnight);
      await expect(screen(page)).toContainText('5 of 5');
    });
  });
}

test('a trial ends at 72 hours with no restart, and no clock or restore revives it', async ({
  page,
}) => {
  await page.clock.setFixedTime('2027-03-10T12:00:00Z');
  await launch(page, '/upgrade', FREE);
  await button(page, 'Start 3-day trial').click();
  await expect(screen(page)).toContainText('72 hours left');
  await page.clock.setFixedTime('2027-03-13T11:59:59Z');
  await expect(screen(page)).toContainText('1 hour left');
  await page.clock.setFixedTime('2027-03-13T12:00:00Z');
  await expect(screen(page)).toContainText('trial ended5 of 5');

  await page.clock.setFixedTime('2027-03-11T12:00:00Z');
  await page.goto('/wind');
  await button(page, 'Restore purchases').click();
  await expect(screen(page)).toContainText('No Pro purchase found');
  await expect(button(page, 'Start 3-day trial')).toHaveCount(0);
});

test('after the trial an open form still saves, and its plan can be shared and deleted', async ({
  page,
}, testInfo) => {
  await page.clock.setSystemTime('2027-03-10T12:00:00Z');
  await startSamplePlan(page, { account: 'trial' });
  await page.clock.setSystemTime('2027-03-14T12:00:00Z');
  await page.waitForFunction(() => localStorage['hookready.entitlement'].includes('free'));
  await fillIn(page, { Notes: 'Typed after the trial' });
  await saveNew(page);
  await expect(field(page, 'Title')).toHaveCount(0);

  await page.goto('/plans');
  await button(page, /^Rooftop unit/).click();
  expect((await shareImage(page, testInfo.outputPath('summary.png'))).words).toContain(
    'Typed after the trial',
  );
  await button(page, 'Delete').click();
  await confirm(page, 'Delete');
  await button(page, 'New lift plan').click();
  await expect(paywall(page)).toBeVisible();
});

test('cancelled is silent, pending grants nothing until approved, and a refund locks again', async ({
  page,
}) => {
  await launch(page, '/pad', { ...FREE, behavior: 'cancelled' });
  await button(page, /^Buy lifetime/).click();
  await expect(button(page, /^Buy lifetime/)).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await setStore(page, 'behavior', 'pending');
  await button(page, /^Buy lifetime/).click();
  await expect(screen(page)).toContainText('Waiting for approval');
  await setStore(page, 'account', 'pro');
  await expect(heading(page, 'Outrigger pad')).toBeVisible();
  await setStore(page, 'account', 'refunded');
  await expect(paywall(page)).toBeVisible();
});

test('a store that never answers shows busy, then the error', async ({ page }) => {
  await page.clock.install();
  await launch(page, '/upgrade', { ...FREE, behavior: 'silent' });
  await button(page, 'Buy lifetime').click();
  await expect(button(page, 'Buy lifetime')).toHaveAttribute('aria-busy', 'true');
  await expect(button(page, 'Restore purchases')).toBeDisabled();
  await page.clock.fastForward('06:00');
  await expect(page.getByRole('alert')).toHaveText('Store unreachable — try again');
  await expect(button(page, 'Buy lifetime')).toBeEnabled();
});

for (const behavior of ['failing', 'silent']) {
  test(`cached Pro opens with no flash of the Paywall when the store is ${behavior}`, async ({
    page,
  }) => {
    await launch(page, '/');
    await expect(screen(page)).toContainText('Pro · lifetime');
    await setStore(page, 'behavior', behavior);
    await page.addInitScript(() => {
      const watch = () =>
        (globalThis.sawPaywall ||= document.body?.textContent.includes('HookReady Pro'));
      new MutationObserver(watch).observe(document, { subtree: true, childList: true });
    });
    await page.goto('/wind');
    await expect(heading(page, 'Wind derator')).toBeVisible();
    expect(await page.evaluate(() => globalThis.sawPaywall)).toBe(false);
  });
}
