import * as fc from 'fast-check';
import { HOUR } from '@/utils/time';
import { pressureDay, sharpChangeWarning } from '@/utils/weather/pressure';
import { readWeatherReply } from '@/utils/weather/reply';
import { listedHours, weatherCell } from '@/utils/weather/snapshot';
import { dataAgeText, weatherNotice } from '@/utils/weather/status';
import { METRIC } from '../support/formats';
import { aSnapshot } from '../support/records';

const NOW = Date.parse('2026-06-10T12:20Z');
const read = (hourly, units, more = {}) =>
  readWeatherReply(
    JSON.stringify({ hourly: { time: [3600], ...hourly }, hourly_units: units, ...more }),
  );

test.each([
  ['km/h', 36, 10],
  ['m/s', 10, 10],
  ['mp/h', 10, 4.4704],
  ['kn', 10, 5.1444],
])('wind in %s becomes m/s', (unit, given, expected) => {
  expect(read({ wind_speed_10m: [given] }, { wind_speed_10m: unit }).value[0].windMs).toBeCloseTo(
    expected,
    3,
  );
});

test('local times are shifted by the reply’s offset, and refused without one', () => {
  const local = [
    { time: ['2026-06-10T12:00'], sea_surface_temperature: [50] },
    { sea_surface_temperature: '°F' },
  ];
  expect(read(...local, { utc_offset_seconds: -25_200 }).value).toMatchObject([
    { time: Date.parse('2026-06-10T19:00Z'), waterTempC: 10 },
  ]);
  expect(read(...local).error).toMatch(/utc_offset_seconds/);
});

test('an unknown unit is named; an unsupported variable, a fill value and surface pressure are unknown', () => {
  expect(read({ temperature_2m: [280] }, { temperature_2m: 'K' }).error).toMatch(
    /temperature_2m.*“K”/,
  );
  const hourly = {
    temperature_2m: [0],
    pressure_msl: [null],
    surface_pressure: [850],
    wind_speed_10m: [-999],
  };
  expect(
    read(hourly, {
      temperature_2m: '°C',
      pressure_msl: 'undefined',
      surface_pressure: 'hPa',
      wind_speed_10m: 'm/s',
    }).value,
  ).toMatchObject([{ tempC: 0, pressureHpa: null, windMs: null }]);
});

test('10,000 random replies give ordered hours of numbers, or a message', () => {
  const column = (item) =>
    fc.oneof(
      { weight: 9, arbitrary: fc.array(fc.option(item), { maxLength: 4 }) },
      { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 1 }) },
    );
  const number = fc.oneof(fc.integer({ min: -50, max: 1100 }), fc.double());
  const reply = fc.record({
    utc_offset_seconds: number,
    hourly: fc.record({
      time: column(fc.oneof(fc.nat(), fc.constantFrom('2026-06-10T12:00', '2026-99-99T99:99'))),
      temperature_2m: column(number),
      pressure_msl: column(number),
    }),
    hourly_units: fc.record({
      temperature_2m: fc.constantFrom('°C', '°F', 'constructor'),
      pressure_msl: fc.constant('hPa'),
    }),
  });
  let accepted = 0;
  fc.assert(
    fc.property(reply, fc.option(fc.nat(300), { freq: 2 }), (body, cut) => {
      const { value, error } = readWeatherReply(JSON.stringify(body).slice(0, cut ?? undefined));
      if (error) return true;
      accepted++;
      return value.every(
        (hour, i) =>
          Object.values(hour).every((v) => v === null || Number.isFinite(v)) &&
          (i === 0 || hour.time > value[i - 1].time),
      );
    }),
    { numRuns: 10_000 },
  );
  expect(accepted).toBeGreaterThan(200);
});

test('a cell has two decimals and no negative zero', () => {
  expect(weatherCell({ lat: -0.004, lon: 13.415 }).id).toBe('0,13.42');
});

test('the banner needs 3.0 hPa in the listed hours, and says which way and when', () => {
  const step = (at, by) =>
    sharpChangeWarning(
      aSnapshot(NOW, (hour) => ({ pressureHpa: 1010.3 + (hour >= at ? by : 0) })),
      NOW,
      METRIC,
    );
  expect(step(20, 2.9)).toBeNull();
  expect(step(20, 3)).toMatch(/rise: 3.0 hPa in 3 h, from 05:00 tomorrow to 08:00/);
  expect(step(0, -4)).toMatch(/fall: 4.0 hPa/);
  expect([step(-3, 4), step(72, 4)]).toEqual([null, null]);
});

test('72 hours are listed, and the chart spans 24 around now', () => {
  const snapshot = aSnapshot(NOW);
  expect(listedHours(snapshot, NOW)).toHaveLength(72);
  const ends = (points) =>
    [points[0], points.at(-1)].map(({ time }) => Math.round((time - NOW) / HOUR) + 0);
  expect(ends(pressureDay(snapshot, NOW))).toEqual([-12, 12]);
  expect(ends(pressureDay({ ...snapshot, hours: snapshot.hours.slice(24) }, NOW))).toEqual([0, 24]);
});

test('each state of the weather is put into words', () => {
  const status = (more) => ({
    place: { lat: 61.48, lon: 25.73 },
    snapshot: aSnapshot(NOW),
    refreshing: false,
    problem: null,
    configured: true,
    sample: false,
    now: NOW,
    ...more,
  });
  const notice = (more) => weatherNotice(status(more), 'metric');
  expect(notice({})).toBeNull();
  expect(dataAgeText(status({ now: NOW + 6 * HOUR }), METRIC)).not.toMatch(/stale/);
  expect(dataAgeText(status({ now: NOW + 6 * HOUR + 1 }), METRIC)).toMatch(
    /12:20 today · 6 h ago · stale/,
  );
  expect(dataAgeText(status({ now: NOW - HOUR }), METRIC)).toMatch(/ahead of this clock · stale/);
  expect(notice({ now: NOW + 73 * HOUR })).toMatch(/over 72 hours old.*moon and season only/);
  expect(notice({ place: { lat: 61.58, lon: 25.73 } })).toMatch(/11.1 km away/);
  expect(notice({ snapshot: null, configured: false })).toMatch(/No weather endpoint/);
});
