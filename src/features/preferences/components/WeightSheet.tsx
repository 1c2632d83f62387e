import { FALLBACK_WEIGHT_KG } from '../utils/defaultSettings';
import { weightSchema } from '../utils/settingsSchemas';
import { MeasurementSheet } from './MeasurementSheet';

export function WeightSheet({ onClose }: { onClose: () => void }) {
  return (
    <MeasurementSheet
      settingName="weightKg"
      label="Body weight"
      unit="kg"
      placeholderValue={FALLBACK_WEIGHT_KG}
      keyboardType="decimal-pad"
      description="Used to estimate calories. Workouts you've already saved keep their figures."
      valueSchema={weightSchema}
      onClose={onClose}
    />
  );
}
