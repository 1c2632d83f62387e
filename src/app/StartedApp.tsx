import { ToastHost } from '../components/toast/ToastHost';
import { onboardingCompletedState } from '../features/onboarding/service/onboardingState';
import { SettingsContext } from '../features/preferences/hooks/useSettings';
import { readSettings } from '../features/preferences/service/settingsRepository';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { AppNavigation } from '../navigation/AppNavigation';
import { FailureScreen } from './FailureScreen';
import { ThemeProvider } from './ThemeProvider';
import { useSplashDismissal } from './useSplashDismissal';

/** Loads what every screen needs, then shows the navigator. */
export function StartedApp() {
  const hideSplashWhenIdle = useSplashDismissal();
  const { data, isError, refetch } = useDatabaseQuery(['appConfiguration'], async database => ({
    settings: await readSettings(database),
    isOnboardingCompleted: await onboardingCompletedState.readValue(database),
  }));

  if (!data) {
    return isError ? <FailureScreen title="Couldn't open your data" onRetry={refetch} /> : null;
  }
  return (
    <SettingsContext value={data.settings}>
      <ThemeProvider preference={data.settings.theme}>
        <AppNavigation
          isOnboardingCompleted={data.isOnboardingCompleted}
          onReady={hideSplashWhenIdle}
        />
        <ToastHost />
      </ThemeProvider>
    </SettingsContext>
  );
}
