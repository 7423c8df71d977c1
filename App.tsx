import { loadAsync } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppWindow } from './src/components/frame/AppWindow';
import { createDatabase } from './src/db/database';
import { Navigation } from './src/navigation/Navigation';
import { CannotStartScreen } from './src/screens/account/CannotStartScreen';
import { loadSettings, type SavedSettings } from './src/services/savedSettings';
import type { Services } from './src/services/services';
import { DaysProvider } from './src/store/days';
import { EntitlementProvider } from './src/store/entitlement';
import { ProfileProvider } from './src/store/profile';
import { ServicesProvider } from './src/store/services';
import { FONT_FILES } from './src/theme/typography';

export function createApp(services: Services) {
  // All of this starts before the first render, and Home does not wait for the database.
  void preventAutoHideAsync();
  const running = { ...services, database: createDatabase(services.openSql) };
  const starting = Promise.all([loadSettings(), loadAsync(FONT_FILES).catch(console.warn)]);
  services.sharing.clear().catch(console.warn);

  return function App() {
    const [settings, setSettings] = useState<SavedSettings>();
    const [failure, setFailure] = useState<{ cause: unknown }>();

    useEffect(() => {
      starting
        .then(([saved]) => setSettings(saved))
        .finally(hideAsync)
        .then(() => running.database.opened)
        .catch((cause: unknown) => setFailure({ cause }));
    }, []);

    return (
      <AppWindow>
        {failure && <CannotStartScreen cause={failure.cause} />}
        {settings && !failure && (
          <ServicesProvider value={running}>
            <ProfileProvider saved={settings}>
              <EntitlementProvider cached={settings.entitlement}>
                <DaysProvider saved={settings.latestDateSeen}>
                  <Navigation />
                </DaysProvider>
              </EntitlementProvider>
            </ProfileProvider>
          </ServicesProvider>
        )}
      </AppWindow>
    );
  };
}
