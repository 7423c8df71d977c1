import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createApp } from '../App';
import { BrowserDatePicker } from './BrowserDatePicker';
import { openBrowserSql } from './browserSql';
import { DevPanel } from './DevPanel';
import { downloadSharing } from './downloadSharing';
import { standInPurchases } from './store/standInStore';

const App = createApp({
  openSql: openBrowserSql,
  newId: randomUUID,
  purchases: standInPurchases,
  sharing: downloadSharing,
  DatePicker: BrowserDatePicker,
});

function Preview() {
  return (
    <>
      <App />
      <DevPanel />
    </>
  );
}

registerRootComponent(Preview);
