import { openServices } from '@/services/services';
import { device } from '../device/state';

let services;
const locate = () => services.locator.locate({ ask: false });

beforeEach(async () => (services = await openServices()));
afterEach(async () => {
  jest.useRealTimers();
  await services.close();
});

test('a watch begins when permission is given later, and ends when told', async () => {
  const watchers = async () => {
    await new Promise(setImmediate);
    return device.location.watchers.size;
  };
  device.location.granted = false;
  const stop = services.locator.watch();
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
  expect((await services.locator.presentFix()).error).toMatch(/over a minute old/);
  device.location.ageMs = 50_000;
  expect((await services.locator.presentFix()).value).toMatchObject({ lat: 61.4827, accuracyM: 8 });
});
