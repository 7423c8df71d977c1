import { daysFrom, type Day } from '../calendar';

export const FREE_ANSWERS_A_DAY = 5;
const MAX_DAYS_AHEAD = 30;

export type DailyUsage = { date: Day; answered: number };
export type DaysSeen = { today: Day; latestDateSeen: Day | null };

/**
 * The free day is the latest date ever seen, so a clock set back refills nothing. A date far
 * ahead of the clock was a wrong clock: it moves to today with its count, or it would lock the
 * user out until then.
 */
export function currentUsage(
  stored: DailyUsage | null,
  { today, latestDateSeen }: DaysSeen,
): DailyUsage {
  const latest = [stored?.date, latestDateSeen].reduce<Day>(
    (later, day) => (day && day > later ? day : later),
    today,
  );
  return {
    date: latest !== today && daysFrom(today, latest) > MAX_DAYS_AHEAD ? today : latest,
    answered: stored?.date === latest ? stored.answered : 0,
  };
}

export const freeAnswersLeft = (usage: DailyUsage) =>
  Math.max(0, FREE_ANSWERS_A_DAY - usage.answered);
