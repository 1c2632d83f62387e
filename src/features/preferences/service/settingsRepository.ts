import { insertRows, queryOptionalRow, queryRequiredRow } from '../../../database/queries';
import type { SqlExecutor } from '../../../services/Database';
import type { Region } from '../../../services/Region';
import type { Settings } from '../types';
import { getDefaultSettings } from '../utils/defaultSettings';

type SettingsRow = Omit<Settings, 'advicePromptsEnabled'> & { advicePromptsEnabled: number };

export async function readSettings(executor: SqlExecutor): Promise<Settings> {
  const row = await queryRequiredRow<SettingsRow>(
    executor,
    'SELECT weightKg, strideCm, theme, currency, hemisphere, advicePromptsEnabled FROM settings WHERE id = 1',
  );
  return { ...row, advicePromptsEnabled: row.advicePromptsEnabled === 1 };
}

/** `changes` must have at least one key. */
export async function updateSettings(
  executor: SqlExecutor,
  changes: Partial<Settings>,
): Promise<void> {
  const assignments = Object.keys(changes).map(columnName => `${columnName} = ?`);
  const values = Object.values(changes).map(value =>
    typeof value === 'boolean' ? Number(value) : value,
  );
  await executor.executeStatement(`UPDATE settings SET ${assignments.join(', ')}`, values);
}

export async function insertMissingSettings(executor: SqlExecutor, region: Region): Promise<void> {
  if (await queryOptionalRow(executor, 'SELECT id FROM settings WHERE id = 1')) return;
  const settings = getDefaultSettings(region);
  await insertRows(executor, 'settings', [
    { ...settings, id: 1, advicePromptsEnabled: Number(settings.advicePromptsEnabled) },
  ]);
}
