import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { guardedScreen } from '@/components/ErrorBoundary';
import { headerOptions } from '@/components/header';
import { Icon } from '@/components/Icon';
import { palette } from '@/components/theme';
import { useServices } from '@/context/useServices';
import Calendar from './calendar/Calendar';
import Stats from './catches/Stats';
import Dashboard from './dashboard/Dashboard';
import SpotMap from './map/SpotMap';
import type { ScreenProps, TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const ICONS = { Dashboard: 'fish', Map: 'map', Calendar: 'moon', Stats: 'stats-chart' } as const;

export default function TabNavigator({ navigation }: ScreenProps<'Tabs'>): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { catchDrafts } = useServices();
  useEffect(() => {
    const { recovered } = catchDrafts;
    if (recovered)
      navigation.navigate('CatchForm', {
        id: recovered.id,
        rulerCm: recovered.rulerCm,
        recovered: true,
      });
  }, [catchDrafts, navigation]);

  const optionsOf = (name: keyof TabRoutes): BottomTabNavigationOptions => ({
    ...headerOptions,
    headerStyle: { height: 56 + top },
    headerRight: () => (
      <Button
        iconOnly
        icon="settings-outline"
        label="Settings"
        className="mr-3"
        onPress={() => navigation.navigate('Settings')}
      />
    ),
    tabBarButtonTestID: `tab-${name.toLowerCase()}`,
    tabBarAccessibilityLabel: name,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? ICONS[name] : `${ICONS[name]}-outline`} size={24} />
    ),
    tabBarActiveBackgroundColor: palette.sand,
    tabBarInactiveTintColor: palette.slate,
    // The bar's height is fixed. iOS shows a large label on a long press instead.
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
    tabBarStyle: { height: 58 + bottom, backgroundColor: palette.white, borderTopWidth: 2 },
  });
  return (
    <Tabs.Navigator
      screenLayout={guardedScreen}
      screenOptions={({ route }) => optionsOf(route.name)}
    >
      <Tabs.Screen
        name="Dashboard"
        component={Dashboard}
        options={{ headerTitle: 'Bite forecast' }}
      />
      <Tabs.Screen name="Map" getComponent={() => SpotMap} options={{ headerTitle: 'My spots' }} />
      <Tabs.Screen name="Calendar" getComponent={() => Calendar} />
      <Tabs.Screen name="Stats" getComponent={() => Stats} />
    </Tabs.Navigator>
  );
}
