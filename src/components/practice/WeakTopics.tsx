import { StyleSheet } from 'react-native';
import { TOPIC_NAMES } from '../../domain/questions/names';
import type { Topic } from '../../domain/questions/question';
import { weakestTopics } from '../../domain/sessions/progress';
import { percentOf, type Tally } from '../../domain/sessions/results';
import { questionsOnTopics } from '../../domain/sessions/selection';
import type { Starter } from '../../hooks/useStartSet';
import { useMainExam, useProfile } from '../../store/profile';
import { space } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { Card, Section } from '../ui/Card';
import { Text } from '../ui/Text';

export function WeakTopics({ tallies, starter }: { tallies: Tally<Topic>[]; starter: Starter }) {
  const { targetExams } = useProfile();
  const exam = useMainExam();
  const weakest = weakestTopics(tallies);
  if (weakest.length === 0) return null;

  const practice = (topic: Topic) =>
    starter.startSet({
      kind: 'weakest',
      exam,
      pool: (bank) => questionsOnTopics(bank, targetExams, [topic]),
    });

  return (
    <Section title="Weakest topics">
      {weakest.map(({ key, correct, total }) => (
        <Card key={key} style={styles.topic}>
          <Text variant="strong">
            {TOPIC_NAMES[key]}
            <Text variant="small" tone="neutral">{`\n${percentOf(correct, total)}% correct`}</Text>
          </Text>
          <Button
            label="Practice"
            spokenLabel={`Practice ${TOPIC_NAMES[key]}`}
            kind="outline"
            onPress={() => practice(key)}
          />
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  topic: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: space.sm,
    paddingRight: space.sm,
  },
});
