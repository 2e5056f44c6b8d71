import type { CalendarDate } from '@/utils/time';
import { formTitle, Stack } from '../stack';
import PlanForm from './PlanForm';

export type CalendarRoutes = {
  PlanForm: { id: string } | { id?: undefined; date: CalendarDate; spotId?: string; note?: string };
};

export const calendarScreens = (
  <>
    <Stack.Screen
      name="PlanForm"
      getComponent={() => PlanForm}
      options={({ route }) => formTitle(route.params, 'plan')}
    />
  </>
);
