import { formTitle, Stack } from '../stack';
import CatchDetail from './CatchDetail';
import CatchForm from './CatchForm';

export type CatchRoutes = {
  /** `id` edits a catch. `recovered` brings back the form that the app was ended in. */
  CatchForm: { id?: string; spotId?: string; rulerCm?: number; recovered?: boolean };
  CatchDetail: { id: string };
};

export const catchScreens = (
  <>
    <Stack.Screen
      name="CatchForm"
      getComponent={() => CatchForm}
      options={({ route }) => formTitle(route.params, 'catch')}
    />
    <Stack.Screen
      name="CatchDetail"
      getComponent={() => CatchDetail}
      options={{ title: 'Catch' }}
    />
  </>
);
