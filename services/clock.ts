import { AppState } from 'react-native';
import { MINUTE, SECOND } from '@/utils/time';
import { Store } from './store';

export type Moment = { now: number; utcOffset: number };

const read = (): Moment => ({ now: Date.now(), utcOffset: new Date().getTimezoneOffset() });

export const zoneName = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The time to the minute. It is polled, since a clock or zone that is changed sends no event. */
export class Clock extends Store<Moment> {
  constructor() {
    super(read());
  }

  readonly tick = (): void => {
    const [shown, moment] = [this.get(), read()];
    const sameMinute = Math.floor(shown.now / MINUTE) === Math.floor(moment.now / MINUTE);
    if (!sameMinute || shown.utcOffset !== moment.utcOffset) this.set(moment);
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
