import type { Point } from '@/utils/geography';
import { formTitle, Stack } from '../stack';
import SpotForm from './SpotForm';

export type SpotRoutes = {
  /** `id` edits a spot, and `at` places a new one. */
  SpotForm: { id?: string; at?: Point };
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
