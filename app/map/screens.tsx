import { Stack } from '../stack';
import SpotDetail from './SpotDetail';

export type MapRoutes = {
  SpotDetail: { id: string };
};

export const mapScreens = (
  <>
    <Stack.Screen name="SpotDetail" getComponent={() => SpotDetail} options={{ title: 'Spot' }} />
  </>
);
