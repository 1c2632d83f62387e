import type { Clock } from '../../src/services/Clock';
import type { Pedometer } from '../../src/services/Pedometer';
import { sumNumbers } from '../../src/utils/sumNumbers';
import { FakePermission } from './FakePermission';
import { ListenerSet } from './ListenerSet';

export class FakePedometer extends FakePermission implements Pedometer {
  readonly listeners = new ListenerSet<number>();
  /** `true` as on iOS, or `false` as on Android. */
  hasHistory = true;
  private readonly history: { time: Date; stepCount: number }[] = [];

  constructor(private readonly clock: Clock) {
    super();
  }

  subscribeToSteps(listener: (stepIncrement: number) => void) {
    return this.listeners.addListener(listener);
  }

  async getStepCount(startTime: Date, endTime: Date) {
    if (!this.hasHistory || this.permissionStatus !== 'granted') return null;
    const entries = this.history.filter(({ time }) => time > startTime && time <= endTime);
    return sumNumbers(entries.map(entry => entry.stepCount));
  }

  /** Records steps in the history only, as iOS does while the app is suspended. */
  recordSteps(stepCount: number): void {
    this.history.push({ time: this.clock.getCurrentTime(), stepCount });
  }

  emitSteps(stepCount: number): void {
    this.recordSteps(stepCount);
    if (this.permissionStatus === 'granted') this.listeners.emitEvent(stepCount);
  }
}
