import { toggled } from '../../domain/lists';
import { EXAM_NAMES } from '../../domain/questions/names';
import { EXAMS, type Exam } from '../../domain/questions/question';
import { CheckRow } from '../form/CheckRow';

export const NO_EXAM_CHOSEN = 'Choose at least one exam';

export function ExamChecks({
  chosen,
  onChange,
}: {
  chosen: Exam[];
  onChange(exams: Exam[]): void;
}) {
  return EXAMS.map((exam) => (
    <CheckRow
      key={exam}
      label={EXAM_NAMES[exam]}
      checked={chosen.includes(exam)}
      onToggle={() => onChange(EXAMS.filter((each) => toggled(chosen, exam).includes(each)))}
    />
  ));
}
