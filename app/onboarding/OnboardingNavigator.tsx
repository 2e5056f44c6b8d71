import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { OnboardingRoutes } from '../routes';
import FirstCalibration from './FirstCalibration';
import Welcome from './Welcome';

const Stack = createNativeStackNavigator<OnboardingRoutes>();

export default function OnboardingNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, gestureEnabled: false }}>
      <Stack.Screen name="Welcome" component={Welcome} />
      <Stack.Screen name="FirstCalibration" getComponent={() => FirstCalibration} />
    </Stack.Navigator>
  );
}
