import { openServices } from '@/services/services';
import { isPresent } from '@/utils/geography';
import { DAY } from '@/utils/time';
import { moveTo } from '../device/location';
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

const present = () => isPresent(services.locator.get().fix, Date.now());

test('a fix is old after a minute, however the clock is set and whether or not the phone slept', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const after = async (runningMs, clockJumpMs) => {
    await locate();
    await jest.advanceTimersByTimeAsync(runningMs);
    jest.setSystemTime(Date.now() + clockJumpMs);
    return present();
  };
  expect(await after(50_000, 0)).toBe(true);
  expect(await after(5000, -DAY)).toBe(false);
  expect(await after(300_000, -300_000)).toBe(false);
  // Asleep, the timers stand still and only the clock moves.
  expect(await after(5000, 300_000)).toBe(false);
  expect(await after(0, 0)).toBe(true);
});

test('a watched fix is present although its stamp is 90 s behind the clock', async () => {
  device.location.ageMs = 90_000;
  const stop = services.locator.watch();
  await new Promise(setImmediate);
  moveTo({ latitude: 60, longitude: 25 });
  expect(present()).toBe(false);
  device.location.ageMs = 89_000;
  moveTo({ latitude: 60, longitude: 25 });
  expect(present()).toBe(true);
  stop();
});

test('a fix from an earlier launch is kept, but is never the present position', async () => {
  await locate();
  await services.close();
  services = await openServices();
  expect(services.locator.get().fix).toMatchObject({ lat: 61.4827, accuracyM: 8 });
  expect(present()).toBe(false);
});

test('an approximate position serves the forecast, but not a spot', async () => {
  device.location.approximate = true;
  expect((await locate()).value).toMatchObject({ lat: 61.4827 });
  expect((await services.locator.presentFix()).error).toMatch(/Turn on precise location/);
  device.location.approximate = false;
  expect((await services.locator.presentFix()).value).toMatchObject({ lat: 61.4827 });
});
