import { weatherReply } from '../support/replies';
import { json, unreachable } from '../support/server';
import { expect, test } from './app';

const HOUR = 3_600_000;
const LATE = Date.parse('2026-06-30T23:50Z');

test('midnight passes with the app open', async ({ app }) => {
  app.server.answer = json(weatherReply(LATE, (hour) => ({ temperature_2m: 10 + hour })));
  await app.start(LATE);
  await expect(app.id('factor-season')).toContainText('June');
  await app.setTime(LATE + HOUR / 2);
  await expect(app.id('factor-season')).toContainText('July');
  await expect(app.id('factor-air')).toContainText('11 °C');
  await expect(app.id('data-age')).toContainText('23:50 yesterday');
});

test('the clock jumps back: the weather is marked, and a catch can still be edited', async ({
  app,
}) => {
  app.server.answer = json(weatherReply(LATE));
  await app.start(LATE);
  await app.addCatch('pike', { 'catch-length': '60' });
  app.server.answer = unreachable;
  await app.setTime(LATE - 5 * HOUR);
  await app.tap('catch-row');
  await app.tap('catch-edit');
  await app.fill({ 'catch-length': '61' });
  await app.tap('catch-save');
  await expect(app.id('catch-detail')).toContainText(/61 cm.*30 Jun 2026, 23:50/);
  await app.back();
  await app.tap('tab-dashboard');
  await expect(app.id('data-age')).toContainText('ahead of this clock · stale');
});

test.describe(() => {
  test.use({ timezoneId: '' });

  test('the zone changes with the app open: times move, and a plan keeps its date', async ({
    app,
    context,
  }) => {
    const devtools = await context.newCDPSession(app.page);
    const travelTo = (timezoneId) => devtools.send('Emulation.setTimezoneOverride', { timezoneId });
    await travelTo('Pacific/Kiritimati');
    await app.start('2026-07-10T12:00Z');
    await app.tap('tab-calendar');
    await app.tap('day-2026-07-20');
    await app.tap('plan-add');
    await app.fill({ 'plan-note': 'Boat at six' });
    await app.tap('plan-save');
    await expect(app.id('day-sunrise')).toContainText('17:0');

    await travelTo('Pacific/Pago_Pago');
    await expect(app.id('day-sheet')).toContainText('Pacific/Pago_Pago');
    await expect(app.id('day-sunrise')).toContainText('16:');
    await expect(app.id('day-sheet')).toContainText(/Mon 20 Jul 2026.*Boat at six/s);
  });
});
