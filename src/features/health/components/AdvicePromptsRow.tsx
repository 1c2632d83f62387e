import Bell from 'lucide-react-native/icons/bell';
import { Toggle } from '../../../components/forms/Toggle';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/lists/ListRow';
import { ACCENT_COLORS } from '../../../constants/colors';
import { useAdvicePromptsSetting } from '../hooks/useAdvicePromptsSetting';

export function AdvicePromptsRow() {
  const { isEnabled, isPermissionDenied, setEnabled } = useAdvicePromptsSetting();
  return (
    <ListRow
      title="Advice prompts"
      subtitle={isPermissionDenied ? 'Notifications are off' : 'At most one each evening'}
      leading={<IconCircle icon={Bell} color={ACCENT_COLORS.pink} size={32} />}
      trailing={<Toggle label="Advice prompts" value={isEnabled} onChange={setEnabled} />}
    />
  );
}
