import { StyleSheet } from 'react-native';
import { readBookmarks } from '../../db/bookmarks';
import { readHistory, readTopicTallies } from '../../db/progress';
import type { Sql } from '../../db/sql';
import type { Exam, Question } from '../../domain/questions/question';
import { weakestTopics } from '../../domain/sessions/progress';
import { missedQuestions, questionsOnTopics } from '../../domain/sessions/selection';
import { useLiveQuery } from '../../hooks/useQuery';
import type { Starter } from '../../hooks/useStartSet';
import { useProfile } from '../../store/profile';
import { space } from '../../theme/metrics';
import { TapCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Columns, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const readRecord = async (sql: Sql) => ({
  history: await readHistory(sql),
  weakTopics: weakestTopics(await readTopicTallies(sql)).map(({ key }) => key),
  bookmarks: await readBookmarks(sql),
});

const NO_RECORD: Awaited<ReturnType<typeof readRecord>> = {
  history: new Map(),
  weakTopics: [],
  bookmarks: [],
};

type Props = { bank: Question[]; exam: Exam; starter: Starter };

export function QuickSets({ bank, exam, starter }: Props) {
  const { targetExams } = useProfile();
  const { history, weakTopics, bookmarks } = useLiveQuery(readRecord, null) ?? NO_RECORD;
  const missed = missedQuestions(bank, history);
  const marked = bank.filter(({ id }) => bookmarks.includes(id));
  const weak = questionsOnTopics(bank, targetExams, weakTopics);
  const sets = [
    { kind: 'missed', icon: 'missed', label: 'Missed', count: missed.length, pool: missed },
    {
      kind: 'weakest',
      icon: 'weakest',
      label: 'Weakest topics',
      count: weakTopics.length,
      pool: weak,
    },
    { kind: 'bookmarks', icon: 'bookmark', label: 'Bookmarks', count: marked.length, pool: marked },
  ] as const;
  return (
    <Columns minWidth={88}>
      {sets.map(({ kind, icon, label, count, pool }) => {
        const ready = count > 0 && pool.length > 0;
        const tone = ready ? 'accent' : 'neutral';
        return (
          <TapCard
            key={kind}
            aria-label={`${label}, ${count}`}
            look={ready ? 'tinted' : 'panel'}
            disabled={!ready}
            onPress={() => starter.startSet({ kind, exam, pool: () => pool })}
            style={styles.set}
          >
            <Row gap="xs">
              <Icon name={icon} tone={tone} size={20} />
              <Text variant="heading" tone={tone}>
                {count}
              </Text>
            </Row>
            <Text variant="label" tone={tone} centered>
              {label}
            </Text>
          </TapCard>
        );
      })}
    </Columns>
  );
}

const styles = StyleSheet.create({
  set: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: space.md,
  },
});
