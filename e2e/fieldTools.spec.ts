import signals from '../src/data/signals.json';
import { AWKWARD_TEXT } from '../test/support/records';
import {
  button,
  checkbox,
  choose,
  confirm,
  expect,
  expectVerdict,
  field,
  figure,
  fillIn,
  launch,
  radio,
  rejectWrites,
  rowsOf,
  screen,
  test,
} from './support/app';
import { saveNew } from './support/lifts';

test('wind gives force, reduced capacity and the long-boom warning, and starts a plan', async ({
  page,
}) => {
  await launch(page, '/wind');
  await fillIn(page, { 'Wind speed': 10 });
  await expectVerdict(page, 'none', 'Add sail area');
  await fillIn(page, {
    'Wind speed': '25 mph',
    'Boom length': 160,
    'Sail area': 400,
    'Rated capacity': '19,2',
  });
  await expectVerdict(page, 'none', 'No verdict');
  await fillIn(page, { 'Rated capacity': '19,200' });
  await expectVerdict(page, 'yellow', /reduce, per manufacturer/i);
  await expect(figure(page, 'Wind force')).toHaveText('768 lb');
  await expect(figure(page, 'Reduced capacity')).toHaveText('18,432 lb');
  await expect(screen(page)).toContainText('Long boom');
  await button(page, 'Apply to a lift plan').click();
  await button(page, 'New lift plan').click();
  await expect(field(page, 'Sail area')).toHaveValue('400');
});

test('a pad that looks like inches gets no pass until it is confirmed', async ({ page }) => {
  await launch(page, '/pad');
  await choose(page, 'Soil type', 'Soft clay');
  await fillIn(page, { 'Maximum outrigger load': 40000, 'Pad width': 24, 'Pad length': 24 });
  await expectVerdict(page, 'none', 'Feet, not inches?');
  await button(page, 'Yes, 24 ft × 24 ft').click();
  await expectVerdict(page, 'green', 'PASS');
  await fillIn(page, { 'Pad width': 0 });
  await expect(page.getByRole('alert')).toHaveText('Must be more than 0');
  await expectVerdict(page, 'none', 'Needs');
});

test('a rope inspection is saved, reloaded, edited and deleted', async ({ page }) => {
  await launch(page, '/ropes/new');
  await fillIn(page, { 'Rope ID': AWKWARD_TEXT, Diameter: '1-1/8', 'Broken wires in one lay': 2 });
  await expectVerdict(page, 'yellow', 'MARGINAL');
  await saveNew(page);

  await page.goto('/ropes');
  await button(page, /MARGINAL/).click();
  await expect(field(page, 'Rope ID')).toHaveValue(AWKWARD_TEXT);
  await checkbox(page, 'Kink').click();
  await radio(page, 'Severe').click();
  await expect(page.getByRole('listitem')).toHaveText(['Severe corrosion', 'Kink']);
  await button(page, 'Save').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /FAIL/).click();
  await button(page, 'Delete').click();
  await confirm(page, 'Delete');
  await expect(screen(page)).toContainText('No inspections yet.');
});

test('a checklist survives a failed write and a restart, and opens from history', async ({
  page,
}) => {
  await launch(page, '/checklists/new');
  await rejectWrites(page, true);
  await fillIn(page, { 'Crane label': 'Unit 12' });
  await expect(page.getByRole('alert')).toContainText('Could not store');
  await rejectWrites(page, false);
  await radio(page, 'Defect').last().click();
  await expect.poll(() => rowsOf(page, 'checklists')).toHaveLength(1);

  await page.goto('/checklists');
  await button(page, /^Unit 12.*Unfinished/).click();
  await button(page, 'Complete checklist').click();
  await expect(page.getByRole('alert')).toContainText([
    'Defect note is required',
    '17 items still to mark',
  ]);
  for (let item = 0; item < 17; item += 1)
    await radio(page, item % 5 ? 'OK' : 'N/A')
      .nth(item)
      .click();
  await fillIn(page, { 'Defect note': AWKWARD_TEXT });
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(field(page, 'Defect note')).toBeInViewport({ ratio: 0.95 });
  await button(page, 'Complete checklist').click();
  await expectVerdict(page, 'red', '1 defect');

  await page.goto('/checklists');
  await button(page, /^Unit 12 Completed.*1 defect/).click();
  await expect(screen(page)).toContainText(AWKWARD_TEXT);
});

test('through flips, swipes and buttons, each flashcard’s picture matches its name', async ({
  page,
}) => {
  await launch(page, '/signals');
  const picture = page.getByRole('img', { name: /^A signal person/ });
  const nameByPicture = {};
  for (const { name } of signals) {
    await button(page, name).click();
    nameByPicture[await picture.innerHTML()] = name;
    await button(page, 'Back').click();
  }

  async function swipe(from, to) {
    await page.mouse.move(from, 380);
    await page.mouse.down();
    await page.mouse.move(to, 380, { steps: 8 });
    await page.mouse.up();
  }

  await button(page, 'Flashcards').click();
  const seen = new Set();
  async function flipAndCheck(number, flip) {
    await expect(screen(page).getByText(`${number} of 12`, { exact: true })).toBeVisible();
    const name = nameByPicture[await picture.innerHTML()];
    await flip();
    await expect(screen(page).getByRole('heading', { level: 2 })).toHaveText(name);
    seen.add(name);
  }

  for (let number = 1; number <= 12; number += 2) {
    await flipAndCheck(number, () => picture.click({ force: true }));
    await swipe(320, 60);
    await flipAndCheck(number + 1, () => button(page, 'Flip').click());
    await button(page, 'Next').click();
  }
  expect(seen.size).toBe(12);
  await swipe(60, 320);
  await flipAndCheck(12, () => button(page, 'Flip').click());
});
