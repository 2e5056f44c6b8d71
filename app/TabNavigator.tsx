import {
  createBottomTabNavigator,
  type BottomTabNavigationEventMap,
} from '@react-navigation/bottom-tabs';
import type { NavigationHelpers, TabNavigationState } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { guardedScreen } from '@/components/ErrorBoundary';
import { TabBar, type TabName } from '@/components/TabBar';
import { TabHeader } from '@/components/TabHeader';
import { useServices } from '@/context/useServices';
import Calendar from './calendar/Calendar';
import Stats from './catches/Stats';
import Dashboard from './dashboard/Dashboard';
import SpotMap from './map/SpotMap';
import type { ScreenProps, TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TITLES: Partial<Record<TabName, string>> = { Dashboard: 'Bite forecast', Map: 'My spots' };

type FrameProps = {
  state: TabNavigationState<TabRoutes>;
  navigation: NavigationHelpers<TabRoutes, BottomTabNavigationEventMap>;
  children: ReactNode;
  onSettings: () => void;
};

function Frame({ state, navigation, children, onSettings }: FrameProps): ReactElement {
  const current = state.routes[state.index].name;
  function open(name: TabName): void {
    // The tab that is open already scrolls to its top on this.
    const target = navigation.getState().routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }
  return (
    <>
      <TabHeader title={TITLES[current] ?? current} onSettings={onSettings} />
      {children}
      <TabBar current={current} onOpen={open} />
    </>
  );
}

export default function TabNavigator({ navigation }: ScreenProps<'Tabs'>): ReactElement {
  const { catchDrafts, spots, catches } = useServices();
  useEffect(() => {
    const { recovered } = catchDrafts;
    if (recovered)
      navigation.navigate('CatchForm', {
        id: recovered.id,
        rulerCm: recovered.rulerCm,
        recovered: true,
      });
  }, [catchDrafts, navigation]);

  const openSettings = (): void => navigation.navigate('Settings');
  return (
    <Tabs.Navigator
      screenLayout={guardedScreen}
      screenOptions={{ headerShown: false }}
      tabBar={() => null}
      layout={(frame) => <Frame {...frame} onSettings={openSettings} />}
    >
      <Tabs.Screen name="Dashboard" component={Dashboard} />
      {/* The database reads a tab's records while the tab is being drawn. */}
      <Tabs.Screen name="Map" getComponent={() => SpotMap} listeners={{ tabPress: spots.load }} />
      <Tabs.Screen name="Calendar" getComponent={() => Calendar} />
      <Tabs.Screen name="Stats" getComponent={() => Stats} listeners={{ tabPress: catches.load }} />
    </Tabs.Navigator>
  );
}
