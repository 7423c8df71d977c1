import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStorePurchases } from '../../src/services/purchases/storePurchases';
import { createFakeStore, type FakeState, type WithState } from './fakeStore';
import { accountOf, transactionsFor, type Account } from './standInAccount';

export type StandInSettings = { account: Account; behavior: FakeState['behavior'] };

const STORAGE_KEY = 'dev.store';

// Apple's trial goes through the store, so every behavior applies to it as well.
const STORE = 'apple';

// Looked up at each call, because browser tests replace the clock.
const now = () => Date.now();

/** The key holds either the saved state or a preset, such as {"account":"pro","behavior":"normal"}. */
async function load(): Promise<FakeState> {
  const text = await AsyncStorage.getItem(STORAGE_KEY);
  const saved: Partial<FakeState & StandInSettings> = JSON.parse(text ?? '{}');
  return {
    behavior: saved.behavior ?? 'normal',
    transactions: saved.account
      ? transactionsFor(saved.account, [], now())
      : (saved.transactions ?? []),
    secrets: saved.secrets ?? {},
  };
}

let loaded: Promise<FakeState> | undefined;

const withState: WithState = async (visit) => {
  const state = await (loaded ??= load());
  const before = JSON.stringify(state);
  const result = visit(state);
  const after = JSON.stringify(state);
  if (after !== before) await AsyncStorage.setItem(STORAGE_KEY, after);
  return result;
};

const { billing, secureStorage, emit } = createFakeStore(STORE, withState, now);

export const standInPurchases = createStorePurchases({ billing, secureStorage, store: STORE, now });

export const standInControls = {
  read: (): Promise<StandInSettings> =>
    withState(({ transactions, behavior }) => ({
      account: accountOf(transactions, now()),
      behavior,
    })),

  async change({ account, behavior }: Partial<StandInSettings>): Promise<void> {
    const transactions = await withState((state) => {
      if (behavior) state.behavior = behavior;
      if (account) {
        state.transactions = transactionsFor(account, state.transactions, now());
        // A saved token would keep Pro, as it should when a store merely answers with nothing.
        state.secrets = {};
      }
      return state.transactions;
    });
    if (account) emit(transactions);
  },
};
