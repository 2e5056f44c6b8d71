import { device } from './state';

export const getLocales = () => [{ regionCode: device.locale.regionCode }];

/** `firstWeekday` is 1 for Sunday, as on both phones. */
export const getCalendars = () => [
  { uses24hourClock: device.locale.uses24hourClock, firstWeekday: device.locale.firstWeekday },
];
