import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useOpenSettingsAction } from '../../../hooks/useOpenSettingsAction';
import { usePermission } from '../../../hooks/usePermission';
import type { LabeledAction } from '../../../types/action';
import { motionNoticeDismissedState } from '../service/motionNoticeState';

export function useMotionNotice() {
  const { runAction } = useExclusiveAction();
  const openSettingsAction = useOpenSettingsAction();
  const { status, requestPermission } = usePermission('pedometer');
  const { data: isDismissed = true } = useDatabaseQuery(['motionNoticeDismissed'], database =>
    motionNoticeDismissedState.readValue(database),
  );
  const { runMutation: dismissNotice } = useDatabaseMutation(({ database }) =>
    motionNoticeDismissedState.writeValue(database, true),
  );

  const action: LabeledAction =
    status === 'denied'
      ? { ...openSettingsAction, label: 'Open motion settings' }
      : { label: 'Allow motion access', onPress: () => runAction(requestPermission) };
  const isVisible = !isDismissed && (status === 'undetermined' || status === 'denied');
  return { isVisible, action, dismissNotice };
}
