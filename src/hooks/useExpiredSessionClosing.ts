import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import Toast from 'react-native-toast-message';
import { loadQuestionBank } from '../data/questionBank';
import { closeExpiredRuns, openSessions } from '../db/sessions';
import { isOutOfTime } from '../domain/sessions/session';
import { useServices } from '../store/services';
import { useClock } from '../store/useClock';
import { useLiveQuery } from './useQuery';

/** Submits a timed set or mock exam whose time runs out while it is not on screen. */
export function useExpiredSessionClosing() {
  const { database, newId } = useServices();
  const focused = useIsFocused();
  const open = useLiveQuery(openSessions, null);
  const due = useClock(
    (now) => focused && (open ?? []).some((session) => isOutOfTime(session, now)),
  );

  useEffect(() => {
    if (!due) return;
    loadQuestionBank()
      .then((bank) => database.write((sql) => closeExpiredRuns(sql, bank, Date.now(), newId)))
      .then(
        (closed) =>
          closed > 0 && Toast.show({ text1: 'Time ran out. See Progress for the result.' }),
      )
      // The session stays on Home, and opening it tries again and shows the error.
      .catch(() => undefined);
  }, [database, due, newId]);
}
