import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, SPACING } from '../../constants/spacing';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../constants/typography';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useTheme } from '../../hooks/useTheme';
import type { IconComponent } from '../../types/icon';
import { ThemedText } from '../ThemedText';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';

const FRAME_PADDING = 13;

export interface TextFieldProps extends Omit<TextInputProps, 'onBlur' | 'onFocus' | 'style'> {
  label: string;
  /** Keeps `label` for screen readers only, where the placeholder names the field. */
  isLabelHidden?: boolean;
  icon?: IconComponent;
  unit?: string;
  errorMessage?: string;
  /** Marks the frame of a field whose message is shown elsewhere. */
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon: Icon,
  unit,
  errorMessage,
  isInvalid = Boolean(errorMessage),
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && <FieldLabel label={label} />}
      <View
        style={[styles.frame, isFocused && styles.focusedFrame, isInvalid && styles.invalidFrame]}
      >
        {Icon && <Icon size={18} color={colors.secondaryText} />}
        <TextInput
          aria-label={label}
          autoComplete="off"
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={1.6}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.primary}
          submitBehavior="blurAndSubmit"
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {unit !== undefined && (
          <ThemedText color="secondaryText" maxFontSizeMultiplier={1.6}>
            {unit}
          </ThemedText>
        )}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: FRAME_PADDING,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  focusedFrame: { borderColor: colors.action },
  invalidFrame: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    // Extends the touch target over the frame's padding.
    marginHorizontal: -FRAME_PADDING,
    paddingHorizontal: FRAME_PADDING,
    paddingVertical: SPACING.sm,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  // iOS aligns multiline text to the top, so the padding centers a single line.
  multilineInput: { maxHeight: 190, paddingTop: FRAME_PADDING, paddingBottom: FRAME_PADDING },
}));
