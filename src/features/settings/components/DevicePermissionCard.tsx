import { usePermission, type PermissionServiceName } from '../../../hooks/usePermission';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSystemRequest } from '../../../hooks/useSystemRequest';
import { PermissionCard, type PermissionDescription } from './PermissionCard';

const UNAVAILABLE_HINT = "This phone doesn't have it, or it's switched off for every app.";

interface DevicePermissionCardProps extends PermissionDescription {
  serviceName: PermissionServiceName;
}

export function DevicePermissionCard({ serviceName, ...description }: DevicePermissionCardProps) {
  const runtime = useRuntime();
  const { status, requestPermission } = usePermission(serviceName);
  // The refresh starts the work that was waiting for this permission.
  const prompt = useSystemRequest(requestPermission, () => void runtime.refreshData());
  const settingsLink = useSystemRequest(() => runtime.services.systemSettings.openAppSettings());

  return (
    <PermissionCard
      {...description}
      status={status}
      hint={status === 'unavailable' ? UNAVAILABLE_HINT : undefined}
      action={
        status === 'undetermined'
          ? { label: 'Allow', onPress: prompt.runRequest }
          : { label: 'Open settings', onPress: settingsLink.runRequest }
      }
    />
  );
}
