import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createApp } from '../App';
import { DeviceDatePicker } from '../src/services/DeviceDatePicker';
import { deviceSharing } from '../src/services/deviceSharing';
import { devicePurchases } from '../src/services/purchases/devicePurchases';
import proSettings from './fixtures/v1/settings.json';
import { openTestSql } from './support/testSql';

const WAIT = { timeout: 30_000 };
const seen = (text) => screen.findAllByText(text, undefined, WAIT);
const press = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name }, WAIT));
const type = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label, undefined, WAIT), text);

/** The phone's own services, but for the database. The store module is absent, as if offline. */
async function launch(sql, settings = {}) {
  await AsyncStorage.clear();
  for (const entry of Object.entries(settings)) await AsyncStorage.setItem(...entry);
  const App = createApp({
    openSql: async () => sql,
    newId: randomUUID,
    purchases: devicePurchases,
    sharing: deviceSharing,
    DatePicker: DeviceDatePicker,
  });
  await renderAsync(<App />);
}

const fixtureSql = () => openTestSql(readFileSync('test/fixtures/v1/hookready.db'));

test('with no store, the trial is refused and a new user still reaches a question', async () => {
  const sql = await openTestSql();
  await launch(sql);
  await press('I understand and accept');
  await press('Continue');
  await press('Start 3-day trial');
  await seen('Store unreachable — try again');
  await press('Continue free');
  await seen('5 of 5');
  await press('Start practice');
  await seen('Question 1 of 5');
  expect(await sql.getAllAsync('SELECT * FROM session_items', [])).toHaveLength(5);
});

test('a lift goes from the calculator into a stored plan, dated by the phone’s picker', async () => {
  const sql = await openTestSql();
  await launch(sql, proSettings);
  await press(/^Load chart, lift plans/);
  await press(/^Load chart calculator/);
  await type('Radius', '27');
  await type('Load', '40,000');
  await seen('OVER CAPACITY — DO NOT LIFT.');
  await seen('27 ft is between rows, so the 30 ft row applies');
  await press('Save as lift plan');
  await type('Title', 'Transformer');
  await press('Date', 'combobox');
  await fireEventAsync(
    screen.UNSAFE_getByType('DateTimePicker'),
    'valueChange',
    {},
    new Date(2027, 2, 10, 23, 30),
  );
  await press('Save');
  await seen('Delete');
  expect(await sql.getAllAsync('SELECT * FROM lift_plans', [])).toMatchObject([
    { title: 'Transformer', liftDate: '2027-03-10', loadLb: 40000, decision: 'no_go' },
  ]);
});

test('a plan on a withdrawn chart and a set with a retired question still open', async () => {
  await launch(await fixtureSql(), proSettings);
  await press(/^Load chart, lift plans/);
  await press(/^Lift plans/);
  await press(/^On a withdrawn chart/);
  await seen('Wind not checked');
  await press('Back');
  await press('Back');
  await press(/^Progress/, /button|tab/);
  await press(/^Past results/);
  await press(/^Core practice/);
  await seen('2 of 3 correct');
  await press('Review all answers');
  expect(await seen('Review 1 of 2')).toHaveLength(1);
});

test('the references draw with the phone’s components', async () => {
  await launch(await openTestSql(), proSettings);
  await press(/^References/);
  await press(/^Rigging reference/);
  await seen('Two-leg bridle');
  await press('Back');
  await press(/^Hand signals/);
  await press('Flashcards');
  await press('Next');
  expect(await seen('2 of 12')).toHaveLength(1);
});

test('a damaged database is reported', async () => {
  await launch(await openTestSql(new Uint8Array(4096).fill(7)), proSettings);
  expect(await seen(/may be damaged.*Nothing has been erased/)).toHaveLength(1);
});
