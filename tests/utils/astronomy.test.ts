import * as Oracle from 'astronomy-engine';
import * as fc from 'fast-check';
import { bodiesUp, calendarDays, comingPeriods, phaseName, skyEvents } from '@/utils/astronomy';
import { calendarDate, DAY, HOUR, MINUTE } from '@/utils/time';
import hardDays from '../fixtures/hard-days.json';
import { compareRisesAndSets, quarterErrors } from '../support/observatory';
import { hasReference } from '../support/reference';

const withReference = hasReference ? test : test.skip;
const between = (lat, lon, start, end) => skyEvents(lat, lon, new Date(start), new Date(end));
const timesOf = (events, kind) =>
  events.filter((event) => event.kind === kind).map(({ time }) => time.getTime());
const degrees = (limit) => fc.integer({ min: -limit * 100, max: limit * 100 }).map((n) => n / 100);
const moment = fc
  .integer({ min: Date.UTC(2005, 0) / 1000, max: Date.UTC(2040, 0) / 1000 })
  .map((s) => s * 1000);

function expectWithin(limit, found, expected) {
  expect(found).toHaveLength(expected.length);
  expect(Math.max(0, ...found.map((time, i) => Math.abs(time - expected[i])))).toBeLessThanOrEqual(
    limit,
  );
}

withReference('rises and sets match the Naval Observatory, none missed or invented', () => {
  const tables = compareRisesAndSets();
  expect(tables.length).toBeGreaterThan(0);
  for (const { name, lat, listed, found, worstMs } of tables) {
    expect([name, found]).toEqual([name, listed]);
    expect(worstMs).toBeLessThanOrEqual(Math.abs(lat) <= 61 ? MINUTE : 5 * MINUTE);
  }
});

withReference('quarters are within 5 minutes of the Naval Observatory', () => {
  expect(quarterErrors().length).toBeGreaterThan(0);
  expect(Math.max(...quarterErrors())).toBeLessThan(5 * MINUTE);
});

test.each(hardDays)('$kind', ({ lat, lon, zone, date, expect: expected }) => {
  const noon = Date.parse(`${date}T12:00Z`);
  const events = between(lat, lon, noon - 2 * DAY, noon + 2 * DAY).filter(
    ({ time }) => time.toLocaleDateString('sv', { timeZone: zone }) === date,
  );
  for (const [kind, times] of Object.entries(expected))
    expectWithin(MINUTE, timesOf(events, kind), times.map(Date.parse));
});

test('every kind of event agrees with astronomy-engine to a minute, up to 61°', () => {
  fc.assert(
    fc.property(degrees(61), degrees(180), moment, (lat, lon, start) => {
      const observer = new Oracle.Observer(lat, lon, 0);
      for (const { kind, time } of between(lat, lon, start, start + 2 * DAY)) {
        const [body, before] = [
          kind.startsWith('sun') ? 'Sun' : 'Moon',
          new Date(+time - 10 * MINUTE),
        ];
        const truth = /rise|set/.test(kind)
          ? Oracle.SearchRiseSet(body, observer, kind.endsWith('rise') ? 1 : -1, before, 1)
          : Oracle.SearchHourAngle(body, observer, kind === 'transit' ? 0 : 12, before).time;
        expect(Math.abs(truth.date - time)).toBeLessThan(MINUTE);
      }
    }),
    { numRuns: 100 },
  );
});

test('up to the poles, rises and sets alternate and agree with where the body is', () => {
  const latitude = fc.oneof(degrees(90), fc.constantFrom(90, -90, 89.5, -89, 85, 72, -66.6));
  fc.assert(
    fc.property(latitude, degrees(180), moment, (lat, lon, start) => {
      const events = between(lat, lon, start, start + 30 * DAY);
      expect(timesOf(events, 'transit').length).toBeGreaterThanOrEqual(28);
      for (let time = start; time < start + 30 * DAY; time += 37 * HOUR) {
        for (const body of ['sun', 'moon']) {
          const last = events.findLast(
            (event) => event.kind.startsWith(body) && event.time <= time,
          );
          expect(bodiesUp(lat, lon, time)[body]).toBe(
            last ? last.kind.endsWith('rise') : bodiesUp(lat, lon, start)[body],
          );
        }
      }
    }),
    { numRuns: 80 },
  );
});

test('a range cut anywhere, even on an event, gives the same events in order', () => {
  fc.assert(
    fc.property(degrees(80), degrees(180), moment, fc.nat(5), (lat, lon, start, nth) => {
      const whole = between(lat, lon, start, start + 5 * DAY);
      const cut = +whole[nth].time;
      expect(
        [...between(lat, lon, start, cut), ...between(lat, lon, cut, start + 5 * DAY)].map(
          ({ time }) => +time,
        ),
      ).toEqual(whole.map(({ time }) => +time).sort((a, b) => a - b));
    }),
  );
});

test('an impossible place or date is an error, and an empty range is empty', () => {
  expect(() => between(NaN, 0, 0, DAY)).toThrow(/latitude/);
  expect(() => between(0, 0, NaN, DAY)).toThrow(/dates/);
  expect(between(0, 0, DAY, 0)).toEqual([]);
});

test('the period in progress is the next one', () => {
  const place = { lat: 51.48, lon: 0 };
  const transit = Date.parse('2010-08-13T15:00:52Z');
  const nextMajor = (now) => comingPeriods(place, now).find(({ kind }) => kind === 'major');
  expect(Math.abs(nextMajor(transit + 58 * MINUTE).start - (transit - HOUR))).toBeLessThan(MINUTE);
  expect(calendarDate(nextMajor(transit + 62 * MINUTE).start)).toBe('2010-08-14');
});

test('a day’s rating follows the rule, worked out apart from the calendar', () => {
  const start = Date.UTC(2027, 0, 1);
  const dates = Array.from({ length: 90 }, (_, i) => calendarDate(start + i * DAY));
  const moonDays = [0, 180].flatMap((angle) =>
    [-15, 14, 43, 72].map((day) =>
      Math.floor(
        (Oracle.SearchMoonPhase(angle, new Date(start + day * DAY), 40).date - start) / DAY,
      ),
    ),
  );
  const days = calendarDays({ lat: 60.2, lon: 24.9 }, dates);
  days.forEach((day, i) => {
    const events = between(60.2, 24.9, start + i * DAY, start + (i + 1) * DAY);
    const suns = [...timesOf(events, 'sunrise'), ...timesOf(events, 'sunset')];
    const nearSun = (kinds, reach) =>
      kinds
        .flatMap((kind) => timesOf(events, kind))
        .some((time) => suns.some((sun) => Math.abs(sun - time) < reach));
    const points = [
      moonDays.some((moon) => Math.abs(moon - i) <= 2),
      nearSun(['transit', 'underfoot'], 2 * HOUR),
      nearSun(['moonrise', 'moonset'], 1.5 * HOUR),
    ];
    expect([day.date, day.rating]).toEqual([dates[i], 1 + points.filter(Boolean).length]);
  });
  expect(new Set(days.map(({ rating }) => rating)).size).toBeGreaterThanOrEqual(3);
});

test('phases have their names', () => {
  expect([0.99, 0.1, 0.25, 0.4, 0.5, 0.6, 0.75, 0.9].map(phaseName)).toEqual([
    'New moon',
    'Waxing crescent',
    'First quarter',
    'Waxing gibbous',
    'Full moon',
    'Waning gibbous',
    'Last quarter',
    'Waning crescent',
  ]);
});
