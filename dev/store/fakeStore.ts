import type {
  SheetResult,
  StoreBilling,
  StoreTransaction,
  TransactionsListener,
} from '../../modules/store-billing/types';
import {
  LIFETIME_PRODUCT,
  TRIAL_PRODUCT,
  type StoreName,
} from '../../src/services/purchases/products';
import type { SecureStorage } from '../../src/services/secureStorage';

const SLOW_CALL_MS = 1500;

const LIFETIME = { id: LIFETIME_PRODUCT, displayPrice: '$29.99' };
const CATALOG = {
  apple: [LIFETIME, { id: TRIAL_PRODUCT, displayPrice: '$0.00' }],
  google: [LIFETIME],
};

export type FakeState = {
  behavior: 'normal' | 'slow' | 'failing' | 'silent' | 'pending' | 'cancelled';
  transactions: StoreTransaction[];
  secrets: Record<string, string>;
};

/** Lends out the state to read or change, so that its owner decides where it is kept. */
export type WithState = <T>(visit: (state: FakeState) => T) => Promise<T>;

export function fakeTransaction(productId: string, purchasedAt: number): StoreTransaction {
  const token = `token-${productId}-${purchasedAt}`;
  return { productId, token, state: 'purchased', purchasedAt, revoked: false, finished: false };
}

/** Stands in for the native billing module and for secure storage, in the preview and in tests. */
export function createFakeStore(store: StoreName, withState: WithState, now: () => number) {
  const listeners = new Set<TransactionsListener>();

  const answer: WithState = async (visit) => {
    const behavior = await withState((state) => state.behavior);
    if (behavior === 'failing') throw new Error('The stand-in store is set to fail');
    if (behavior === 'silent') await new Promise(() => {});
    if (behavior === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_CALL_MS));
    return withState(visit);
  };

  function sell(state: FakeState, productId: string): SheetResult {
    if (state.behavior === 'cancelled') return { outcome: 'cancelled', transactions: [] };
    const pending = state.behavior === 'pending';
    const owned = state.transactions.find((held) => held.productId === productId && !held.revoked);
    if (owned && store === 'google') return { outcome: 'alreadyOwned', transactions: [] };
    if (owned) return { outcome: 'completed', transactions: [owned] };
    if (pending && store === 'apple') return { outcome: 'pending', transactions: [] };

    const sold = fakeTransaction(productId, now());
    if (pending) sold.state = 'pending';
    state.transactions = [...state.transactions, sold];
    return { outcome: 'completed', transactions: [sold] };
  }

  const onlyOn = <T>(owner: StoreName, call: () => Promise<T>) =>
    store === owner ? call : () => Promise.reject(new Error(`Only ${owner} has this call`));

  const billing: StoreBilling = {
    getProducts: (ids) => answer(() => CATALOG[store].filter(({ id }) => ids.includes(id))),
    getTransactions: (ids) =>
      answer((state) => state.transactions.filter(({ productId }) => ids.includes(productId))),
    purchase: (productId) => answer((state) => sell(state, productId)),
    finish: (token) =>
      answer((state) => {
        state.transactions = state.transactions.map((held) =>
          held.token === token ? { ...held, finished: true } : held,
        );
      }),
    sync: onlyOn('apple', () => answer(() => {})),
    isOnline: onlyOn('google', () => withState(({ behavior }) => behavior !== 'failing')),
    addListener(_event, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };

  const secureStorage: SecureStorage = {
    get: (key) => withState(({ secrets }) => secrets[key] ?? null),
    set: (key, value) => withState(({ secrets }) => void (secrets[key] = value)),
    remove: (key) => withState(({ secrets }) => void delete secrets[key]),
  };

  const emit = (transactions: StoreTransaction[]) =>
    listeners.forEach((listener) => listener({ transactions }));

  return { billing, secureStorage, emit };
}
