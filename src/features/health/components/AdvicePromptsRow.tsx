import Bell from 'lucide-react-native/icons/bell';
import { IconCircle } from '../../../components/IconCircle';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { ACCENT_COLORS } from '../../../constants/colors';
import { useAdvicePromptsSetting } from '../hooks/useAdvicePromptsSetting';

export function AdvicePromptsRow() {
  const { isEnabled, isPermissionDenied, setEnabled } = useAdvicePromptsSetting();
  return (
    <SwitchRow
      title="Advice prompts"
      subtitle={isPermissionDenied ? 'Notifications are off' : 'At most one each evening'}
      leading={<IconCircle icon={Bell} color={ACCENT_COLORS.pink} size={32} />}
      value={isEnabled}
      onChange={setEnabled}
    />
  );
}
