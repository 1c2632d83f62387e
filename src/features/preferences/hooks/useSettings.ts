import { createContext } from 'react';
import { useRequiredContext } from '../../../hooks/useRequiredContext';
import type { Settings } from '../types';

export const SettingsContext = createContext<Settings | null>(null);

/** Returns the stored settings, which load before the first screen. */
export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}
