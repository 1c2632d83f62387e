import { requestConfirmation } from '../../../components/overlays/requestConfirmation';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../preferences/hooks/useSettings';
import { useUpdateSettings } from '../../preferences/hooks/useUpdateSettings';

/** Combines the stored preference with the notification permission, which prompts also need. */
export function useAdvicePromptsSetting() {
  const { systemSettings } = useServices();
  const { advicePromptsEnabled } = useSettings();
  const { runMutation: updateSettings } = useUpdateSettings();
  const { runAction } = useExclusiveAction();
  const { status = 'granted', requestPermission } = usePermission('notifications');

  async function enablePrompts() {
    if ((await requestPermission()) === 'granted') {
      updateSettings({ advicePromptsEnabled: true });
      return;
    }
    const shouldOpenSettings = await requestConfirmation({
      title: 'Notifications are off',
      message: "Allow them in your phone's settings to get prompts. Advice still shows in Health.",
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
      isDestructive: false,
    });
    if (!shouldOpenSettings) return;
    // Prompts then start as soon as the user returns with the permission granted.
    updateSettings({ advicePromptsEnabled: true });
    await systemSettings.openAppSettings();
  }

  function setEnabled(isEnabled: boolean) {
    if (isEnabled) runAction(enablePrompts);
    else updateSettings({ advicePromptsEnabled: false });
  }

  return {
    isEnabled: advicePromptsEnabled && status === 'granted',
    isPermissionDenied: status === 'denied',
    setEnabled,
  };
}
