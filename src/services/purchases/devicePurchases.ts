import { Platform } from 'react-native';

import { storeBilling } from '../../../modules/store-billing';
import { deviceSecureStorage } from '../secureStorage';
import { createStorePurchases } from './storePurchases';

export const devicePurchases = createStorePurchases({
  billing: storeBilling,
  secureStorage: deviceSecureStorage,
  store: Platform.OS === 'ios' ? 'apple' : 'google',
  now: Date.now,
});
