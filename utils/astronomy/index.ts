export { calendarDays, type CalendarDay } from './calendar';
export { bodiesUp, skyEvents, type SkyEvent } from './events';
export { illumination, moonPhase, phaseName } from './phase';
export { around, comingPeriods, overlaps, type FeedingPeriod } from './periods';
export { skyOver, sunFrom, type Sky } from './sky';
