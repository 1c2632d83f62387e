import type { Ref } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorName } from '../constants/colors';
import {
  FONT_FAMILIES,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '../constants/typography';
import { useTheme } from '../hooks/useTheme';

export interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Gives digits equal widths, for figures that change while watched. */
  isTabular?: boolean;
  ref?: Ref<Text>;
}

export function ThemedText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: ThemedTextProps) {
  const { colors } = useTheme();
  const { weight: defaultWeight, maxFontScale, ...metrics } = TEXT_VARIANTS[variant];
  const textStyle: TextStyle = {
    ...metrics,
    color: colors[color],
    fontFamily: FONT_FAMILIES[weight ?? defaultWeight],
    fontVariant: isTabular ? ['tabular-nums'] : undefined,
    textAlign: align,
  };
  return <Text maxFontSizeMultiplier={maxFontScale} {...textProps} style={[textStyle, style]} />;
}
