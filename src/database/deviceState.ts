import type { SqlExecutor } from '../services/Database';
import { queryOptionalRow } from './queries';

const INSTALLATION_KEY_PREFIX = 'installation.';

interface DeviceStateEntry<Value> {
  readValue(executor: SqlExecutor): Promise<Value>;
  /** Uses a single statement. */
  writeValue(executor: SqlExecutor, value: Value): Promise<void>;
}

/**
 * Declares a persistent JSON value that describes this phone and is therefore never exported.
 * A restore keeps it, and "Delete all data" resets it to `defaultValue`.
 */
export function defineDeviceState<Value>(
  key: string,
  defaultValue: Value,
): DeviceStateEntry<Value> {
  return {
    async readValue(executor) {
      const row = await queryOptionalRow<{ value: string }>(
        executor,
        'SELECT value FROM deviceState WHERE key = ?',
        [key],
      );
      return row ? (JSON.parse(row.value) as Value) : defaultValue;
    },
    writeValue: (executor, value) =>
      executor.executeStatement('INSERT OR REPLACE INTO deviceState (key, value) VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]),
  };
}

/** Like `defineDeviceState`, for a value that "Delete all data" keeps. */
export function defineInstallationState<Value>(
  key: string,
  defaultValue: Value,
): DeviceStateEntry<Value> {
  return defineDeviceState(INSTALLATION_KEY_PREFIX + key, defaultValue);
}

/** Returns every value to its default, except those of `defineInstallationState`. */
export function resetDeviceState(executor: SqlExecutor): Promise<void> {
  return executor.executeStatement('DELETE FROM deviceState WHERE key NOT GLOB ?', [
    `${INSTALLATION_KEY_PREFIX}*`,
  ]);
}
