import { useEffect, useEffectEvent, useMemo, useState, type PropsWithChildren } from 'react';
import { backdateUsage, readUsage } from '../db/dailyUsage';
import type { Sql } from '../db/sql';
import type { DaysSeen } from '../domain/access/dailyLimit';
import { dayOf, type Day } from '../domain/calendar';
import { saveSetting } from '../services/savedSettings';
import { requiredContext } from './requiredContext';
import { useServices } from './services';
import { useClock } from './useClock';

const [Context, useDays] = requiredContext<DaysSeen>('Days');
export { useDays };

// The setting goes first: if the app dies in between, the old row still carries its count.
async function noteFreeDay(sql: Sql, days: DaysSeen): Promise<Day> {
  const usage = await readUsage(sql, days);
  await saveSetting('latestDateSeen', usage.date);
  await backdateUsage(sql, usage);
  return usage.date;
}

export function DaysProvider({ saved, children }: PropsWithChildren<{ saved: Day | null }>) {
  const { database } = useServices();
  const today = useClock(dayOf);
  const [latestDateSeen, setLatestDateSeen] = useState(saved);
  const days = useMemo(() => ({ today, latestDateSeen }), [today, latestDateSeen]);

  // A failure can pass here: each answer works the day out again, and reports its own write.
  const noteDay = useEffectEvent(() =>
    database.write((sql) => noteFreeDay(sql, days)).then(setLatestDateSeen, () => undefined),
  );
  useEffect(() => void noteDay(), [today]);

  return <Context value={days}>{children}</Context>;
}
