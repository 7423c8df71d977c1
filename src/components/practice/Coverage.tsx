import { loadQuestionBank } from '../../data/questionBank';
import { EXAM_NAMES } from '../../domain/questions/names';
import { coverageOf } from '../../domain/sessions/progress';
import { percentOf } from '../../domain/sessions/results';
import type { History } from '../../domain/sessions/selection';
import { useLazy } from '../../hooks/useLazy';
import { useProfile } from '../../store/profile';
import { Card, Section } from '../ui/Card';
import { Meter } from '../ui/Meter';
import { Loading } from '../ui/Placeholder';

export function Coverage({ history }: { history: History }) {
  const { targetExams } = useProfile();
  const bank = useLazy(loadQuestionBank);
  if (!bank) return <Loading />;
  return (
    <Section title="Question bank coverage">
      <Card>
        {targetExams.map((exam) => {
          const { seen, total } = coverageOf(bank, exam, history);
          return (
            <Meter
              key={exam}
              label={EXAM_NAMES[exam]}
              value={`${seen} of ${total} seen`}
              percent={percentOf(seen, total)}
            />
          );
        })}
      </Card>
    </Section>
  );
}
