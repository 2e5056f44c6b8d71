import { SMALL_PHONE } from '../support/browser';
import { expect, test, type App } from './app';

const dragBy = async (app: App, handle: string, points: number) =>
  app.drag(await app.middleOf(app.id(handle)), 0, points);

test('check 8: calibrated, 12 cm, shift and 10 cm fill in the catch form with 22 cm', async ({
  app,
}) => {
  const pxPerCm = 50;
  await app.start();
  await app.button('Ruler').click();
  await expect(app.id('ruler-hint')).toContainText('Not calibrated');
  await app.button('Calibrate').click();
  await dragBy(app, 'calibration-handle', 8.56 * (pxPerCm - 96 / 2.54));
  await app.tap('calibration-save');
  await expect(app.id('ruler-hint')).toHaveCount(0);

  await dragBy(app, 'ruler-nose', pxPerCm);
  await dragBy(
    app,
    'ruler-tail',
    13 * pxPerCm - Number(await app.id('ruler-tail').getAttribute('aria-valuenow')),
  );
  await expect(app.id('ruler-total')).toHaveText('12 cm');
  await app.tap('ruler-shift');
  await dragBy(app, 'ruler-tail', 3 * pxPerCm);
  await app.tap('ruler-shift');
  await expect(app.id('ruler-total')).toHaveText('15 cm');
  await app.tap('ruler-unshift');
  await dragBy(app, 'ruler-tail', 10 * pxPerCm);
  await app.tap('ruler-save');
  await expect(app.id('catch-length')).toHaveValue('22');
  await app.tap('catch-save');
  await app.tap('catch-row');
  await expect(app.id('catch-detail')).toContainText('22 cm, by ruler');
});

test('a bank card fits on a small phone of 163 points to the inch', async ({ app }) => {
  await app.page.setViewportSize(SMALL_PHONE);
  await app.page.goto(app.server.url);
  await app.tap('onboarding-locate');
  expect(Number(await app.id('calibration-handle').getAttribute('aria-valuemax'))).toBeGreaterThan(
    (85.6 / 25.4) * 163,
  );
});

test('check 10: pike of 60 and 72 cm count 2, with 72 the largest; the list filters', async ({
  app,
}) => {
  await app.start('2027-01-06T10:00Z');
  await app.addSpot('Reed bay');
  await app.addCatch(
    'pike',
    { 'catch-length': '60', 'catch-bait': 'Worm', 'catch-time': '2026-05-01T08:00' },
    'Reed bay',
  );
  await app.addCatch('pike', {
    'catch-length': '72',
    'catch-weight': '3,5',
    'catch-bait': ' worm',
  });
  await app.addCatch('perch', { 'catch-bait': 'Jig' });
  await expect(app.id('stats-species-pike')).toHaveText('Pike × 2 largest 72 cm, 3.5 kg');
  await expect(app.id('stats-bait')).toHaveText(/worm, with 2 catches/i);

  await app.id('filter-species').selectOption('pike');
  await expect(app.id('catch-row')).toHaveText([/72 cm/, /60 cm/]);
  await app.id('filter-period').selectOption('year');
  await expect(app.id('catch-row')).toHaveText([/72 cm/]);
  await app.id('filter-spot').selectOption({ label: 'Reed bay' });
  await expect(app.text('No catch matches')).toBeVisible();
});

test('check 11: deleting a spot leaves its catch with no spot, and Undo links it again', async ({
  app,
}) => {
  await app.start();
  await app.addSpot('Reed bay');
  await app.addCatch('pike', { 'catch-length': '60' }, 'Reed bay');
  for (const undo of [true, false]) {
    await app.tap('tab-map');
    await app.tap('spot-card-delete');
    await expect(app.page.getByRole('dialog')).toContainText(
      /Delete “Reed bay”\?1 catch will stay/,
    );
    await app.tap('confirm-yes');
    if (undo) await app.tap('spot-undo');
    await app.tap('tab-stats');
    await expect(app.id('catch-row')).toContainText(undo ? 'Reed bay' : 'No spot');
  }
  await app.restart();
  await app.tap('tab-stats');
  await expect(app.id('catch-row')).toContainText(/Pike, 60 cm.*No spot/);
});

test('the catch list is where it was left after a visit to a catch', async ({ app }) => {
  await app.page.setViewportSize(SMALL_PHONE);
  await app.start();
  for (const length of ['41', '42', '43']) await app.addCatch('pike', { 'catch-length': length });
  const oldest = app.id('catch-row').filter({ hasText: '41 cm' });
  await oldest.click();
  await app.back();
  await expect(oldest).toBeInViewport();
});
