import type { LabeledAction } from '../types/action';
import { useExclusiveAction } from './useExclusiveAction';
import { useServices } from './useServices';

/** Opens the app's page in the system settings, where a refused permission can be granted. */
export function useOpenSettingsAction(): LabeledAction {
  const { systemSettings } = useServices();
  const { runAction } = useExclusiveAction();
  return {
    label: 'Open settings',
    onPress: () => runAction(() => systemSettings.openAppSettings()),
  };
}
