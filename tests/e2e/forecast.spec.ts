import { readFileSync } from 'node:fs';
import { MoonPhase } from 'astronomy-engine';
import { hasReference, reference } from '../support/reference';
import { weatherReply } from '../support/replies';
import { json, unreachable } from '../support/server';
import { expect, test } from './app';
import { look } from './look';

const HOUR = 3_600_000;
const NOW = Date.parse('2026-06-10T06:10Z');
const SPECIES = JSON.parse(readFileSync('assets/data/species.json', 'utf8'));

// The rules of the index, written out again here with none of the app's code.
const fade = (value, low, high, width) =>
  Math.max(0, 1 - Math.max(0, low - value, value - high) / width);
const moon = (time) =>
  1 - Math.min(MoonPhase(new Date(time)) % 180, 180 - (MoonPhase(new Date(time)) % 180)) / 180;

test('a recorded reply gives the index that the formula gives, online and offline', async ({
  app,
}) => {
  test.skip(!hasReference, 'needs the recorded replies');
  const body = reference('weather/berlin-gmt-168h.json');
  const { hourly } = JSON.parse(body);
  function expected(time, speciesId) {
    const fish = SPECIES.find(({ id }) => id === speciesId);
    const row = hourly.time.indexOf(`${time.slice(0, 13)}:00`);
    const change = Math.abs(
      Number((hourly.pressure_msl[row] - hourly.pressure_msl[row - 3]).toFixed(1)),
    );
    const [speed, from] = [
      Number((hourly.wind_speed_10m[row] / 3.6).toFixed(1)),
      hourly.wind_direction_10m[row],
    ];
    const sum =
      0.25 * (change < 1 ? 1 : Math.max(0, 1 - change / 5)) +
      0.1 * fade(hourly.pressure_msl[row], 1010, 1020, 20) +
      0.15 * moon(time) +
      0.15 * (speed > 10 ? 0.2 : speed >= 1 && speed <= 5 && from > 90 && from < 360 ? 1 : 0.6) +
      0.05 *
        fade(
          hourly.temperature_2m[row],
          fish.optimalWaterTempMinC - 5,
          fish.optimalWaterTempMaxC + 5,
          8,
        ) +
      0.15 * fish.seasonalFactor[6];
    return String(Math.round((100 * sum) / 0.85));
  }

  app.server.answer = json(body);
  await app.start('2025-07-28T14:20Z');
  await expect(app.id('data-age')).toContainText('just now');
  await expect(app.id('bite-index')).toHaveText(expected('2025-07-28T14:20Z', 'pike'));
  await app.id('species-picker').selectOption('cod');
  await expect(app.id('bite-index')).toHaveText(expected('2025-07-28T14:20Z', 'cod'));

  await app.setTime('2025-07-30T03:05Z');
  await app.restart({ offline: true });
  await expect(app.id('bite-index')).toHaveText(expected('2025-07-30T03:05Z', 'cod'));
});

test('the request carries the two rounded coordinates and nothing else', async ({
  app,
  context,
}) => {
  await context.addCookies([{ name: 'visitor', value: '1', url: app.server.url }]);
  app.server.answer = json(weatherReply(Date.now()));
  await app.start();
  await app.addSpot('Secret', '52.53111, 13.42999');
  await expect(app.id('spot-bite')).toContainText('Pike bite');

  expect(app.server.requests.map(({ method, url }) => `${method} ${url}`)).toEqual([
    'GET /forecast?latitude=52.52&longitude=13.42',
  ]);
  // It adds the last two to a request that it must not cache.
  const theBrowsersOwn =
    /^(host|connection|user-agent|accept(-encoding|-language)?|sec-.*|pragma|cache-control)$/;
  expect(
    Object.keys(app.server.requests[0].headers).filter((name) => !theBrowsersOwn.test(name)),
  ).toEqual([]);
});

test('check 4: a cached fall of 4 hPa in 3 h shows the banner, and scores at most 0.2', async ({
  app,
}) => {
  app.server.answer = json(weatherReply(NOW, (hour) => ({ pressure_msl: hour < 0 ? 1016 : 1012 })));
  await app.start(NOW);
  await app.restart({ offline: true });
  await expect(app.id('score-pressure-trend')).toHaveText('0.20');
  await app.tap('factor-pressure-trend');
  await expect(app.id('pressure-banner')).toContainText('fall: 4.0 hPa');
  await expect(app.id('weather-row-sharp')).toHaveCount(3);
  await expect(app.id('weather-row')).toHaveCount(69);
});

test('check 5: offline with a cache 8 h old, the index shows as stale, with its time', async ({
  app,
}) => {
  app.server.answer = json(weatherReply(NOW));
  await app.start(NOW);
  await app.setTime(NOW + 8.2 * HOUR);
  await app.restart({ offline: true });
  await expect(app.id('data-age')).toHaveText('Data as of 06:10 today · 8 h ago · stale');
  await expect(app.id('bite-index')).toHaveText(/^\d+$/);
  await expect(app.id('score-wind')).toHaveText('1.00');
});

