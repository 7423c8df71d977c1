import type { Entitlement } from '../domain/access/entitlement';
import { countOf } from '../domain/numbers/format';
import { useEntitlement } from '../store/entitlement';
import { useClock } from '../store/useClock';

function statusText({ state, trialStartedAt, trialEndsAt }: Entitlement, now: number) {
  if (state === 'pro') return 'Pro · lifetime';
  if (trialEndsAt === null)
    return trialStartedAt === null ? 'Free plan' : 'Free plan · trial ended';
  return `Trial · ${countOf(Math.max(1, Math.ceil((trialEndsAt - now) / 3_600_000)), 'hour')} left`;
}

export function usePlanStatus() {
  const { entitlement } = useEntitlement();
  return useClock((now) => statusText(entitlement, now));
}
