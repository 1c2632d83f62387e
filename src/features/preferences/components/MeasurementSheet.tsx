import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import { Button } from '../../../components/Button';
import { FormLargeNumberField } from '../../../components/forms/FormLargeNumberField';
import { Sheet } from '../../../components/overlays/Sheet';
import { ThemedText } from '../../../components/ThemedText';
import { useServices } from '../../../hooks/useServices';
import { formatDecimalInput } from '../../../utils/numberFormats';
import { useSettings } from '../hooks/useSettings';
import { useUpdateSettings } from '../hooks/useUpdateSettings';

interface MeasurementSheetProps {
  settingName: 'weightKg' | 'strideCm';
  label: string;
  unit: string;
  placeholderValue: number;
  keyboardType: 'decimal-pad' | 'number-pad';
  description: string;
  valueSchema: z.ZodType<number, z.ZodTypeDef, string>;
  onClose: () => void;
}

/** Edits one numeric setting. */
export function MeasurementSheet({
  settingName,
  label,
  unit,
  placeholderValue,
  keyboardType,
  description,
  valueSchema,
  onClose,
}: MeasurementSheetProps) {
  const { region } = useServices();
  const storedValue = useSettings()[settingName];
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ value: valueSchema })),
    defaultValues: { value: storedValue === null ? '' : formatDecimalInput(storedValue, region) },
  });
  const { runMutation: updateSettings } = useUpdateSettings({
    successMessage: `${label} saved`,
    onSuccess: onClose,
  });
  const submitForm = handleSubmit(({ value }) => updateSettings({ [settingName]: value }));

  return (
    <Sheet
      title={label}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <FormLargeNumberField
        control={control}
        name="value"
        label={`${label} in ${unit}`}
        placeholder={String(placeholderValue)}
        suffix={unit}
        keyboardType={keyboardType}
      />
      <ThemedText variant="secondary" color="secondaryText" align="center">
        {description}
      </ThemedText>
    </Sheet>
  );
}
