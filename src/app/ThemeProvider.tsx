import { useEffect, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useServices } from '../hooks/useServices';
import { ThemeContext, THEMES } from '../hooks/useTheme';
import type { ThemePreference } from '../services/SystemSettings';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const { systemSettings } = useServices();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemColorScheme : preference;

  useEffect(() => systemSettings.applyTheme(preference), [systemSettings, preference]);

  return (
    <ThemeContext value={THEMES[colorScheme]}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
