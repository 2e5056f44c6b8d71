import type { Spot } from '@/utils/spots/spot';
import { formTitle, Stack } from '../stack';
import SpotForm from './SpotForm';

export type SpotRoutes = {
  SpotForm: { start: Partial<Spot>; accuracyM?: number | null };
};

export const spotScreens = (
  <>
    <Stack.Screen
      name="SpotForm"
      getComponent={() => SpotForm}
      options={({ route }) => formTitle(route.params, 'spot')}
    />
  </>
);
