import { createFakeStore, fakeTransaction } from '../../../dev/store/fakeStore';
import { LIFETIME_PRODUCT } from '../../../src/services/purchases/products';
import { createStorePurchases } from '../../../src/services/purchases/storePurchases';

export const STORES = ['apple', 'google'];
export const START = Date.UTC(2027, 2, 12, 9);
export const UNREACHABLE = { status: 'unreachable' };

export const doneAs = (state) => ({
  status: 'done',
  entitlement: expect.objectContaining({ state }),
});
export const lifetime = (changes = {}) => ({
  ...fakeTransaction(LIFETIME_PRODUCT, START),
  ...changes,
});
export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** A phone with the app running, on fake timers. `relaunch` keeps its store account and storage. */
export function createPhone(store, { behavior = 'normal', transactions = [] } = {}) {
  jest.useFakeTimers({ now: START });
  const state = { behavior, transactions, secrets: {} };
  const now = () => Date.now();
  const { billing, secureStorage, emit } = createFakeStore(
    store,
    async (visit) => visit(state),
    now,
  );
  const relaunch = () => createStorePurchases({ billing, secureStorage, store, now });
  const purchases = relaunch();
  const announced = [];
  purchases.onChange((entitlement) => announced.push(entitlement.state));
  const tier = async () => (await purchases.getEntitlement()).state;
  return { state, billing, secureStorage, emit, purchases, relaunch, announced, tier };
}

export const breakCall = (owner, name) =>
  jest.spyOn(owner, name).mockRejectedValue(new Error(`${name} failed`));

/** Holds back the next call until the returned function is run. */
export function holdCall(owner, name) {
  const original = owner[name];
  let release;
  const held = new Promise((resolve) => (release = resolve));
  jest
    .spyOn(owner, name)
    .mockImplementationOnce(async (...args) => (await held) ?? original(...args));
  return (answer?) => {
    release(answer);
    return pass();
  };
}
