import { PHONE, SMALL_PHONE } from '../support/browser';
import { weatherReply } from '../support/replies';
import { json, unreachable } from '../support/server';
import { expect, test } from './app';
import { look } from './look';

const front = (hour) => ({
  pressure_msl: 1017 - 0.6 * Math.min(hour + 3, 12) + (hour > 20 ? 4 : 0),
  temperature_2m: 9 + 4 * Math.sin(hour / 4),
  wind_speed_10m: 5 + 2.5 * Math.cos(hour / 3),
  wind_direction_10m: (560 + 7 * hour) % 360,
});

for (const viewport of [PHONE, SMALL_PHONE]) {
  test.describe(`at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });
    test.slow();

    test('every screen of a new user, offline and without location', async ({ app, context }) => {
      await context.clearPermissions();
      app.server.answer = unreachable;
      await app.page.goto(app.server.url);
      await app.id('onboarding-locate').waitFor();
      await look(app, 'welcome');
      await app.tap('onboarding-locate');
      await app.id('onboarding-skip-ruler').waitFor();
      await look(app, 'welcome-refused');
      await app.tap('onboarding-skip-ruler');
      await look(app, 'dashboard-no-place');
      await app.tap('tab-map');
      await look(app, 'map-empty');
      await app.tap('spot-list-toggle');
      await look(app, 'list-empty');
      await app.tap('tab-stats');
      await look(app, 'stats-empty');
      await app.tap('tab-dashboard');
      await app.tap('place-pick');
      await app.fill({ 'point-text': '-38.79, 175.9' });
      await app.button('Go').click();
      await look(app, 'picker');
      await app.tap('point-confirm');
      await expect(app.id('forecast-notice')).toContainText('offline');
      await look(app, 'dashboard-offline');
      await app.button('Weather').click();
      await look(app, 'weather-offline');
      await app.back();
      await app.button('Ruler').click();
      await look(app, 'ruler');
      await app.button('Calibrate').click();
      await look(app, 'calibration');
      await app.tap('calibration-save');
      await app.button('Close ruler').click();
      await app.button('Cookbook').click();
      await look(app, 'cookbook');
      await app.id('recipe-row').nth(2).click();
      await look(app, 'recipe');
      await app.back();
      await app.back();
      await app.button('Guides').click();
      await look(app, 'guides');
      await app.id('guide-row').first().click();
      await look(app, 'guide');
      await app.back();
      await app.back();
      await app.button('Settings').click();
      await look(app, 'settings');
      await app.tap('erase-all');
      await look(app, 'erase');
    });

    test('every screen with data, online', async ({ app }) => {
      app.server.answer = json(weatherReply(Date.now(), front));
      await app.start();
      if (viewport === SMALL_PHONE) await app.useImperial();
      await look(app, 'dashboard');
      await app.id('factor-season').scrollIntoViewIfNeeded();
      await look(app, 'dashboard-factors');
      await app.tap('factor-water');
      await look(app, 'water');
      await app.back();
      await app.tap('factor-pressure-trend');
      await look(app, 'weather');
      await app.back();

      await app.addSpot('Old pier', '52.5262, 13.4121', { 'spot-bait': 'Worm' });
      await app.addSpot(
        'The sunken birch behind the second island, by the red buoy',
        '52.5168, 13.4105',
      );
      await app.addSpot('Drop-off', '52.5288, 13.4232');
      await app.addSpot('Drop-off, north', '52.5293, 13.4236');
      await app.addSpot('Reed bay', '52.5231, 13.4172', {
        'spot-depth': '3.5',
        'spot-bait': 'Silver spoon',
        'spot-notes': 'Cast along the reeds at dusk.',
      });
      await look(app, 'map');
      await app.tap('spot-card-edit');
      await look(app, 'spot-form');
      await app.fill({ 'spot-name': '', 'spot-lat': '95', 'spot-depth': '-2' });
      await app.tap('spot-save');
      await look(app, 'spot-form-errors');
      await app.back();
      await app.tap('confirm-yes');
      await app.tap('spot-list-toggle');
      await look(app, 'list');
      await app.tap('spot-list-toggle');

      await app.addCatch('perch', {
        'catch-length': '24',
        'catch-bait': 'Worm',
        'catch-time': '2026-09-12T07:30',
      });
      await app.addCatch(
        'pike',
        { 'catch-length': '72', 'catch-weight': '3,1', 'catch-bait': 'worm' },
        'Reed bay',
      );
      await look(app, 'stats');
      await app.id('catch-row').first().click();
      await look(app, 'catch');
      await app.tap('catch-edit');
      await look(app, 'catch-form');
      await app.back();
      await app.back();

      await app.tap('tab-calendar');
      await look(app, 'calendar');
      await app.page
        .getByTestId(/^day-\d/)
        .nth(20)
        .click();
      await look(app, 'day');
      await app.tap('plan-add');
      await app.fill({ 'plan-note': 'Boat at six' });
      await app.id('plan-spot').selectOption({ label: 'Reed bay' });
      await look(app, 'plan-form');
      await app.tap('plan-save');
      await app.button('Close').click();

      await app.tap('tab-map');
      await app.tap('spot-card-open');
      await look(app, 'spot');
      await app.tap('spot-detail-delete');
      await look(app, 'spot-delete');
      await app.tap('confirm-yes');
      await look(app, 'map-undo');
      await app.tap('tab-dashboard');
      await app.tap('forecast-place');
      await look(app, 'place');
    });
  });
}
