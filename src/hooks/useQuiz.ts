import { StackActions, useNavigation } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState } from 'react';
import { newDrill } from '../data/drills';
import { submitAttempt } from '../db/attempts';
import { addItems } from '../db/sessionItems';
import { closeRun } from '../db/sessions';
import { patchedAt } from '../domain/lists';
import { attemptOf, gradeDraft } from '../domain/sessions/answers';
import { askedItem, resumeIndex, type AskedItem, type Run } from '../domain/sessions/session';
import { useDays } from '../store/days';
import { useLocked } from '../store/entitlement';
import { useServices } from '../store/services';
import { DOUBLE_TAP_MS } from '../theme/metrics';
import { useAction } from './useAction';
import { useAnswersLeft } from './useAnswersLeft';
import { useExamSheet } from './useExamSheet';

export type Quiz = ReturnType<typeof useQuiz>;

/** Runs a set, a drill, a mock exam or a review. It needs at least one question. */
export function useQuiz(run: Run<AskedItem>) {
  const { session } = run;
  const navigation = useNavigation();
  const { database, newId } = useServices();
  const days = useDays();
  const limited = useLocked('unlimitedAnswers');
  const answersLeft = useAnswersLeft();
  const action = useAction();
  const storeExam = useExamSheet(run);
  const [items, setItems] = useState(run.items);
  const [index, setIndex] = useState(() => resumeIndex(run));
  const [refused, setRefused] = useState(false);
  const [storing, setStoring] = useState(false);
  const movedAt = useRef(-Infinity);

  const item = items[index] as AskedItem;
  const inExam = session.kind === 'mock' && session.finishedAt === null;

  function edit(patch: Partial<Pick<AskedItem, 'draft' | 'flagged'>>) {
    const edited = patchedAt<AskedItem>(items, index, patch);
    movedAt.current = -Infinity;
    setRefused(false);
    setItems(edited);
    if (inExam) void action.watch(storeExam(edited, item.position));
  }

  // The mark is drawn while the write runs. Next waits for the write, and a failure takes it back.
  async function submit() {
    const { answer } = gradeDraft(item);
    if (item.answer) return;
    if (!answer) return setRefused(true);
    if (answersLeft === 0) return navigation.navigate('Upgrade', { feature: 'unlimitedAnswers' });
    const stamp = { id: newId(), sessionId: session.id, answeredAt: Date.now() };
    const attempt = attemptOf(item, answer, stamp);
    const settle = (stored: boolean) => {
      setStoring(false);
      if (stored)
        void notificationAsync(NotificationFeedbackType[answer.correct ? 'Success' : 'Error']);
      else setItems(items);
    };
    setItems(patchedAt(items, index, { answer }));
    setStoring(true);
    const write = database.write((sql) => submitAttempt(sql, attempt, limited ? days : null));
    write.then(settle, () => settle(false));
    await write;
  }

  function goTo(target: number) {
    const position = items[target]?.position;
    if (position === undefined) return;
    setIndex(target);
    if (inExam) void action.watch(storeExam(items, position));
  }

  /** False when there is no next question. */
  function next() {
    // An exam lets a question be passed over, but not by the second half of a double tap.
    if (inExam && performance.now() - movedAt.current < DOUBLE_TAP_MS) return true;
    movedAt.current = performance.now();
    goTo(index + 1);
    return index + 1 < items.length;
  }

  async function addDrill() {
    const question = await newDrill(
      session.exam,
      item.question.options ? 'choice' : 'typed',
      newId(),
    );
    const added = askedItem('drill', question, item.position + 1, Math.random);
    await database.write((sql) => addItems(sql, session.id, [added]));
    setItems([...items, added]);
    setIndex(items.length);
  }

  async function finish() {
    const scored = await database.write((sql) =>
      closeRun(sql, { session, items }, Date.now(), newId),
    );
    if (!navigation.isFocused()) return;
    if (scored) navigation.dispatch(StackActions.replace('Result', { sessionId: session.id }));
    else navigation.goBack();
  }

  return {
    session,
    items,
    index,
    item,
    inExam,
    /** Submit was pressed with no usable answer. */
    refused,
    storing,
    action,
    edit,
    goTo,
    next,
    submit: () => action.run(submit),
    addDrill: () => action.run(addDrill),
    finish: () => action.run(finish),
  };
}
