import type { Catch } from '@/utils/catches/catch';
import { formTitle, Stack } from '../stack';
import CatchDetail from './CatchDetail';
import CatchForm from './CatchForm';

export type CatchRoutes = {
  CatchForm: { start: Partial<Catch> };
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
