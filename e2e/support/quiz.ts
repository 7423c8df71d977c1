import bank from '../../src/data/questions.json';
import {
  button,
  databaseReady,
  expect,
  field,
  heading,
  radio,
  rowsOf,
  screen,
  verdict,
} from './app';

export const stem = (page) => screen(page).getByRole('heading', { level: 2 }).first();
export const options = (page) =>
  page.getByRole('radiogroup', { name: 'Options' }).getByRole('radio');

const onward = (page) => button(page, /^(Next|See results)$/);

/** Waits for question `number`, and looks its key up from what the screen shows. */
export async function shownQuestion(page, number) {
  const title = await heading(page, new RegExp(`^Question ${number}\\b`)).textContent();
  const [text, labels] = await Promise.all([
    stem(page).textContent(),
    options(page).allTextContents(),
  ]);
  // A drill has no length, and its questions are in the database instead of the bank.
  if (!title.includes(' of '))
    return JSON.parse((await rowsOf(page, 'session_items')).at(-1).drill);
  const found = bank.filter(
    (question) =>
      question.stem === text &&
      (question.options ?? []).every((option) => labels.some((label) => label.slice(1) === option)),
  );
  if (!found[0].image) return found[0];
  const source = await screen(page).locator('img').getAttribute('src');
  return found.find(({ image }) => source.includes(`/${image}.`));
}

export async function enterAnswer(page, question, right) {
  if (question.options)
    await radio(page, question.options[(question.answerIndex + (right ? 0 : 1)) % 4]).click();
  else await field(page, 'Your answer').fill(String(question.numericAnswer + (right ? 0 : 777)));
}

export async function submitAnswer(page, number, right = true) {
  const question = await shownQuestion(page, number);
  await enterAnswer(page, question, right);
  await button(page, 'Submit').click();
  await expect(verdict(page)).toHaveText(right ? 'Correct' : 'Wrong');
  await expect(onward(page)).toBeEnabled();
  return question;
}

/** Answers from question 1, right or wrong as listed, moving on after each. */
export async function play(page, outcomes) {
  const asked = [];
  for (const right of outcomes) {
    asked.push(await submitAnswer(page, asked.length + 1, right));
    await onward(page).click();
  }
  return asked;
}

/** Starts a set of one chosen bank question, by way of a bookmark. The app must be on Home. */
export async function startWith(page, wanted) {
  const question = bank.find(wanted);
  await expect(button(page, 'Start practice')).toBeEnabled();
  await databaseReady(page);
  await page.evaluate(async (id) => {
    await globalThis.previewSql.execAsync('DELETE FROM bookmarks');
    await globalThis.previewSql.runAsync('INSERT INTO bookmarks VALUES (?)', [id]);
  }, question.id);
  await page.getByRole('tab', { name: 'Practice' }).click();
  await button(page, 'Bookmarks, 1').click();
  await expect(stem(page)).toHaveText(question.stem);
  return question;
}

/** From Home, answers the day's five free questions and returns. */
export async function spendFreeDay(page) {
  await button(page, 'Start practice').click();
  await play(page, [true, true, false, true, true]);
  await expect(screen(page)).toContainText('4 of 5 correct');
  await button(page, 'Done').click();
  await expect(screen(page)).toContainText('0 of 5free');
}
