import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import * as fc from 'fast-check';
import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';
import * as v from 'valibot';
import { SpotSchema } from '@/utils/spots/spot';
import { MOST_BYTES, newAmong, readWaypoints } from '@/utils/waypoints';
import { aSpot } from '../support/records';
import { hasReference, reference } from '../support/reference';
import { gpx, kml, placemark, TRACK, wpt } from '../support/waypointFiles';

const read = (file) => readWaypoints(typeof file === 'string' ? strToU8(file) : file);
const points = (file) => read(file).value.waypoints;
const names = (file) => points(file).map(({ name }) => name);
const one = (more, name = 'Reef') => points(gpx(wpt(name, 61.5, 25.7, more)))[0];
const zipped = (files) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])));

(hasReference ? test : test.skip)('plotters’ own files give their points', () => {
  const folder = resolve(process.env.REFERENCE_DATA ?? '../shared/data', 'waypoints');
  const { 'tracks-only.gpx': _, ...files } = JSON.parse(reference('waypoints/expected.json'));
  for (const [file, expected] of Object.entries(files)) {
    const found = points(readFileSync(resolve(folder, file)));
    expect(found).toMatchObject(
      expected.map((point, place) => ({ ...point, name: point.name || `Waypoint ${place + 1}` })),
    );
    expect(newAmong(found, [])).toEqual(found);
  }
  expect(read(reference('waypoints/tracks-only.gpx')).error).toMatch(/no waypoints, only 1 track/);
});

test('GPX: points keep their order, impossible ones are skipped, and tracks are counted', () => {
  const impossible = [
    [91, 0],
    [0, -181],
    ['', ''],
    ['NaN', 1],
    ['0x10', 1],
    ['1.2.3', 1],
  ].map(([lat, lon]) => wpt('Bad', lat, lon));
  const file = gpx(
    wpt('B', ' 61,5 ', '-2.5e1'),
    `<!-- ${wpt('Commented out', 1, 1)} </gpx> -->`,
    TRACK,
    '<rte><rtept lat="1" lon="1"><name>Leg</name></rtept></rte><rte/>',
    ...impossible,
    '<wpt lat="1"/>',
    "<wpt lon='2' note='a > b' lat='-1' />",
  );
  expect(read(file).value).toEqual({
    waypoints: [
      { name: 'B', lat: 61.5, lon: -25, depthM: null, notes: null },
      { name: 'Waypoint 9', lat: -1, lon: 2, depthM: null, notes: null },
    ],
    skipped: 7,
    others: 3,
  });
});

test('KML: a placemark with a point is a spot, with its longitude first', () => {
  const file = kml(
    `<Folder><name>Lake</name>${placemark('Reef', '\n 25.7, 61.5, 80\n')}</Folder>`,
    '<Placemark><LineString><coordinates>1,2 3,4</coordinates></LineString></Placemark>',
    `<k:Placemark><k:name>Bank</k:name><ExtendedData><Data name="depth"><displayName>Depth</displayName><value>4.5</value></Data></ExtendedData>
      <MultiGeometry><Polygon/><k:Point><k:coordinates>3,4</k:coordinates></k:Point></MultiGeometry></k:Placemark>`,
    placemark('Decimal commas', '25,7,61,5'),
    placemark('Empty', ''),
  );
  expect(read(file).value).toMatchObject({
    waypoints: [
      { name: 'Reef', lat: 61.5, lon: 25.7, depthM: null },
      { name: 'Bank', lat: 4, lon: 3, depthM: 4.5 },
    ],
    skipped: 2,
    others: 1,
  });
});

test.each([
  ['<ele>12</ele>', null, null],
  ['<extensions><a:X><b:DEPTH> 7,25 </b:DEPTH></a:X></extensions>', 7.25, null],
  ['<extensions><Depth/><waterdepth>0</waterdepth></extensions>', 0, null],
  ['<extensions><MaxDepth>9</MaxDepth></extensions>', null, null],
  ['<extensions><Depth>612</Depth></extensions>', null, 'Depth in the file: 612'],
  ['<extensions><Depth>-3</Depth></extensions>', null, 'Depth in the file: -3'],
  ['<extensions><Depth>12 ft</Depth></extensions>', null, 'Depth in the file: 12 ft'],
])('the depth of %s', (more, depthM, notes) => expect(one(more)).toMatchObject({ depthM, notes }));

