import { settleEntitlement, TRIAL_MS } from '../../../src/domain/access/entitlement';
import { breakCall, createPhone, doneAs, pass, START, STORES, UNREACHABLE } from './phone';

const YEAR = 365 * 24 * 3_600_000;
const RUNNING = { state: 'trial', trialStartedAt: START, trialEndsAt: START + TRIAL_MS };
const USED = { state: 'free', trialStartedAt: START };
const UNUSED = { state: 'free', trialStartedAt: null };

describe.each(STORES)('the trial on %s', (store) => {
  it('runs for 72 hours across launches', async () => {
    const { purchases, relaunch } = createPhone(store);
    expect((await purchases.startTrial()).entitlement).toMatchObject(RUNNING);
    await pass(TRIAL_MS - 1);
    expect(await relaunch().getEntitlement()).toMatchObject(RUNNING);
    await pass(1);
    expect(await relaunch().getEntitlement()).toMatchObject(USED);
  });

  it('is given once: neither starting again nor restoring restarts it', async () => {
    const { purchases } = createPhone(store);
    await purchases.startTrial();
    await pass(TRIAL_MS / 2);
    expect((await purchases.startTrial()).entitlement).toMatchObject(RUNNING);
    await pass(TRIAL_MS);
    expect((await purchases.startTrial()).entitlement).toMatchObject(USED);
    expect((await purchases.restore()).entitlement).toMatchObject(USED);
  });

  it('gives way to Pro', async () => {
    const { purchases, tier } = createPhone(store);
    await purchases.startTrial();
    expect(await purchases.buyLifetime()).toEqual(doneAs('pro'));
    await pass(TRIAL_MS);
    expect(await tier()).toBe('pro');
  });

  it('is not spent while the store fails', async () => {
    const { purchases, state } = createPhone(store, { behavior: 'failing' });
    expect(await purchases.startTrial()).toEqual(UNREACHABLE);
    state.behavior = 'normal';
    expect(await purchases.getEntitlement()).toMatchObject(UNUSED);
  });

  it('gains nothing from a clock set back', async () => {
    const { purchases } = createPhone(store);
    await purchases.startTrial();
    await pass(TRIAL_MS);
    const expired = await purchases.getEntitlement();
    jest.setSystemTime(START);
    expect(settleEntitlement(expired, await purchases.getEntitlement(), START)).toMatchObject(USED);
    jest.setSystemTime(START - YEAR);
    expect(await purchases.getEntitlement()).toMatchObject(USED);
  });

  it('is whole after a clock that was once far ahead', async () => {
    const { purchases } = createPhone(store);
    jest.setSystemTime(START + YEAR);
    const known = await purchases.getEntitlement();
    jest.setSystemTime(START);
    const { entitlement } = await purchases.startTrial();
    expect(settleEntitlement(known, entitlement, START)).toMatchObject(RUNNING);
  });
});

it("stays used on Apple after the phone's storage is wiped", async () => {
  const { purchases, state, relaunch } = createPhone('apple');
  await purchases.startTrial();
  await pass(TRIAL_MS);
  state.secrets = {};
  expect((await relaunch().startTrial()).entitlement).toMatchObject(USED);
});

it('buys nothing from Google, and does not start unless it can be saved', async () => {
  const { purchases, secureStorage, state } = createPhone('google');
  const broken = breakCall(secureStorage, 'set');
  expect(await purchases.startTrial()).toEqual(UNREACHABLE);
  broken.mockRestore();
  expect(await purchases.getEntitlement()).toMatchObject(UNUSED);
  expect(await purchases.startTrial()).toEqual(doneAs('trial'));
  expect(state.transactions).toEqual([]);
});

it('cannot tell on Google while the saved start is unreadable, and starts no second trial', async () => {
  const { purchases, secureStorage, tier } = createPhone('google');
  await purchases.startTrial();
  breakCall(secureStorage, 'get');
  await expect(tier()).rejects.toThrow('get failed');
  expect(await purchases.startTrial()).toEqual(UNREACHABLE);
});
