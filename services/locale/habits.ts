import { getCalendars } from 'expo-localization';

/** `weekStartsOn` is 0 for Sunday. */
export type Habits = { hour12: boolean; weekStartsOn: number };

export function readHabits(): Habits {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  // Both systems count the days from 1, for Sunday.
  return { hour12: uses24hourClock === false, weekStartsOn: (firstWeekday ?? 2) - 1 };
}
