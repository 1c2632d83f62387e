import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../hooks/useServices';
import type { LabeledAction } from '../../../types/action';
import { motionNoticeDismissedState } from '../service/motionNoticeState';

export function useMotionNotice() {
  const { systemSettings } = useServices();
  const { status, requestPermission } = usePermission('pedometer');
  const { data: isDismissed = true } = useDatabaseQuery(['motionNoticeDismissed'], database =>
    motionNoticeDismissedState.readValue(database),
  );
  const { runMutation: dismissNotice } = useDatabaseMutation(({ database }) =>
    motionNoticeDismissedState.writeValue(database, true),
  );

  const action: LabeledAction =
    status === 'denied'
      ? { label: 'Open motion settings', onPress: () => void systemSettings.openAppSettings() }
      : { label: 'Allow motion access', onPress: () => void requestPermission() };
  const isVisible = !isDismissed && (status === 'undetermined' || status === 'denied');
  return { isVisible, action, dismissNotice };
}
