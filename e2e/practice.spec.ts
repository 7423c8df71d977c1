import {
  button,
  checkbox,
  choose,
  confirm,
  expect,
  field,
  figure,
  heading,
  launch,
  picker,
  radio,
  rejectWrites,
  rowsOf,
  screen,
  tab,
  test,
  verdict,
} from './support/app';
import { markedCell } from './support/lifts';
import {
  enterAnswer,
  options,
  play,
  shownQuestion,
  startWith,
  stem,
  submitAnswer,
} from './support/quiz';

test('a set is scored, reviewed and recorded, and feeds the one-tap sets', async ({ page }) => {
  await launch(page, '/practice');
  await checkbox(page, 'Regulations').click();
  await button(page, 'Fewer').click();
  await button(page, 'Start').click();
  await checkbox(page, 'Bookmark').click();
  const asked = await play(page, [true, false, true, true, false]);
  await expect(screen(page)).toContainText(/3 of 5 correct.*Regulations3 of 5/);
  await button(page, 'Review wrong answers').click();
  await expect(heading(page, 'Review 1 of 2')).toBeVisible();
  await expect(screen(page)).toContainText(asked[1].explanation);

  await page.goto('/progress');
  await expect(screen(page)).toContainText(/60%.*5Answered1 day.*5 of \d+ seen/s);
  await button(page, 'Practice Regulations').click();
  const fresh = await shownQuestion(page, 1);
  expect(fresh.topic).toBe('regulations');
  expect(asked).not.toContain(fresh);

  for (const [shortcut, expected] of Object.entries({
    'Missed, 2': [asked[1], asked[4]],
    'Bookmarks, 1': [asked[0]],
  })) {
    await page.goto('/practice');
    await button(page, shortcut).click();
    expect(
      await play(
        page,
        expected.map(() => true),
      ),
    ).toEqual(expected);
  }
});

test('setup starts on the target exam, and few matches give a short set', async ({ page }) => {
  await launch(page, '/practice', { exams: ['TSS'] });
  await expect(picker(page, 'Exam')).toHaveText('Telescopic fixed cab (TSS)');
  await checkbox(page, 'Percent of capacity').click();
  const matches = (await page.getByText(/^\d questions match/).textContent())[0];
  await button(page, 'Start').click();
  await expect(heading(page, `Question 1 of ${matches}`)).toBeVisible();
});

test('a chart question gives nothing away, then names the slip and opens in the calculator', async ({
  page,
}) => {
  await launch(page, '/');
  const question = await startWith(
    page,
    (each) => !each.options && each.stem.includes('What is the net capacity') && each.working.lift,
  );
  await button(page, 'Deductions').click();
  await expect(screen(page)).toContainText('Line pull per part');
  await button(page, 'Notes').click();
  await expect(screen(page)).toContainText('A blank cell means no lifting');
  await expect(markedCell(page)).toHaveCount(0);

  const [slip] = question.working.slips;
  await field(page, 'Your answer').fill(`${slip.value.toLocaleString('en-US')} lbs`);
  await button(page, 'Submit').click();
  await expect(page.getByRole('alert')).toHaveText(slip.message);
  await expect(screen(page)).toContainText(question.working.steps.at(-1));
  await expect(markedCell(page)).toHaveCount(1);

  await button(page, 'Open in calculator').click();
  await expect(figure(page, 'Net capacity')).toHaveText(
    `${question.numericAnswer.toLocaleString('en-US')} lb`,
  );
  await button(page, 'Back').click();
  await expect(verdict(page)).toHaveText('Wrong');
});

for (const format of ['Multiple choice', 'Typed']) {
  test(`a ${format.toLowerCase()} drill resumes, counts, and is reviewed as it was asked`, async ({
    page,
  }) => {
    await launch(page, '/practice');
    await radio(page, 'Chart drills').click();
    await choose(page, 'Exam', 'Lattice boom truck (LBT)');
    await radio(page, format).click();
    await button(page, 'Start drill').click();
    const asked = await play(page, [false, true]);
    const third = await shownQuestion(page, 3);
    await page.reload();
    expect(await submitAnswer(page, 3)).toEqual(third);
    expect(third).toMatchObject({
      exam: 'LBT',
      options: format === 'Typed' ? null : expect.any(Array),
    });
    await button(page, 'Finish').click();
    await expect(screen(page)).toContainText('2 of 3 correct');

    await page.goto('/progress');
    await expect(screen(page)).toContainText('3Answered');
    await button(page, /^Past results/).click();
    await button(page, /^LBT chart drill/).click();
    await button(page, 'Review wrong answers').click();
    await expect(stem(page)).toHaveText(asked[0].stem);
  });
}

