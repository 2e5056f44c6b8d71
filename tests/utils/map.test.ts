import * as fc from 'fast-check';
import { bearingDeg, distanceM } from '@/utils/geography';
import { degreeLines, scaleBar } from '@/utils/map/graticule';
import { openPin, pinsIn, pinUnder } from '@/utils/map/pins';
import { fromRegion, offsetOf, pointAt, toRegion, viewOfAll } from '@/utils/map/viewport';
import { aSpot } from '../support/records';

const SIZE = { width: 390, height: 660 };
const HOME = { lat: 61.4827, lon: 25.7316 };
const point = fc.record({
  lat: fc.double({ min: -70, max: 70, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});
const zoom = fc.double({ min: 3, max: 20, noNaN: true });
const spotsAt = (view, offsets) =>
  offsets.map(([x, y], i) => aSpot({ id: `${i}`, ...pointAt({ x, y }, view) }));

test('distance and bearing are right, across the date line too', () => {
  expect(
    distanceM({ lat: 51.5007, lon: -0.1246 }, { lat: 40.6892, lon: -74.0445 }) / 1000,
  ).toBeCloseTo(5574.8, 0);
  expect(distanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_195, -1);
  expect([
    bearingDeg({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }),
    bearingDeg(HOME, { ...HOME, lat: 60 }),
  ]).toEqual([90, 180]);
});

test('screen and ground convert both ways, and so do the two surfaces’ views', () => {
  fc.assert(
    fc.property(point, zoom, fc.integer({ min: -190, max: 190 }), (middle, level, x) => {
      const view = { ...middle, zoom: level };
      expect(offsetOf(pointAt({ x, y: -x }, view), view)).toEqual({
        x: expect.closeTo(x, 3),
        y: expect.closeTo(-x, 3),
      });
      const back = fromRegion(toRegion(view, SIZE), SIZE);
      expect([distanceM(back, view), back.zoom]).toEqual([
        expect.closeTo(0, 3),
        expect.closeTo(level, 5),
      ]);
    }),
  );
});

test('“all spots” shows every spot, the short way round', () => {
  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), (points) => {
      const view = viewOfAll(points, SIZE);
      return points
        .map((each) => offsetOf(each, view))
        .every(({ x, y }) => Math.abs(x) <= 195 && Math.abs(y) <= 330);
    }),
  );
  expect(
    viewOfAll(
      [
        { lat: -17, lon: 179.99 },
        { lat: -17, lon: -179.99 },
      ],
      SIZE,
    ).zoom,
  ).toBeGreaterThan(13);
});

test('every spot in view is in exactly one marker, and the selected one has its own', () => {
  const offsets = fc.array(
    fc.tuple(fc.integer({ min: -80, max: 80 }), fc.integer({ min: -200, max: 200 })),
    { minLength: 1, maxLength: 40 },
  );
  fc.assert(
    fc.property(point, zoom, offsets, (middle, level, places) => {
      const view = { ...middle, zoom: level };
      const spots = spotsAt(view, places);
      const pins = pinsIn(spots, spots[0], view, SIZE);
      expect(pins.flatMap((pin) => pin.spots().map(({ id }) => +id)).sort((a, b) => a - b)).toEqual(
        places.map((_, i) => i),
      );
      expect(pins.map(({ count }) => count)).toEqual(pins.map((pin) => pin.spots().length));
      expect(pins.at(-1)).toMatchObject({ id: '0', selected: true });
    }),
  );
});

test('only what is in view is drawn, and names only where there is room', () => {
  const view = { ...HOME, zoom: 14 };
  const pins = pinsIn(
    spotsAt(view, [
      [-100, 0],
      [-20, 5],
      [900, 0],
    ]),
    null,
    view,
    SIZE,
  );
  expect(Object.fromEntries(pins.map(({ id, named }) => [id, named]))).toEqual({
    0: false,
    1: true,
  });
  expect([
    pinUnder({ x: -90, y: 10 }, pins, view).id,
    pinUnder({ x: -60, y: 0 }, pins, view),
  ]).toEqual(['0', null]);
});

test('a cluster opens closer, and spots at one point open as a list', () => {
  const view = { ...HOME, zoom: 12 };
  const open = (spots, selected = null) =>
    openPin(pinsIn(spots, selected, view, SIZE).at(-1), spots, view, SIZE);
  const apart = spotsAt(view, [
    [0, 0],
    [9, 0],
  ]);
  expect(pinsIn(apart, null, open(apart), SIZE)).toHaveLength(2);
  const stacked = spotsAt(view, [
    [0, 0],
    [0, 0],
  ]);
  expect([open(stacked), open(stacked, stacked[0])]).toEqual([stacked, stacked]);
});

test('degree lines are round, few, and run through the date line', () => {
  expect(
    degreeLines({ lat: -17, lon: 180, zoom: 8 }, SIZE).meridians.map(({ label }) => label),
  ).toEqual(['179°E', '180°', '179°W']);
  fc.assert(
    fc.property(point, zoom, (middle, level) => {
      for (const lines of Object.values(degreeLines({ ...middle, zoom: level }, SIZE))) {
        expect(lines.map(({ label }) => label).join(' ')).toMatch(
          /^(\d{1,3}(\.\d{1,6})?°[NSEW]? ?){1,9}$/,
        );
      }
    }),
  );
});

test('the scale bar is as long as it says', () => {
  const view = { ...HOME, zoom: 13.4 };
  for (const [units, metresPerUnit] of [
    ['metric', 1],
    ['imperial', 0.3048],
  ]) {
    const { width, label } = scaleBar(view, units);
    expect(distanceM(view, pointAt({ x: width, y: 0 }, view))).toBeCloseTo(
      parseFloat(label) * metresPerUnit,
      0,
    );
  }
});
