import { showToast } from '../../../components/toast/showToast';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import type { Services } from '../../../services/Services';
import { undoWear } from '../service/outfitOperations';
import type { WearRecord } from '../service/wearRepository';

/** Returns a function that runs `markWorn` and then offers Undo. */
export function useMarkWorn<Input>(
  markWorn: (services: Services, input: Input) => Promise<WearRecord>,
): (input: Input) => void {
  const undo = useDatabaseMutation(undoWear, { offersRetry: true });
  const { runMutation } = useDatabaseMutation(markWorn, {
    onSuccess: record =>
      showToast({
        message: 'Marked as worn',
        action: { label: 'Undo', onPress: () => undo.runMutation(record) },
      }),
  });
  return runMutation;
}
