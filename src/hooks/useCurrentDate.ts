import { createContext } from 'react';
import type { LocalDate } from '../types/calendar';
import { useRequiredContext } from './useRequiredContext';

export const CurrentDateContext = createContext<LocalDate | null>(null);

/** Returns today's date, and renders again when it changes. */
export function useCurrentDate(): LocalDate {
  return useRequiredContext(CurrentDateContext, 'CurrentDateContext');
}
