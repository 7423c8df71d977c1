import type { StaticScreenProps } from '@react-navigation/native';
import { PendingScreen } from '../../components/frame/PendingScreen';
import { QuizRunner } from '../../components/practice/QuizRunner';
import { itemsToReview, type ReviewScope } from '../../domain/sessions/results';
import { useRun } from '../../hooks/useRun';

/** Continues an open session, or reviews a finished one. */
export function QuizScreen({
  route,
}: StaticScreenProps<{ sessionId: string; review?: ReviewScope }>) {
  const { sessionId, review = 'all' } = route.params;
  const loaded = useRun(sessionId);
  const run = loaded?.session.finishedAt
    ? { ...loaded, items: itemsToReview(loaded, review) }
    : loaded;
  if (!run?.items.length) return <PendingScreen title="Practice" missing={run !== undefined} />;
  return <QuizRunner key={run.session.id} run={run} />;
}
