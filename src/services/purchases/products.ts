export type StoreName = 'apple' | 'google';

export const LIFETIME_PRODUCT = 'hookready.pro.lifetime';

/** Apple only: Google Play sells nothing at a price of zero. */
export const TRIAL_PRODUCT = 'hookready.trial.3day';