test('a timed set killed after 7 of 20 resumes at 8, with its option order and deadline', async ({
  page,
}) => {
  await page.clock.setFixedTime('2027-03-10T12:00:00Z');
  await launch(page, '/practice');
  await checkbox(page, 'Hazards').click();
  await checkbox(page, 'Timed').click();
  await button(page, 'More').dblclick();
  await button(page, 'Start').click();
  await play(page, Array(7).fill(true));
  await shownQuestion(page, 8);
  const order = await options(page).allTextContents();

  await page.clock.setFixedTime('2027-03-10T12:04:30Z');
  await page.goto('/');
  await button(page, /^Continue: Core practice/).click();
  await expect(heading(page, 'Question 8 of 20')).toBeVisible();
  await expect(options(page)).toHaveText(order);
  await expect(screen(page)).toContainText('14:30 left');

  await page.clock.setFixedTime('2027-03-10T12:19:00Z');
  await expect(screen(page)).toContainText('7 of 20 correct');
});

test('repeated taps start one set, record one answer and skip nothing', async ({ page }) => {
  await launch(page, '/', { account: 'free' });
  await button(page, 'Start practice').dblclick();
  await enterAnswer(page, await shownQuestion(page, 1), true);
  await button(page, 'Submit').click({ clickCount: 3, delay: 40 });
  await expect(verdict(page)).toHaveText('Correct');
  await button(page, 'Next').click({ clickCount: 3, delay: 40 });
  await expect(heading(page, 'Question 2 of 5')).toBeVisible();
  expect(await rowsOf(page, 'sessions')).toHaveLength(1);
  expect(await rowsOf(page, 'attempts')).toHaveLength(1);
  expect(await rowsOf(page, 'daily_usage')).toMatchObject([{ answered: 1 }]);
});

test('an unreadable or unstored answer is kept, and spends nothing', async ({ page }) => {
  await launch(page, '/', { account: 'free' });
  const question = await startWith(
    page,
    (each) => each.unit === 'lb' && !each.options && each.chartRef,
  );
  await field(page, 'Your answer').fill('9 tons');
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(field(page, 'Your answer')).toBeInViewport({ ratio: 0.95 });
  await button(page, 'Submit').click();
  await expect(page.getByRole('alert').last()).toHaveText('Enter this in pounds only');

  await enterAnswer(page, question, true);
  await rejectWrites(page, true);
  await button(page, 'Submit').click();
  await expect(page.getByRole('alert')).toContainText('Could not store');
  await expect(field(page, 'Your answer')).toHaveValue(String(question.numericAnswer));
  expect(await rowsOf(page, 'daily_usage')).toEqual([]);

  await rejectWrites(page, false);
  await submitAnswer(page, 1);
  expect(await rowsOf(page, 'daily_usage')).toMatchObject([{ answered: 1 }]);
});

test('resetting progress asks first, and refills no free answers', async ({ page }) => {
  await launch(page, '/', { account: 'free' });
  await button(page, 'Start practice').click();
  await play(page, [true, true]);
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await button(page, 'Reset progress').click();
  await confirm(page, 'Reset');
  await button(page, 'Back').click();
  await expect(screen(page)).toContainText('3 of 5');
  await tab(page, 'Progress').click();
  await expect(screen(page)).toContainText('No questions answered yet — start a practice set.');
  await button(page, 'Go to Practice').click();
  await expect(screen(page)).toContainText('3 in this set');
});

test('an unfinished set outlasts a new one, and can be ended early', async ({ page }) => {
  await launch(page, '/');
  await button(page, 'Start practice').click();
  await play(page, [true, false]);
  await button(page, 'Back').click();
  await button(page, 'Start practice').click();
  await button(page, 'Back').click();
  await expect(button(page, /^Continue/)).toHaveCount(2);
  await button(page, /^Continue/)
    .last()
    .click();
  await button(page, 'End set early').click();
  await confirm(page, 'End set');
  await expect(screen(page)).toContainText('1 of 2 correct');
});
