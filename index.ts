import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createApp } from './App';
import { DeviceDatePicker } from './src/services/DeviceDatePicker';
import { deviceSharing } from './src/services/deviceSharing';
import { openDeviceSql } from './src/services/deviceSql';
import { devicePurchases } from './src/services/purchases/devicePurchases';

registerRootComponent(
  createApp({
    openSql: openDeviceSql,
    newId: randomUUID,
    purchases: devicePurchases,
    sharing: deviceSharing,
    DatePicker: DeviceDatePicker,
  }),
);
