import type { Finding } from '../verdict';
import { STUDY_TARGET_PERCENT } from './mockExam';
import type { Run, Session, SessionItem } from './session';

export type Tally<Key> = { key: Key; correct: number; total: number };
export type ReviewScope = 'wrong' | 'all';

/** Rounded down, so that 69.5% never reads as the 70% target. */
export const percentOf = (part: number, total: number) =>
  total === 0 ? 0 : Math.floor((part * 100) / total);

/** Weakest first. */
export function tallyBy<Field extends 'topic' | 'domain'>(items: SessionItem[], field: Field) {
  return [...new Set(items.map((item) => item[field]))]
    .map((key): Tally<SessionItem[Field]> => {
      const group = items.filter((item) => item[field] === key);
      const correct = group.filter((item) => item.answer?.correct).length;
      return { key, correct, total: group.length };
    })
    .sort((a, b) => a.correct / a.total - b.correct / b.total);
}

/** Only a mock reveals what was left unanswered; elsewhere those questions are still to come. */
export const itemsToReview = <Item extends SessionItem>(run: Run<Item>, scope: ReviewScope) =>
  run.items
    .filter((item) => item.answer !== null || run.session.kind === 'mock')
    .filter((item) => scope === 'all' || !item.answer?.correct);

export function scoreFinding({ score, count }: Session): Finding {
  const detail = `${STUDY_TARGET_PERCENT}% is a study target, not an official pass mark`;
  return percentOf(score, count) >= STUDY_TARGET_PERCENT
    ? { verdict: 'green', title: 'On target', detail }
    : { verdict: 'yellow', title: 'Keep practicing', detail };
}
