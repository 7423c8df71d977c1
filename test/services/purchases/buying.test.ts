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

describe.each(STORES)('buying from %s', (store) => {
  it('grants Pro, keeps the token only in secure storage and finishes the purchase', async () => {
    const { purchases, state, tier } = createPhone(store);
    expect(await tier()).toBe('free');
    const result = await purchases.buyLifetime();
    await pass();
    expect(result).toEqual(doneAs('pro'));
    expect(JSON.stringify(result)).not.toContain(lifetime().token);
    expect(Object.values(state.secrets)).toEqual([lifetime().token]);
    expect(state.transactions).toEqual([lifetime({ finished: true })]);
  });

  it("shows the store's own price, and sells nothing that the store leaves out", async () => {
    const { purchases, billing } = createPhone(store);
    const products = jest.spyOn(billing, 'getProducts');
    products.mockResolvedValue([{ id: lifetime().productId, displayPrice: '34,99 €' }]);
    expect(await purchases.getLifetimePrice()).toBe('34,99 €');
    products.mockResolvedValue([]);
    await expect(purchases.getLifetimePrice()).rejects.toThrow('does not offer');
    expect(await purchases.buyLifetime()).toEqual(UNREACHABLE);
  });

  it.each([
    ['cancelled', 'cancelled'],
    ['failing', 'unreachable'],
  ])('grants nothing on a %s purchase, and lets the user try again', async (behavior, status) => {
    const { purchases, state, tier } = createPhone(store, { behavior });
    expect(await purchases.buyLifetime()).toEqual({ status });
    state.behavior = 'normal';
    expect(await tier()).toBe('free');
    expect(await purchases.buyLifetime()).toEqual(doneAs('pro'));
  });

  it('grants a pending purchase only once it is approved', async () => {
    const { purchases, state, billing, emit, announced, tier } = createPhone(store, {
      behavior: 'pending',
    });
    const finish = jest.spyOn(billing, 'finish');
    expect(await purchases.buyLifetime()).toEqual({ status: 'pending' });
    expect(await purchases.buyLifetime()).toEqual({ status: 'pending' });
    expect(await tier()).toBe('free');
    expect(finish).not.toHaveBeenCalled();

    state.transactions = [lifetime()];
    emit(state.transactions);
    await pass();
    expect(announced.at(-1)).toBe('pro');
    expect(finish).toHaveBeenCalledWith(lifetime().token);
  });

  it('grants Pro that the account already owns', async () => {
    const { purchases } = createPhone(store, { transactions: [lifetime({ finished: true })] });
    expect(await purchases.buyLifetime()).toEqual(doneAs('pro'));
  });

  it('neither grants nor finishes an unverified purchase', async () => {
    const { purchases, state, tier } = createPhone(store, {
      transactions: [lifetime({ state: 'unverified' })],
    });
    expect(await purchases.buyLifetime()).toEqual(UNREACHABLE);
    expect(await tier()).toBe('free');
    await pass();
    expect(state.transactions[0].finished).toBe(false);
  });

  it('allows one purchase at a time', async () => {
    const { purchases, billing } = createPhone(store);
    const closeSheet = holdCall(billing, 'purchase');
    const taps = [purchases.buyLifetime(), purchases.buyLifetime()];
    expect(await purchases.startTrial()).toEqual(UNREACHABLE);
    expect(await purchases.restore()).toEqual(UNREACHABLE);
    await closeSheet();
    expect(await Promise.all(taps)).toEqual([doneAs('pro'), doneAs('pro')]);
    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  it('finishes only after the token is saved', async () => {
    const { purchases, secureStorage, state } = createPhone(store);
    const save = holdCall(secureStorage, 'set');
    purchases.buyLifetime();
    await pass();
    expect(state.transactions[0].finished).toBe(false);
    await save();
    expect(state.transactions[0].finished).toBe(true);
  });

  it('retries a failed finish at the next launch, and then no more', async () => {
    const { purchases, billing, state, relaunch, tier } = createPhone(store);
    const finish = jest.spyOn(billing, 'finish').mockRejectedValueOnce(new Error('offline'));
    expect(await purchases.buyLifetime()).toEqual(doneAs('pro'));
    await relaunch().getEntitlement();
    await pass();
    expect(state.transactions[0].finished).toBe(true);
    await tier();
    expect(finish).toHaveBeenCalledTimes(2);
  });

  it('grants Pro while secure storage fails, and saves and finishes once it works', async () => {
    const { purchases, secureStorage, state, tier } = createPhone(store);
    const broken = ['get', 'set', 'remove'].map((name) => breakCall(secureStorage, name));
    expect(await purchases.buyLifetime()).toEqual(doneAs('pro'));
    await pass();
    expect(state.transactions[0].finished).toBe(false);

    broken.forEach((call) => call.mockRestore());
    expect(await tier()).toBe('pro');
    await pass();
    expect(Object.values(state.secrets)).toEqual([lifetime().token]);
    expect(state.transactions[0].finished).toBe(true);
  });
});
