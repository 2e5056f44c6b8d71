import { AppState } from 'react-native';
import { DAY, MINUTE, SECOND } from '@/utils/time';
import { Store } from './store';

/** `zone` changes with the offset, and between zones that share one for now. */
export type Moment = { now: number; utcOffset: number; zone: string };

export const zoneName = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;

const CACHED_SPANS = 32;

/**
 * Hermes keeps the zone's offset, and daylight saving for 32 spans of time, and is never told of a
 * new zone (its lib/VM/JSLib/DateCache.cpp). Reading twice as many far-apart dates pushes all the
 * spans out. It then asks the system about the present, and drops the offset if that has changed.
 */
function forgetCachedZone(): void {
  for (let i = 0; i < 2 * CACHED_SPANS; i++) new Date(i * 60 * DAY).getTimezoneOffset();
  new Date().getTimezoneOffset();
}

function read(): Moment {
  const utcOffset = new Date().getTimezoneOffset();
  const inHalfAYear = new Date(Date.now() + 182 * DAY).getTimezoneOffset();
  return { now: Date.now(), utcOffset, zone: `${utcOffset} ${inHalfAYear}` };
}

/** The time to the minute. It is polled, since a clock or zone that is changed sends no event. */
export class Clock extends Store<Moment> {
  constructor() {
    super(read());
  }

  private readonly tick = (): void => {
    forgetCachedZone();
    const [shown, moment] = [this.get(), read()];
    const sameMinute = Math.floor(shown.now / MINUTE) === Math.floor(moment.now / MINUTE);
    if (!sameMinute || shown.zone !== moment.zone) this.set(moment);
  };

  run(): () => void {
    const timer = setInterval(this.tick, SECOND);
    const foreground = AppState.addEventListener('change', this.tick);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }
}
