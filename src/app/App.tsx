import { QueryClientProvider } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { RuntimeContext } from '../hooks/useRuntime';
import type { Services } from '../services/Services';
import { memoizeByInstance } from '../utils/memoizeByInstance';
import { createRuntime } from './createRuntime';
import { CurrentDateProvider } from './CurrentDateProvider';
import { FEATURE_LIFECYCLES } from './featureLifecycles';
import { RenderErrorBoundary } from './RenderErrorBoundary';
import { StartupGate } from './StartupGate';
import { StartedApp } from './StartedApp';

// Android can mount the app again in a process that a workout kept alive. Both mounts share a runtime.
const getRuntime = memoizeByInstance((services: Services) =>
  createRuntime(services, FEATURE_LIFECYCLES),
);

/** The whole app. The entry point supplies `services` and the safe area contexts. */
export function App({ services }: { services: Services }) {
  const runtime = getRuntime(services);
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <RuntimeContext value={runtime}>
          <QueryClientProvider client={runtime.queryClient}>
            <RenderErrorBoundary>
              <StartupGate runtime={runtime}>
                <CurrentDateProvider>
                  <StartedApp />
                </CurrentDateProvider>
              </StartupGate>
            </RenderErrorBoundary>
          </QueryClientProvider>
        </RuntimeContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
