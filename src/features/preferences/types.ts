import type { ThemePreference } from '../../services/SystemSettings';

export type Hemisphere = 'northern' | 'southern';

export interface Settings {
  /** `null` until the user enters a weight. Calculations then use `FALLBACK_WEIGHT_KG`. */
  weightKg: number | null;
  strideCm: number;
  theme: ThemePreference;
  currency: string;
  hemisphere: Hemisphere;
  advicePromptsEnabled: boolean;
}
