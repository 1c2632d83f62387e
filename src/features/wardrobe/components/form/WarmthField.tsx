import Slider from '@react-native-community/slider';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldLabel } from '../../../../components/forms/FieldLabel';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../constants/spacing';
import { useTheme } from '../../../../hooks/useTheme';
import type { ItemAttributes } from '../../types';
import { formatWarmth } from '../../utils/itemLabels';
import { MAX_WARMTH, MIN_WARMTH } from '../../utils/itemSchema';

export function WarmthField({ control }: { control: Control<ItemAttributes> }) {
  const { colors } = useTheme();
  const { field } = useController({ control, name: 'warmth' });
  const valueText = formatWarmth(field.value);
  return (
    <View>
      <FieldLabel label="Warmth" valueText={valueText} />
      <View style={styles.row}>
        <Sun size={20} color={colors.secondaryText} />
        <Slider
          // The native slider reads this prop, and not aria-label.
          accessibilityLabel="Warmth"
          aria-valuemin={MIN_WARMTH}
          aria-valuemax={MAX_WARMTH}
          aria-valuenow={field.value}
          accessibilityValue={{ text: valueText }}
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
        <Snowflake size={20} color={colors.secondaryText} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: -SPACING.sm },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
