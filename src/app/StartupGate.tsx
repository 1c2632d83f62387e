import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { NewerDatabaseError } from '../database/openDatabase';
import { logError } from '../utils/logError';
import type { AppRuntime } from './createRuntime';
import { FailureScreen } from './FailureScreen';

const NEWER_DATABASE_MESSAGE =
  'A newer version of Cloverpace saved it. Nothing has been deleted: update the app to carry on.';

interface StartupGateProps {
  runtime: AppRuntime;
  children: ReactNode;
}

/** Renders `children` once the runtime has started. A failure offers Retry and resets nothing. */
export function StartupGate({ runtime, children }: StartupGateProps) {
  const {
    mutate: startApp,
    isSuccess,
    error,
  } = useMutation({
    mutationFn: () => runtime.startApp(),
    onError: startupError => logError('startApp', startupError),
  });

  useEffect(() => startApp(), [startApp]);

  if (error) {
    return (
      <FailureScreen
        title="Couldn't open your data"
        message={error instanceof NewerDatabaseError ? NEWER_DATABASE_MESSAGE : undefined}
        onRetry={startApp}
      />
    );
  }
  return isSuccess ? children : null;
}
