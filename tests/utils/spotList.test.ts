import * as fc from 'fast-check';
import { distanceM } from '@/utils/geography';
import { filterSpots, sortSpots } from '@/utils/spots/list';
import { aSpot } from '../support/records';

const names = (spots) => spots.map(({ name }) => name);

test('names sort as people count', () => {
  const sorted = ['007', '12', 'Älgö', 'spot', 'Spot 2', 'Spot 2b', 'spot 10', 'Spot 10 east'];
  const spots = sorted.map((name) => aSpot({ name })).reverse();
  expect(names(sortSpots(spots, null))).toEqual(sorted);
});

test('a search finds the bottom type, but not the lack of one', () => {
  const spots = ['gravel', 'unknown'].map((bottomType, i) => aSpot({ name: `${i}`, bottomType }));
  expect([names(filterSpots(spots, 'Gravel')), filterSpots(spots, 'unknown')]).toEqual([['0'], []]);
});

test('every spot is listed once, nearest first, from wherever it was last asked', () => {
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const point = fc.record({ lat: degrees(90), lon: degrees(180) });
  fc.assert(
    fc.property(fc.array(point, { maxLength: 60 }), point, point, (points, ...origins) => {
      const spots = points.map((at) => aSpot(at));
      for (const from of origins) {
        const sorted = sortSpots(spots, from);
        const centimetres = sorted.map((spot) => Math.round(100 * distanceM(from, spot)));
        expect(new Set(sorted).size).toBe(spots.length);
        expect(centimetres).toEqual([...centimetres].sort((a, b) => a - b));
      }
    }),
  );
});
