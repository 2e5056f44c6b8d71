import { onlyPosition, parsePair, TWO_POSITIONS, type Parsed } from './pair';

const NO_POSITION = {
  error:
    'This link carries no coordinates. Drop a pin in your map app and copy the pin’s coordinates.',
};
const SHORT_LINK =
  /^(maps\.app\.goo\.gl|goo\.gl|g\.co|maps\.apple|osm\.org\/go|bit\.ly|t\.co)(\/|$)/;
const DECIMAL = String.raw`([+-]?\d+(?:\.\d+)?)`;

/** Parameters that hold a pin, then those that hold only the middle of the view. */
const PIN_PARAMETERS = ['coordinate', 'destination', 'daddr', 'query', 'q', 'marker', 'pin'];
const VIEW_PARAMETERS = ['ll', 'center', 'cp'];
/** Other providers disagree on whether latitude comes first, so their views are not guessed at. */
const LATITUDE_FIRST = /^([^/]*\.)?(google|apple|bing|waze|openstreetmap|osm|osmand)\./;
/** These put the pin at the start of the path. */
const PIN_IN_PATH = /^(?:omaps\.app|comaps\.at|ge0\.me|share\.here\.com\/l)\/([^/?#]+)/i;

function decode(text: string): string {
  return decodeURIComponent(text.replace(/\+/g, ' '));
}

function parameter(link: string, name: string): string | null {
  const match = new RegExp(`[?&#]${name}=([^&#]*)`, 'i').exec(link);
  return match && decode(match[1]);
}

/** The position in a parameter, without a "loc:" prefix or a "(label)"; null where it is a name. */
function positionIn(value: string | null): Parsed | null {
  if (value === null) return null;
  const text = value
    .replace(/^loc:|^.*@/, '')
    .replace(/\(.*\)\s*$/, '')
    .replace('~', ',')
    .trim();
  // In a link a comma always separates, which a space after it makes plain.
  const parsed = parsePair(text.replace(',', ', '));
  return 'lat' in parsed || /^[-\d\s.]+,[-\d\s.]+$/.test(text) ? parsed : null;
}

function matched(text: string, pattern: string): Parsed | null {
  const match = [...text.matchAll(new RegExp(pattern, 'g'))].pop();
  return match ? parsePair(`${match[1]}; ${match[2]}`) : null;
}

/** RFC 5870, with Android's `?q=`. */
function parseGeo(link: string): Parsed {
  if (/;crs=(?!wgs84)/i.test(link)) return { error: 'This geo: link does not use WGS 84 degrees.' };
  const own = matched(decode(link), `^[Gg][Ee][Oo]: ?${DECIMAL}, ?${DECIMAL}(?:$|[,;?&#\\s])`);
  const placeholder = own !== null && 'lat' in own && own.lat === 0 && own.lon === 0;
  return positionIn(parameter(link, 'q')) ?? (placeholder ? null : own) ?? NO_POSITION;
}

function parseWeb(link: string): Parsed {
  const address = link.replace(/^https?:\/\//i, '');
  if (SHORT_LINK.test(address)) {
    return {
      error:
        'A short link carries no coordinates. Open it in your map app and copy the coordinates from there.',
    };
  }
  const named = (lat: string, lon: string): Parsed | null => {
    const values = [parameter(link, lat), parameter(link, lon)];
    return values.includes(null) ? null : parsePair(values.join('; '));
  };
  const firstOf = (names: string[]): Parsed | null =>
    names.map((name) => positionIn(parameter(link, name))).find(Boolean) ?? null;
  const place = /\/maps\/(?:place|search)\/([^/?@]+)/.exec(link)?.[1];
  const inPath = place ?? PIN_IN_PATH.exec(address)?.[1];

  const pin =
    matched(link.replace(/%21/g, '!'), `!3d${DECIMAL}!4d${DECIMAL}`) ??
    named('mlat', 'mlon') ??
    firstOf(PIN_PARAMETERS) ??
    positionIn(inPath ? decode(inPath) : null) ??
    named('lat(?:itude)?', '(?:lng|lon(?:gitude)?)');
  if (pin) return pin;

  // Beside a named place or a route, the middle of the view is somewhere else than the place.
  if (place || link.includes('/maps/dir/') || !LATITUDE_FIRST.test(address)) return NO_POSITION;
  return (
    firstOf(VIEW_PARAMETERS) ??
    matched(link, `/(?:@|%40)${DECIMAL}(?:,|%2[Cc])${DECIMAL}`) ??
    matched(link, `(?:#|[#&]map=)[\\d.]+/${DECIMAL}/${DECIMAL}`) ??
    NO_POSITION
  );
}

/** The position in a `geo:` or map link within the text, or null if it has no link. Never online. */
export function parseLink(text: string): Parsed | null {
  const geo = /\bgeo:.*/i.exec(text)?.[0].trim();
  // A sentence's own punctuation may follow the link.
  const web = text.match(/(?:https?:\/\/|\b(?:www|maps)\.(?=[a-z]))\S*[^\s.,;!]/gi);
  try {
    if (!web) return geo ? parseGeo(geo) : null;
    const readings = web.map(parseWeb);
    return onlyPosition(readings, TWO_POSITIONS) ?? readings[0];
  } catch (error) {
    if (error instanceof URIError)
      return { error: 'This link is cut off or damaged. Copy it again.' };
    throw error;
  }
}
