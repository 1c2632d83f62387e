import { useEffect } from 'react';
import { Screen } from '../components/screen/Screen';
import { ScreenScrollView } from '../components/screen/ScreenScrollView';
import { ErrorState, type ErrorStateProps } from '../components/states/ErrorState';
import { useServices } from '../hooks/useServices';
import { ThemeProvider } from './ThemeProvider';

/** Replaces the whole app after a failure. It needs no database, so it follows the system theme. */
export function FailureScreen(errorProps: ErrorStateProps) {
  const { splashScreen } = useServices();
  useEffect(() => splashScreen.hideSplash(), [splashScreen]);

  return (
    <ThemeProvider preference="system">
      <Screen>
        <ScreenScrollView>
          <ErrorState {...errorProps} />
        </ScreenScrollView>
      </Screen>
    </ThemeProvider>
  );
}
