import type { Plan } from '@/utils/plans/plan';
import type { CalendarDate } from '@/utils/time';
import { formTitle, Stack } from '../stack';
import PlanForm from './PlanForm';

export type CalendarRoutes = {
  PlanForm: { start: Plan | { date: CalendarDate } };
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
