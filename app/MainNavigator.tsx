import type { ReactElement } from 'react';
import { backControl } from '@/components/backControl';
import { guardedScreen } from '@/components/ErrorBoundary';
import { HEADER_TITLE } from '@/components/header';
import { calendarScreens } from './calendar/screens';
import { catchScreens } from './catches/screens';
import { cookbookScreens } from './cookbook/screens';
import { guideScreens } from './guides/screens';
import { mapScreens } from './map/screens';
import { rulerScreens } from './ruler/screens';
import { settingsScreens } from './settings/screens';
import { spotScreens } from './spots/screens';
import { Stack } from './stack';
import TabNavigator from './TabNavigator';
import { weatherScreens } from './weather/screens';

export default function MainNavigator(): ReactElement {
  return (
    <Stack.Navigator
      screenLayout={guardedScreen}
      screenOptions={({ navigation }) => ({
        headerShadowVisible: false,
        headerTitleAlign: 'left',
        headerTitleStyle: HEADER_TITLE,
        ...backControl(navigation.goBack),
      })}
    >
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        options={{ headerShown: false, title: 'Home' }}
      />
      {calendarScreens}
      {catchScreens}
      {cookbookScreens}
      {guideScreens}
      {mapScreens}
      {rulerScreens}
      {settingsScreens}
      {spotScreens}
      {weatherScreens}
    </Stack.Navigator>
  );
}
