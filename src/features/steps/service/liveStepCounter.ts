import { createStore } from 'zustand';
import type { DailyStepTotal } from '../../../services/HealthStore';
import type { LocalDate } from '../../../types/calendar';
import type { Runtime } from '../../../types/runtime';
import type { Unsubscribe } from '../../../types/subscription';
import { getCurrentDate } from '../../../utils/dates';
import { logError } from '../../../utils/logError';
import { memoizeByInstance } from '../../../utils/memoizeByInstance';
import { countStepsToNextAward } from '../utils/blessingPoints';
import { hasHealthAccess } from '../utils/hasHealthAccess';
import { MAX_DAILY_STEPS } from '../utils/selectStepCount';
import { applyStepTotals } from './dailyTotals';
import { readHealthAccessStatus } from './healthSyncState';
import { readStepDay } from './stepDays';

const SAVE_DELAY_MS = 3_000;

/**
 * Health stores lag by minutes, so in the foreground this adds the pedometer's steps to a baseline:
 * the stored count at subscription. The result is saved like a health total, so the higher one wins.
 */
class LiveStepCounter {
  readonly store = createStore<{ total: DailyStepTotal | null }>(() => ({ total: null }));
  private isEnabled = false;
  private goalSteps = Infinity;
  /** The date of the sync that the baseline includes, or `null` before a foreground's first sync. */
  private baselineSyncDate: LocalDate | null = null;
  private subscriptions: Unsubscribe[] = [];
  private saveTimeoutId: ReturnType<typeof setTimeout> | null = null;

  constructor(private readonly runtime: Runtime) {}

  enableCounting(): void {
    this.isEnabled = true;
  }

  /** Releases the pedometer and discards the total, including unsaved steps. */
  disableCounting(): void {
    this.isEnabled = false;
    this.cancelScheduledSave();
    this.pauseCounting();
    this.store.setState({ total: null });
  }

  /**
   * Subscribes again after the first sync of each foreground and date. Later syncs keep the
   * baseline, because a watch can report steps that the pedometer is still to deliver.
   */
  handleSavedSync(syncDate: LocalDate): void {
    if (syncDate === this.baselineSyncDate) return;
    this.pauseCounting();
    this.baselineSyncDate = syncDate;
    this.refreshCounter().catch(error => logError('refreshCounter', error));
  }

  /** Subscribes or unsubscribes as access allows, and reloads the goal. */
  async refreshCounter(): Promise<void> {
    const { appVisibility, clock, database, pedometer } = this.runtime.services;
    const isPermitted =
      hasHealthAccess(await readHealthAccessStatus(database)) &&
      (await pedometer.getPermission()) === 'granted';
    if (!isPermitted) return this.pauseCounting();

    // This must be the last await: the read is queued either before a data replacement, and then
    // resolves while counting is disabled, or after it.
    const { date, steps, goalSteps } = await readStepDay(database, getCurrentDate(clock));
    if (!this.isEnabled || !appVisibility.isForeground()) return this.pauseCounting();

    this.goalSteps = goalSteps;
    if (this.subscriptions.length > 0) return;
    this.setTotal({ date, steps: Math.max(steps, this.getLiveSteps(date)) });
    this.subscriptions = [
      pedometer.subscribeToSteps(stepIncrement => this.addSteps(stepIncrement)),
      appVisibility.subscribe(isForeground => {
        if (!isForeground) this.pauseCounting();
      }),
    ];
  }

  private addSteps(stepIncrement: number): void {
    const date = getCurrentDate(this.runtime.services.clock);
    const previousSteps = this.getLiveSteps(date);
    const steps = previousSteps + stepIncrement;
    if (steps > MAX_DAILY_STEPS) return;
    this.setTotal({ date, steps });
    this.saveTimeoutId ??= setTimeout(() => void this.flushTotal(), SAVE_DELAY_MS);

    // Points come from the database, so a step that earns one is saved without the delay.
    const stepsToNextAward = countStepsToNextAward(previousSteps, this.goalSteps) ?? Infinity;
    if (stepIncrement >= stepsToNextAward) void this.flushTotal();
  }

  private getLiveSteps(date: LocalDate): number {
    const { total } = this.store.getState();
    return total?.date === date ? total.steps : 0;
  }

  private setTotal(total: DailyStepTotal): void {
    const isNewDate = total.date !== this.store.getState().total?.date;
    if (isNewDate) void this.flushTotal();
    this.store.setState({ total });
  }

  /** Runs the scheduled save now. After a failure, the next save includes these steps. */
  private async flushTotal(): Promise<void> {
    const { services } = this.runtime;
    const { total } = this.store.getState();
    if (total === null || this.saveTimeoutId === null) return;
    this.cancelScheduledSave();
    try {
      const hasChanges = await services.database.runTransaction(transaction =>
        applyStepTotals(transaction, services, [total]),
      );
      if (hasChanges) await this.runtime.notifyCommit();
    } catch (error) {
      logError('saveLiveSteps', error);
    }
  }

  private pauseCounting(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.subscriptions = [];
    this.baselineSyncDate = null;
    void this.flushTotal();
  }

  private cancelScheduledSave(): void {
    if (this.saveTimeoutId !== null) clearTimeout(this.saveTimeoutId);
    this.saveTimeoutId = null;
  }
}

export const getLiveStepCounter = memoizeByInstance(
  (runtime: Runtime) => new LiveStepCounter(runtime),
);
