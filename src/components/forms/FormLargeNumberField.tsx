import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { SPACING } from '../../constants/spacing';
import { FONT_FAMILIES } from '../../constants/typography';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { useTheme } from '../../hooks/useTheme';
import { applyOpacity } from '../../utils/colors';
import { ThemedText } from '../ThemedText';
import { fitFontSize } from '../fitFontSize';
import { FieldError } from './FieldError';
import { useTextController, type TextControllerProps } from './useTextController';

const MAX_FONT_SIZE = 56;
const FIELD_HEIGHT = 68;
/** Holds a new digit until the next layout, which prevents horizontal scrolling. */
const INPUT_OVERHANG = 38;
/** Lowers the half-size suffix from the middle of the line to the number's baseline. */
const SUFFIX_OFFSET_EM = 0.18;

interface LargeNumberFieldProps {
  /** The accessible name. The sheet's title and the affixes name the field on screen. */
  label: string;
  placeholder: string;
  prefix?: string;
  suffix?: string;
  color?: ColorName;
  keyboardType?: 'decimal-pad' | 'number-pad';
  autoFocus?: boolean;
}

/** The main figure of a form: large, centered and scaled down as it grows longer. */
export function FormLargeNumberField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  placeholder,
  prefix = '',
  suffix = '',
  color = 'text',
  keyboardType = 'decimal-pad',
  autoFocus = true,
}: TextControllerProps<Values, Output> & LargeNumberFieldProps) {
  const { colors, colorScheme } = useTheme();
  const { windowWidth } = useResponsiveLayout();
  const [availableWidth, setAvailableWidth] = useState(windowWidth - 2 * SPACING.lg);
  const { errorMessage, ...inputProps } = useTextController({ control, name });

  const visibleText = inputProps.value || placeholder;
  const fontSize = fitFontSize(
    prefix + visibleText + suffix,
    availableWidth - 2 * INPUT_OVERHANG,
    MAX_FONT_SIZE,
  );
  const numberFont = { fontFamily: FONT_FAMILIES.bold, fontSize, letterSpacing: -0.03 * fontSize };

  const renderAffix = (affix: string, top: number) =>
    affix !== '' && (
      <ThemedText
        weight="bold"
        color={color === 'text' ? 'secondaryText' : color}
        allowFontScaling={false}
        style={[styles.affix, { fontSize: fontSize / 2, top }]}
      >
        {affix}
      </ThemedText>
    );

  return (
    <View
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width || availableWidth)}
    >
      <View style={styles.row}>
        {renderAffix(prefix, 0)}
        <View>
          {/* The invisible copy gives the input the width of its text, so the affixes stay adjacent. */}
          <ThemedText
            aria-hidden
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.sizingText, numberFont]}
          >
            {visibleText}
          </ThemedText>
          <View style={styles.inputBounds}>
            <TextInput
              {...inputProps}
              aria-label={label}
              allowFontScaling={false}
              autoComplete="off"
              autoFocus={autoFocus}
              keyboardAppearance={colorScheme}
              keyboardType={keyboardType}
              maxLength={20}
              placeholder={placeholder}
              placeholderTextColor={applyOpacity(colors.secondaryText, 0.5)}
              selectionColor={colors.primary}
              style={[styles.input, numberFont, { color: colors[color] }]}
            />
          </View>
        </View>
        {renderAffix(suffix, SUFFIX_OFFSET_EM * fontSize)}
      </View>
      <FieldError message={errorMessage} align="center" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs, overflow: 'hidden' },
  affix: { lineHeight: FIELD_HEIGHT, pointerEvents: 'none' },
  sizingText: { lineHeight: FIELD_HEIGHT, opacity: 0 },
  inputBounds: { position: 'absolute', top: 0, left: 0, right: -INPUT_OVERHANG },
  input: { height: FIELD_HEIGHT, padding: 0 },
});
