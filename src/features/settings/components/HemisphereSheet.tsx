import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../hooks/useTheme';
import { useSettings } from '../../preferences/hooks/useSettings';
import { useUpdateSettings } from '../../preferences/hooks/useUpdateSettings';

export const HEMISPHERE_OPTIONS = [
  { hemisphere: 'northern', label: 'Northern', detail: 'Summer is June to August' },
  { hemisphere: 'southern', label: 'Southern', detail: 'Summer is December to February' },
] as const;

const CHECK_SIZE = 22;

export function HemisphereSheet({ onClose }: { onClose: () => void }) {
  const { colors } = useTheme();
  const settings = useSettings();
  const { runMutation: updateSettings } = useUpdateSettings({ onSuccess: onClose });

  return (
    <Sheet title="Seasons" onClose={onClose}>
      <ThemedText variant="secondary" color="secondaryText">
        Choose your hemisphere, so that outfit suggestions start in the right season.
      </ThemedText>
      <View role="radiogroup" aria-label="Hemisphere">
        <ListGroup>
          {HEMISPHERE_OPTIONS.map(({ hemisphere, label, detail }) => (
            <Touchable
              key={hemisphere}
              role="radio"
              label={label}
              accessibilityHint={detail}
              aria-checked={hemisphere === settings.hemisphere}
              onPress={() => updateSettings({ hemisphere })}
            >
              <ListRow
                title={label}
                subtitle={detail}
                trailing={
                  <View style={styles.check}>
                    {hemisphere === settings.hemisphere && (
                      <Check size={CHECK_SIZE} color={colors.action} />
                    )}
                  </View>
                }
              />
            </Touchable>
          ))}
        </ListGroup>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ check: { width: CHECK_SIZE } });
