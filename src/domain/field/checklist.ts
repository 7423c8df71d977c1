import { formatInstant } from '../calendar';
import { countOf } from '../numbers/format';
import { textError, type TextRule } from '../text';
import type { Finding } from '../verdict';

export type ItemStatus = 'ok' | 'defect' | 'na';

export type ChecklistItem = {
  section: string;
  item: string;
  /** Null until the user marks it. */
  status: ItemStatus | null;
  note: string;
};

export type Checklist = {
  id: string;
  craneLabel: string;
  items: ChecklistItem[];
  startedAt: number;
  completedAt: number | null;
};

export const STATUS_NAMES: Record<ItemStatus, string> = { ok: 'OK', defect: 'Defect', na: 'N/A' };

export const CRANE_LABEL: TextRule = { label: 'Crane label', maxLength: 80, required: true };
export const DEFECT_NOTE: TextRule = { label: 'Defect note', maxLength: 500, required: true };

export const newChecklist = (
  id: string,
  sections: Record<string, string[]>,
  now: number,
): Checklist => ({
  id,
  craneLabel: '',
  items: Object.entries(sections).flatMap(([section, items]) =>
    items.map((item) => ({ section, item, status: null, note: '' })),
  ),
  startedAt: now,
  completedAt: null,
});

export const checklistTitle = ({ craneLabel }: Checklist) => craneLabel.trim() || 'Unnamed crane';

export const checklistStamp = ({ startedAt, completedAt }: Checklist) =>
  `${completedAt === null ? 'Started' : 'Completed'} ${formatInstant(completedAt ?? startedAt)}`;

export const sectionsOf = ({ items }: Checklist) => [...new Set(items.map((item) => item.section))];

export const countWith = ({ items }: Checklist, status: ItemStatus | null) =>
  items.filter((item) => item.status === status).length;

export const noteError = (item: ChecklistItem) =>
  item.status === 'defect' ? textError(item.note, DEFECT_NOTE) : undefined;

/** Why the checklist cannot be completed yet, if it cannot. */
export function completionError(checklist: Checklist): string | undefined {
  const unmarked = countWith(checklist, null);
  if (unmarked > 0) return `${countOf(unmarked, 'item')} still to mark`;
  return (
    checklist.items.map(noteError).find(Boolean) ?? textError(checklist.craneLabel, CRANE_LABEL)
  );
}

export function defectFinding(checklist: Checklist): Finding {
  const defects = countWith(checklist, 'defect');
  if (defects + countWith(checklist, 'ok') === 0)
    return { verdict: 'yellow', title: 'Nothing inspected' };
  if (defects === 0) return { verdict: 'green', title: 'No defects' };
  return {
    verdict: 'red',
    title: countOf(defects, 'defect'),
    detail: 'A competent person must judge each one before the crane works',
  };
}
