import { UserError } from '../errors';
import { CUT_OFF, damagedAt, MOST_POINTS, OTHER_KIND, TOO_MANY } from './refusals';

/** Where an element begins and ends in the text. */
export type Span = { start: number; end: number };

/** `others` counts tracks, routes and shapes. */
export type Outline = { points: Span[]; others: number };

const PREFIX = String.raw`(?:[\w.-]{1,40}:)?`;
const REST_OF_TAG = String.raw`[^<>"']*(?:(?:"[^<"]*"|'[^<']*')[^<>"']*){0,200}>`;

/** What opens a stretch that holds no elements, and what closes it. */
const ASIDES: Record<string, string> = { '<!--': '-->', '<![CDATA[': ']]>', '<?': '?>' };

const tagsNamed = (names: string): RegExp =>
  new RegExp(
    String.raw`<(?:!--|!\[CDATA\[|\?|(\/?)${PREFIX}(${names})(?![^\s/>])(${REST_OF_TAG})?)`,
    'g',
  );

const ITEMS: Record<string, string> = {
  gpx: 'gpx|wpt|trk|rte',
  kml: 'kml|Placemark|Point|GroundOverlay',
};

function after(text: string, closer: string, from: number): number {
  const at = text.indexOf(closer, from);
  if (at < 0) throw new UserError(CUT_OFF);
  return at + closer.length;
}

/** The next of these tags that is not in a comment or the like. */
function nextTag(text: string, tags: RegExp): RegExpExecArray | null {
  for (let tag = tags.exec(text); tag; tag = tags.exec(text)) {
    if (tag[2]) return tag;
    tags.lastIndex = after(text, ASIDES[tag[0]], tags.lastIndex);
  }
  return null;
}

/** The root element's opening tag. A DOCTYPE's declarations are stepped over, and never read. */
function rootOf(text: string): RegExpExecArray {
  const tags = tagsNamed(String.raw`!DOCTYPE|[\w.-]+`);
  let tag = nextTag(text, tags);
  if (tag?.[2] === '!DOCTYPE') {
    const [subset, end] = ['[', '>'].map((mark) => text.indexOf(mark, tag?.index));
    const close = /\]\s*>/g;
    close.lastIndex = subset;
    if (subset >= 0 && subset < end) tags.lastIndex = close.exec(text)?.index ?? text.length;
    tag = nextTag(text, tags);
  }
  if (!tag || !Object.keys(ITEMS).includes(tag[2])) throw new UserError(OTHER_KIND);
  return tag;
}

/**
 * Finds a file's points without building its tree, which for a long track would take gigabytes. It
 * also sees that the file is whole, which the XML library does not.
 */
export function outlineOf(text: string): Outline {
  const { 2: root, index } = rootOf(text);
  const tags = tagsNamed(ITEMS[root]);
  tags.lastIndex = index;
  const outline: Outline = { points: [], others: 0 };
  let whole = false;
  let item: { name: string; start: number; isPoint: boolean } | null = null;

  for (let tag = nextTag(text, tags); tag; tag = nextTag(text, tags)) {
    const { 1: closing, 2: name, 3: rest } = tag;
    if (!rest)
      throw new UserError(text.includes('>', tag.index) ? damagedAt(text, tag.index) : CUT_OFF);
    const ends = closing !== '' || rest.endsWith('/>');

    if (name === 'Point') {
      if (item) item.isPoint = true;
    } else if (
      item ? name === root || (name === item.name && !closing) : closing && name !== root
    ) {
      throw new UserError(damagedAt(text, item?.start ?? tag.index));
    } else if (name === root) {
      whole = ends;
    } else {
      item ??= { name, start: tag.index, isPoint: name === 'wpt' };
      if (!ends || name !== item.name) continue;
      if (!item.isPoint) outline.others++;
      else if (outline.points.push({ start: item.start, end: tags.lastIndex }) > MOST_POINTS)
        throw new UserError(TOO_MANY);
      item = null;
    }
  }
  if (item || !whole) throw new UserError(CUT_OFF);
  return outline;
}
