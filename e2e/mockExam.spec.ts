import {
  button,
  checkbox,
  confirm,
  expect,
  heading,
  launch,
  radio,
  rejectWrites,
  rowsOf,
  screen,
  test,
} from './support/app';
import { enterAnswer, options, shownQuestion } from './support/quiz';

async function startMock(page, exam) {
  await launch(page, '/practice', { exams: [exam] });
  await radio(page, 'Mock exam').click();
  await button(page, 'Start mock exam').click();
}

test('a whole core mock gets exactly the score that it was answered for', async ({ page }) => {
  test.slow();
  await startMock(page, 'core');
  const right = { site: 0, operations: 0, technical: 0, charts: 0 };
  for (let number = 1; number <= 95; number += 1) {
    const question = await shownQuestion(page, number);
    await enterAnswer(page, question, number % 4 > 0);
    if (number % 4 > 0) right[question.domain] += 1;
    if (number === 4) await checkbox(page, 'Flag').click();
    await expect(heading(page, /^(Explanation|Worked solution)$/)).toHaveCount(0);
    await button(page, number < 95 ? 'Next' : 'Finish').click();
  }
  expect(await rowsOf(page, 'attempts')).toHaveLength(0);

  await button(page, 'Question 4, answered, flagged').click();
  const corrected = await shownQuestion(page, 4);
  await enterAnswer(page, corrected, true);
  right[corrected.domain] += 1;
  await button(page, 'Overview').click();
  await button(page, 'Submit exam').click();
  await expect(page.getByRole('dialog')).toContainText('95 answered, 0 unanswered, 1 flagged');
  await confirm(page, 'Submit');

  await expect(screen(page)).toContainText('73 of 95 correct');
  for (const text of [
    `Site${right.site} of 21`,
    `Operations${right.operations} of 26`,
    `Technical knowledge${right.technical} of 22`,
    `Load charts${right.charts} of 26`,
    '70% is a study target',
  ]) {
    await expect(screen(page)).toContainText(text);
  }
  await button(page, 'Review all answers').click();
  await expect(heading(page, 'Review 1 of 95')).toBeVisible();
  await page.goto('/progress');
  await expect(button(page, /^Core mock exam/)).toContainText('73 of 95');
});

test('a specialty mock resumes where it was, and submits itself when time runs out', async ({
  page,
}) => {
  await page.clock.setFixedTime('2027-03-10T12:00:00Z');
  await startMock(page, 'TLL');
  await enterAnswer(page, await shownQuestion(page, 1), true);
  await button(page, 'Next').evaluate(async (next) => {
    next.click();
    await Promise.resolve();
    next.click();
  });
  await shownQuestion(page, 2);
  const order = await options(page).allTextContents();
  await expect.poll(() => rowsOf(page, 'sessions')).toMatchObject([{ position: 1 }]);

  await page.clock.setFixedTime('2027-03-10T12:45:00Z');
  await page.goto('/');
  await button(page, /^Continue: TLL mock exam/).click();
  await expect(heading(page, 'Question 2 of 28')).toBeVisible();
  await expect(options(page)).toHaveText(order);
  await expect(screen(page)).toContainText('15:00 left');

  await page.clock.setFixedTime('2027-03-10T13:00:00Z');
  await expect(screen(page)).toContainText('1 of 28 correct27 not answered');
});

test('answers whose write failed are stored later, and a mock left behind still ends on time', async ({
  page,
}) => {
  await page.clock.setFixedTime('2027-03-10T12:00:00Z');
  await startMock(page, 'core');
  const first = await shownQuestion(page, 1);
  await rejectWrites(page, true);
  await enterAnswer(page, first, true);
  await button(page, 'Next').click();
  await expect(page.getByRole('alert')).toContainText('Could not store');
  await rejectWrites(page, false);
  await enterAnswer(page, await shownQuestion(page, 2), true);
  await expect(page.getByRole('alert')).toHaveCount(0);

  await page.goto('/progress');
  await expect(screen(page)).toContainText('No questions answered yet');
  await page.clock.setFixedTime('2027-03-10T13:30:00Z');
  await expect(button(page, /^Core mock exam/)).toContainText('2 of 95');
});
