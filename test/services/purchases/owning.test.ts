import {
  breakCall,
  createPhone,
  doneAs,
  holdCall,
  lifetime,
  pass,
  STORES,
  UNREACHABLE,
} from './phone';

async function createOwnersPhone(store) {
  const phone = createPhone(store);
  await phone.purchases.buyLifetime();
  await pass();
  return phone;
}

// Both stores still answer product and purchase queries from their caches.
function enterAirplaneMode(billing) {
  breakCall(billing, 'sync');
  jest.spyOn(billing, 'isOnline').mockResolvedValue(false);
}

describe.each(STORES)('owning Pro on %s', (store) => {
  it('restores it on a new phone', async () => {
    const { purchases } = createPhone(store, { transactions: [lifetime({ finished: true })] });
    expect(await purchases.restore()).toEqual(doneAs('pro'));
  });

  it('stays free with nothing to restore', async () => {
    expect(await createPhone(store).purchases.restore()).toEqual(doneAs('free'));
  });

  it('reports a restore in airplane mode as unreachable and changes nothing', async () => {
    const { purchases, billing, announced, tier } = await createOwnersPhone(store);
    enterAirplaneMode(billing);
    expect(await purchases.restore()).toEqual(UNREACHABLE);
    expect(await tier()).toBe('pro');
    expect(announced).toEqual([]);
  });

  it('keeps it when an offline launch gets an empty answer', async () => {
    const { state, billing, relaunch } = await createOwnersPhone(store);
    enterAirplaneMode(billing);
    state.transactions = [];
    expect((await relaunch().getEntitlement()).state).toBe('pro');
  });

  it('cannot tell when the answer is empty and secure storage is unreadable', async () => {
    const { state, billing, secureStorage, tier } = await createOwnersPhone(store);
    enterAirplaneMode(billing);
    state.transactions = [];
    breakCall(secureStorage, 'get');
    await expect(tier()).rejects.toThrow('get failed');
  });

  it('cannot tell when the store fails, and keeps the token', async () => {
    const { state, tier } = await createOwnersPhone(store);
    state.behavior = 'failing';
    await expect(tier()).rejects.toThrow('set to fail');
    expect(Object.values(state.secrets)).toEqual([lifetime().token]);
  });

  it('is not undone by a list that was asked for before the purchase', async () => {
    const { purchases, billing, tier } = createPhone(store);
    const answerList = holdCall(billing, 'getTransactions');
    const earlierRead = tier();
    await pass();
    await purchases.buyLifetime();
    await answerList([]);
    expect(await earlierRead).toBe('pro');
  });

  it('tells a listener of changes until it leaves', async () => {
    const { purchases, emit, announced } = createPhone(store, { transactions: [lifetime()] });
    const left = jest.fn();
    purchases.onChange(left)();
    emit([lifetime()]);
    await pass();
    expect(announced.at(-1)).toBe('pro');
    expect(left).not.toHaveBeenCalled();
  });
});

describe('a refund from Apple', () => {
  const refund = lifetime({ revoked: true });

  it('is not read into an empty answer', async () => {
    const { state, purchases } = await createOwnersPhone('apple');
    state.transactions = [];
    expect(await purchases.restore()).toEqual(doneAs('pro'));
  });

  it('removes Pro and its token while the app runs', async () => {
    const { state, emit, announced } = await createOwnersPhone('apple');
    state.transactions = [];
    emit([refund]);
    await pass();
    expect(announced.at(-1)).toBe('free');
    expect(state.secrets).toEqual({});
  });

  it('outweighs a cached copy of the same purchase', async () => {
    const { state, tier } = await createOwnersPhone('apple');
    state.transactions = [lifetime(), refund];
    expect(await tier()).toBe('free');
  });

  it('does not touch a second purchase', async () => {
    const { purchases, tier } = createPhone('apple', { transactions: [refund] });
    await pass(1000);
    expect(await purchases.buyLifetime()).toEqual(doneAs('pro'));
    expect(await tier()).toBe('pro');
  });
});

describe('a refund from Google', () => {
  it('removes Pro and its token when an online answer lacks the purchase', async () => {
    const { state, tier } = await createOwnersPhone('google');
    state.transactions = [];
    expect(await tier()).toBe('free');
    expect(state.secrets).toEqual({});
  });
});

it('never asks an Apple user to sign in except on restore', async () => {
  const { billing, purchases, tier } = createPhone('apple');
  const sync = jest.spyOn(billing, 'sync');
  await tier();
  await purchases.buyLifetime();
  expect(sync).not.toHaveBeenCalled();
  await purchases.restore();
  expect(sync).toHaveBeenCalledTimes(1);
});
