import { withPlainMinus } from '../numbers';

export type Axis = 'lat' | 'lon';

export type Angle = {
  degrees: number;
  /** Named by a hemisphere letter or a label, if either was given. */
  axis: Axis | null;
  /** 1 for degrees, 2 with minutes, 3 with seconds. */
  parts: number;
  /** Whether symbols or letters show where it begins and ends. */
  marked: boolean;
  /** Set when it has the shape of an angle but cannot be one. */
  fault: string | null;
};

const WORDS: [RegExp, string][] = [
  [/LATITUDE/g, 'LAT'],
  [/LONGITUDE|LONG|LNG/g, 'LON'],
  [/["']?(LAT|LON)["'.]?\s*[:=]?/g, ' $1 '],
  [/([NS])O[RU]TH|([EW])[AE]ST/g, '$1$2'],
  [/DEG(REES?)?/g, '°'],
  [/MIN(UTES?)?/g, "'"],
  [/SEC(ONDS?)?/g, '"'],
  [/^\s*(GPS|POS(ITION)?|COORD(INATE)?S?)\s*:?/, ''],
];

/** One spelling for each mark and word that keyboards, chart plotters and web pages produce. */
export function tidy(text: string): string {
  const marks = withPlainMinus(text)
    .replace(/[º˚*]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[()[\]{}]/g, ' ');
  const words = WORDS.reduce((result, [pattern, word]) => result.replace(pattern, word), marks);
  // Beside a hemisphere letter a dash cannot be a minus sign, and parts the minutes: 60-10.194N.
  const lettered = /[NSEW]/.test(words.replace(/LON/g, ''));
  return words
    .replace(lettered ? /(\d)[-:](?=\d)/g : /(\d):(?=\d)/g, '$1 ')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^"([^']*)"$/, '$1')
    .replace(/[.,;]$/, '');
}

const NUMBER = String.raw`(\d+(?:[.,]\d+)?|\.\d+)(?![\d.,])`;
const ANGLE = new RegExp(
  `^(LAT|LON)? ?([NSEW])? ?([+-])? ?${NUMBER} ?°? ?(?:${NUMBER} ?'? ?(?:${NUMBER} ?"? ?)?)?([NSEW])?$`,
);

/** Reads tidied text as one angle, or gives null if it does not have that shape. */
export function matchAngle(text: string): Angle | null {
  const match = ANGLE.exec(text.trim());
  if (!match) return null;
  const [, label, leading, sign, d, m, s, trailing] = match;
  const written = [d, m, s].filter((part) => part !== undefined);
  if ((leading && trailing) || written.slice(0, -1).some((part) => /[.,]/.test(part))) return null;

  const [degrees, minutes = 0, seconds = 0] = written.map((part) => Number(part.replace(',', '.')));
  const letter = leading ?? trailing;
  const letterAxis = letter ? ('NS'.includes(letter) ? 'lat' : 'lon') : null;
  const labelAxis = label ? (label.toLowerCase() as Axis) : null;
  const negative = sign === '-' || letter === 'S' || letter === 'W';

  let fault: string | null = null;
  if (letter && sign)
    fault = `It has both ${letter} and a ${sign === '-' ? 'minus' : 'plus'} sign. Keep one of them.`;
  else if (letterAxis && labelAxis && letterAxis !== labelAxis)
    fault = `${letter} does not go with a ${AXIS_NAMES[labelAxis].toLowerCase()}.`;
  else if (minutes >= 60) fault = 'Minutes must be below 60.';
  else if (seconds >= 60) fault = 'Seconds must be below 60.';

  return {
    degrees: (negative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600) + 0,
    axis: letterAxis ?? labelAxis,
    parts: written.length,
    marked: /[°'"A-Z]/.test(text),
    fault,
  };
}

export const AXIS_NAMES: Record<Axis, string> = { lat: 'Latitude', lon: 'Longitude' };

/** Why this angle cannot be used on this axis, or null if it can. */
export function angleFault(angle: Angle, axis: Axis): string | null {
  const limit = axis === 'lat' ? 90 : 180;
  if (angle.fault) return angle.fault;
  if (angle.axis && angle.axis !== axis) {
    return `That is a ${AXIS_NAMES[angle.axis].toLowerCase()} where the ${AXIS_NAMES[axis].toLowerCase()} should be.`;
  }
  if (Math.abs(angle.degrees) <= limit) return null;
  const hint =
    Math.abs(angle.degrees) > 10_000 ? ' This looks like grid metres; use degrees (WGS 84).' : '';
  return `${AXIS_NAMES[axis]} must be between −${limit} and ${limit}.${hint}`;
}
