import { ContinueCard } from '../../components/practice/SessionCards';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { FigureRow, FigureTile } from '../../components/ui/Figures';
import { Columns } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { openSessions } from '../../db/sessions';
import { DOMAIN_NAMES } from '../../domain/questions/names';
import { DOMAINS } from '../../domain/questions/question';
import { mockFormat, STUDY_TARGET_PERCENT } from '../../domain/sessions/mockExam';
import { useLiveQuery } from '../../hooks/useQuery';
import { useLocked } from '../../store/entitlement';
import { SetupFrame, type SetupProps } from './SetupFrame';

export function MockSetup(setup: SetupProps) {
  const { exam, starter } = setup;
  const { count, minutes, quotas } = mockFormat(exam);
  const locked = useLocked('mockExams');
  const open = useLiveQuery(openSessions, null)?.find(
    (each) => each.kind === 'mock' && each.exam === exam,
  );
  return (
    <SetupFrame
      {...setup}
      footer={
        open ? (
          <ContinueCard session={open} />
        ) : (
          <Button
            label="Start mock exam"
            icon={locked ? 'lock' : 'mock'}
            onPress={() => starter.startMock(exam)}
          />
        )
      }
    >
      <Columns minWidth={88}>
        <FigureTile label="Questions" value={String(count)} />
        <FigureTile label="Minutes" value={String(minutes)} />
        <FigureTile label="Study target" value={`${STUDY_TARGET_PERCENT}%`} />
      </Columns>
      <Card>
        {DOMAINS.map((domain) => (
          <FigureRow key={domain} label={DOMAIN_NAMES[domain]} value={String(quotas[domain])} />
        ))}
      </Card>
      <Notice text="Flag questions and return to them; answers are shown at the end. The clock keeps running if you leave, and the exam is submitted when it runs out." />
    </SetupFrame>
  );
}
