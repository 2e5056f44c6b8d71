import { HOUR } from '@/utils/time';
import { expect, test, type App } from './app';
import { finger } from './touch';

test.use({ hasTouch: true });

async function editing(app: App) {
  await app.start();
  await app.addSpot('Reed bay', '52.55, 13.5', { 'spot-bait': 'Worm' });
  await app.tap('spot-card-edit');
}

test('the form shows a chart’s position as understood, and how far off it is', async ({ app }) => {
  await editing(app);
  await expect(app.id('spot-position')).toContainText(/N 52°33.000'.*6.4 km NE.*from you/);
  await app.fill({ 'spot-lat': `50°45'.950 N 001°17'.900 W` });
  await expect(app.id('spot-lat')).toHaveValue('50.765833');
  await expect(app.id('spot-lon')).toHaveValue('-1.298333');
  await expect(app.id('spot-position')).toContainText(/N 50°45.950' W 001°17.900'.*1032 km W/);
});

test('typing straight after focusing replaces the text, and loses no digit', async ({
  app,
  page,
}) => {
  await editing(app);
  // On a busy machine, timers wait while keys come in.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + HOUR);
  await app.id('spot-lat').focus();
  await page.keyboard.type('6');
  await page.clock.runFor(100);
  await page.keyboard.type('1,25');
  await expect(app.id('spot-lat')).toHaveValue('61,25');
});

test('the picker opens on the spot though a field is wrong, and takes what was done last', async ({
  app,
}) => {
  await editing(app);
  await app.fill({ 'spot-lat': '52.5x' });
  await app.tap('spot-move');
  await expect(app.id('point-readout')).toContainText('52.55, 13.5');
  await app.fill({ 'point-text': '10, 20' });
  await app.drag(await app.middleOf(app.id('point-surface')), -100, 0);
  await expect(app.id('point-readout')).toContainText(/52.55, 13.50[34]/);
  await app.tap('point-confirm');
  await expect(app.id('spot-lon')).toHaveValue(/^13.50[34]/);

  await app.tap('spot-move');
  await app.drag(await app.middleOf(app.id('point-surface')), -100, 0);
  await expect(app.id('point-readout')).toContainText(/52.55, 13.50[678]/);
  await app.fill({ 'point-text': '10, 20' });
  await app.tap('point-confirm');
  await expect(app.id('spot-lon')).toHaveValue('20');
});

test('with location refused, the world’s middle is no choice, and distances are from the picked point', async ({
  app,
  context,
}) => {
  await context.clearPermissions();
  await app.page.goto(app.server.url);
  await app.tap('place-pick');
  await app.id('point-surface').waitFor();
  await app.tap('point-confirm');
  await expect(app.id('point-text-error')).toContainText('Move the map');
  await app.fill({ 'point-text': '52.5, 13.5' });
  await app.tap('point-confirm');
  await app.tap('onboarding-skip-ruler');

  await app.addSpot('Reed bay', '52.55, 13.5');
  await app.tap('spot-list-toggle');
  await expect(app.id('spot-row')).toContainText('5.6 km');
  await expect(app.id('spot-count')).toContainText('from your picked point');
});

test('the search and filter outlast opening a result', async ({ app }) => {
  await editing(app);
  await app.id('spot-bottom').selectOption('gravel');
  await app.tap('spot-save');
  await app.addSpot('Old pier', '52.3, 13.1');
  await app.tap('spot-list-toggle');
  await app.fill({ 'spot-search': 'gravel' });
  await app.id('spot-bottom-filter').selectOption('gravel');
  await expect(app.id('spot-row')).toHaveCount(1);
  await app.tap('spot-row');
  await app.tap('spot-card-open');
  await app.back();
  await app.tap('spot-list-toggle');
  await expect(app.id('spot-search')).toHaveValue('gravel');
  await expect(app.id('spot-bottom-filter')).toHaveValue('gravel');
  await expect(app.id('spot-row')).toHaveText([/Reed bay/]);
});

test('the second half of a double tap on Save or Undo does nothing', async ({ app, page }) => {
  await editing(app);
  const touch = await finger(app);
  /** The shield's timer is held, so that the second tap is in time however slow the machine is. */
  async function doubleTap(at, landed) {
    await app.settled();
    await page.evaluate(() => {
      const [real, held] = [window.setTimeout, []];
      window.setTimeout = (run, ms, ...rest) =>
        ms === 500 ? -held.push(run) : real(run, ms, ...rest);
      window.liftShield = () => {
        window.setTimeout = real;
        held.forEach((run) => run());
      };
    });
    await touch.tap(at);
    await landed();
    await touch.tap(at);
    await page.evaluate(() => window.liftShield());
    await app.settled();
  }

  // The Stats tab comes to lie under Save, and Select under Undo.
  const { y } = await app.middleOf(app.id('spot-save'));
  await doubleTap({ x: 340, y }, () => expect(app.id('spot-card')).toBeVisible());
  await expect(app.id('map-surface')).toBeVisible();

  await app.addSpot('Old pier', '52.3, 13.1');
  await app.tap('spot-card-delete');
  await app.tap('confirm-yes');
  await app.tap('spot-list-toggle');
  await doubleTap(await app.middleOf(app.id('spot-undo')), () =>
    expect(app.id('spot-row')).toHaveCount(2),
  );
  await expect(app.id('spot-select')).toContainText('Select');
  await expect(app.id('spot-row')).toHaveCount(2);
});

test('a long press with a finger opens a form with no error, ready for the name', async ({
  app,
  page,
}) => {
  await app.start();
  await app.tap('tab-map');
  await app.id('map-grid').waitFor();
  await app.settled();
  const touch = await finger(app);
  await touch.down({ x: 120, y: 420 });
  await expect(app.id('spot-name')).toBeFocused();
  await touch.up();
  await page.waitForTimeout(500);
  await expect(app.id('spot-name')).toBeFocused();
  await expect(app.id('spot-name-error')).toHaveCount(0);
});
