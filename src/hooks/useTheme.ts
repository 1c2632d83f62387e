import { createContext, use } from 'react';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '../constants/colors';

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: ThemeColors;
}

export const THEMES: Record<Theme['colorScheme'], Theme> = {
  light: { colorScheme: 'light', colors: LIGHT_COLORS },
  dark: { colorScheme: 'dark', colors: DARK_COLORS },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
