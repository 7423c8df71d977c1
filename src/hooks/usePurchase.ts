import { useEffect, useState } from 'react';
import Toast from 'react-native-toast-message';
import type { Tier } from '../domain/access/entitlement';
import type { PurchaseResult } from '../services/purchases/purchases';
import { useEntitlement } from '../store/entitlement';
import { useServices } from '../store/services';

export type PurchaseAction = 'startTrial' | 'buyLifetime' | 'restore';
export type Purchase = ReturnType<typeof usePurchase>;
type Message = { tone: 'red' | 'accent'; text: string };

const UNREACHABLE: Message = { tone: 'red', text: 'Store unreachable — try again' };

const OUTCOMES: Record<PurchaseAction, Partial<Record<Tier, string>> & { otherwise: string }> = {
  startTrial: { trial: 'Trial started', otherwise: 'This store account has already had its trial' },
  buyLifetime: { pro: 'Pro unlocked', otherwise: 'The store did not confirm a purchase' },
  restore: { pro: 'Pro restored', otherwise: 'No Pro purchase found for this store account' },
};

export function usePurchase() {
  const { purchases } = useServices();
  const { report } = useEntitlement();
  const [busy, setBusy] = useState<PurchaseAction | null>(null);
  const [message, setMessage] = useState<Message | null>(null);

  function announce(action: PurchaseAction, result: PurchaseResult) {
    if (result.status === 'unreachable') setMessage(UNREACHABLE);
    if (result.status === 'pending') setMessage({ tone: 'accent', text: 'Waiting for approval' });
    if (result.status !== 'done') return;
    report(result.entitlement);
    const success = OUTCOMES[action][result.entitlement.state];
    if (success) Toast.show({ text1: success });
    else setMessage({ tone: 'accent', text: OUTCOMES[action].otherwise });
  }

  async function run(action: PurchaseAction) {
    setBusy(action);
    setMessage(null);
    announce(action, await purchases[action]());
    setBusy(null);
  }

  return { run, busy, message };
}

/** Null while the store has not given one. Asks again whenever `retryKey` changes. */
export function useLifetimePrice(retryKey: unknown) {
  const { purchases } = useServices();
  const [price, setPrice] = useState<string | null>(null);
  useEffect(() => {
    if (price === null) purchases.getLifetimePrice().then(setPrice, () => undefined);
  }, [price, purchases, retryKey]);
  return price;
}
