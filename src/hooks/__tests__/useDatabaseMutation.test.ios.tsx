import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { runDeviceEvent } from '../../../dev/testing/userActions';
import { useDatabaseMutation } from '../useDatabaseMutation';
import { RuntimeContext } from '../useRuntime';

const reloadIndefinitely = () => new Promise<void>(() => {});

async function renderMutation(notifyCommit = () => Promise.resolve()) {
  const runtime = { ...createTestRuntime(await createTestServices()), notifyCommit };
  const queryClient = new QueryClient();
  const writtenIds: string[] = [];
  const { result, unmount } = renderHook(
    () =>
      useDatabaseMutation(async (_services, { id }: { id: string }) => {
        if (id === 'invalid') throw new Error('id must not be "invalid"');
        writtenIds.push(id);
      }),
    {
      wrapper: ({ children }) => (
        <RuntimeContext value={runtime}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </RuntimeContext>
      ),
    },
  );
  const runMutations = (...ids: string[]) =>
    runDeviceEvent(() => ids.forEach(id => result.current.runMutation({ id })));
  return { runMutations, unmount, writtenIds };
}

it('ignores any call before the write has committed', async () => {
  const { runMutations, writtenIds } = await renderMutation();

  await runMutations('first', 'second');

  expect(writtenIds).toEqual(['first']);
});

it('ignores an equal input while the queries reload', async () => {
  const { runMutations, writtenIds } = await renderMutation(reloadIndefinitely);
  await runMutations('first');

  await runMutations('first');

  expect(writtenIds).toEqual(['first']);
});

it('accepts a different input while the queries reload', async () => {
  const { runMutations, writtenIds } = await renderMutation(reloadIndefinitely);
  await runMutations('first');

  await runMutations('second');

  expect(writtenIds).toEqual(['first', 'second']);
});

it('accepts an equal input after the queries have reloaded', async () => {
  const { runMutations, writtenIds } = await renderMutation();
  await runMutations('first');

  await runMutations('first');

  expect(writtenIds).toEqual(['first', 'first']);
});

it('ignores an equal input from a form that closed during its write', async () => {
  const { runMutations, unmount, writtenIds } = await renderMutation(async () => unmount());
  await runMutations('first');

  await runMutations('first');

  expect(writtenIds).toEqual(['first']);
});

it('hides the error toast when the write is retried', async () => {
  const { runMutations } = await renderMutation();
  await runMutations('invalid');
  const hideToast = jest.spyOn(Toast, 'hide');

  await runMutations('first');

  expect(hideToast).toHaveBeenCalledTimes(1);
});
