import moment from 'moment';

/** A local calendar date, YYYY-MM-DD. These sort as text and mean the same in every time zone. */
export type Day = string;

const DAY_FORMAT = 'YYYY-MM-DD';
const utcDay = (day: Day) => moment.utc(day, DAY_FORMAT, true);

export const dayOf = (instant: number | Date): Day => moment(instant).format(DAY_FORMAT);

export const isDay = (value: unknown): value is Day =>
  typeof value === 'string' && utcDay(value).isValid();

// A bare date parses as midnight UTC, where every day has the same length.
export const daysFrom = (start: Day, end: Day) =>
  (Date.parse(end) - Date.parse(start)) / 86_400_000;

/** Noon, because some time zones skip midnight when the clocks change. */
export const noonOf = (day: Day): Date => moment(`${day}T12:00`).toDate();

export const formatDay = (day: Day) => utcDay(day).format('MMMM D, YYYY');

export const formatInstant = (instant: number) => moment(instant).format('MMM D, YYYY, h:mm A');
