import type { LocalDate } from '../types/calendar';

export interface DailyStepTotal {
  date: LocalDate;
  steps: number;
}

/** `install-required`: Health Connect must be installed or updated first. */
export type HealthAvailability = 'available' | 'install-required' | 'unsupported';

/**
 * Apple Health or Health Connect. Refused or unavailable access resolves with `denied`.
 * A failed read rejects, and says nothing about access.
 */
export interface HealthStore {
  getAvailability(): Promise<HealthAvailability>;
  /** Shows the system prompt. iOS hides a refusal, so only a later read can report it. */
  requestRead(): Promise<'granted' | 'denied'>;
  /** For display only: the total carries no date, so it must not be stored. */
  getToday(): Promise<number | 'denied'>;
  /** Reads the last `dayCount` days, including today. Dates without steps are omitted. */
  getDailySteps(dayCount: number): Promise<DailyStepTotal[] | 'denied'>;
  /** Opens the page that changes access, or the store page for `install-required`. */
  openSettings(): Promise<void>;
}