test.each([
  ['<cmt>REEF</cmt><desc> Reef </desc>', null],
  ['<cmt>Perch at</cmt><desc>Perch at dusk</desc>', 'Perch at dusk'],
  ['<cmt>Pike</cmt><desc>No pike here</desc>', 'No pike here\nPike'],
  ['<desc>a &lt;2 m, &lt;north side&gt;\r\nb &amp; c</desc>', 'a <2 m, <north side>\nb & c'],
  ['<desc>Deep <![CDATA[</wpt> & dark]]></desc>', 'Deep </wpt> & dark'],
  ['<desc><p>One <b>big</b> eel</p>Two<br/>Three</desc>', 'One big eel\nTwo\nThree'],
  [
    '<desc><![CDATA[<style>p{}</style><table><tr><td>Bait</td><td>K&ouml;der&nbsp;2</td></tr></table><img src="a.png"><script>x()</script>]]></desc>',
    'Bait Köder 2',
  ],
  ['<link href="a"><text>Site</text></link>', null],
])('the notes of %j', (more, notes) => expect(one(more).notes).toBe(notes));

test('a name is trimmed, numbered if blank, and kept whole in the notes if it is too long', () => {
  expect(one('', '\n Reed\u00a0bay &#x1F3A3; ').name).toBe('Reed bay 🎣');
  expect(one('<desc>Reed bay</desc>', 'Reed\u00a0bay').notes).toBeNull();
  expect(one('', '\u200b').name).toBe('Waypoint 1');
  expect(one('', '🐟'.repeat(60)).notes).toBeNull();
  expect(one('<desc>Deep</desc>', '🐟'.repeat(61))).toMatchObject({
    name: `${'🐟'.repeat(59)}…`,
    notes: `${'🐟'.repeat(61)}\nDeep`,
  });
  expect(one(`<desc>${'x'.repeat(30_000)}</desc>`).notes).toHaveLength(10_000);
  const picture = `<img src="data:image/png;base64,${'A'.repeat(5e6)}">`;
  expect(one(`<desc><![CDATA[Before ${picture} after]]></desc>`).notes).toBe('Before after');
});

test('text follows its byte-order mark or its declaration, and is never garbled', () => {
  const file = (encoding) => gpx(wpt('Pöllö', 1, 2)).replace('UTF-8', encoding);
  for (const bytes of [
    Buffer.from(`\ufeff${file('ISO-8859-1')}`),
    Buffer.from(`\ufeff${file('UTF-16')}`, 'utf16le').swap16(),
    Buffer.from(file('windows-1252'), 'latin1'),
    Buffer.from(`\n${file('utf-16')}\0\x1a`),
  ])
    expect(names(bytes)).toEqual(['Pöllö']);
  expect(read(Buffer.from(file('UTF-8'), 'latin1')).error).toMatch(/cannot be read as UTF-8/);
});

test('no entity is followed', () => {
  const doctype = `<!DOCTYPE gpx [<!ENTITY a "<gpx>${wpt('Hidden', 1, 1).replaceAll('"', "'")}"><!ENTITY b SYSTEM "other.xml">]>`;
  expect(names(gpx(wpt('&a;&b;', 1, 2)).replace('<gpx', `${doctype}<gpx`))).toEqual(['&a;&b;']);
});

describe('KMZ', () => {
  const [reef, bank] = ['Reef', 'Bank'].map((name) => kml(placemark(name, '1,2')));

  test('its main file is read, wherever it lies', () => {
    const files = { '__MACOSX/._doc.kml': '\0', 'a.png': 'x', 'old.kml': bank, 'doc.kml': reef };
    expect(names(zipped(files))).toEqual(['Reef']);
    expect(names(zipped({ 'trip/Lake.KML': reef }))).toEqual(['Reef']);
    expect(names(zipSync({ 'doc.kml': strToU8(reef) }, { level: 0 }))).toEqual(['Reef']);
  });

  test('its layers are read if the main file has no points', () => {
    const files = { 'doc.kml': kml('<NetworkLink/>'), 'l/a.kml': reef, 'l/b.kml': bank };
    expect(names(zipped(files))).toEqual(['Reef', 'Bank']);
  });

  test('one that was packed as a stream gives its sizes last', () => {
    const parts = [];
    const [zip, entry] = [new Zip((_, part) => parts.push(part)), new ZipDeflate('doc.kml')];
    zip.add(entry);
    entry.push(
      strToU8(kml(...Array.from({ length: 3000 }, (_, i) => placemark(`${i}`, '1,2')))),
      true,
    );
    zip.end();
    expect(names(Buffer.concat(parts))).toHaveLength(3000);
  });

  test.each([0, 6])('at level %i, no flipped bit moves or renames a spot', (level) => {
    const whole = zipSync({ 'doc.kml': strToU8(reef) }, { level });
    const sound = read(whole);
    for (let bit = 0; bit < 8 * whole.length; bit++) {
      const file = whole.slice();
      file[bit >> 3] ^= 1 << (bit % 8);
      expect([sound, { error: expect.any(String) }]).toContainEqual(read(file));
    }
  });

  test('a bomb is refused, whether or not it admits its size', () => {
    const bomb = Buffer.from(zipSync({ 'doc.kml': new Uint8Array(MOST_BYTES + 1).fill(32) }));
    expect(read(bomb).error).toMatch(/50 MB/);
    bomb.writeUInt32LE(1000, 22);
    bomb.writeUInt32LE(1000, bomb.lastIndexOf('PK\x01\x02') + 24);
    expect(read(bomb).error).toMatch(/damaged/);
  });
});

