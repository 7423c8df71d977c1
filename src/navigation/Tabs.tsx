import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../components/frame/ErrorBoundary';
import { Icon } from '../components/ui/Icon';
import { useExpiredSessionClosing } from '../hooks/useExpiredSessionClosing';
import { HomeScreen } from '../screens/home/HomeScreen';
import { CalculatorsScreen } from '../screens/home/MenuScreens';
import { usePalette } from '../theme/themed';
import { typography } from '../theme/typography';
import type { TabRoutes } from './routes';
import { LAZY_TABS } from './screens';

const Tab = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 60;
const TAB_ICONS = {
  Home: 'home',
  Practice: 'practice',
  Calculators: 'calculators',
  Progress: 'progress',
} as const;

export function Tabs() {
  useExpiredSessionClosing();
  const colors = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarIcon: ({ focused }) => (
          <Icon name={TAB_ICONS[route.name]} tone={focused ? 'accent' : 'neutral'} />
        ),
        tabBarInactiveTintColor: colors.neutral.ink,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.caption,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Practice" component={LAZY_TABS.Practice} />
      <Tab.Screen name="Calculators" component={CalculatorsScreen} />
      <Tab.Screen name="Progress" component={LAZY_TABS.Progress} />
    </Tab.Navigator>
  );
}
