import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../components/frame/Screen';
import { ScoreCard } from '../../components/practice/SessionCards';
import { Tallies } from '../../components/practice/Tallies';
import { WeakTopics } from '../../components/practice/WeakTopics';
import { Button } from '../../components/ui/Button';
import { Section } from '../../components/ui/Card';
import { FigureTile } from '../../components/ui/Figures';
import { Columns, Stack } from '../../components/ui/Layout';
import { LinkCard } from '../../components/ui/LinkCard';
import { Loading, Placeholder } from '../../components/ui/Placeholder';
import { Ring } from '../../components/ui/Ring';
import { Coverage } from '../../components/practice/Coverage';
import { readHistory, readStudyDays, readTopicTallies } from '../../db/progress';
import { finishedMocks } from '../../db/sessions';
import type { Sql } from '../../db/sql';
import { sum } from '../../domain/numbers/exact';
import { countOf, formatNumber } from '../../domain/numbers/format';
import { TOPIC_NAMES } from '../../domain/questions/names';
import { streakLength } from '../../domain/sessions/progress';
import { percentOf } from '../../domain/sessions/results';
import { useLiveQuery } from '../../hooks/useQuery';
import { useStartSet, type Starter } from '../../hooks/useStartSet';
import { useDays } from '../../store/days';

const MOCKS_SHOWN = 3;

const readProgress = async (sql: Sql) => ({
  tallies: await readTopicTallies(sql),
  studyDays: await readStudyDays(sql),
  history: await readHistory(sql),
  mocks: await finishedMocks(sql, MOCKS_SHOWN),
});

function Report({ starter }: { starter: Starter }) {
  const navigation = useNavigation();
  const { today } = useDays();
  const progress = useLiveQuery(readProgress, null);
  if (!progress) return <Loading />;

  const { tallies, studyDays, history, mocks } = progress;
  if (tallies.length === 0) {
    return (
      <Placeholder icon="progress" title="No questions answered yet — start a practice set.">
        <Button
          label="Go to Practice"
          onPress={() => navigation.navigate('Tabs', { screen: 'Practice' })}
        />
      </Placeholder>
    );
  }

  const answered = sum(tallies.map(({ total }) => total));
  return (
    <>
      <Columns>
        <Ring
          percent={percentOf(sum(tallies.map(({ correct }) => correct)), answered)}
          caption="Accuracy"
        />
        <Stack gap="sm">
          <FigureTile label="Answered" value={formatNumber(answered)} />
          <FigureTile label="Study streak" value={countOf(streakLength(studyDays, today), 'day')} />
        </Stack>
      </Columns>
      <WeakTopics tallies={tallies} starter={starter} />
      <Tallies title="Accuracy by topic" names={TOPIC_NAMES} tallies={tallies} />
      <Coverage history={history} />
      <Section title={mocks.length > 0 ? 'Mock exams and history' : 'History'}>
        {mocks.map((session) => (
          <ScoreCard key={session.id} session={session} />
        ))}
        <LinkCard
          icon="history"
          title="Past results"
          detail="Review any set, drill or mock exam"
          onPress={() => navigation.navigate('History')}
        />
      </Section>
    </>
  );
}

export function StudyProgressScreen() {
  const starter = useStartSet();
  return (
    <Screen title="Progress" inTabs error={starter.error}>
      <Report starter={starter} />
    </Screen>
  );
}
