import type { Clock } from '../src/clock';

/** Runs at the speed of the system clock, shifted by `offsetMs`. */
export class FakeClock implements Clock {
  offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }
}
