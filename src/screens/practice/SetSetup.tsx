import { useState } from 'react';
import { CheckRow } from '../../components/form/CheckRow';
import { Chip } from '../../components/form/Chip';
import { Field } from '../../components/form/Field';
import { Stepper } from '../../components/form/Stepper';
import { QuickSets } from '../../components/practice/QuickSets';
import { Button } from '../../components/ui/Button';
import { Columns, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { loadQuestionBank } from '../../data/questionBank';
import { toggled } from '../../domain/lists';
import { countOf } from '../../domain/numbers/format';
import { TOPIC_NAMES } from '../../domain/questions/names';
import { TOPICS, type Question, type Topic } from '../../domain/questions/question';
import { minutesAtExamPace } from '../../domain/sessions/mockExam';
import { questionsMatching, SET_SIZE } from '../../domain/sessions/selection';
import { useLazy } from '../../hooks/useLazy';
import { SetupFrame, type SetupProps } from './SetupFrame';

function summaryOf(matches: number | undefined, size: number) {
  if (matches === undefined) return 'Counting questions…';
  const yours = size === 0 ? 'none left today' : `${size} in this set`;
  return `${countOf(matches, 'question')} ${matches === 1 ? 'matches' : 'match'} · ${yours}`;
}

export function SetSetup(setup: SetupProps) {
  const { exam, starter } = setup;
  const bank = useLazy(loadQuestionBank);
  const [chosenTopics, setTopics] = useState<Topic[]>([]);
  const [count, setCount] = useState(SET_SIZE.usual);
  const [timed, setTimed] = useState(false);

  const offered = TOPICS.filter(
    (topic) => !bank || questionsMatching(bank, [exam], [topic]).length > 0,
  );
  const topics = chosenTopics.filter((topic) => offered.includes(topic));
  const pool = (questions: Question[]) => questionsMatching(questions, [exam], topics);
  const matches = bank && pool(bank).length;
  const size = Math.min(count, matches ?? count, starter.answersLeft ?? count);
  return (
    <SetupFrame
      {...setup}
      shortcuts={<QuickSets bank={bank ?? []} exam={exam} starter={starter} />}
      footer={
        <>
          <Text variant="small" tone="neutral" centered>
            {summaryOf(matches, size)}
          </Text>
          <Button
            label="Start"
            disabled={!matches}
            onPress={() => starter.startSet({ kind: 'practice', exam, pool, count, timed })}
          />
        </>
      }
    >
      <Columns>
        <Stepper label="Questions" value={count} range={SET_SIZE} onChange={setCount} />
        <Field
          label="Timer"
          hint={timed ? `${minutesAtExamPace(exam, size)} min, at exam pace` : undefined}
        >
          <CheckRow label="Timed" checked={timed} onToggle={() => setTimed(!timed)} />
        </Field>
      </Columns>
      <Field label="Topics">
        <Row wrap>
          <Chip label="All topics" checked={topics.length === 0} onToggle={() => setTopics([])} />
          {offered.map((topic) => (
            <Chip
              key={topic}
              label={TOPIC_NAMES[topic]}
              checked={topics.includes(topic)}
              onToggle={() => setTopics(toggled(topics, topic))}
            />
          ))}
        </Row>
      </Field>
    </SetupFrame>
  );
}
