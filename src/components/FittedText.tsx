import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { TEXT_VARIANTS } from '../constants/typography';
import { useResponsiveLayout } from '../hooks/useResponsiveLayout';
import { useTheme } from '../hooks/useTheme';
import { clampNumber } from '../utils/clampNumber';
import { ThemedText, type ThemedTextProps } from './ThemedText';
import { estimateTextWidthEm, fitFontSize } from './fitFontSize';

function getUnitFontSize(fontSize: number): number {
  return clampNumber(fontSize * 0.5, 14, fontSize);
}

interface FittedTextProps extends Omit<ThemedTextProps, 'children' | 'style'> {
  text: string;
  /** Follows `text` at the same size in the secondary color, like the cents of a total. */
  secondarySuffix?: string;
  /** Follows `text` after a space, at a smaller size, like "km". */
  unit?: string;
  /** Replaces the font size of `variant`. */
  fontSize?: number;
}

/**
 * One line of figures that shrinks to the width of its parent instead of wrapping or clipping.
 * The parent must be a column whose width does not depend on this text.
 */
export function FittedText({
  text,
  secondarySuffix = '',
  unit = '',
  variant = 'display',
  fontSize,
  ...textProps
}: FittedTextProps) {
  const { colors } = useTheme();
  const { fontScale, windowWidth } = useResponsiveLayout();
  const [availableWidth, setAvailableWidth] = useState(windowWidth);

  const metrics = TEXT_VARIANTS[variant];
  const maxFontSize = (fontSize ?? metrics.fontSize) * Math.min(fontScale, metrics.maxFontScale);
  const unitText = unit && ` ${unit}`;
  const unitWidth = estimateTextWidthEm(unitText) * getUnitFontSize(maxFontSize);
  const fittedFontSize = fitFontSize(
    text + secondarySuffix,
    availableWidth - unitWidth,
    maxFontSize,
  );
  const sizeRatio = fittedFontSize / metrics.fontSize;
  const lineHeight = Math.ceil(metrics.lineHeight * sizeRatio);

  return (
    <View
      style={styles.container}
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width || availableWidth)}
    >
      <ThemedText
        {...textProps}
        variant={variant}
        allowFontScaling={false}
        numberOfLines={1}
        style={{
          fontSize: fittedFontSize,
          lineHeight,
          letterSpacing: metrics.letterSpacing * sizeRatio,
        }}
      >
        {text}
        {secondarySuffix !== '' && (
          <Text allowFontScaling={false} style={{ color: colors.secondaryText }}>
            {secondarySuffix}
          </Text>
        )}
        {unit !== '' && (
          <ThemedText
            weight="medium"
            color="secondaryText"
            allowFontScaling={false}
            style={{ fontSize: getUnitFontSize(fittedFontSize), lineHeight: undefined }}
          >
            {unitText}
          </ThemedText>
        )}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
