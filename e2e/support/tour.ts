import {
  button,
  checkbox,
  choose,
  confirm,
  expect,
  field,
  fillIn,
  heading,
  picker,
  radio,
  screen,
  setStore,
  tab,
} from './app';
import { enterSampleLift, saveNew } from './lifts';
import { enterAnswer, play, shownQuestion, startWith, submitAnswer } from './quiz';

async function firstRunAndFreeTier({ page, look, visit }) {
  await visit('/', 'Before you start', 'disclaimer');
  await button(page, 'I understand and accept').click();
  await checkbox(page, 'Telescopic swing cab (TLL)').click();
  await look('exams');
  await button(page, 'Continue').click();
  await look('offer', '$29.99');
  await button(page, 'Continue free').click();
  await look('home-free', '5 of 5');
  await visit('/progress', 'No questions answered yet', 'progress-empty');
  await visit('/results', 'No results yet', 'history-empty');
  await visit('/practice', '5 in this set', 'practice-free');
  await visit('/calculators', 'Wind derator', 'calculators-free');
  await visit('/references', 'Hand signals', 'references');
  await visit('/inspections', 'Wire rope', 'inspections');
  await visit(
    '/calculator?chartId=tss-full-rear&boomLengthFt=52&radiusFt=32&loadLb=900',
    'need Pro',
    'calculator-locked',
  );
  await visit('/rigging', 'Unlock with Pro', 'rigging-free');
  await visit('/signals/signal-hoist', 'Unlock with Pro', 'signal-free');
  await visit('/plans', 'No lift plans yet.', 'plans-empty');
  await visit('/plans/gone', 'Not found', 'not-found');
  await visit('/settings', 'Target exams', 'settings');
  await visit('/upgrade', '$29.99', 'paywall');
  await setStore(page, 'behavior', 'failing');
  await button(page, 'Restore purchases').click();
  await look('paywall-error', 'Store unreachable');
  await setStore(page, 'behavior', 'normal');
  await button(page, 'Start 3-day trial').click();
  await look('home-trial', '72 hours left');
}

async function practice({ page, look, visit }) {
  await startWith(
    page,
    ({ working, options, topic }) => options && working?.lift && topic === 'net_capacity',
  );
  await look('quiz-chart');
  await submitAnswer(page, 1, false);
  await look('quiz-chart-wrong');
  await page.goto('/');
  await startWith(page, ({ chartChoices, options }) => chartChoices && !options);
  await field(page, 'Your answer').fill('12 kg');
  await look('quiz-typed');
  await visit('/', 'Continue:', 'home-continue');
  await startWith(page, ({ image }) => image === 'signal-boom-up');
  await look('quiz-picture');
  await visit('/practice', 'questions match', 'practice');
  await button(page, 'Fewer').click();
  await button(page, 'Start').click();
  await play(page, [true, true, false, true, true]);
  await look('result', '4 of 5 correct');
  await button(page, 'Review wrong answers').click();
  await look('review', 'Review 1 of 1');
  await page.goto('/practice');
  await radio(page, 'Chart drills').click();
  await look('drill-setup');
  await radio(page, 'Mock exam').click();
  await look('mock-setup');
  await button(page, 'Start mock exam').click();
  await enterAnswer(page, await shownQuestion(page, 1), true);
  await checkbox(page, 'Flag').click();
  await look('mock');
  await button(page, 'Overview').click();
  await look('mock-overview');
  await button(page, 'Submit exam').click();
  await look('mock-confirm');
  await confirm(page, 'Submit');
  await look('mock-result', '1 of 95 correct');
  await button(page, 'Done').click();
  await tab(page, 'Progress').click();
  await look('progress', 'seen');
  await visit('/results', 'Core mock exam', 'history');
}

async function lifts({ page, look, visit }) {
  await visit('/calculator', 'Enter a radius', 'calculator-empty');
  await picker(page, 'Configuration').click();
  await expect(radio(page, 'On rubber, 360°')).toBeVisible();
  await look('calculator-picker');
  await radio(page, 'Full outriggers, 360°').click();
  await enterSampleLift(page, '12,000');
  await fillIn(page, { Radius: 42 });
  await look('calculator');
  await fillIn(page, { Load: '15,360' });
  await button(page, 'Save as lift plan').click();
  await button(page, 'Save').click();
  await look('plan-invalid', 'Title is required');
  await fillIn(page, { Title: 'Rooftop unit, building C', 'Wind speed': 12, 'Sail area': 80 });
  await radio(page, 'Go').click();
  await saveNew(page);
  await look('plan');
  await visit('/plans', 'Rooftop unit', 'plans');
}

async function fieldTools({ page, look, visit }) {
  await page.goto('/wind');
  await fillIn(page, {
    'Wind speed': 25,
    'Boom length': 160,
    'Sail area': 400,
    'Rated capacity': 19200,
  });
  await look('wind');
  await page.goto('/pad');
  await choose(page, 'Soil type', 'Soft clay');
  await fillIn(page, { 'Maximum outrigger load': 40000, 'Pad width': 4, 'Pad length': 4 });
  await look('pad');
  await page.goto('/ropes/new');
  await fillIn(page, { 'Rope ID': 'Main hoist', Diameter: '3/4', 'Broken wires in one lay': 6 });
  await saveNew(page);
  await look('rope');
  await visit('/ropes', 'Main hoist', 'ropes');
  await page.goto('/checklists/new');
  await fillIn(page, { 'Crane label': 'Unit 12' });
  await radio(page, 'OK').first().click();
  await radio(page, 'Defect').nth(1).click();
  await fillIn(page, { 'Defect note': 'Swing brake drags' });
  await expect(button(page, 'Delete')).toBeVisible();
  await look('checklist');
  await visit('/checklists', 'Unit 12', 'checklists');
  await visit('/signals', 'Dog everything', 'signals');
  await visit('/signals/signal-whip-line', 'How to give it', 'signal');
  await visit('/flashcards', 'Which signal', 'flashcards');
  await visit('/rigging', 'Two-leg bridle', 'rigging');
}

async function afterTheTrial({ page, look, visit }) {
  await setStore(page, 'account', 'trialEnded');
  await visit('/', 'trial ended', 'home-after-trial');
  for (const [list, title] of Object.entries({
    plans: /Rooftop/,
    ropes: /Main hoist/,
    checklists: /Unit 12/,
  })) {
    await page.goto(`/${list}`);
    await button(page, title).click();
    await look(`${list}-read-only`, 'Editing it needs Pro');
  }
  await visit('/wind', 'comes with Pro', 'paywall-after-trial');
  await button(page, /^Buy lifetime/).click();
  await expect(heading(page, 'Wind derator')).toBeVisible();
  await visit('/', 'Pro · lifetime', 'home-pro');
  await visit('/upgrade', 'You have Pro', 'paywall-pro');
}

/** Walks every screen as a free, trial, lapsed and Pro user, and calls `inspect` at each stop. */
export async function tour(page, inspect) {
  async function look(name, text) {
    if (text) await expect(screen(page)).toContainText(text);
    // A toast would be judged halfway through its fade.
    await expect(page.getByText(/^(Saved|Trial started)$/)).toHaveCount(0);
    await inspect(name);
  }
  async function visit(path, text, name) {
    await page.goto(path);
    await look(name, text);
  }
  for (const leg of [firstRunAndFreeTier, practice, lifts, fieldTools, afterTheTrial]) {
    await leg({ page, look, visit });
  }
}
