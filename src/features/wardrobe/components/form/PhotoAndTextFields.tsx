import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { FormTextField } from '../../../../components/forms/FormTextField';
import { Touchable } from '../../../../components/Touchable';
import { RADIUS, SPACING } from '../../../../constants/spacing';
import { createStylesHook } from '../../../../hooks/createStylesHook';
import { useResponsiveLayout } from '../../../../hooks/useResponsiveLayout';
import { useTheme } from '../../../../hooks/useTheme';
import type { ItemAttributes } from '../../types';
import { getDefaultItemName } from '../../utils/itemLabels';

interface PhotoAndTextFieldsProps {
  control: Control<ItemAttributes>;
  /** Fills the thumbnail. */
  photo: ReactNode;
  onPhotoPress: () => void;
}

export function PhotoAndTextFields({ control, photo, onPhotoPress }: PhotoAndTextFieldsProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isLargeText } = useResponsiveLayout();
  const [color, type] = useWatch({ control, name: ['color', 'type'] });
  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      <Touchable label="Replace photo" onPress={onPhotoPress} style={styles.thumbnail}>
        {photo}
        <View style={styles.badge}>
          <Camera size={14} color={colors.text} />
        </View>
      </Touchable>
      <View style={[styles.fields, !isLargeText && styles.inlineFields]}>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          isLabelHidden
          placeholder={`Name (${getDefaultItemName(color, type)})`}
          autoFocus
          returnKeyType="done"
        />
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          isLabelHidden
          placeholder="Notes (optional)"
          multiline
          returnKeyType="done"
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  thumbnail: {
    width: 87,
    height: 104,
    overflow: 'hidden',
    borderRadius: RADIUS.photo,
    backgroundColor: colors.fill,
  },
  badge: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    padding: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
  fields: { gap: SPACING.sm },
  inlineFields: { flex: 1 },
}));
