import * as fc from 'fast-check';
import { catchText, readCatch } from '@/utils/forms/catch';
import { readPlan } from '@/utils/forms/plan';
import { readSpot, spotText } from '@/utils/forms/spot';
import { readWater } from '@/utils/forms/water';
import { readNumber } from '@/utils/numbers';
import { DAY } from '@/utils/time';
import { distanceText, measureText } from '@/utils/units';
import { aCatch, aSpot } from '../support/records';

const NOW = Date.UTC(2027, 0);
const spot = (text, units = 'metric') =>
  readSpot({ ...spotText(aSpot(), units), ...text }, {}, units);
const fish = (text, units = 'metric') =>
  readCatch({ ...catchText(aCatch(), units), ...text }, aCatch(), units, NOW);

test.each([
  ['3,5', 3.5],
  [' 3.5\u00a0', 3.5],
  [',5', 0.5],
  ['−2', -2],
  ['-0', 0],
  ['1,000', 1],
  ['', null],
])('%j is %d', (text, value) => {
  expect(readNumber(text)).toEqual({ value });
});

test.each(['3.5.1', '1e2x', '1e2', '1,000.5', '3 5', '0x10', 'Infinity', '-', '3 m'])(
  '%j is not a number',
  (text) => {
    expect(readNumber(text).error).toMatch(/not a number/);
  },
);

test('10,000 random texts give a finite number or a message, and 1 MB is refused', () => {
  const text = fc.oneof(
    fc.string({ unit: fc.constantFrom(...'0123456789.,- e+') }),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(text, (typed) => {
      const { value, error } = readNumber(typed);
      return error?.length > 0 || value === null || Number.isFinite(value);
    }),
    { numRuns: 10_000 },
  );
  const huge = '9'.repeat(1_000_000);
  expect(
    Object.keys(
      spot({ name: huge, lat: huge, lon: huge, depthM: huge, bait: huge, notes: huge }).error,
    ),
  ).toHaveLength(6);
});

test.each([
  ['name', '🐟'.repeat(60), 'a'.repeat(61)],
  ['name', 'a', '  '],
  ['bait', 'a'.repeat(200), 'a'.repeat(201)],
  ['notes', 'a'.repeat(10_000), 'a'.repeat(10_001)],
  ['depthM', '0', '-0.1'],
  ['depthM', '500', '500,1'],
  ['lat', '-90', '-90.0001'],
  ['lon', '180', '180.0001'],
])('a spot’s %s has a limit (%#)', (field, allowed, refused) => {
  expect(spot({ [field]: allowed })).toHaveProperty('value');
  expect(Object.keys(spot({ [field]: refused }).error)).toEqual([field]);
});

test('a whole position in either field sets both, unless the two disagree', () => {
  expect(spot({ lat: '', lon: '-38.79, 175.9' }).value).toMatchObject({ lat: -38.79, lon: 175.9 });
  expect(spot({ lat: '1.5, 2.5', lon: '3.5, 4.5' }).error.lon).toMatch(/different positions/);
});

test('opening a record and saving it changes nothing, in either units', () => {
  const double = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      double(-90, 90),
      double(-180, 180),
      double(0, 500),
      double(1, 300),
      fc.constantFrom('metric', 'imperial'),
      (lat, lon, depthM, lengthCm, units) => {
        const [storedSpot, storedCatch] = [
          aSpot({ lat, lon, depthM, notes: ' a\n' }),
          aCatch({ lengthCm, weightKg: lengthCm / 299 }),
        ];
        expect(storedSpot).toMatchObject(
          readSpot(spotText(storedSpot, units), storedSpot, units).value,
        );
        expect(storedCatch).toMatchObject(
          readCatch(catchText(storedCatch, units), storedCatch, units, NOW).value,
        );
      },
    ),
  );
});

test('imperial input is stored as metric, and limits are named in its units', () => {
  expect(spot({ depthM: '10' }, 'imperial').value.depthM).toBe(3.048);
  expect(fish({ lengthCm: '10', weightKg: '1' }, 'imperial').value).toMatchObject({
    lengthCm: 25.4,
    weightKg: 0.45359237,
  });
  expect(fish({ lengthCm: '119' }, 'imperial').error.lengthCm).toBe(
    'Length must be between 0.4 and 118.1 in.',
  );
  expect(readWater('50', null, 'imperial').value).toEqual({ manualWaterTempC: 10 });
  expect([
    measureText(0, 'temperature', 'imperial'),
    distanceText(100, 'imperial'),
    distanceText(16_093, 'imperial'),
    distanceText(999.6, 'metric'),
  ]).toEqual(['32 °F', '328 ft', '10 mi', '1 km']);
});

test('a catch may be unmeasured, but not weightless, 301 cm long or in the future', () => {
  expect(fish({ lengthCm: '', weightKg: '3,5' }).value).toMatchObject({
    lengthCm: null,
    weightKg: 3.5,
  });
  expect(['0.9', '1', '300', '301'].map((lengthCm) => 'value' in fish({ lengthCm }))).toEqual([
    false,
    true,
    true,
    false,
  ]);
  for (const units of ['metric', 'imperial'])
    expect(fish({ weightKg: '0' }, units)).toHaveProperty('error.weightKg');
  expect(fish({ caughtAt: NOW + DAY }).error.caughtAt).toMatch(/future/);
});

test('a plan needs a date and a note', () => {
  expect(readPlan({ date: NOW, note: 'Go', spotId: '' }).value).toEqual({
    date: '2027-01-01',
    note: 'Go',
    spotId: null,
  });
  expect(Object.keys(readPlan({ date: NaN, note: ' ', spotId: '' }).error)).toEqual([
    'date',
    'note',
  ]);
});
