export type ThemePreference = 'system' | 'light' | 'dark';

export interface SystemSettings {
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Applies `theme` to system views: the keyboard, pickers and share sheets. */
  applyTheme(theme: ThemePreference): void;
}
