import { statSync } from 'node:fs';
import * as fc from 'fast-check';
import atlas from '@/assets/data/outlines.json';
import { distanceM } from '@/utils/geography';
import { shapesOn, showsOutlines, tilesIn, townsOn } from '@/utils/map/outlines';
import { project, SPOT_ZOOM, unproject } from '@/utils/map/viewport';

const SIZE = { width: 390, height: 660 };

/** Whether path data encloses a point, by the even-odd rule. */
function encloses(path, x, y) {
  let inside = false;
  for (const ring of path.split('M').slice(1)) {
    const numbers = ring.match(/-?\d+/g).map(Number);
    const points = [numbers.slice(0, 2)];
    for (let i = 2; i < numbers.length; i += 2)
      points.push([points.at(-1)[0] + numbers[i], points.at(-1)[1] + numbers[i + 1]]);
    points.forEach(([ax, ay], i) => {
      const [bx, by] = points.at(i - 1);
      if (ay > y !== by > y && x < ax + ((y - ay) * (bx - ax)) / (by - ay)) inside = !inside;
    });
  }
  return inside;
}

function drawnAt(lat, lon, zoom) {
  const [tile] = tilesIn(atlas, { lat, lon, zoom }, { width: 0.01, height: 0.01 });
  if (!tile) return 'sea';
  const at = project({ lat, lon });
  const x = tile.left + ((at.x - tile.x) * 2 ** tile.level + 0.5) * tile.side;
  const y = tile.top + ((at.y - tile.y) * 2 ** tile.level + 0.5) * tile.side;
  const { land, lakes } = shapesOn(tile.sheet);
  return encloses(lakes, x, y) ? 'lake' : encloses(land, x, y) ? 'land' : 'sea';
}

test('the outlines are under 1 MB, name their sources, and are gone at a spot’s zoom', () => {
  expect(statSync('assets/data/outlines.json').size).toBeLessThan(1_000_000);
  expect(atlas.sources.join()).toMatch(/Natural Earth.*GeoNames, CC BY 4.0/);
  expect([2, 8, SPOT_ZOOM - 2].map((zoom) => showsOutlines({ zoom }))).toEqual([true, true, false]);
});

test.each([
  ['the Sahara', 25, 5, 'land'],
  ['the Atlantic', 30, -40, 'sea'],
  ['the Baltic', 57, 20, 'sea'],
  ['the Caspian', 42, 50.5, 'sea'],
  ['Lake Superior', 47.6, -87.2, 'lake'],
  ['Lake Victoria', -1, 33, 'lake'],
  ['Chukotka, west of the date line', 67.5, 178, 'land'],
  ['Chukotka, east of it', 67.3, -178, 'land'],
  ['the Norwegian Sea, at that latitude', 67.5, 1, 'sea'],
  ['Antarctica', -82, 60, 'land'],
])('%s is drawn as it is, at every zoom', (_, lat, lon, kind) => {
  for (let zoom = 0.3; zoom < 9.8; zoom++) expect(drawnAt(lat, lon, zoom)).toBe(kind);
});

test('a town is named once, where it is', () => {
  const tampere = { lat: 61.4991, lon: 23.7871 };
  const found = tilesIn(atlas, { ...tampere, zoom: 7 }, SIZE)
    .flatMap(townsOn)
    .filter(({ name }) => name === 'Tampere');
  expect(found).toHaveLength(1);
  expect(distanceM(unproject(found[0]), tampere)).toBeLessThan(1500);
});

test('any view needs few tiles and names', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(between(-85, 85), between(-180, 180), between(0.3, 9.8), (lat, lon, zoom) => {
      const tiles = tilesIn(atlas, { lat, lon, zoom }, SIZE);
      expect(tiles.length).toBeLessThanOrEqual(20);
      expect(tiles.flatMap(townsOn).length).toBeLessThan(70);
    }),
  );
});
