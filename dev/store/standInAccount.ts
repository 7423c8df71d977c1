import type { StoreTransaction } from '../../modules/store-billing/types';
import { entitlementFor, TRIAL_MS } from '../../src/domain/access/entitlement';
import { provenOwnership } from '../../src/services/purchases/ownership';
import { LIFETIME_PRODUCT, TRIAL_PRODUCT } from '../../src/services/purchases/products';
import { fakeTransaction } from './fakeStore';

export type Account = 'free' | 'trial' | 'trialEnded' | 'pro' | 'refunded';

export function accountOf(transactions: StoreTransaction[], now: number): Account {
  const { proToken, trialStartedAt = null } = provenOwnership(transactions, false);
  const { state } = entitlementFor(Boolean(proToken), trialStartedAt, now);
  if (state !== 'free') return state;
  if (proToken === null) return 'refunded';
  return trialStartedAt === null ? 'free' : 'trialEnded';
}

/**
 * The transactions that turn the account into the chosen one. The app never forgets a trial, so
 * `free` and `refunded` end one that is running, and `trial` cannot bring back one that has ended.
 */
export function transactionsFor(account: Account, held: StoreTransaction[], now: number) {
  const heldTrials = held.filter(({ productId }) => productId === TRIAL_PRODUCT);
  const trialUsed = heldTrials.length > 0;
  const endedTrial = fakeTransaction(TRIAL_PRODUCT, now - TRIAL_MS);
  const noRunningTrial = trialUsed ? [endedTrial] : [];
  const lifetime = fakeTransaction(LIFETIME_PRODUCT, now);
  return {
    free: noRunningTrial,
    trial: trialUsed ? heldTrials : [fakeTransaction(TRIAL_PRODUCT, now)],
    trialEnded: [endedTrial],
    pro: [...heldTrials, lifetime],
    refunded: [...noRunningTrial, { ...lifetime, revoked: true }],
  }[account];
}
