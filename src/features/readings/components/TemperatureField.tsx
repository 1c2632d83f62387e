import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { announceAlert } from '../../../components/announceAlert';
import { FormLargeNumberField } from '../../../components/forms/FormLargeNumberField';
import { IconButton } from '../../../components/IconButton';
import { StatusPill } from '../../../components/StatusPill';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';
import { useServices } from '../../../hooks/useServices';
import type { ReadingFormControl } from '../hooks/useReadingForm';
import { isFeverish } from '../utils/feverRules';
import { adjustTemperatureText, parseTemperature } from '../utils/readingForm';

const INCREMENT_C = 0.1;

export function TemperatureField({ control }: { control: ReadingFormControl }) {
  const { region } = useServices();
  const { field, fieldState } = useController({ control, name: 'tempC' });
  const hasFever = isFeverish(parseTemperature(field.value));

  useEffect(() => {
    if (hasFever) announceAlert('Feverish');
  }, [hasFever]);

  function adjustTemperature(offsetC: number) {
    field.onChange(adjustTemperatureText(field.value, offsetC, region));
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={styles.button}>
          <IconButton
            label="Decrease by 0.1 °C"
            icon={Minus}
            onPress={() => adjustTemperature(-INCREMENT_C)}
          />
        </View>
        <View style={styles.input}>
          <FormLargeNumberField
            control={control}
            name="tempC"
            label="Temperature"
            placeholder={`00${region.decimalSeparator}0`}
            suffix="°C"
            color={hasFever ? 'warning' : 'text'}
          />
        </View>
        <View style={styles.button}>
          <IconButton
            label="Increase by 0.1 °C"
            icon={Plus}
            onPress={() => adjustTemperature(INCREMENT_C)}
          />
        </View>
      </View>
      {!fieldState.error && (
        <View style={styles.caption}>
          {hasFever ? (
            <StatusPill label="Feverish" tone="warning" icon={Thermometer} />
          ) : (
            <ThemedText variant="secondary" color="secondaryText" maxFontSizeMultiplier={1.6}>
              Temperature
            </ThemedText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center' },
  row: { width: '100%', maxWidth: 310, flexDirection: 'row' },
  button: { marginTop: SPACING.md, zIndex: 1 },
  // The field keeps its sides free of digits, so they can lie under the buttons.
  input: { flex: 1, marginHorizontal: -36 },
  caption: { minHeight: 28, justifyContent: 'center' },
});
