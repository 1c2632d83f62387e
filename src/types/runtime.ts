import type { Services } from '../services/Services';

/** The app's state outside React. It lives as long as the process, even with no screen mounted. */
export interface Runtime {
  readonly services: Services;
  /**
   * Updates derived data and every visible query. `useDatabaseMutation` calls it; any other writer
   * calls it after its commit. Never rejects.
   */
  notifyCommit(): Promise<void>;
  /** Runs each feature's `refreshData` in order. Never rejects. */
  refreshData(): Promise<void>;
  /**
   * Runs `operation`, which replaces the user's data, while no feature can write. Then clears UI
   * state and starts the features again, whether `operation` resolved or rejected.
   */
  replaceData(operation: () => Promise<void>): Promise<void>;
}

/** The work that a feature does outside its screens. */
export interface FeatureLifecycle {
  /**
   * Runs before the first screen and after `replaceData`, and delays both, so it must be brief.
   * It must be idempotent: Retry after a failed startup runs it again.
   */
  startFeature?(runtime: Runtime): Promise<void>;
  /**
   * Runs after `startFeature`, on foreground, at midnight and on pull-to-refresh.
   * It calls `runtime.notifyCommit` if it changed any data.
   */
  refreshData?(runtime: Runtime): Promise<void>;
  /** Runs after every commit, before queries reload. It must not call `runtime.notifyCommit`. */
  updateDerivedData?(runtime: Runtime): Promise<void>;
  /**
   * Runs before `replaceData`. Once it resolves, the feature holds no sensor or timer and writes
   * nothing, not even the result of a read in flight, until the next `startFeature`.
   */
  stopFeature?(runtime: Runtime): Promise<void>;
}
