import type { Point } from '../geography';
import type { Result } from '../result';
import { angleFault, AXIS_NAMES, matchAngle, tidy, type Axis } from './angle';
import { parseLink } from './links';
import { LONGEST_PLAIN, parsePair, type Parsed } from './pair';

const LONGEST_LINK = 2000;

/** Reads a whole position: degrees, minutes and seconds in their usual spellings, or a link. */
export function parseCoordinates(text: string): Parsed {
  if (text.length > LONGEST_LINK)
    return { error: 'That is too long to be a position or a map link.' };
  if (text.trim() === '') return { error: 'Enter a position, like 61.4827, 25.7316.' };
  return parseLink(text) ?? parsePair(text.trim());
}

/** Reads a latitude or longitude field, which takes its own angle or a whole position. */
export function readCoordinateField(text: string, axis: Axis): Result<number | Point> {
  if (text.trim() === '') return { error: `Enter the ${AXIS_NAMES[axis].toLowerCase()}.` };
  if (/^\s*-?\d{1,3}(,\s+|\s+,\s*)\d+\s*$/.test(text)) {
    return {
      error:
        'That could be one number or two. Remove the space, or put a semicolon between the two.',
    };
  }
  const angle = text.length > LONGEST_PLAIN ? null : matchAngle(tidy(text));
  const whole = parseCoordinates(text);
  if (!angle) return 'error' in whole ? whole : { value: whole };

  const fault = angleFault(angle, axis);
  if ('error' in whole) return fault ? { error: fault } : { value: angle.degrees };
  return fault
    ? { value: whole }
    : {
        error:
          'That could be degrees and minutes, or a whole position. Add ° after the degrees, or a semicolon between the two.',
      };
}
