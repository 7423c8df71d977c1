import { secondsLeft } from '../../domain/sessions/session';
import { useClock } from '../../store/useClock';
import { Tag } from '../ui/Tag';

const HURRY_SECONDS = 60;

export function Countdown({ deadline }: { deadline: number }) {
  const seconds = useClock((now) => secondsLeft(deadline, now));
  const clock = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <Tag icon="mock" tone={seconds <= HURRY_SECONDS ? 'red' : 'accent'} label={`${clock} left`} />
  );
}
