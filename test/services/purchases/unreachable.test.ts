import { createStorePurchases } from '../../../src/services/purchases/storePurchases';
import { ANSWER_LIMIT_MS, PROMPT_LIMIT_MS } from '../../../src/services/purchases/timeLimits';
import { createPhone, doneAs, holdCall, lifetime, pass, STORES, UNREACHABLE } from './phone';

const ACTIONS = ['startTrial', 'buyLifetime', 'restore'];
const QUESTIONS = ['getEntitlement', 'getLifetimePrice'];

describe.each(STORES)('when %s never answers', (store) => {
  it.each(ACTIONS)('%s gives up in seconds and can be tried again', async (action) => {
    const { purchases, state } = createPhone(store, { behavior: 'silent' });
    const result = purchases[action]();
    await pass(ANSWER_LIMIT_MS);
    expect(await result).toEqual(UNREACHABLE);
    state.behavior = 'normal';
    expect((await purchases[action]()).status).toBe('done');
  });

  it.each(QUESTIONS)('%s rejects in seconds', async (question) => {
    const { purchases } = createPhone(store, { behavior: 'silent' });
    await Promise.all([
      expect(purchases[question]()).rejects.toThrow('No answer'),
      pass(ANSWER_LIMIT_MS),
    ]);
  });
});

describe('a slow answer', () => {
  it.each(STORES)('from the purchase sheet on %s is awaited for minutes', async (store) => {
    const { purchases, billing } = createPhone(store);
    const closeSheet = holdCall(billing, 'purchase');
    const result = purchases.buyLifetime();
    await pass(PROMPT_LIMIT_MS - 1);
    await closeSheet();
    expect(await result).toEqual(doneAs('pro'));
  });

  it.each([
    ['apple', 'purchase', 'buyLifetime', PROMPT_LIMIT_MS, []],
    ['google', 'purchase', 'buyLifetime', PROMPT_LIMIT_MS, []],
    ['google', 'getTransactions', 'buyLifetime', ANSWER_LIMIT_MS, [lifetime()]],
    ['apple', 'sync', 'restore', PROMPT_LIMIT_MS, [lifetime()]],
    ['apple', 'getTransactions', 'restore', ANSWER_LIMIT_MS, [lifetime()]],
    ['google', 'getTransactions', 'restore', ANSWER_LIMIT_MS, [lifetime()]],
  ])(
    'from %s to %s is announced after %s gave up',
    async (store, call, action, limitMs, transactions) => {
      const { purchases, billing, announced } = createPhone(store, { transactions });
      const answer = holdCall(billing, call);
      const result = purchases[action]();
      await pass(limitMs);
      expect(await result).toEqual(UNREACHABLE);
      expect(announced).toEqual([]);
      await answer();
      expect(announced).toEqual(['pro']);
    },
  );
});

it.each(STORES)('grants nothing on %s without the native module', async (store) => {
  const { secureStorage, state } = createPhone(store);
  const purchases = createStorePurchases({ billing: null, secureStorage, store, now: Date.now });
  for (const action of ACTIONS) expect(await purchases[action]()).toEqual(UNREACHABLE);
  for (const question of QUESTIONS) await expect(purchases[question]()).rejects.toThrow('no store');
  expect(state.secrets).toEqual({});
});
