import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { openServices } from '@/services/services';
import { rawSql } from '../device/sqlite';
import { device, onDevice } from '../device/state';
import { aCatch, aSpot } from '../support/records';

const POINT = { lat: 40, lon: -3 };

let book;
const place = () => book.places.get().place;
const locate = () => book.locator.locate({ ask: false });
async function restart() {
  await book.close();
  book = await openServices();
}

beforeEach(async () => (book = await openServices()));
afterEach(async () => {
  jest.useRealTimers();
  await book.close();
});

test('the place is the chosen spot, else the fix, else the manual point, else none', async () => {
  expect(place()).toBeNull();
  await book.places.pick(POINT);
  expect(place()).toEqual({ kind: 'point', ...POINT });
  await locate();
  expect(place().kind).toBe('position');

  await book.vault.spots.save(aSpot());
  await book.places.choose({ kind: 'spot', id: 'spot' });
  await restart();
  expect(book.forecaster.get().place).toMatchObject({ kind: 'spot', name: 'Reed bay' });

  await book.undo.remove(aSpot());
  expect(place().kind).toBe('position');
  device.location.granted = false;
  await locate();
  expect(place().kind).toBe('point');
});

test('a point picked despite a fix stays until the user goes back to their position', async () => {
  await locate();
  await book.places.pick(POINT);
  await locate();
  expect(place().kind).toBe('point');
  await book.places.choose({ kind: 'position' });
  expect(place().kind).toBe('position');
});

test('the last fix serves at launch, but not once permission is withdrawn', async () => {
  await locate();
  await restart();
  expect(place().kind).toBe('position');
  device.location.granted = false;
  await restart();
  expect(place()).toBeNull();
});

test('a watch begins when permission is given later, and ends when told', async () => {
  const watchers = async () => {
    await new Promise(setImmediate);
    return device.location.watchers.size;
  };
  device.location.granted = false;
  const stop = book.locator.watch();
  expect(await watchers()).toBe(0);
  device.location.granted = true;
  await locate();
  expect(await watchers()).toBe(1);
  stop();
  expect(await watchers()).toBe(0);
});

test('location that is off, refused or slow says which', async () => {
  device.location.silent = true;
  jest.useFakeTimers();
  const slow = locate();
  await jest.advanceTimersByTimeAsync(15_000);
  expect((await slow).error).toMatch(/No position fix/);
  device.location.granted = false;
  expect((await locate()).error).toMatch(/not allowed/);
  device.location.enabled = false;
  expect((await locate()).error).toMatch(/switched off/);
});

test('a fix over a minute old is never the present position', async () => {
  device.location.ageMs = 61_000;
  expect((await book.locator.presentFix()).error).toMatch(/over a minute old/);
  device.location.ageMs = 50_000;
  expect((await book.locator.presentFix()).value).toMatchObject({ lat: 61.4827, accuracyM: 8 });
});

test('Undo lasts ten seconds for each deleted spot', async () => {
  jest.useFakeTimers();
  const offered = () => book.undo.get().removed.map(({ spot }) => spot.id);
  for (const id of ['a', 'b']) {
    await book.vault.spots.save(aSpot({ id }));
    await book.undo.remove(aSpot({ id }));
    jest.advanceTimersByTime(4999);
  }
  expect(offered()).toEqual(['a', 'b']);
  jest.advanceTimersByTime(2);
  expect(offered()).toEqual(['b']);
});

test('a photo added to a form while the spots are still loading is not swept up', async () => {
  const photos = onDevice('documents', 'photos');
  mkdirSync(photos);
  device.beforeSql = () => writeFileSync(`${photos}/draft.jpg`, '');
  await book.preload();
  device.beforeSql = null;
  expect(readdirSync(photos)).toEqual(['draft.jpg']);
});

test('a photo left without a catch is swept up, unless a damaged catch might own it', async () => {
  const photos = onDevice('documents', 'photos');
  mkdirSync(photos);
  for (const name of ['kept.jpg', 'orphan.jpg']) writeFileSync(`${photos}/${name}`, '');
  await book.vault.catches.save(aCatch({ photoUri: 'kept.jpg' }));
  await book.preload();
  expect(readdirSync(photos)).toEqual(['kept.jpg']);

  rawSql("UPDATE catches SET sealed = 'AAAA'");
  await restart();
  await book.preload();
  expect(readdirSync(photos)).toEqual(['kept.jpg']);
});
