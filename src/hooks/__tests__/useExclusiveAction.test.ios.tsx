import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { runDeviceEvent } from '../../../dev/testing/userActions';
import { useExclusiveAction } from '../useExclusiveAction';

function renderActionHook() {
  jest.useFakeTimers();
  const queryClient = new QueryClient();
  const { result } = renderHook(useExclusiveAction, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });
  return (...actions: (() => Promise<unknown>)[]) =>
    runDeviceEvent(() => actions.forEach(action => result.current.runAction(action)));
}

it('ignores a second call before the next render', async () => {
  const runActions = renderActionHook();
  const action = jest.fn().mockResolvedValue(undefined);

  await runActions(action, action);

  expect(action).toHaveBeenCalledTimes(1);
});

it('accepts a call after an action has rejected', async () => {
  const runActions = renderActionHook();
  const action = jest.fn().mockRejectedValue(new Error('Prompt failed'));
  await runActions(action);

  await runActions(action);

  expect(action).toHaveBeenCalledTimes(2);
});
