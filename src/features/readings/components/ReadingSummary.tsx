import Thermometer from 'lucide-react-native/icons/thermometer';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../../components/IconCircle';
import { ThemedText } from '../../../components/ThemedText';
import { ACCENT_COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/spacing';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { useServices } from '../../../hooks/useServices';
import type { Reading } from '../types';
import { isFeverish } from '../utils/feverRules';
import { formatFeeling, formatTemperature } from '../utils/readingFormats';
import { FEELING_OPTIONS } from './feelingOptions';

const FEVER_ICON = { icon: Thermometer, color: ACCENT_COLORS.amber };
const TEMPERATURE_ICON = { icon: Thermometer, color: ACCENT_COLORS.green };

interface ReadingSummaryProps {
  reading: Reading;
  timeText: string;
}

export function ReadingSummary({ reading, timeText }: ReadingSummaryProps) {
  const { region } = useServices();
  const { isLargeText } = useResponsiveLayout();
  const { tempC, feeling, note } = reading;
  const hasFever = isFeverish(tempC);
  const feelingOption = FEELING_OPTIONS.find(option => option.feeling === feeling);
  const { icon, color } = hasFever ? FEVER_ICON : (feelingOption ?? TEMPERATURE_ICON);

  return (
    <View style={styles.row}>
      {!isLargeText && <IconCircle icon={icon} color={color} />}
      <View style={styles.texts}>
        <ThemedText weight="medium">
          {tempC !== null && (
            <ThemedText weight="semibold" color={hasFever ? 'warning' : 'text'}>
              {formatTemperature(tempC, region)}
            </ThemedText>
          )}
          {tempC !== null && feeling !== null && ' · '}
          {feeling !== null && formatFeeling(feeling)}
        </ThemedText>
        <ThemedText variant="secondary" color="secondaryText">
          {hasFever && (
            <ThemedText variant="secondary" weight="semibold" color="warning">
              Feverish
            </ThemedText>
          )}
          {hasFever && ' · '}
          {timeText}
        </ThemedText>
        {note !== '' && (
          <ThemedText variant="secondary" style={styles.note}>
            {note}
          </ThemedText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  note: { marginTop: SPACING.xs },
});
