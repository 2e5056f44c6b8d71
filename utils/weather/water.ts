import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { DAY } from '../time';

const HOLDS_FOR = 14 * DAY;

/** Whether to ask if the user's water temperature still holds. One of unknown age may not. */
export const isWaterOld = (setAt: number | null, now: number): boolean =>
  setAt === null || now - setAt >= HOLDS_FOR;

/** "on 12 Aug", to follow "set". */
export const waterDateText = (setAt: number | null, now: number): string =>
  setAt === null
    ? 'some time ago'
    : `on ${format(setAt, isSameYear(setAt, now) ? 'd MMM' : 'd MMM yyyy')}`;
