import { useRef } from 'react';
import { saveDraftAndFlag } from '../db/sessionItems';
import { savePosition } from '../db/sessions';
import type { Run, SessionItem } from '../domain/sessions/session';
import { useServices } from '../store/services';

/** Stores a mock exam as it stands. Each write also makes up for any that failed before it. */
export function useExamSheet(run: Run) {
  const { database } = useServices();
  const stored = useRef(run.items);
  return async (items: SessionItem[], position: number) => {
    await database.write(async (sql) => {
      const changed = items.filter((item) => !stored.current.includes(item));
      for (const item of changed) await saveDraftAndFlag(sql, run.session.id, item);
      await savePosition(sql, run.session.id, position);
    });
    stored.current = items;
  };
}
