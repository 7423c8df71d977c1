import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { sessionTitle } from '../../domain/sessions/session';
import type { Quiz } from '../../hooks/useQuiz';
import { Screen } from '../frame/Screen';
import { Button } from '../ui/Button';
import { Placeholder } from '../ui/Placeholder';

/** Submits by itself. It stays on screen only if that write fails, and then offers it again. */
export function TimeUp({ quiz }: { quiz: Quiz }) {
  const focused = useIsFocused();
  const finish = useEffectEvent(quiz.finish);
  useEffect(() => {
    if (focused) void finish();
  }, [focused]);
  return (
    <Screen
      title={sessionTitle(quiz.session)}
      error={quiz.action.error}
      footer={<Button label="See results" onPress={quiz.finish} />}
    >
      <Placeholder icon="mock" title="Time is up" />
    </Screen>
  );
}
