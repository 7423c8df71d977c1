import { FREE_ENTITLEMENT, settleEntitlement } from '../../../src/domain/access/entitlement';
import { doneAs, pass, START, UNREACHABLE } from './phone';

const TIERS = { free: 'free', trial: 'trial', trialEnded: 'free', pro: 'pro', refunded: 'free' };
const ACCOUNTS = Object.keys(TIERS);

// Outlives the module registry, as the browser's storage outlives a reload.
const mockStorage = new Map();
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => mockStorage.get(key) ?? null,
  setItem: async (key, value) => void mockStorage.set(key, value),
}));

async function loadPreview(account?) {
  if (account) mockStorage.set('dev.store', JSON.stringify({ account, behavior: 'normal' }));
  jest.resetModules();
  const { standInPurchases, standInControls } = jest.requireActual(
    '../../../dev/store/standInStore',
  );
  let known = FREE_ENTITLEMENT;
  const settle = (reported) => (known = settleEntitlement(known, reported, Date.now()));
  standInPurchases.onChange(settle);
  await standInPurchases.getEntitlement().then(settle, () => {});
  await pass(1000);
  return { purchases: standInPurchases, controls: standInControls, tier: () => known.state };
}

beforeEach(() => {
  jest.useFakeTimers({ now: START });
  mockStorage.clear();
});

it.each(ACCOUNTS)('starts from a preset %s account and changes to any other', async (from) => {
  for (const to of ACCOUNTS) {
    const { controls, tier } = await loadPreview(from);
    expect([tier(), await controls.read()]).toEqual([
      TIERS[from],
      { account: from, behavior: 'normal' },
    ]);
    await controls.change({ account: to });
    await pass();
    const trialIsSpent = from === 'trialEnded' && to === 'trial';
    expect([to, tier()]).toEqual([to, trialIsSpent ? 'free' : TIERS[to]]);
  }
});

it('shows purchases made in the app, and survives a reload', async () => {
  const { purchases, controls } = await loadPreview();
  expect(await controls.read()).toEqual({ account: 'free', behavior: 'normal' });
  await purchases.startTrial();
  expect((await controls.read()).account).toBe('trial');
  await purchases.buyLifetime();
  await controls.change({ behavior: 'failing' });

  const reloaded = await loadPreview();
  expect(await reloaded.controls.read()).toEqual({ account: 'pro', behavior: 'failing' });
  expect(await reloaded.purchases.restore()).toEqual(UNREACHABLE);
});

it('approves a pending purchase when the account is set to Pro', async () => {
  const { purchases, controls, tier } = await loadPreview();
  await controls.change({ behavior: 'pending' });
  expect(await purchases.buyLifetime()).toEqual({ status: 'pending' });
  await controls.change({ account: 'pro' });
  await pass();
  expect(tier()).toBe('pro');
});

it('is slow enough to show a busy state, and still sells', async () => {
  const { purchases, controls } = await loadPreview();
  await controls.change({ behavior: 'slow' });
  const bought = jest.fn();
  purchases.buyLifetime().then(bought);
  await pass(2000);
  expect(bought).not.toHaveBeenCalled();
  await pass(1000);
  expect(bought).toHaveBeenCalledWith(doneAs('pro'));
});
