import { readUsage } from '../db/dailyUsage';
import { freeAnswersLeft } from '../domain/access/dailyLimit';
import { useDays } from '../store/days';
import { useLocked } from '../store/entitlement';
import { useLiveQuery } from './useQuery';

/** Infinity on trial and Pro. Undefined until a free user's count has been read. */
export function useAnswersLeft(): number | undefined {
  const usage = useLiveQuery(readUsage, useDays());
  return useLocked('unlimitedAnswers') ? usage && freeAnswersLeft(usage) : Infinity;
}
