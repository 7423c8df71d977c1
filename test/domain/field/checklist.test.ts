import sections from '../../../src/data/checklistSections.json';
import {
  completionError,
  defectFinding,
  newChecklist,
  sectionsOf,
} from '../../../src/domain/field/checklist';
import { patchedAt } from '../../../src/domain/lists';
import { sampleChecklist } from '../../support/records';

const marked = sampleChecklist(1);
const withSecondItem = (patch) => ({ ...marked, items: patchedAt(marked.items, 1, patch) });

test('a new checklist has five sections and nothing marked', () => {
  const checklist = newChecklist('id', sections, 0);
  expect(sectionsOf(checklist)).toHaveLength(5);
  expect(completionError(checklist)).toBe(`${checklist.items.length} items still to mark`);
});

test('completion needs every mark, a note on each defect and a crane label', () => {
  expect(completionError(marked)).toBeUndefined();
  expect(completionError(withSecondItem({ status: null }))).toBe('1 item still to mark');
  expect(completionError(withSecondItem({ note: ' ' }))).toBe('Defect note is required');
  expect(completionError(withSecondItem({ status: 'na', note: '' }))).toBeUndefined();
  expect(completionError({ ...marked, craneLabel: '' })).toBe('Crane label is required');
});

test('one defect is enough to lose the green', () => {
  expect(defectFinding(marked)).toMatchObject({ verdict: 'red', title: '1 defect' });
  expect(defectFinding(withSecondItem({ status: 'ok' })).verdict).toBe('green');
});

test('a checklist of nothing but N/A is not green', () => {
  const items = marked.items.map((item) => ({ ...item, status: 'na' }));
  expect(defectFinding({ ...marked, items }).title).toBe('Nothing inspected');
});
