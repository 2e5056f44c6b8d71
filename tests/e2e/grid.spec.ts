import { expect, test, type App } from './app';
import { finger } from './touch';

const marker = (app: App) => app.middleOf(app.id('spot-marker'));
const about = (x, y) => ({ x: expect.closeTo(x, -1.4), y: expect.closeTo(y, -1.4) });

async function oneSpot(app: App, position = '52.5231, 13.4172') {
  await app.start();
  await app.addSpot('Reed bay', position);
  await app.button('Close card').click();
  await app.page.waitForTimeout(300);
  return marker(app);
}

test('the grid drags, stays put for a new fix, and opens where it was left', async ({
  app,
  context,
}) => {
  const start = await oneSpot(app);
  await app.drag(start, 80, 150);
  const moved = await marker(app);
  expect(moved).toEqual(about(start.x + 80, start.y + 150));
  await expect(app.id('spot-card')).toHaveCount(0);

  const dot = await app.middleOf(app.id('map-position'));
  await context.setGeolocation({ latitude: 52.522, longitude: 13.41, accuracy: 300 });
  await expect.poll(() => app.middleOf(app.id('map-position'))).not.toEqual(dot);
  expect((await app.id('map-accuracy').boundingBox())!.width).toBeCloseTo(103, -1);
  expect(await marker(app)).toEqual(moved);

  await app.restart();
  await app.tap('tab-map');
  expect(await marker(app)).toEqual(about(moved.x, moved.y));
});

test('wheel, pinch and buttons zoom, the first two around the fingers', async ({
  app,
  context,
}) => {
  const { x, y } = await oneSpot(app);
  await expect(app.id('map-scale')).toHaveText('500 m');
  await app.page.mouse.move(x - 40, y);
  await app.page.mouse.wheel(0, -200);
  await expect(app.id('map-scale')).toHaveText('200 m');
  await expect.poll(() => marker(app)).toEqual(about(x + 40, y));

  await app.button('Zoom out').click();
  await expect(app.id('map-scale')).toHaveText('500 m');
  await app.page.waitForTimeout(400);

  const middle = await marker(app);
  const devtools = await context.newCDPSession(app.page);
  const touch = (type, reach) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: reach
        ? [-1, 1].map((side, id) => ({ id, x: middle.x, y: middle.y + side * reach }))
        : [],
    });
  await touch('touchStart', 30);
  for (let reach = 35; reach <= 200; reach += 5) await touch('touchMove', reach);
  await touch('touchEnd', 0);
  await expect(app.id('map-scale')).toHaveText('100 m');
  expect(await marker(app)).toEqual({
    x: expect.closeTo(middle.x, -1.8),
    y: expect.closeTo(middle.y, -1.8),
  });
});

test('spots on both sides of the date line show together', async ({ app }) => {
  await oneSpot(app, '-16.8, 179.99');
  await app.addSpot('East', '-16.8, -179.99');
  await app.button('Show all spots').click();
  await expect(app.text('180°')).toBeInViewport();
  await expect(app.button('East')).toBeInViewport();
  expect(
    (await app.middleOf(app.button('East'))).x - (await app.middleOf(app.button('Reed bay'))).x,
  ).toBeGreaterThan(100);
  await app.button('Go to my position').click();
  await expect(app.id('map-position')).toBeInViewport();
  await expect(app.id('spot-marker')).toHaveCount(0);
});

test('a cluster zooms in, and spots at one point open a list', async ({ app }) => {
  await oneSpot(app);
  await app.addSpot('Twin', '52.5231, 13.4172');
  await app.addSpot('Next door', '52.5236, 13.4172');
  await app.button('Close card').click();
  await app.button('3 spots').click();
  await expect(app.button('Next door')).toBeVisible();
  await app.button('2 spots').click();
  await app.id('spot-choice').filter({ hasText: 'Twin' }).click();
  await expect(app.id('spot-card')).toContainText('Twin');
});

test.describe('with touch', () => {
  test.use({ hasTouch: true });

  test('the chooser of a stack stays open, and a label selects its marker', async ({ app }) => {
    await oneSpot(app);
    await app.addSpot('Twin', '52.5231, 13.4172');
    await app.addSpot('Old pier', '52.5262, 13.4061', { 'spot-depth': '3.5' });
    await app.button('Close card').click();
    const { tap } = await finger(app);
    const touch = (target) =>
      app
        .settled()
        .then(() => app.middleOf(target))
        .then(tap);

    await touch(app.id('spot-marker').getByText('3.5 m'));
    await expect(app.id('spot-card')).toContainText('Old pier');
    await touch(app.button('2 spots'));
    await expect(app.id('spot-stack')).toBeVisible();
    await app.settled();
    await touch(app.id('spot-choice').filter({ hasText: 'Twin' }));
    await expect(app.id('spot-card')).toContainText('Twin');
  });
});

test('offline, far zooms have outlines and towns, and a spot’s zoom is the plain grid', async ({
  app,
  context,
}) => {
  await oneSpot(app);
  await context.setOffline(true);
  await expect(app.id('map-outlines')).toHaveCount(0);
  for (let level = 0; level < 8; level++) await app.button('Zoom out').click();
  await expect(app.text('Hamburg')).toBeInViewport();
  await expect(app.text(/Natural Earth.*GeoNames/)).toBeVisible();
  // Hamburg is 3.42° west of the spot, which at this zoom is 156 points.
  const dot = app.text('Hamburg').locator('xpath=preceding-sibling::*');
  await expect
    .poll(async () => (await marker(app)).x - (await app.middleOf(dot)).x)
    .toBeCloseTo(156, -1);
  await app.button('Show all spots').click();
  await expect(app.id('map-outlines')).toHaveCount(0);
});

test('the card never hides its own marker', async ({ app }) => {
  const start = await oneSpot(app);
  await app.drag(start, 0, 660 - start.y);
  await app.tap('spot-marker');
  const card = (await app.id('spot-card').boundingBox())!;
  expect(card.y + card.height).toBeLessThan((await marker(app)).y);
});

test('after several drags, a finger held on the grid still lands where it touched', async ({
  app,
  context,
}) => {
  const start = await oneSpot(app);
  await app.drag(start, 60, 90);
  await app.drag({ x: 100, y: 500 }, -120, 70);
  const touchPoints = [await marker(app)];
  const devtools = await context.newCDPSession(app.page);
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await expect(app.id('spot-lat')).toHaveValue(/^52\.52(30|31)/);
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(app.id('spot-lon')).toHaveValue(/^13\.417[12]/);
});
