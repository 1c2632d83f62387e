import { DEFAULT_STRIDE_CM } from '../utils/defaultSettings';
import { strideSchema } from '../utils/settingsSchemas';
import { MeasurementSheet } from './MeasurementSheet';

export function StrideSheet({ onClose }: { onClose: () => void }) {
  return (
    <MeasurementSheet
      settingName="strideCm"
      label="Stride length"
      unit="cm"
      placeholderValue={DEFAULT_STRIDE_CM}
      keyboardType="number-pad"
      description="Turns steps into distance. To find yours, walk 10 steps, measure how far you went and divide by 10."
      valueSchema={strideSchema}
      onClose={onClose}
    />
  );
}
