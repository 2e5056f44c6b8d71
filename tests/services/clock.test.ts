import { Clock } from '@/services/clock';
import { DAY } from '@/utils/time';

const BERLIN = { standard: -60, saving: true };
const AUCKLAND = { standard: -720, saving: false };
const LAGOS = { standard: -60, saving: false };

/** Hermes's offsets: it asks the system only about a date that is far from the 32 it asked about last. */
function hermes(system) {
  let [standard, spans, mustReset] = [system.zone.standard, [], false];
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function () {
    if (mustReset) [standard, spans, mustReset] = [system.zone.standard, [], false];
    let span = spans.find(({ time }) => Math.abs(time - this.getTime()) < 19 * DAY);
    if (!span) {
      const summer = this.getUTCMonth() >= 3 && this.getUTCMonth() < 10;
      span = { time: this.getTime(), saving: system.zone.saving && summer ? -60 : 0 };
      mustReset = system.zone.standard !== standard;
    }
    spans = [span, ...spans.filter((other) => other !== span)].slice(0, 32);
    return standard + span.saving;
  });
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test.each([
  ['another offset', '2027-07-01', AUCKLAND, -720],
  ['the same standard time, with no daylight saving', '2027-07-01', LAGOS, -60],
  ['the same offset until the spring', '2027-01-06', LAGOS, -60],
])('under Hermes, the clock follows a move to a zone with %s', (_, date, zone, offset) => {
  jest.useFakeTimers({ now: new Date(date) });
  const system = { zone: BERLIN };
  hermes(system);
  const clock = new Clock();
  const [before, stop] = [clock.get(), clock.run()];
  system.zone = zone;
  expect(new Date().getTimezoneOffset()).toBe(before.utcOffset);
  jest.advanceTimersByTime(1000);
  expect([clock.get().utcOffset, new Date().getTimezoneOffset()]).toEqual([offset, offset]);
  expect(clock.get().zone).not.toBe(before.zone);
  stop();
});
