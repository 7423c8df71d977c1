import type { StoreTransaction } from '../../../modules/store-billing/types';
import { LIFETIME_PRODUCT, TRIAL_PRODUCT } from './products';

export type Ownership = { proToken: string | null; trialStartedAt: number | null };

/**
 * What these transactions prove. A field that they say nothing about is left out, because a store
 * can give a real owner an empty answer; only a `complete` list proves that Pro is gone.
 */
export function provenOwnership(transactions: StoreTransaction[], complete: boolean) {
  const verified = transactions.filter(({ state }) => state === 'purchased');
  const lifetimes = verified.filter(({ productId }) => productId === LIFETIME_PRODUCT);
  const refundedTokens = lifetimes.filter(({ revoked }) => revoked).map(({ token }) => token);
  const pro = lifetimes.find(({ token }) => !refundedTokens.includes(token));
  const trial = verified.find(({ productId }) => productId === TRIAL_PRODUCT);

  const proven: Partial<Ownership> = {};
  if (pro) proven.proToken = pro.token;
  else if (complete || refundedTokens.length > 0) proven.proToken = null;
  if (trial) proven.trialStartedAt = trial.purchasedAt;
  return proven;
}

export function unfinishedTokens(transactions: StoreTransaction[]) {
  const unfinished = transactions.filter(
    ({ state, finished }) => state === 'purchased' && !finished,
  );
  return new Set(unfinished.map(({ token }) => token));
}
