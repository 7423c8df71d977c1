import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { ErrorBoundary } from '../components/frame/ErrorBoundary';
import { keysOf } from '../domain/lists';
import { InspectionsScreen, ReferencesScreen } from '../screens/home/MenuScreens';
import { useProfile } from '../store/profile';
import { usePalette } from '../theme/themed';
import { addresses, type StackRoutes } from './routes';
import { FirstRun, LAZY_SCREENS } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const SCREENS: {
  [Name in keyof StackRoutes]: ComponentType<{ route: { params: StackRoutes[Name] } }>;
} = {
  Tabs,
  References: ReferencesScreen,
  Inspections: InspectionsScreen,
  ...LAZY_SCREENS,
};

export function Navigation() {
  const { disclaimerAccepted, targetExams } = useProfile();
  const { page, line, text, accent } = usePalette();

  // With no navigator mounted, no address can get past the disclaimer.
  if (!disclaimerAccepted || targetExams.length === 0) return <FirstRun />;

  const colors = {
    ...DefaultTheme.colors,
    background: page,
    card: page,
    border: line,
    text,
    primary: accent.ink,
  };
  return (
    <NavigationContainer
      linking={addresses}
      theme={{ ...DefaultTheme, colors }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, navigation }) => (
          <ErrorBoundary onLeave={() => navigation.popTo('Tabs', { screen: 'Home' })}>
            {children}
          </ErrorBoundary>
        )}
      >
        {keysOf(SCREENS).map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            component={SCREENS[name] as ComponentType}
            // On iOS a swipe to the right would leave the deck instead of turning it back.
            options={{ gestureEnabled: name !== 'Flashcards' }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
