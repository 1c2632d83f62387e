import { useMutation } from '@tanstack/react-query';
import { showToast } from '../components/toast/showToast';
import { logError } from '../utils/logError';

/**
 * Shows a system prompt or a settings page through `sendRequest`, or an error toast if it rejects.
 * `onSuccess` does not run if the component has unmounted.
 */
export function useSystemRequest(sendRequest: () => Promise<unknown>, onSuccess?: () => void) {
  const { mutate, isPending } = useMutation({
    mutationFn: () => sendRequest(),
    onError: error => {
      logError('systemRequest', error);
      showToast({ type: 'error', message: "That didn't work. Please try again." });
    },
  });

  function runRequest(): void {
    if (!isPending) mutate(undefined, { onSuccess });
  }

  return { runRequest, isPending };
}
