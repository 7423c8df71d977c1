import * as fc from 'fast-check';

import {
  entitlementFor,
  FREE_ENTITLEMENT,
  settleEntitlement,
  TRIAL_MS,
} from '../../../src/domain/access/entitlement';

const HOUR = 3_600_000;
const YEAR = 365 * 24 * HOUR;
const START = Date.UTC(2027, 2, 12, 9);
const END = START + 72 * HOUR;

const trial = entitlementFor(false, START, START);
const seenAt = (known, ...times) =>
  times.reduce((last, now) => settleEntitlement(last, last, now), known);
const report = (known, { pro = false, trialStart = null }, now) =>
  settleEntitlement(known, entitlementFor(pro, trialStart, now), now);

describe('the trial', () => {
  it('lasts exactly 72 hours', () => {
    expect(trial).toEqual({
      state: 'trial',
      trialStartedAt: START,
      trialEndsAt: END,
      verifiedAt: START,
    });
    expect(seenAt(trial, END - 1)).toMatchObject({ state: 'trial', trialEndsAt: END });
    expect(seenAt(trial, END)).toMatchObject({
      state: 'free',
      trialStartedAt: START,
      trialEndsAt: null,
    });
  });

  it('runs on, and stays used, when the store forgets it', () => {
    expect(report(trial, {}, START + HOUR)).toMatchObject({ state: 'trial', trialEndsAt: END });
    expect(report(seenAt(trial, END), {}, END).trialStartedAt).toBe(START);
  });

  it('is not restarted by a later trial from the store', () => {
    const later = START + 48 * HOUR;
    expect(report(trial, { trialStart: later }, later).trialEndsAt).toBe(END);
    expect(report(seenAt(trial, END), { trialStart: END }, END).state).toBe('free');
  });

  it('has only its remaining time on a new install', () => {
    expect(report(FREE_ENTITLEMENT, { trialStart: START }, END - HOUR).trialEndsAt).toBe(END);
    expect(report(FREE_ENTITLEMENT, { trialStart: START }, END).state).toBe('free');
  });
});

describe('a wrong clock', () => {
  it('does not revive an expired trial', () => {
    expect(report(seenAt(trial, END), { trialStart: START }, START + HOUR).state).toBe('free');
  });

  it('returns no time when set back within the trial', () => {
    expect(seenAt(trial, END - HOUR, START).trialEndsAt).toBe(START + HOUR);
  });

  it('ends the trial when set back to more than a day before it began', () => {
    expect(seenAt(trial, START - 24 * HOUR).state).toBe('trial');
    expect(seenAt(trial, START - 24 * HOUR - 1).state).toBe('free');
    expect(report(FREE_ENTITLEMENT, { trialStart: START }, START - YEAR).state).toBe('free');
  });

  it('gives 72 hours on a phone that runs behind the store', () => {
    const now = START - 3 * HOUR;
    expect(report(FREE_ENTITLEMENT, { trialStart: START }, now).trialEndsAt).toBe(now + TRIAL_MS);
  });

  it('does not spoil a trial started after it was put right', () => {
    const onceAhead = seenAt(FREE_ENTITLEMENT, START + YEAR);
    expect(report(onceAhead, { trialStart: START }, START)).toEqual(trial);
  });
});

describe('Pro', () => {
  const pro = report(trial, { pro: true }, START + HOUR);

  it('outranks the trial and ignores the clock', () => {
    expect(pro).toMatchObject({ state: 'pro', trialStartedAt: START });
    expect(seenAt(pro, START + YEAR, START - YEAR).state).toBe('pro');
  });

  it('falls back on a refund to whatever is left of the trial', () => {
    const refund = (known) => report(known, { trialStart: START }, START + 2 * HOUR);
    expect(refund(pro)).toMatchObject({ state: 'trial', trialEndsAt: END });
    expect(refund(seenAt(pro, END)).state).toBe('free');
  });
});

describe('over any history', () => {
  const time = fc.integer({ min: -30, max: 80 }).map((hours) => START + hours * HOUR);
  const msLeft = ({ trialEndsAt, verifiedAt }) => (trialEndsAt ?? verifiedAt) - verifiedAt;

  it('the time left never grows and the start never changes', () => {
    const step = fc.record({ now: time, pro: fc.boolean(), trialStart: fc.option(time) });
    fc.assert(
      fc.property(fc.array(step), (steps) => {
        let known = trial;
        for (const { now, ...account } of steps) {
          const next = report(known, account, now);
          expect(msLeft(next)).toBeLessThanOrEqual(msLeft(known));
          expect(next.trialStartedAt).toBe(START);
          expect(next.state === 'trial').toBe(!account.pro && msLeft(next) > 0);
          known = next;
        }
      }),
    );
  });

  it('looking at the trial with a right clock costs it nothing', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: START, max: END - 1 })), (times) => {
        expect(seenAt(trial, ...times.sort((a, b) => a - b)).trialEndsAt).toBe(END);
      }),
    );
  });
});
