import type { Clock } from '../../src/services/Clock';
import type { HealthAvailability, HealthStore } from '../../src/services/HealthStore';
import type { LocalDate } from '../../src/types/calendar';
import { getCurrentDate, getTrailingRange, listDates } from '../../src/utils/dates';
import { FakePermission } from './FakePermission';

export class FakeHealthStore extends FakePermission implements HealthStore {
  availability: HealthAvailability = 'available';
  stepsByDate: Record<LocalDate, number> = {};
  /** Each read waits for this function, so replacing it makes the store slow or failing. */
  waitBeforeReply: () => Promise<void> = () => Promise.resolve();

  constructor(private readonly clock: Clock) {
    super();
  }

  setTodaySteps(stepCount: number): void {
    this.stepsByDate[getCurrentDate(this.clock)] = stepCount;
  }

  async getAvailability() {
    return this.availability;
  }

  async requestRead() {
    await this.requestPermission();
    return this.isReadable() ? 'granted' : 'denied';
  }

  async getToday() {
    const totals = await this.getDailySteps(1);
    return totals === 'denied' ? totals : (totals[0]?.steps ?? 0);
  }

  async getDailySteps(dayCount: number) {
    const totals = listDates(getTrailingRange(getCurrentDate(this.clock), dayCount))
      .map(date => ({ date, steps: this.stepsByDate[date] ?? 0 }))
      .filter(total => total.steps !== 0);
    await this.waitBeforeReply();
    return this.isReadable() ? totals : 'denied';
  }

  async openSettings() {}

  private isReadable(): boolean {
    return this.availability === 'available' && this.permissionStatus === 'granted';
  }
}
