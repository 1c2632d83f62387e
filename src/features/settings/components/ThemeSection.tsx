import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { TitledSection } from '../../../components/lists/TitledSection';
import { useSettings } from '../../preferences/hooks/useSettings';
import { useUpdateSettings } from '../../preferences/hooks/useUpdateSettings';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ThemeSection() {
  const settings = useSettings();
  const { runMutation: updateSettings } = useUpdateSettings();
  return (
    <TitledSection title="Theme">
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={theme => updateSettings({ theme })}
      />
    </TitledSection>
  );
}
