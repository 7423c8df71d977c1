import type { Entitlement } from '../../domain/access/entitlement';

/** `done` means that the store answered: with nothing to restore or a used trial, it is still free. */
export type PurchaseResult =
  | { status: 'done'; entitlement: Entitlement }
  | { status: 'cancelled' | 'pending' | 'unreachable' };

/** `startTrial`, `buyLifetime` and `restore` never reject. */
export type Purchases = {
  /** Rejects when it cannot tell, so that the caller keeps what it knew. */
  getEntitlement(): Promise<Entitlement>;
  startTrial(): Promise<PurchaseResult>;
  buyLifetime(): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult>;
  /** The store's own text, in the account's currency. Rejects when the store is unreachable. */
  getLifetimePrice(): Promise<string>;
  /** Late results, approvals and refunds. Returns the function that stops listening. */
  onChange(listener: (entitlement: Entitlement) => void): () => void;
};
