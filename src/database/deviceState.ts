import type { SqlExecutor } from '../services/Database';
import { queryOptionalRow } from './queries';

interface DeviceStateEntry<Value> {
  readValue(executor: SqlExecutor): Promise<Value>;
  /** Uses a single statement. */
  writeValue(executor: SqlExecutor, value: Value): Promise<void>;
}

/** Declares a persistent JSON value that describes this phone and is therefore never exported. */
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
