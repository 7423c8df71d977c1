import { setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';

import { createPhone, doneAs, lifetime } from './phone';

const mockBinding = { storeBilling: null };
jest.mock('../../../modules/store-billing', () => mockBinding);
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(async () => {}),
  deleteItemAsync: jest.fn(async () => {}),
}));

it("talks to the platform's own store and saves the token in expo-secure-store", async () => {
  const store = { ios: 'apple', android: 'google' }[Platform.OS];
  mockBinding.storeBilling = createPhone(store, { transactions: [lifetime()] }).billing;
  const { devicePurchases } = jest.requireActual('../../../src/services/purchases/devicePurchases');
  expect(await devicePurchases.restore()).toEqual(doneAs('pro'));
  expect(setItemAsync).toHaveBeenCalledWith('purchases.proToken', lifetime().token);
});
