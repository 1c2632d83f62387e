import { useController, useFormState, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { DateAndTimeFields } from '../../../components/forms/DateAndTimeFields';
import { FieldError } from '../../../components/forms/FieldError';
import { FieldLabel } from '../../../components/forms/FieldLabel';
import { OptionTile } from '../../../components/forms/OptionTile';
import { TextField } from '../../../components/forms/TextField';
import { Grid } from '../../../components/Grid';
import { SPACING } from '../../../constants/spacing';
import { MODE_ICONS, MODE_TITLES } from '../../../constants/workoutModes';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { useServices } from '../../../hooks/useServices';
import { inferStartTime, type WorkoutFormValues } from '../utils/workoutForm';
import { WORKOUT_MODES } from '../utils/workoutModes';
import type { WorkoutInput } from '../utils/workoutRecords';

const DURATION_PARTS = {
  hours: { label: 'Hours', unit: 'h' },
  minutes: { label: 'Minutes', unit: 'min', autoFocus: true },
  seconds: { label: 'Seconds', unit: 's' },
};

/** The minutes hold any error about the total or the end, which the other timing fields can resolve. */
const TIMING_RULES = { deps: 'duration.minutes' } as const;

interface FieldProps {
  control: Control<WorkoutFormValues, unknown, WorkoutInput>;
}

export function ModeField({ control }: FieldProps) {
  const { field } = useController({ control, name: 'mode' });
  const { isLargeText } = useResponsiveLayout();
  return (
    <View role="radiogroup" aria-label="Mode">
      <Grid columnCount={isLargeText ? 2 : 4} gap={SPACING.sm}>
        {WORKOUT_MODES.map(mode => (
          <OptionTile
            key={mode}
            label={MODE_TITLES[mode]}
            icon={MODE_ICONS[mode].icon}
            iconColor={MODE_ICONS[mode].color}
            isSelected={mode === field.value}
            onPress={() => field.onChange(mode)}
          />
        ))}
      </Grid>
    </View>
  );
}

/** The inputs are too narrow for a message, so they share one below their row. */
export function DurationField({ control }: FieldProps) {
  const { hours, minutes, seconds } = useFormState({ control }).errors.duration ?? {};
  return (
    <View style={styles.field}>
      <FieldLabel label="Time" />
      <Grid columnCount={3} gap={SPACING.sm}>
        <DurationPartInput control={control} part="hours" />
        <DurationPartInput control={control} part="minutes" />
        <DurationPartInput control={control} part="seconds" />
      </Grid>
      <FieldError message={(hours ?? minutes ?? seconds)?.message} />
    </View>
  );
}

function DurationPartInput({ control, part }: FieldProps & { part: keyof typeof DURATION_PARTS }) {
  const { field, fieldState } = useController({
    control,
    name: `duration.${part}`,
    rules: TIMING_RULES,
  });
  const { ref, value, onChange } = field;
  return (
    <TextField
      {...DURATION_PARTS[part]}
      ref={ref}
      value={value}
      onChangeText={onChange}
      isInvalid={fieldState.invalid}
      isLabelHidden
      placeholder="0"
      keyboardType="number-pad"
      selectTextOnFocus
    />
  );
}

export function StartTimeField({ control }: FieldProps) {
  const { clock } = useServices();
  const { field } = useController({ control, name: 'startTime', rules: TIMING_RULES });
  const duration = useWatch({ control, name: 'duration' });
  const value = field.value ?? inferStartTime(duration, clock.getCurrentTime());

  return (
    <View style={styles.field}>
      <FieldLabel label="Started" />
      <DateAndTimeFields timeLabel="Start time" value={value} onChange={field.onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
