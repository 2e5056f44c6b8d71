import type { CalendarDate } from '@/utils/time';
import { formTitle, Stack } from '../stack';
import ComingPlans from './ComingPlans';
import PlanForm from './PlanForm';

export type CalendarRoutes = {
  ComingPlans: undefined;
  PlanForm: { id: string } | { id?: undefined; date: CalendarDate; spotId?: string; note?: string };
};

export const calendarScreens = (
  <>
    <Stack.Screen
      name="ComingPlans"
      getComponent={() => ComingPlans}
      options={{ title: 'Coming plans' }}
    />
    <Stack.Screen
      name="PlanForm"
      getComponent={() => PlanForm}
      options={({ route }) => formTitle(route.params, 'plan')}
    />
  </>
);
