import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { backControl } from '@/components/backControl';
import { headerOptions } from '@/components/header';
import PlanForm from './calendar/PlanForm';
import CatchDetail from './catches/CatchDetail';
import CatchForm from './catches/CatchForm';
import Cookbook from './cookbook/Cookbook';
import Recipe from './cookbook/Recipe';
import Place from './dashboard/Place';
import Weather from './dashboard/Weather';
import Guide from './guides/Guide';
import Guides from './guides/Guides';
import type { MainRoutes } from './routes';
import Recalibration from './ruler/Recalibration';
import Ruler from './ruler/Ruler';
import Settings from './settings/Settings';
import WaterForm from './settings/WaterForm';
import SpotDetail from './spots/SpotDetail';
import SpotForm from './spots/SpotForm';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator<MainRoutes>();

/** The fish lies on the screen, and must not swipe it away. */
const FULL_SCREEN = { headerShown: false, gestureEnabled: false };

const formTitle = (start: object, noun: string): { title: string } => ({
  title: `${'id' in start ? 'Edit' : 'New'} ${noun}`,
});

// With Metro's inline requires, `getComponent` leaves a screen's code unread until it is opened.
export default function MainNavigator(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={({ navigation }) => ({ ...headerOptions, ...backControl(navigation.goBack) })}
    >
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        options={{ headerShown: false, title: 'Home' }}
      />
      <Stack.Screen name="Weather" getComponent={() => Weather} />
      <Stack.Screen name="Place" getComponent={() => Place} options={{ title: 'Forecast place' }} />
      <Stack.Screen
        name="Water"
        getComponent={() => WaterForm}
        options={{ title: 'Water temperature' }}
      />
      <Stack.Screen
        name="SpotForm"
        getComponent={() => SpotForm}
        options={({ route }) => formTitle(route.params.start, 'spot')}
      />
      <Stack.Screen name="SpotDetail" getComponent={() => SpotDetail} options={{ title: 'Spot' }} />
      <Stack.Screen
        name="PlanForm"
        getComponent={() => PlanForm}
        options={({ route }) => formTitle(route.params.start, 'plan')}
      />
      <Stack.Screen
        name="CatchForm"
        getComponent={() => CatchForm}
        options={({ route }) => formTitle(route.params.start, 'catch')}
      />
      <Stack.Screen
        name="CatchDetail"
        getComponent={() => CatchDetail}
        options={{ title: 'Catch' }}
      />
      <Stack.Screen name="Ruler" getComponent={() => Ruler} options={FULL_SCREEN} />
      <Stack.Screen name="Calibration" getComponent={() => Recalibration} options={FULL_SCREEN} />
      <Stack.Screen name="Cookbook" getComponent={() => Cookbook} />
      <Stack.Screen name="Recipe" getComponent={() => Recipe} />
      <Stack.Screen name="Guides" getComponent={() => Guides} />
      <Stack.Screen name="Guide" getComponent={() => Guide} />
      <Stack.Screen name="Settings" getComponent={() => Settings} />
    </Stack.Navigator>
  );
}
