import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { answerFinding, gradeDraft } from '../../domain/sessions/answers';
import { percentOf } from '../../domain/sessions/results';
import { isOutOfTime } from '../../domain/sessions/session';
import { useQuiz } from '../../hooks/useQuiz';
import type { LoadedRun } from '../../hooks/useRun';
import { useClock } from '../../store/useClock';
import { space } from '../../theme/metrics';
import { Screen } from '../frame/Screen';
import { QuestionView } from '../question/QuestionView';
import { Button, IconButton } from '../ui/Button';
import { AskingButton } from '../ui/Confirmation';
import { Row, Stack } from '../ui/Layout';
import { Bar } from '../ui/Meter';
import { VerdictTag } from '../ui/Tag';
import { BookmarkToggle } from './BookmarkToggle';
import { Countdown } from './Countdown';
import { ExamOverview } from './ExamOverview';
import { QuizFooter } from './QuizFooter';
import { TimeUp } from './TimeUp';

const END_PROMPT = {
  title: 'End this set?',
  message: 'It is scored on the questions that you have answered.',
  confirmLabel: 'End set',
};

export function QuizRunner({ run }: { run: LoadedRun }) {
  const quiz = useQuiz(run);
  const { session, item, index, items, inExam, action } = quiz;
  const [overview, setOverview] = useState(false);
  const running = session.finishedAt === null;
  const outOfTime = useClock((now) => running && isOutOfTime(session, now));
  const countdown = running && session.deadline !== null && (
    <Countdown deadline={session.deadline} />
  );

  if (outOfTime) return <TimeUp quiz={quiz} />;
  if (overview)
    return <ExamOverview quiz={quiz} countdown={countdown} onClose={() => setOverview(false)} />;

  const endless = running && session.kind === 'drill';
  const actions = (
    <>
      {inExam && (
        <IconButton
          icon="flag"
          label="Flag"
          on={item.flagged}
          onPress={() => quiz.edit({ flagged: !item.flagged })}
        />
      )}
      {inExam && <IconButton icon="overview" label="Overview" onPress={() => setOverview(true)} />}
      {endless && <Button label="Finish" kind="plain" onPress={quiz.finish} />}
      {!inExam && !item.drill && (
        <BookmarkToggle
          questionId={item.questionId}
          initialBookmarks={run.bookmarks}
          action={action}
        />
      )}
    </>
  );
  const standing = !endless && (
    <Row gap="md" style={styles.standing}>
      <Stack fill>
        <Bar label="Place in the set" percent={percentOf(index + 1, items.length)} />
      </Stack>
      {running ? countdown : <VerdictTag {...answerFinding(item)} />}
    </Row>
  );
  const refusal = quiz.refused ? gradeDraft(item).error : undefined;

  return (
    <Screen
      title={`${running ? 'Question' : 'Review'} ${index + 1}${endless ? '' : ` of ${items.length}`}`}
      actions={actions}
      underTitle={standing}
      page={item.questionId}
      error={action.error ?? refusal}
      footer={<QuizFooter quiz={quiz} onOverview={() => setOverview(true)} />}
    >
      <QuestionView quiz={quiz} />
      {running && !inExam && !endless && index > 0 && !item.answer && (
        <AskingButton
          label="End set early"
          kind="plain"
          prompt={END_PROMPT}
          onPress={quiz.finish}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  standing: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
