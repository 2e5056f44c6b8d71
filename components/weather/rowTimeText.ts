import type { Formats } from '@/utils/formats';
import { clockText, hourLabel } from '@/utils/time';

/** "18:00" or "6pm": a row's time, in the room of a narrow column. */
export const rowTimeText = (time: number, formats: Formats): string =>
  formats.hour12 ? hourLabel(time, formats) : clockText(time, formats);
