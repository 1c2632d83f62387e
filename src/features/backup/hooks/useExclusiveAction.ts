import { useRef } from 'react';
import { showToast } from '../../../components/toast/showToast';
import { logError } from '../../../utils/logError';

/**
 * Returns a function that runs `action` unless an earlier one is pending, and shows `errorMessage`
 * if it rejects. Unlike a mutation, such an action can end in a cancellation, so it gives no haptic.
 */
export function useExclusiveAction() {
  const isRunningRef = useRef(false);

  return function runAction(errorMessage: string, action: () => Promise<void>): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    action()
      .catch((error: unknown) => {
        logError('runAction', error);
        showToast({ type: 'error', message: errorMessage });
      })
      .finally(() => {
        isRunningRef.current = false;
      });
  };
}
