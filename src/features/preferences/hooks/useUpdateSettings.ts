import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { updateSettings } from '../service/settingsRepository';
import type { Settings } from '../types';

export function useUpdateSettings(options?: { successMessage?: string; onSuccess?: () => void }) {
  return useDatabaseMutation(
    ({ database }, changes: Partial<Settings>) => updateSettings(database, changes),
    options,
  );
}
