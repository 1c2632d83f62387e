import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useOpenSettingsAction } from '../../../hooks/useOpenSettingsAction';
import { usePermission, type PermissionServiceName } from '../../../hooks/usePermission';
import { useRuntime } from '../../../hooks/useRuntime';
import { PermissionCard, type PermissionDescription } from './PermissionCard';

const UNAVAILABLE_HINT = "This phone doesn't have it, or it's switched off for every app.";

interface DevicePermissionCardProps extends PermissionDescription {
  serviceName: PermissionServiceName;
}

export function DevicePermissionCard({ serviceName, ...description }: DevicePermissionCardProps) {
  const runtime = useRuntime();
  const { status, isError, refetch, requestPermission } = usePermission(serviceName);
  const { runAction } = useExclusiveAction();
  const openSettingsAction = useOpenSettingsAction();

  function showPrompt() {
    // The refresh starts the work that was waiting for this permission.
    runAction(requestPermission, { onSuccess: () => void runtime.refreshData() });
  }

  return (
    <PermissionCard
      {...description}
      status={isError ? 'failed' : (status ?? 'loading')}
      hint={status === 'unavailable' ? UNAVAILABLE_HINT : undefined}
      action={
        status === 'undetermined' ? { label: 'Allow', onPress: showPrompt } : openSettingsAction
      }
      onRetry={refetch}
    />
  );
}
