import Slider from '@react-native-community/slider';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldLabel } from '../../../../components/forms/FieldLabel';
import { getAdjustableAccessibilityProps } from '../../../../components/getAdjustableAccessibilityProps';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../constants/spacing';
import { useTheme } from '../../../../hooks/useTheme';
import { clampNumber } from '../../../../utils/clampNumber';
import { useChoiceField } from '../../hooks/useChoiceField';
import type { ItemAttributes } from '../../types';
import { formatWarmth } from '../../utils/itemLabels';
import { MAX_WARMTH, MIN_WARMTH } from '../../utils/itemSchema';

export function WarmthField({ control }: { control: Control<ItemAttributes> }) {
  const { colors } = useTheme();
  const field = useChoiceField(control, 'warmth');
  const valueText = formatWarmth(field.value);

  function adjustWarmth(offset: 1 | -1): void {
    field.onChange(clampNumber(field.value + offset, MIN_WARMTH, MAX_WARMTH));
  }

  return (
    <View>
      <FieldLabel label="Warmth" valueText={valueText} />
      <View style={styles.row}>
        <Sun size={20} color={colors.secondaryText} />
        {/* On iOS the native slider's host view hides it from VoiceOver and drops its actions. */}
        <View
          {...getAdjustableAccessibilityProps(adjustWarmth)}
          aria-label="Warmth"
          aria-valuemin={MIN_WARMTH}
          aria-valuemax={MAX_WARMTH}
          aria-valuenow={field.value}
          aria-valuetext={valueText}
          style={styles.track}
        >
          <View aria-hidden>
            <Slider
              minimumValue={MIN_WARMTH}
              maximumValue={MAX_WARMTH}
              step={1}
              tapToSeek
              value={field.value}
              onValueChange={field.onChange}
              minimumTrackTintColor={colors.action}
              maximumTrackTintColor={colors.border}
              thumbTintColor={colors.action}
              style={styles.slider}
            />
          </View>
        </View>
        <Snowflake size={20} color={colors.secondaryText} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: -SPACING.sm },
  track: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
});
