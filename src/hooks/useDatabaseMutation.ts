import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { showToast } from '../components/toast/showToast';
import type { Services } from '../services/Services';
import { logError } from '../utils/logError';
import { useRuntime } from './useRuntime';

const DEFAULT_ERROR_MESSAGE = "Couldn't save. Please try again.";

interface DatabaseMutationOptions<Input, Result> {
  /** Shown in a toast after the commit. */
  successMessage?: string;
  /** Returns the toast's text for `error`, or `undefined` for the default text. */
  getErrorMessage?: (error: Error) => string | undefined;
  /** Runs after the commit and before queries reload, even if the component has unmounted. */
  onSuccess?: (result: Result, input: Input) => void;
}

/**
 * Runs a write, then gives a haptic and reloads queries, or shows an error toast.
 * `runMutation` is ignored while an earlier call is pending, so a double tap writes once.
 */
export function useDatabaseMutation<Input = void, Result = void>(
  operation: (services: Services, input: Input) => Promise<Result>,
  { successMessage, getErrorMessage, onSuccess }: DatabaseMutationOptions<Input, Result> = {},
) {
  const runtime = useRuntime();
  const isRunningRef = useRef(false);

  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => operation(runtime.services, input),
    onSuccess: (result, input) => {
      runtime.services.haptics.playLightImpact();
      if (successMessage) showToast({ message: successMessage });
      onSuccess?.(result, input);
      return runtime.notifyCommit();
    },
    onError: error => {
      logError('mutation', error);
      showToast({ type: 'error', message: getErrorMessage?.(error) ?? DEFAULT_ERROR_MESSAGE });
    },
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function runMutation(input: Input): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate(input);
  }

  return { runMutation, isPending };
}
