import type { StoreBilling } from '../../../modules/store-billing/types';
import type { Entitlement } from '../../domain/access/entitlement';
import { LIFETIME_PRODUCT, TRIAL_PRODUCT } from './products';
import type { PurchaseResult, Purchases } from './purchases';
import { createStoreAccount, type AccountStatus, type StoreSetup } from './storeAccount';
import { PROMPT_LIMIT_MS, withTimeLimit } from './timeLimits';

type Action = () => Promise<PurchaseResult>;

const UNREACHABLE: PurchaseResult = { status: 'unreachable' };

const done = ({ entitlement }: AccountStatus) => ({ status: 'done' as const, entitlement });

function purchaseResult(productId: string, status: AccountStatus): PurchaseResult {
  const { state, trialStartedAt } = status.entitlement;
  const owned = productId === TRIAL_PRODUCT ? trialStartedAt !== null : state === 'pro';
  if (owned) return done(status);
  return status.awaitingPayment ? { status: 'pending' } : UNREACHABLE;
}

const rejectAsAbsent = () => Promise.reject(new Error('This build has no store billing module'));

const absentStore: Purchases = {
  getEntitlement: rejectAsAbsent,
  getLifetimePrice: rejectAsAbsent,
  startTrial: async () => UNREACHABLE,
  buyLifetime: async () => UNREACHABLE,
  restore: async () => UNREACHABLE,
  onChange: () => () => {},
};

export function createStorePurchases({
  billing,
  ...setup
}: StoreSetup & { billing: StoreBilling | null }): Purchases {
  return billing ? connectStore(billing, setup) : absentStore;
}

function connectStore(billing: StoreBilling, setup: StoreSetup): Purchases {
  const account = createStoreAccount(billing, setup);
  const listeners = new Set<(entitlement: Entitlement) => void>();
  let running: { action: Action; result: Promise<PurchaseResult> } | null = null;

  // Nobody is waiting for this work, so a failure is left for the next read to make good.
  async function announce(work: Promise<PurchaseResult>) {
    const result = await work.catch(() => UNREACHABLE);
    if (result.status === 'done') listeners.forEach((listener) => listener(result.entitlement));
  }

  /** Stops waiting at the limit, and announces the result if it comes after all. */
  function waitFor<T extends PurchaseResult>(work: Promise<T>, limitMs?: number) {
    const limited = withTimeLimit(work, limitMs);
    limited.catch(() => announce(work));
    return limited;
  }

  /** A second tap joins the action that is running; any other action is refused until it ends. */
  function oneAtATime(action: Action): Action {
    return async () => {
      if (running) return running.action === action ? running.result : UNREACHABLE;
      const result = action()
        .catch(() => UNREACHABLE)
        .finally(() => (running = null));
      running = { action, result };
      return result;
    };
  }

  const readAccount = () => waitFor(account.read().then(done));

  async function findProduct(productId: string) {
    const [product] = await withTimeLimit(billing.getProducts([productId]));
    if (!product) throw new Error(`The store does not offer ${productId}`);
    return product;
  }

  async function openSheet(productId: string): Promise<PurchaseResult> {
    const { outcome, transactions } = await billing.purchase(productId);
    if (outcome === 'cancelled' || outcome === 'pending') return { status: outcome };

    const status = outcome === 'completed' ? account.deliver(transactions) : account.read();
    return waitFor(status.then((after) => purchaseResult(productId, after)));
  }

  async function buy(productId: string) {
    // Finds out in seconds that the store is silent, before the long wait for its sheet.
    await findProduct(productId);
    return waitFor(openSheet(productId), PROMPT_LIMIT_MS);
  }

  async function restoreFromApple() {
    await withTimeLimit(billing.getProducts([LIFETIME_PRODUCT]));
    // Airplane mode can throw the same error as a dismissed sign-in, so no throw counts as a cancel.
    const signIn = billing.sync();
    try {
      await withTimeLimit(signIn, PROMPT_LIMIT_MS);
    } catch (error) {
      void announce(signIn.then(readAccount));
      throw error;
    }
    return readAccount();
  }

  async function restoreFromGoogle() {
    // Offline, Google would answer from its cache as if all were well.
    return (await withTimeLimit(billing.isOnline())) ? readAccount() : UNREACHABLE;
  }

  async function startDeviceTrial() {
    const restored = await restoreFromGoogle();
    if (restored.status !== 'done') return restored;
    const { state, trialStartedAt } = restored.entitlement;
    if (state === 'pro' || trialStartedAt !== null) return restored;
    return done(await account.startDeviceTrial());
  }

  billing.addListener('onTransactions', async ({ transactions }) => {
    await announce(account.deliver(transactions).then(done));
    await announce(account.read().then(done));
  });

  const isApple = setup.store === 'apple';
  return {
    getEntitlement: async () => (await readAccount()).entitlement,
    getLifetimePrice: async () => (await findProduct(LIFETIME_PRODUCT)).displayPrice,
    startTrial: oneAtATime(isApple ? () => buy(TRIAL_PRODUCT) : startDeviceTrial),
    buyLifetime: oneAtATime(() => buy(LIFETIME_PRODUCT)),
    restore: oneAtATime(isApple ? restoreFromApple : restoreFromGoogle),
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
