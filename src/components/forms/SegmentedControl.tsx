import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/spacing';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { isLargeText } = useResponsiveLayout();
  // Large text: an even number of options forms rows of two, and otherwise each fits its label.
  const largeTextStyle = options.length % 2 === 0 && styles.pairedSegment;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isLargeText ? largeTextStyle : styles.equalSegment]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <ThemedText
                variant="secondary"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'secondaryText'}
                align="center"
                maxFontSizeMultiplier={1.6}
              >
                {option.label}
              </ThemedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.input,
    backgroundColor: colors.fill,
  },
  segment: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: 3, borderRadius: RADIUS.input },
  equalSegment: { flexBasis: 0 },
  pairedSegment: { flexBasis: '40%' },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.input - 3,
  },
  selectedThumb: { backgroundColor: colors.raisedFill, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
