import type { StoreBilling, StoreTransaction } from '../../../modules/store-billing/types';
import { entitlementFor, type Entitlement } from '../../domain/access/entitlement';
import type { SecureStorage } from '../secureStorage';
import { provenOwnership, unfinishedTokens } from './ownership';
import { createOwnershipRecord } from './ownershipRecord';
import { LIFETIME_PRODUCT, TRIAL_PRODUCT, type StoreName } from './products';

export type StoreSetup = { secureStorage: SecureStorage; store: StoreName; now: () => number };

export type AccountStatus = { entitlement: Entitlement; awaitingPayment: boolean };

/** Turns the store's transactions into an entitlement, saving each before it is finished. */
export function createStoreAccount(
  billing: StoreBilling,
  { secureStorage, store, now }: StoreSetup,
) {
  const record = createOwnershipRecord(secureStorage);
  let deliveries = 0;

  async function apply(
    transactions: StoreTransaction[],
    complete: boolean,
  ): Promise<AccountStatus> {
    const owned = await record.update(provenOwnership(transactions, complete));
    if (owned.saved) {
      // The store lists a transaction as unfinished until this works, so each read retries it.
      unfinishedTokens(transactions).forEach((token) => billing.finish(token).catch(() => {}));
    }
    return {
      entitlement: entitlementFor(owned.proToken !== null, owned.trialStartedAt, now()),
      awaitingPayment: transactions.some(({ state }) => state === 'pending'),
    };
  }

  async function read(): Promise<AccountStatus> {
    const deliveriesBefore = deliveries;
    // Google answers from its cache when offline, and Apple's list is never sure to be whole.
    const complete = store === 'google' && (await billing.isOnline());
    const transactions = await billing.getTransactions([LIFETIME_PRODUCT, TRIAL_PRODUCT]);
    // A list asked for before a purchase or refund arrived would undo it.
    return deliveries === deliveriesBefore ? apply(transactions, complete) : read();
  }

  function deliver(transactions: StoreTransaction[]) {
    deliveries += 1;
    return apply(transactions, false);
  }

  async function startDeviceTrial() {
    await record.startTrial(now());
    return apply([], false);
  }

  return { read, deliver, startDeviceTrial };
}
