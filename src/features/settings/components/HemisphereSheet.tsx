import { ChoiceList } from '../../../components/lists/ChoiceList';
import { Sheet } from '../../../components/overlays/Sheet';
import { ThemedText } from '../../../components/ThemedText';
import { useSettings } from '../../preferences/hooks/useSettings';
import { useUpdateSettings } from '../../preferences/hooks/useUpdateSettings';

export const HEMISPHERE_OPTIONS = [
  { value: 'northern', label: 'Northern', detail: 'Summer is June to August' },
  { value: 'southern', label: 'Southern', detail: 'Summer is December to February' },
] as const;

export function HemisphereSheet({ onClose }: { onClose: () => void }) {
  const settings = useSettings();
  const { runMutation: updateSettings } = useUpdateSettings({ onSuccess: onClose });

  return (
    <Sheet title="Seasons" onClose={onClose}>
      <ThemedText variant="secondary" color="secondaryText">
        Choose your hemisphere, so that outfit suggestions start in the right season.
      </ThemedText>
      <ChoiceList
        label="Hemisphere"
        choices={HEMISPHERE_OPTIONS}
        selectedValue={settings.hemisphere}
        onSelect={hemisphere => updateSettings({ hemisphere })}
      />
    </Sheet>
  );
}
