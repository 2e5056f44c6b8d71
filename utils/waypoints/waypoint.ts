import type { Point } from '../geography';
import { withPlainMinus } from '../numbers';
import { LIMITS } from '../schema';
import { DEPTH_M } from '../spots/spot';
import { isBlank } from '../text';
import {
  childrenOf,
  firstWithin,
  markupOf,
  nameOf,
  textOf,
  type Children,
  type Element,
} from './element';
import { plainText } from './plainText';

export type Waypoint = Point & { name: string; depthM: number | null; notes: string | null };

const NUMBER = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;

/** NaN unless it is a number. Some programs write their own country's decimal comma. */
function numberIn(text: string | null | undefined): number {
  const plain = withPlainMinus(text ?? '')
    .replace(',', '.')
    .trim();
  return NUMBER.test(plain) ? Number(plain) + 0 : NaN;
}

function positionOf(element: Element): Point {
  if (nameOf(element) === 'wpt')
    return { lat: numberIn(element.attributes.lat), lon: numberIn(element.attributes.lon) };
  const point = firstWithin(element, (child) => nameOf(child) === 'point');
  // Longitude, latitude and height. With more commas, some are decimal ones, and nothing says which.
  const [lon, lat, , more] = textOf(childrenOf(point).coordinates).split(',', 4);
  return { lat: more?.trim() ? NaN : numberIn(lat), lon: numberIn(lon) };
}

const DEPTH_NAME = /(?:^|:)(?:water)?depth$/i;

/** KML's extensions are `<Data name="Depth"><value>`, or `<SimpleData name="Depth">`. */
const depthIn = (element: Element | undefined): string =>
  textOf(childrenOf(element).value ?? element).trim();

const isDepth = (element: Element): boolean =>
  DEPTH_NAME.test(element.attributes.name ?? element.tagName) && depthIn(element) !== '';

/** Line breaks and unusual spaces become one plain space. Plain spaces stay as they were typed. */
const oneLine = (text: string): string =>
  (/[^\S ]/.test(text) ? text.replace(/\s+/g, ' ') : text).trim();

/** Counts characters as the forms do, and never cuts an emoji in two. */
function shortened(text: string, limit: number): string {
  if (text.length <= limit) return text;
  const characters = [...text.slice(0, 2 * limit + 1)];
  return characters.length > limit
    ? `${characters
        .slice(0, limit - 1)
        .join('')
        .trimEnd()}…`
    : text;
}

/** Devices copy the name into both texts, or the start of one text into the other. */
function remarksOf(parts: Children, name: string): string[] {
  const [description, comment] = [parts.desc ?? parts.description, parts.cmt].map((child) => {
    const text = child ? plainText(markupOf(child)) : '';
    return oneLine(text).toLowerCase() === name.toLowerCase() || isBlank(text) ? '' : text;
  });
  if (description.toLowerCase().startsWith(comment.toLowerCase())) return [description];
  return comment.toLowerCase().startsWith(description.toLowerCase())
    ? [comment]
    : [description, comment];
}

/** A `wpt` or a `Placemark` as a spot, or null if its position is impossible. */
export function waypointOf(element: Element, number: number): Waypoint | null {
  const { lat, lon } = positionOf(element);
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return null;

  const parts = childrenOf(element);
  const fullName = oneLine(textOf(parts.name));
  const name = isBlank(fullName) ? `Waypoint ${number}` : shortened(fullName, LIMITS.name);

  const depth = depthIn(firstWithin(element, isDepth));
  const metres = numberIn(depth.replace(/m$/i, ''));
  const depthM = metres >= DEPTH_M.min && metres <= DEPTH_M.max ? metres : null;

  const notes = [
    name === fullName || isBlank(fullName) ? '' : fullName,
    depth && depthM === null ? `Depth in the file: ${depth}` : '',
    ...remarksOf(parts, fullName),
  ]
    .filter(Boolean)
    .join('\n');
  return { name, lat, lon, depthM, notes: shortened(notes, LIMITS.notes) || null };
}
