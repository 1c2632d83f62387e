import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldLabel } from '../../../components/forms/FieldLabel';
import { OptionTile } from '../../../components/forms/OptionTile';
import { Grid } from '../../../components/Grid';
import { SPACING } from '../../../constants/spacing';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import type { ReadingFormControl } from '../hooks/useReadingForm';
import { FEELING_OPTIONS } from './feelingOptions';

const FIELD_LABEL = 'How do you feel?';

/** The feeling is optional, so pressing the selected option clears it. */
export function FeelingField({ control }: { control: ReadingFormControl }) {
  const { isLargeText } = useResponsiveLayout();
  // A feeling resolves the error of an empty temperature field.
  const { field } = useController({ control, name: 'feeling', rules: { deps: 'tempC' } });
  return (
    <View role="radiogroup" aria-label={FIELD_LABEL} style={styles.field}>
      <FieldLabel label={FIELD_LABEL} />
      <Grid columnCount={isLargeText ? 2 : 4} gap={SPACING.sm}>
        {FEELING_OPTIONS.map(({ feeling, label, icon }) => (
          <OptionTile
            key={feeling}
            label={label}
            icon={icon}
            isSelected={feeling === field.value}
            onPress={() => field.onChange(feeling === field.value ? null : feeling)}
          />
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
