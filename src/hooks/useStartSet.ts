import { useNavigation } from '@react-navigation/native';
import { newDrill } from '../data/drills';
import { loadQuestionBank } from '../data/questionBank';
import { readUsage } from '../db/dailyUsage';
import { readHistory } from '../db/progress';
import { startRun } from '../db/sessions';
import { freeAnswersLeft } from '../domain/access/dailyLimit';
import type { Feature } from '../domain/access/locks';
import type { Format } from '../domain/drills/kind';
import type { Exam, Question } from '../domain/questions/question';
import { composeMock, minutesAtExamPace, mockFormat } from '../domain/sessions/mockExam';
import { selectQuestions, SET_SIZE } from '../domain/sessions/selection';
import { newRun, type SetPlan } from '../domain/sessions/session';
import { useDays } from '../store/days';
import { useLocked } from '../store/entitlement';
import { useServices } from '../store/services';
import { useAction } from './useAction';
import { useAnswersLeft } from './useAnswersLeft';

type SetRequest = Pick<SetPlan, 'kind' | 'exam'> & {
  pool(bank: Question[]): Question[];
  count?: number;
  timed?: boolean;
};

export type Starter = ReturnType<typeof useStartSet>;

/** Starts any kind of set, or opens the Paywall when the user may not. */
export function useStartSet() {
  const navigation = useNavigation();
  const { database, newId } = useServices();
  const days = useDays();
  const answersLeft = useAnswersLeft();
  const mocksLocked = useLocked('mockExams');
  const { run, error } = useAction();

  const upgrade = (feature: Feature) => navigation.navigate('Upgrade', { feature });

  async function loadLearner() {
    const [bank, history] = await Promise.all([loadQuestionBank(), database.read(readHistory)]);
    return { bank, history, today: days.today, random: Math.random };
  }

  function start(plan: (allowed: number) => Promise<SetPlan>) {
    // A second tap can land while the quiz is sliding in.
    if (!navigation.isFocused()) return;
    void run(async () => {
      const allowed =
        answersLeft ?? freeAnswersLeft(await database.read((sql) => readUsage(sql, days)));
      if (allowed === 0) return upgrade('unlimitedAnswers');
      const started = newRun(await plan(allowed), newId(), Date.now(), Math.random);
      await database.write((sql) => startRun(sql, started));
      navigation.navigate('Quiz', { sessionId: started.session.id });
    });
  }

  const startSet = ({ kind, exam, pool, count, timed }: SetRequest) =>
    start(async (allowed) => {
      const learner = await loadLearner();
      const size = Math.min(count ?? SET_SIZE.usual, allowed);
      const questions = selectQuestions(pool(learner.bank), size, learner);
      const minutes = timed ? minutesAtExamPace(exam, questions.length) : undefined;
      return { kind, exam, questions, minutes };
    });

  const startDrill = (exam: Exam, format: Format) =>
    start(async () => ({
      kind: 'drill',
      exam,
      questions: [await newDrill(exam, format, newId())],
    }));

  function startMock(exam: Exam) {
    if (mocksLocked) return upgrade('mockExams');
    start(async () => {
      const learner = await loadLearner();
      const questions = composeMock(learner.bank, exam, learner);
      return { kind: 'mock', exam, questions, minutes: mockFormat(exam).minutes };
    });
  }

  return { startSet, startDrill, startMock, answersLeft, error };
}
