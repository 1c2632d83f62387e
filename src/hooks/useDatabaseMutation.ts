import { hashKey, useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { hideToast, showToast } from '../components/toast/showToast';
import { STORAGE_FULL_MESSAGE } from '../constants/messages';
import type { Services } from '../services/Services';
import { logError } from '../utils/logError';
import { useRuntime } from './useRuntime';

/** The driver reports no error codes, so SQLITE_FULL is recognized by SQLite's message for it. */
function getDefaultErrorMessage({ message }: Error): string {
  return message.includes('database or disk is full')
    ? STORAGE_FULL_MESSAGE
    : "Couldn't save. Please try again.";
}

interface DatabaseMutationOptions<Input, Result> {
  /** Shown in a toast after the commit. */
  successMessage?: string;
  /** Returns the toast's text for `error`, or `undefined` for the default text. */
  getErrorMessage?: (error: Error) => string | undefined;
  /** Adds "Try again" to the error toast, for a write that has no form to submit again. */
  offersRetry?: boolean;
  /** Runs after the commit and before queries reload, even if the component has unmounted. */
  onSuccess?: (result: Result, input: Input) => void;
}

interface PendingCall<Input> {
  input: Input;
  isCommitted: boolean;
}

/**
 * Runs a write, then gives a haptic and reloads queries, or shows an error toast until the retry.
 * A double tap writes once: `runMutation` ignores every call until the write commits, and a call
 * with the same input until the reloaded queries have rendered.
 */
export function useDatabaseMutation<Input = void, Result = void>(
  operation: (services: Services, input: Input) => Promise<Result>,
  {
    successMessage,
    getErrorMessage,
    offersRetry,
    onSuccess,
  }: DatabaseMutationOptions<Input, Result> = {},
) {
  const runtime = useRuntime();
  const pendingCallRef = useRef<PendingCall<Input> | null>(null);

  const {
    mutate,
    isError,
    isPending,
    isSuccess,
    variables: latestCall,
  } = useMutation({
    mutationFn: ({ input }: PendingCall<Input>) => operation(runtime.services, input),
    onSuccess: (result, call) => {
      call.isCommitted = true;
      runtime.services.haptics.playLightImpact();
      if (successMessage) showToast({ message: successMessage });
      onSuccess?.(result, call.input);
      return runtime.notifyCommit();
    },
    onError: (error, { input }) => {
      pendingCallRef.current = null;
      logError('mutation', error);
      showToast({
        type: 'error',
        message: getErrorMessage?.(error) ?? getDefaultErrorMessage(error),
        action: offersRetry ? { label: 'Try again', onPress: () => runMutation(input) } : undefined,
      });
    },
  });

  // Until this render, a saved form is still on screen and its Save button can be pressed again.
  useEffect(() => {
    if (isSuccess && pendingCallRef.current === latestCall) pendingCallRef.current = null;
  }, [isSuccess, latestCall]);

  function runMutation(input: Input): void {
    const pendingCall = pendingCallRef.current;
    if (pendingCall && !pendingCall.isCommitted) return;
    if (pendingCall && hashKey([pendingCall.input]) === hashKey([input])) return;
    if (isError) hideToast();
    pendingCallRef.current = { input, isCommitted: false };
    mutate(pendingCallRef.current);
  }

  return { runMutation, isPending };
}
