import * as fc from 'fast-check';
import { readAmount } from '@/utils/forms/amounts';
import { readWeight, weightText } from '@/utils/forms/weight';
import {
  measureText,
  pressureChangeText,
  pressureText,
  rainText,
  windSpeedText,
} from '@/utils/units';
import { AMERICAN, METRIC } from '../support/formats';

const MEASURES = { cm: 'length', in: 'length', m: 'depth', kg: 'weight', lb: 'weight' };
const read = (text, symbol) => readAmount(text, MEASURES[symbol] ?? 'temperature', symbol);

test.each([
  ['3,5', 'm', 3.5],
  [' 3.5\u00a0', 'm', 3.5],
  [',5', 'm', 0.5],
  ['-0', 'm', 0],
  ['1,000', 'm', 1],
  ['', 'm', null],
  ['3 m', 'm', 3],
  ['10 ft', 'm', 3.048],
  ['21 1/2', 'in', 54.61],
  ['21-1/2', 'in', 54.61],
  ['21½', 'in', 54.61],
  ['21 ½”', 'cm', 54.61],
  ['3/4', 'cm', 0.75],
  ['72 cm', 'in', 72],
  ['72CM', 'cm', 72],
  ['1,2 m', 'cm', 120],
  ['2’3”', 'cm', 68.58],
  ['850 g', 'kg', 0.85],
  ['850g', 'lb', 0.85],
  ['1 kg 200 g', 'kg', 1.2],
  ['2 lbs. 8 oz', 'kg', 1.13398093],
  ['− 2', '°C', -2],
  ['12°', '°C', 12],
  ['50 °F', '°C', 10],
  ['10℃', '°F', 10],
])('%j in a field of %s is stored as %d', (text, symbol, value) => {
  expect(read(text, symbol)).toEqual({ value });
});

test.each([
  ...['3.5.1', '1e2x', '1e2', '1,000.5', '3 5', '0x10', 'Infinity', '-', '1/0', '211/2', '1.5 1/2']
    .concat(['3-4', '2 kg 3 kg', '3 lb 4', '3 4 oz', '1 lb 200 g'])
    .map((text) => [text, /not a number/]),
  ['72 cm', /“cm” is not a unit of weight. Use kg/],
  ['1 constructor', /not a unit/],
  ['1,200 g', /two ways/],
])('%j is refused as a weight', (text, message) => {
  expect(read(text, 'kg').error).toMatch(message);
});

test('10,000 random texts give a finite number or a message', () => {
  const text = fc.oneof(
    fc.string({ unit: fc.constantFrom(...'0123456789.,- e+/½gk', ' lb', ' oz') }),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(text, (typed) => {
      const { value, error } = read(typed, 'kg');
      return error?.length > 0 || value === null || Number.isFinite(value);
    }),
    { numRuns: 10_000 },
  );
});

test('weights show in pounds and ounces, which carry over', () => {
  expect(
    [1.8, 0.45359237, 0.9071, 0.1, 0.001].map((kg) => measureText(kg, 'weight', 'imperial')),
  ).toEqual(['3 lb 15.5 oz', '1 lb', '2 lb', '3.5 oz', '0.1 oz']);
});

test('a weight typed again from its pounds and ounces is within 3 g', () => {
  fc.assert(
    fc.property(fc.double({ min: 0.001, max: 1000, noNaN: true }), (kg) => {
      const { weightKg } = readWeight(weightText(kg, 'imperial'), null, 'imperial');
      expect(Math.abs(weightKg.value - kg)).toBeLessThan(0.003);
    }),
  );
});

test.each([
  ['3', '8', { weightKg: { value: expect.closeTo(1.5876, 4) } }],
  ['3.5', '', { weightKg: { value: expect.closeTo(1.5876, 4) } }],
  ['', '20', { weightKg: { value: expect.closeTo(0.567, 4) } }],
  ['850 g', '', { weightKg: { value: 0.85 } }],
  ['', '', { weightKg: { value: null } }],
  ['850 g', '8', { weightKg: { error: expect.stringMatching(/whole pounds/) } }],
  ['3', '16', { weightOz: { error: expect.stringMatching(/under 16/) } }],
  ['3', '-2', { weightOz: { error: expect.stringMatching(/from 0/) } }],
  ['3', 'x', { weightOz: { error: expect.stringMatching(/not a number/) } }],
  ['-1', '8', { weightKg: { error: 'Weight must be between 0.1 oz and 2204 lb 10 oz.' } }],
])('%j pounds and %j ounces', (weightKg, weightOz, reading) => {
  expect(readWeight({ weightKg, weightOz }, 1, 'imperial')).toMatchObject(reading);
});

test('wind, rain and pressure follow the units, and inHg the region', () => {
  const texts = (formats) => [
    windSpeedText(4, formats.units),
    rainText(0.1, formats.units),
    pressureText(1013.25, formats),
    pressureChangeText(-3.4, formats),
    pressureChangeText(0.1, formats),
  ];
  expect(texts(METRIC)).toEqual(['4.0 m/s', '0.1 mm', '1013.3 hPa', '−3.4 hPa', '+0.1 hPa']);
  expect(texts(AMERICAN)).toEqual(['9 mph', '<0.01 in', '29.92 inHg', '−0.10 inHg', '0.00 inHg']);
});
