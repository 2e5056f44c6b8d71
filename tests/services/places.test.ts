import { openServices } from '@/services/services';
import { device } from '../device/state';
import { aSpot } from '../support/records';

const POINT = { lat: 40, lon: -3 };

let services;
const place = () => services.places.get().place;
const locate = () => services.locator.locate({ ask: false });
async function restart() {
  await services.close();
  services = await openServices();
}

beforeEach(async () => (services = await openServices()));
afterEach(async () => {
  jest.useRealTimers();
  await services.close();
});

test('the place is the chosen spot, else the fix, else the manual point, else none', async () => {
  expect(place()).toBeNull();
  await services.places.pick(POINT);
  expect(place()).toEqual({ kind: 'point', ...POINT });
  await locate();
  expect(place().kind).toBe('position');

  const { id } = await services.spots.add(aSpot());
  await services.places.choose({ kind: 'spot', id });
  await restart();
  expect(services.forecaster.get().place).toMatchObject({ kind: 'spot', name: 'Reed bay' });

  await services.spots.remove([id]);
  expect(place().kind).toBe('position');
  device.location.granted = false;
  await locate();
  expect(place().kind).toBe('point');
});

test('a point picked despite a fix stays until the user goes back to their position', async () => {
  await locate();
  await services.places.pick(POINT);
  await locate();
  expect(place().kind).toBe('point');
  await services.places.choose({ kind: 'position' });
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
