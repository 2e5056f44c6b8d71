import { Stack } from '../stack';
import Compare from './Compare';
import Place from './Place';
import WaterForm from './WaterForm';
import Weather from './Weather';

export type WeatherRoutes = {
  Weather: undefined;
  Place: undefined;
  Water: undefined;
  Compare: undefined;
};

export const weatherScreens = (
  <>
    <Stack.Screen name="Weather" getComponent={() => Weather} />
    <Stack.Screen name="Place" getComponent={() => Place} options={{ title: 'Forecast place' }} />
    <Stack.Screen
      name="Water"
      getComponent={() => WaterForm}
      options={{ title: 'Water temperature' }}
    />
    <Stack.Screen
      name="Compare"
      getComponent={() => Compare}
      options={{ title: 'Compare my spots' }}
    />
  </>
);
