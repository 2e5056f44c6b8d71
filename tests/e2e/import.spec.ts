import { gpx, TRACK, wpt } from '../support/waypointFiles';
import { expect, test, type App } from './app';
import { look } from './look';

test.use({ hasTouch: true });

const FILE = gpx(
  wpt('Spot 10', 52.53, 13.43),
  wpt('Zander hole', 52.525, 13.418934, '<extensions><x:Depth>7.5</x:Depth></extensions>'),
  wpt('Spot 2', 52.54, 13.4),
  wpt('The long shallow bank north of the old timber pier, by the red buoy', 52.51, 13.45),
  wpt('Weir', 52.5, 13.39),
  wpt('Weir', 52.5, 13.39),
  wpt('Nowhere', 95, 13),
  TRACK,
);

async function choose(app: App, content: string) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.id('spot-import').tap();
  const file = { name: 'marks.gpx', mimeType: 'application/octet-stream' };
  await (await chooser).setFiles({ ...file, buffer: Buffer.from(content) });
}

test('offline: import, find a spot, go to it, mark another, and undo the import', async ({
  app,
  context,
}) => {
  await app.start();
  await context.setOffline(true);
  await app.tap('tab-map');
  await app.tap('spot-list-toggle');
  await choose(app, FILE);
  await app.tap('import-confirm');
  await expect(app.id('spot-marker').first()).toBeVisible();

  await app.tap('spot-list-toggle');
  await app.fill({ 'spot-search': 'zander' });
  await expect(app.id('spot-row')).toHaveCount(1);
  await app.tap('spot-row');
  await expect(app.id('spot-card')).toContainText(/Zander hole.*7.5 m/);
  await app.tap('spot-card-goto');
  await expect(app.id('goto-distance')).toHaveText('477 m');
  const moveTo = (latitude: number) =>
    context.setGeolocation({ latitude, longitude: 13.418934, accuracy: 12 });
  await moveTo(52.524);
  await expect(app.id('goto-distance')).toHaveText('111 m');
  await moveTo(52.52495);
  await expect(app.id('goto')).toContainText('You are there');

  await app.tap('spot-here');
  await expect(app.id('spot-card')).toContainText('±12 m');
  // The mark's own offer ends first, and the import's is still there under it.
  await expect(app.text('Imported 5 spots')).toBeVisible({ timeout: 30_000 });
  await app.tap('spot-undo');
  await expect(app.id('goto')).toHaveCount(0);

  await app.restart({ offline: true });
  await app.tap('tab-map');
  await app.tap('spot-list-toggle');
  await expect(app.id('spot-row')).toHaveText([/\d\d:\d\d.*0 m/]);
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`importing, selecting and the form, ${viewport.width} wide`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await app.start();
    await app.tap('tab-map');
    await app.tap('spot-list-toggle');
    await look(app, 'list-empty');
    await choose(app, 'name,lat,lon');
    await expect(app.id('import-error')).toContainText('Export the waypoints as GPX');
    await look(app, 'import-refused');
    await choose(app, FILE);
    await expect(app.id('import-preview')).toContainText(/5 new.*1 duplicate.*1 skipped.*1 track/);
    await look(app, 'import-preview');
    await app.id('import-confirm').tap();
    await expect(app.id('map-surface')).toBeVisible();
    await look(app, 'import-done');

    await app.tap('spot-list-toggle');
    await expect(app.id('spot-row')).toHaveCount(5);
    await look(app, 'list-imported');
    await app.tap('spot-undo-dismiss');
    await app.id('spot-select').tap();
    await app.id('spot-row').nth(0).tap();
    await app.id('spot-row').nth(1).tap();
    await expect(app.id('spot-row').nth(1)).toBeChecked();
    await look(app, 'list-selecting');
    await app.id('spot-delete-selected').tap();
    await app.tap('confirm-yes');
    await expect(app.id('spot-row')).toHaveCount(3);
    await app.tap('spot-undo');
    await expect(app.id('spot-row')).toHaveCount(5);

    await app.id('spot-row').first().tap();
    await app.tap('spot-card-edit');
    await look(app, 'form-position');
    await app.tap('spot-move');
    await app.fill({ 'point-text': '52.6, 13.5' });
    await look(app, 'picker-typed');
  });
}
