import { useDeferredValue } from 'react';
import { TOPIC_NAMES } from '../../domain/questions/names';
import type { Quiz } from '../../hooks/useQuiz';
import { FormSubmitted } from '../form/TextField';
import { Drawing } from '../reference/Drawing';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { AnswerInput } from './AnswerInput';
import { Feedback } from './Feedback';
import { QuestionChart } from './QuestionChart';

export function QuestionView({ quiz }: { quiz: Quiz }) {
  const { item, session, inExam } = quiz;
  const { question } = item;
  const reviewing = session.finishedAt !== null;
  const revealed = reviewing || item.answer !== null;
  // The chart's mark follows the feedback by a frame, but never lingers into the next question.
  const solved = revealed ? question : null;
  const chartRevealed = useDeferredValue(solved) === question && revealed;
  return (
    <FormSubmitted value={quiz.refused}>
      <Card look="panel">
        {!inExam && (
          <Text variant="overline" tone="neutral">
            {TOPIC_NAMES[question.topic]}
          </Text>
        )}
        <Text variant="strong" role="heading" aria-level={2}>
          {question.stem}
        </Text>
      </Card>
      {question.image && <Drawing id={question.image} />}
      <QuestionChart question={question} revealed={chartRevealed} />
      <AnswerInput
        item={item}
        revealed={revealed}
        onDraft={(draft) => quiz.edit({ draft })}
        onSubmit={inExam ? undefined : quiz.submit}
      />
      {revealed && <Feedback item={item} scrollTo={!reviewing} />}
    </FormSubmitted>
  );
}
