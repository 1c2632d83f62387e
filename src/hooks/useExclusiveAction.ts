import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { hideToast, showToast } from '../components/toast/showToast';
import { logError } from '../utils/logError';

type AsyncAction = () => Promise<unknown>;

interface ActionOptions {
  /** Shown in a toast if the action rejects. */
  errorMessage?: string;
  /** Does not run if the component has unmounted. */
  onSuccess?: () => void;
}

/**
 * `runAction` ignores a call while an earlier action is pending. It serves system prompts, pickers
 * and sharing, which the user can cancel, so unlike `useDatabaseMutation` it gives no haptic.
 */
export function useExclusiveAction() {
  // isPending lags by one render, which would let the second press of a double tap through.
  const isRunningRef = useRef(false);

  const { mutate, isError, isPending } = useMutation({
    mutationFn: ({ action }: { action: AsyncAction; errorMessage: string }) => action(),
    onError: (error, { errorMessage }) => {
      logError('runAction', error);
      showToast({ type: 'error', message: errorMessage });
    },
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function runAction(
    action: AsyncAction,
    { errorMessage = "That didn't work. Please try again.", onSuccess }: ActionOptions = {},
  ): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    if (isError) hideToast();
    mutate({ action, errorMessage }, { onSuccess });
  }

  return { runAction, isPending };
}
