import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../../components/IconCircle';
import { ThemedText } from '../../../components/ThemedText';
import { ACCENT_COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/spacing';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../hooks/useTheme';
import type { Reading } from '../types';
import { isFeverish } from '../utils/feverRules';
import { formatFeeling, formatReadingTime, formatTemperature } from '../utils/readingFormats';
import { FEELING_OPTIONS } from './feelingOptions';

const FEVER_ICON = { icon: Thermometer, color: ACCENT_COLORS.amber };
const TEMPERATURE_ICON = { icon: Thermometer, color: ACCENT_COLORS.green };

interface ReadingSummaryProps {
  reading: Reading;
  hasChevron?: boolean;
}

export function ReadingSummary({ reading, hasChevron = false }: ReadingSummaryProps) {
  const { region } = useServices();
  const { colors } = useTheme();
  const today = useCurrentDate();
  const { isLargeText } = useResponsiveLayout();
  const { tempC, feeling, takenAt, note } = reading;
  const hasFever = isFeverish(tempC);
  const feelingOption = FEELING_OPTIONS.find(option => option.feeling === feeling);
  const { icon, color } = hasFever ? FEVER_ICON : (feelingOption ?? TEMPERATURE_ICON);
  const separator = isLargeText ? '\n' : ' · ';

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
          {tempC !== null && feeling !== null && separator}
          {feeling !== null && formatFeeling(feeling)}
        </ThemedText>
        <ThemedText variant="secondary" color="secondaryText">
          {hasFever && (
            <ThemedText variant="secondary" weight="semibold" color="warning">
              Feverish
            </ThemedText>
          )}
          {hasFever && separator}
          {formatReadingTime(takenAt, today, region)}
        </ThemedText>
        {note !== '' && (
          <ThemedText variant="secondary" style={styles.note}>
            {note}
          </ThemedText>
        )}
      </View>
      {hasChevron && <ChevronRight size={18} color={colors.secondaryText} style={styles.chevron} />}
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
  chevron: { alignSelf: 'center', marginHorizontal: -SPACING.xs },
  note: { marginTop: SPACING.xs },
});
