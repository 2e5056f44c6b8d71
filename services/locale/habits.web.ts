import type { Habits } from './habits';

type WeekLocale = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** expo-localization's web side looks for both in an object that has neither. */
export function readHabits(): Habits {
  const locale: WeekLocale = new Intl.Locale(navigator.language);
  const { hour12 } = new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions();
  return { hour12: hour12 === true, weekStartsOn: (locale.getWeekInfo?.().firstDay ?? 1) % 7 };
}
