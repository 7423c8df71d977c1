import { useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { settleEntitlement, type Entitlement } from '../domain/access/entitlement';
import { isLocked, type Feature } from '../domain/access/locks';
import { watchClock } from '../services/clock';
import { saveSetting } from '../services/savedSettings';
import { requiredContext } from './requiredContext';
import { useServices } from './services';

type EntitlementStore = { entitlement: Entitlement; report(reported: Entitlement): void };

const [Context, useEntitlement] = requiredContext<EntitlementStore>('Entitlement');
export { useEntitlement };

export function useLocked(feature: Feature) {
  return isLocked(feature, useEntitlement().entitlement.state);
}

const TRIAL_CHECKPOINT_MS = 600_000;

const settledWith = (reported: Entitlement) => (known: Entitlement) =>
  settleEntitlement(known, reported, Date.now());

// A running trial notes the time now and then, so that setting the clock back returns none of it.
function afterTick(known: Entitlement) {
  if (known.state !== 'trial') return known;
  const settled = settledWith(known)(known);
  const moved = Math.abs(settled.verifiedAt - known.verifiedAt) > TRIAL_CHECKPOINT_MS;
  return moved || settled.state !== known.state ? settled : known;
}

export function EntitlementProvider({
  cached,
  children,
}: PropsWithChildren<{ cached: Entitlement }>) {
  const { purchases } = useServices();
  const [entitlement, setEntitlement] = useState(() => settledWith(cached)(cached));
  const [report] = useState(() => (reported: Entitlement) => setEntitlement(settledWith(reported)));

  useEffect(() => {
    // A store that cannot be reached changes nothing.
    const ask = () => void purchases.getEntitlement().then(report, () => undefined);
    ask();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && ask());
    return () => foreground.remove();
  }, [purchases, report]);

  useEffect(() => purchases.onChange(report), [purchases, report]);
  useEffect(() => watchClock(() => setEntitlement(afterTick)), []);
  useEffect(() => void saveSetting('entitlement', entitlement).catch(console.warn), [entitlement]);

  return <Context value={{ entitlement, report }}>{children}</Context>;
}
