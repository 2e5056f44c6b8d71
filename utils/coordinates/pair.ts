import type { Point } from '../geography';
import { angleFault, matchAngle, tidy, type Angle } from './angle';

export type Parsed = Point | { error: string };

export const LONGEST_PLAIN = 200;

export const TWO_POSITIONS = 'That holds two positions. Keep only the one that you want.';

const EXAMPLE = 'like 61.4827, 25.7316';

export type Halves = [Angle, Angle];

/** The position, if there is one and all agree on it. Null if there is none. */
export function onlyPosition(readings: Parsed[], error: string): Parsed | null {
  const points = readings.filter((reading) => 'lat' in reading);
  if (points.length === 0) return null;
  return points.every(({ lat, lon }) => lat === points[0].lat && lon === points[0].lon)
    ? points[0]
    : { error };
}

/** Every way of cutting the text in two so that both halves are angles. */
function cuts(text: string): Halves[] {
  const found: Halves[] = [];
  for (let at = 1; at < text.length; at++) {
    const insideNumber = /[\d.,][\d.]/.test(text.slice(at - 1, at + 1));
    if (insideNumber) continue;
    const separator = /[,;/|]/.test(text[at]);
    const first = matchAngle(text.slice(0, at));
    const second = first && matchAngle(text.slice(separator ? at + 1 : at));
    if (!first || !second) continue;

    // Where nothing else shows the boundary, the halves must be written alike.
    const certain = separator && !/^\d,\d/.test(text.slice(at - 1));
    const alike =
      !first.axis === !second.axis &&
      (first.parts === second.parts || (first.marked && second.marked));
    if (alike || (certain && first.parts === second.parts)) found.push([first, second]);
  }
  return found;
}

function toPoint([first, second]: Halves): Parsed {
  const [lat, lon] =
    first.axis === 'lon' || second.axis === 'lat' ? [second, first] : [first, second];
  const error = angleFault(lat, 'lat') ?? angleFault(lon, 'lon');
  return error ? { error } : { lat: lat.degrees, lon: lon.degrees };
}

/**
 * Reads a written position. A comma may be a decimal mark or the separator, so every reading is
 * tried, and the text is accepted only if they agree on one place. `counts` narrows the readings.
 */
export function parsePair(
  written: string,
  counts: (halves: Halves) => boolean = () => true,
): Parsed {
  if (written.length > LONGEST_PLAIN) return { error: 'That is too long to be a position.' };
  const text = tidy(written);
  const single = matchAngle(text);
  if (single && (single.parts === 1 || single.marked) && !/°.*°/.test(text)) {
    return {
      error: `That is a single number. A position needs latitude and longitude, ${EXAMPLE}.`,
    };
  }

  if (/\d°?(-| - )\d/.test(text)) {
    return {
      error:
        'The dash could be a minus sign or a separator. Put a comma between latitude and longitude.',
    };
  }

  const readings = cuts(text).filter(counts).map(toPoint);
  return (
    onlyPosition(
      readings,
      'That can be read in more than one way. Put a semicolon between latitude and longitude.',
    ) ??
    readings[0] ?? { error: `That is not a position. Write latitude, then longitude, ${EXAMPLE}.` }
  );
}