test('check 6: offline with no cache, the index is moon and season only, with a notice', async ({
  app,
}) => {
  app.server.answer = unreachable;
  await app.start(NOW);
  await expect(app.id('forecast-notice')).toContainText(/offline.*moon and season only/);
  await expect(app.id('bite-index')).toHaveText(
    String(Math.round(50 * (moon(NOW) + SPECIES[0].seasonalFactor[5]))),
  );

  app.server.answer = json(weatherReply(NOW));
  await app.tap('forecast-refresh');
  await expect(app.id('forecast-notice')).toHaveCount(0);
});

test('after a drive out of coverage, the weather from home serves and says how far away it is', async ({
  app,
  context,
}) => {
  app.server.answer = json(weatherReply(Date.now()));
  await app.start();
  await context.setGeolocation({ latitude: 52.62, longitude: 13.42 });
  await app.restart({ offline: true });
  await expect(app.id('forecast-notice')).toContainText('11.1 km away');
});

test('the manual water temperature is set from its row, follows the units, and can be cleared', async ({
  app,
}) => {
  app.server.answer = json(weatherReply(Date.now()));
  await app.start();
  await app.tap('factor-water');
  await app.fill({ 'water-temp': '6,0' });
  await app.tap('water-save');
  await expect(app.id('score-water')).toHaveText('0.50');
  await app.useImperial();
  await expect(app.id('factor-water')).toContainText(/42.8 °F.*set by you/);
  await app.tap('factor-water');
  await app.tap('water-clear');
  await expect(app.id('factor-water')).toContainText('water temp unknown');
});

test('after 14 days the dashboard asks whether the water temperature still holds', async ({
  app,
}) => {
  app.server.answer = json(weatherReply(NOW));
  await app.start(NOW);
  await app.tap('factor-water');
  await app.fill({ 'water-temp': '18' });
  await app.tap('water-save');
  await expect(app.id('factor-water')).toContainText('10 Jun');
  await expect(app.id('water-reminder')).toHaveCount(0);

  app.server.answer = json(weatherReply(NOW + 15 * 24 * HOUR));
  await app.setTime(NOW + 15 * 24 * HOUR);
  await app.restart();
  await expect(app.id('water-reminder')).toContainText(/still 18 °C.*on 10 Jun/);
  await look(app, 'water-reminder');
  await app.tap('water-holds');
  await expect(app.id('water-reminder')).toHaveCount(0);
  await app.restart();
  await app.tap('factor-water');
  await expect(app.id('water-date')).toContainText('on 25 Jun');
});

test('a drive with the map open asks for nothing until the forecast is in view', async ({
  app,
  context,
}) => {
  app.server.answer = json(weatherReply(Date.now()));
  await app.start();
  await app.addSpot('Lake', '52.9, 13.42');
  for (let step = 1; step <= 20; step++) {
    await context.setGeolocation({ latitude: 52.52 + step / 100, longitude: 13.42 });
    await expect(app.id('spot-card')).toContainText(
      `${Number(((38 - step) * 1.11195).toFixed(1))} km`,
    );
  }
  expect(app.server.requests).toHaveLength(1);
  await app.tap('tab-dashboard');
  await expect
    .poll(() => app.server.requests.map(({ url }) => url).slice(1))
    .toEqual(['/forecast?latitude=52.72&longitude=13.42']);
});

test('a reply of zeros or a refusal leaves the index alone, and says what to do', async ({
  app,
}) => {
  app.server.answer = json(weatherReply(NOW, () => ({ wind_speed_10m: 14 })));
  await app.start(NOW);
  await expect(app.id('data-age')).toContainText('just now');
  const index = (await app.id('bite-index').textContent())!;
  const zeros = { temperature_2m: 0, pressure_msl: 0, wind_speed_10m: 0, wind_direction_10m: 0 };
  for (const [answer, words] of [
    [json(weatherReply(NOW, () => zeros)), 'Faulty forecast: saved weather kept'],
    [json({ error: true, reason: 'No key' }, 401), 'refused this app'],
    [json({ error: true, reason: 'Limit' }, 429), 'busy: try again later'],
    [json('oops', 500), 'down: try again later'],
  ] as const) {
    app.server.answer = answer;
    await app.tap('forecast-refresh');
    await expect(app.id('forecast-notice')).toContainText(words);
    await expect(app.id('bite-index')).toHaveText(index);
  }
});

test('with location refused, "Use my position" gives the reason and keeps the spot', async ({
  app,
  context,
}) => {
  await app.start();
  await app.addSpot('Reed bay', '53.1, 13.1');
  await app.tap('spot-card-open');
  await app.tap('spot-forecast');
  await context.clearPermissions();
  await context.grantPermissions([]);
  await app.tap('forecast-my-position');
  await expect(app.text(/Location is not allowed/)).toBeVisible();
  await expect(app.id('forecast-place')).toContainText('Reed bay');
});

test('the dashboard keeps its place behind another tab, and its own tab brings the index back', async ({
  app,
}) => {
  await app.start(NOW);
  await app.id('score-moon').scrollIntoViewIfNeeded();
  await app.tap('tab-calendar');
  await app.tap('tab-dashboard');
  await expect(app.id('score-moon')).toBeInViewport();
  await expect(app.id('bite-index')).not.toBeInViewport();

  await app.tap('tab-dashboard');
  await expect(app.id('bite-index')).toBeInViewport();
});
