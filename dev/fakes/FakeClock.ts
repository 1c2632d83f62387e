import type { Clock } from '../../src/services/Clock';

/** Follows `Date`, so Jest's fake timers and Playwright's clock control it. */
export class FakeClock implements Clock {
  offsetMs = 0;

  getCurrentTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }
}
