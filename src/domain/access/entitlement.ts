const HOUR_MS = 3_600_000;

export const TRIAL_MS = 72 * HOUR_MS;

// The store dates a trial by its own clock, and a phone set by hand can run hours behind that.
const CLOCK_SLACK_MS = 24 * HOUR_MS;

export type Tier = 'free' | 'trial' | 'pro';

export type Entitlement = {
  state: Tier;
  /** Stays set once the trial has been used. */
  trialStartedAt: number | null;
  /** Null unless the trial still has time left. */
  trialEndsAt: number | null;
  /** What the clock read when this value was worked out. */
  verifiedAt: number;
};

export const FREE_ENTITLEMENT: Entitlement = {
  state: 'free',
  trialStartedAt: null,
  trialEndsAt: null,
  verifiedAt: 0,
};

/**
 * The store's report decides Pro. The trial gets the lesser of the time that either side has left,
 * so neither a report nor a clock can add to it.
 */
export function settleEntitlement(
  known: Entitlement,
  reported: Entitlement,
  now: number,
): Entitlement {
  const trialStartedAt = known.trialStartedAt ?? reported.trialStartedAt;
  const msLeft = Math.min(trialMsLeft(known, now), trialMsLeft(reported, now));
  const running = trialStartedAt !== null && msLeft > 0;
  const unpaidTier = running ? 'trial' : 'free';
  return {
    state: reported.state === 'pro' ? 'pro' : unpaidTier,
    trialStartedAt,
    trialEndsAt: running ? now + msLeft : null,
    verifiedAt: now,
  };
}

/** What a store account's purchases come to, with no history to compare them with. */
export function entitlementFor(ownsPro: boolean, trialStartedAt: number | null, now: number) {
  const bought: Entitlement = {
    state: ownsPro ? 'pro' : 'trial',
    trialStartedAt,
    trialEndsAt: trialStartedAt === null ? null : trialStartedAt + TRIAL_MS,
    verifiedAt: now,
  };
  return settleEntitlement(FREE_ENTITLEMENT, bought, now);
}

function trialMsLeft({ state, trialStartedAt, trialEndsAt, verifiedAt }: Entitlement, now: number) {
  if (trialStartedAt === null) return TRIAL_MS;
  if (state === 'free' || trialEndsAt === null) return 0;
  if (now < trialStartedAt - CLOCK_SLACK_MS) return 0;
  // Counting from the latest time seen means that a clock set back returns nothing already spent.
  return trialEndsAt - Math.max(now, verifiedAt);
}