test.each([
  ['nothing', '', /empty/],
  ['a spreadsheet', 'name,lat,lon\nReef,1,2', /not a GPX.*Export the waypoints as GPX/],
  ['a workbook', zipped({ 'xl/workbook.xml': '<a/>' }), /spreadsheet.*Export/],
  ['a photo', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16), /not a GPX/],
  ['a .usr file', Uint8Array.of(4, 0, 0, 0, 10, 0), /Export the waypoints as GPX/],
  ['a web page', '<!DOCTYPE html><html><body><gpx></gpx></body></html>', /not a GPX/],
  ['tracks alone', gpx(TRACK, TRACK), /only 2 tracks/],
  ['no possible position', gpx(wpt('A', 6820415, 432876)), /none with a possible position/],
  ['an empty root', '<gpx/>', /no waypoints/],
  ['a point left open', gpx('<wpt lat="1" lon="2">', wpt('B', 1, 2)), /damaged near line 3/],
  ['a bare <', gpx(wpt('A', 1, 2), wpt('B', 1, 2, '<desc>a < b</desc>')), /line 4/],
  ['an open script', gpx(wpt('A', 1, 2, '<desc><script></desc>')), /damaged/],
  ['endless nesting', gpx(wpt('A', 1, 2, '<a>'.repeat(1e6))), /damaged/],
  ['too many bytes', new Uint8Array(MOST_BYTES + 1), /50 MB/],
  ['too many points', gpx('<wpt lat="1" lon="2"/>'.repeat(20_001)), /20,000/],
])('refuses %s', (_, file, cause) => expect(read(file).error).toMatch(cause));

test('20,000 points are within the limit', () =>
  expect(points(gpx('<wpt lat="1" lon="2"/>'.repeat(20_000)))).toHaveLength(20_000));

const WHOLE = [
  gpx(wpt('A', 1, 2, '<desc><![CDATA[</gpx>]]></desc>'), TRACK, '<!-- </gpx> -->', wpt('B', 3, 4)),
  kml(placemark('A', '1,2', '<description>&lt;b&gt;x</description>'), placemark('B', '3,4')),
].map((text) => strToU8(text.trim()));
WHOLE.push(zipSync({ 'doc.kml': WHOLE[1] }));

test('a file that is cut off anywhere is refused whole', () => {
  for (const file of WHOLE) {
    expect(names(file)).toEqual(['A', 'B']);
    for (let end = 0; end < file.length; end++)
      expect(read(file.subarray(0, end))).toEqual({ error: expect.any(String) });
  }
});

test('a file with random damage gives a message, or points that can be saved', () => {
  const change = fc.tuple(fc.nat(), fc.oneof(fc.nat(255), fc.constantFrom(...strToU8('<>/"&!'))));
  fc.assert(
    fc.property(fc.constantFrom(...WHOLE), fc.array(change, { maxLength: 4 }), (whole, changes) => {
      const file = whole.slice();
      for (const [at, byte] of changes) file[at % file.length] = byte;
      const { error, value } = read(file);
      return error?.length > 0 || value.waypoints.every((point) => v.is(SpotSchema, aSpot(point)));
    }),
    { numRuns: 5000 },
  );
});

test('a duplicate has a saved spot’s name and lies within 3 m of it', () => {
  const north = (lat, metres, name = 'Reef') => ({ name, lat: lat + metres / 111_195, lon: 25 });
  fc.assert(
    fc.property(fc.double({ min: -89, max: 89, noNaN: true }), (lat) => {
      const fresh = [north(lat, 3.1), north(lat, 0, 'Bank')];
      const file = [north(lat, 2.9), north(lat, -2.9), ...fresh, north(lat, 3.1)];
      expect(newAmong(file, [north(lat, 0)])).toEqual(fresh);
    }),
  );
});
