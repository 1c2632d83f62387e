import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldLabel } from '../../../../components/forms/FieldLabel';
import { SegmentedControl } from '../../../../components/forms/SegmentedControl';
import { useChoiceField } from '../../hooks/useChoiceField';
import { FORMALITIES, type ItemAttributes } from '../../types';
import { createOptions } from '../../utils/itemLabels';

export function FormalityField({ control }: { control: Control<ItemAttributes> }) {
  const field = useChoiceField(control, 'formality');
  return (
    <View style={styles.field}>
      <FieldLabel label="Formality" />
      <SegmentedControl
        label="Formality"
        options={createOptions(FORMALITIES)}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
